// The email that carries a report: page one in a few lines, as text and as HTML for a phone.
import { formatCount } from "@walkthrough/core";
import { dotted, present, sumOf } from "./lists";
import { tag, type Child } from "./markup";
import type { Headline, Outline } from "./outline/types";
import { INK, MUTED, PANEL, RULE, TONES } from "./palette";
import type { Letter } from "./tables";

const MOST_LINES = 8;

const oneLine = (text: string) => text.replace(/[\s\p{Cc}]+/gu, " ").trim();

function contentOf(outline: Outline, attachesPdf: boolean) {
  const { facts, coverage, results, sinceLast, revision } = outline;
  const list = (title: string, entries: Headline[]) => ({
    title,
    entries: entries.slice(0, MOST_LINES),
    more:
      entries.length > MOST_LINES &&
      `and ${formatCount(sumOf(entries.slice(MOST_LINES), ({ count }) => count))} more in the report`,
  });
  return {
    occasion: dotted(outline.template, outline.dates.long, revision > 1 && `Revision ${revision}`),
    lists: [
      list("Findings at doors", outline.headlines.findings),
      list("Failed items", outline.headlines.failures),
    ].filter(({ entries }) => entries.length),
    facts: present([
      coverage.doors && { label: "Doors checked", value: coverage.label },
      outline.checklist.length && {
        label: "Checklist",
        value: results.map(({ label, count }) => `${formatCount(count)} ${label}`).join(", "),
      },
      sinceLast && { label: "Since last walk", value: sinceLast.summary },
      ...facts,
    ]),
    caveats: outline.caveats,
    closing: attachesPdf
      ? `The full report is attached. Times are in ${outline.zone}.`
      : "The PDF is too large for email and was left out. Download it from Completed walks in the app.",
  };
}
type Content = ReturnType<typeof contentOf>;

const marksOf = ({ marks }: Headline) => marks.map(({ label }) => label).join(", ");

function asText({ facility, verdict }: Outline, content: Content): string {
  const lineOf = (entry: Headline) =>
    [
      `- ${entry.tag.label}: ${dotted(entry.door, entry.title)}${entry.marks.length ? ` (${marksOf(entry)})` : ""}`,
      ...entry.remarks,
    ].join(". ");
  return [
    [`${facility}: ${verdict.label}`, content.occasion],
    ...content.lists.map(({ title, entries, more }) =>
      present([title, ...entries.map(lineOf), more]),
    ),
    content.facts.map(({ label, value }) => `${label}: ${value}`),
    content.caveats,
    [content.closing],
  ]
    .filter((lines) => lines.length)
    .map((lines) => lines.map(oneLine).join("\n"))
    .join("\n\n");
}

const CELL = `padding:9px 0;border-top:1px solid ${RULE};vertical-align:top;`;
const FINE = `color:${MUTED};font-size:14px;`;

const table = (firstColumn: number, rows: [Child, ...Child[]][]) =>
  tag(
    "table",
    "width:100%;border-collapse:collapse;table-layout:fixed;font-size:16px;line-height:22px",
    ...rows.map(([first, ...rest]) =>
      tag(
        "tr",
        "",
        tag("td", `${CELL}${FINE}width:${firstColumn}px`, first),
        tag("td", CELL, ...rest),
      ),
    ),
  );

function entryRow(entry: Headline): [Child, ...Child[]] {
  const { text, tint } = TONES[entry.tag.tone];
  const capsule = `color:${text};background:${tint};padding:2px 9px;border-radius:11px;font-size:13px`;
  return [
    tag("b", capsule, entry.tag.label),
    entry.door && tag("b", "", entry.door),
    entry.door && " · ",
    entry.title,
    entry.marks.length > 0 && tag("span", FINE, ` (${marksOf(entry)})`),
    ...entry.remarks.map((remark) => tag("div", FINE, remark)),
  ];
}

function asHtml({ facility, verdict }: Outline, content: Content): string {
  const { text, tint } = TONES[verdict.tone];
  const heading = (title: string) => tag("h2", "margin:24px 0 8px;font-size:17px", title);
  const body = tag(
    "div",
    `max-width:560px;margin:0 auto;padding:20px 16px;background:#FFFFFF;color:${INK};overflow-wrap:anywhere;` +
      "font:16px/22px -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif",
    tag("h1", "margin:0;font-size:22px;line-height:28px", facility),
    tag("p", `margin:4px 0 16px;${FINE}`, content.occasion),
    tag(
      "p",
      `margin:0;padding:12px 14px;border-radius:8px;font-size:18px;line-height:24px;font-weight:bold;color:${text};background:${tint}`,
      verdict.label,
    ),
    ...content.caveats.map((caveat) =>
      tag(
        "p",
        `margin:8px 0 0;padding:10px 14px;border-radius:8px;font-size:14px;line-height:20px;background:${PANEL}`,
        caveat,
      ),
    ),
    ...content.lists.flatMap(({ title, entries, more }) => [
      heading(title),
      table(78, present([...entries.map(entryRow), more && ["", tag("span", FINE, more)]])),
    ]),
    heading("The walk"),
    table(
      116,
      content.facts.map(({ label, value }) => [label, value]),
    ),
    tag("p", `margin:16px 0 0;${FINE}`, content.closing),
  );
  const head =
    '<meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">';
  return `<!doctype html><html lang="en"><head>${head}</head>${tag("body", "margin:0", body).html}</html>`;
}

export function letterOf(outline: Outline, attachesPdf: boolean): Letter {
  const { facility, verdict, dates, revision } = outline;
  const content = contentOf(outline, attachesPdf);
  const occasion = revision > 1 ? `${dates.short}, revision ${revision}` : dates.short;
  return {
    subject: oneLine(`${facility}: ${verdict.label} (${occasion})`),
    text: asText(outline, content),
    html: asHtml(outline, content),
    attachesPdf,
  };
}
