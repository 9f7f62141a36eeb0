// Puts a report's pages together: the summary, then each section, under a running header.
import { buffer } from "node:stream/consumers";
import { formatCount } from "@walkthrough/core";
import PDFDocument from "pdfkit";
import type { Entry, Jpegs, Outline } from "../outline/types";
import { INK } from "../palette";
import { drawEntry } from "./entries";
import { drawAll, gap, hairline, Sheet, together } from "./sheet";
import { PAGE, TYPE, WIDTH } from "./styles";
import { drawSummary } from "./summary";
import { drawChecklist, drawDoors, drawTrail } from "./tables";
import { excerpt, type Doc } from "./type";

/** Past this many photos they are set four across, not three. */
const MANY_PHOTOS = 60;

const spread = (doc: Doc, left: string, right: string, style = TYPE.small, split = 0.7) =>
  together([
    { x: 0, blocks: excerpt(doc, left, style, WIDTH * split) },
    {
      x: 0,
      blocks: excerpt(doc, right, { ...TYPE.small, leading: style.leading, align: "right" }, WIDTH),
    },
  ]);

function drawSections(sheet: Sheet, outline: Outline) {
  const { doc } = sheet;
  const { findings, failures, followUps, remarks, corrections, checklist, buildings, trail } =
    outline;
  const photoCount = [...findings, ...failures, ...remarks].flatMap(
    ({ figures }) => figures,
  ).length;

  const open = (title: string, aside: string) => {
    const bookmark = { height: 0, draw: () => void doc.outline.addItem(title) };
    const space = sheet.y > PAGE.top ? 18 : 0;
    sheet.repeated = null;
    sheet.withNext(
      gap(space),
      bookmark,
      spread(doc, title, aside, TYPE.heading),
      gap(4),
      hairline(doc, INK, 0.75),
      gap(7),
    );
  };
  const list = (title: string, entries: Entry[]) => {
    if (!entries.length) return;
    open(title, formatCount(entries.length));
    sheet.repeated = together([{ x: 0, blocks: [spread(doc, `${title}, continued`, ""), gap(8)] }]);
    for (const entry of entries) drawEntry(sheet, entry, photoCount > MANY_PHOTOS ? 4 : 3);
  };

  // With nothing wrong, page one has room for the record itself.
  if (findings.length || failures.length) sheet.newPage();
  list("Findings in detail", findings);
  list("Failed items in detail", failures);
  list("Resolved since the last walk", outline.sinceLast?.resolved ?? []);
  list("Tasks and overlocks", followUps);
  list("Other notes and photos", remarks);
  if (checklist.length) {
    open("Checklist", `Version ${outline.templateVersion}, as worded when the walk began`);
    drawChecklist(sheet, checklist);
  }
  if (buildings.length) {
    open("Doors by building", `${outline.coverage.label} checked`);
    drawDoors(sheet, outline);
  }
  list("Corrections", corrections);
  if (trail.length) {
    open("Audit trail in brief", "The app has every event");
    drawTrail(sheet, trail);
  }
}

function drawMargins(doc: Doc, { facility, template, dates, revision, zone, walkId }: Outline) {
  const fine = { ...TYPE.small, size: 7 };
  const header = spread(doc, `${facility} · ${template}`, dates.long);
  const imprint = `Revision ${revision}, made ${dates.made} · Times in ${zone} · Walk ${walkId}`;
  const { count } = doc.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    doc.switchToPage(page);
    if (page > 0) drawAll([header, gap(3), hairline(doc)], PAGE.left, 34);
    spread(doc, imprint, `Page ${page + 1} of ${count}`, fine, 0.87).draw(
      PAGE.left,
      PAGE.bottom + 18,
    );
  }
}

export async function drawReport(outline: Outline, jpegs: Promise<Jpegs>): Promise<Buffer> {
  const doc = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    bufferPages: true,
    // No built-in font is loaded: every one that is used is embedded.
    font: "",
    lang: "en-US",
    displayTitle: true,
    info: {
      Title: `${outline.facility}: ${outline.template}, ${outline.dates.long}`,
      Creator: "Facility Walkthrough",
      CreationDate: outline.madeAt,
    },
  });
  const sheet = new Sheet(doc);
  doc.outline.addItem("Summary");
  drawSummary(sheet, outline);
  drawSections(sheet, outline);
  drawMargins(doc, outline);
  sheet.pastePhotos(await jpegs);
  doc.end();
  return buffer(doc);
}
