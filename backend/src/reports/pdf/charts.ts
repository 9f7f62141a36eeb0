// Page one's three figures: checklist results, door coverage and findings by severity.
// Each has its numbers in words too, so it reads the same from a black-and-white printer.
import { formatCount, plural } from "@walkthrough/core";
import { sumOf } from "../lists";
import type { Outline, Share } from "../outline/types";
import { PANEL, RULE, TONES } from "../palette";
import { label, panel } from "./marks";
import { drawAll, gap, together } from "./sheet";
import { TYPE, WIDTH } from "./styles";
import { excerpt, type Block, type Doc } from "./type";

const GUTTER = 9;
const OUTER = (WIDTH - 2 * GUTTER) / 3;
const INNER = OUTER - 24;
const HEIGHT = 54;

const totalOf = (shares: Share[]) => sumOf(shares, ({ count }) => count);

function ring(doc: Doc, shares: Share[]): Block {
  const radius = HEIGHT / 2 - 4;
  const total = totalOf(shares);
  const sum = excerpt(doc, formatCount(total), { ...TYPE.heading, align: "center" }, HEIGHT);
  return {
    height: HEIGHT,
    draw(x, y) {
      const at = (share: number) => {
        const angle = (2 * Math.PI * share) / total;
        return `${x + HEIGHT / 2 + radius * Math.sin(angle)} ${y + HEIGHT / 2 - radius * Math.cos(angle)}`;
      };
      let from = 0;
      for (const { count, tone } of shares.filter((share) => share.count)) {
        // In two halves, because one arc can't be a whole circle.
        const arcs = [count / 2, count].map(
          (part) => `A ${radius} ${radius} 0 0 1 ${at(from + part)}`,
        );
        doc
          .path(`M ${at(from)} ${arcs.join(" ")}${count === total ? " Z" : ""}`)
          .lineWidth(8)
          .stroke(TONES[tone].solid);
        from += count;
      }
      drawAll(sum, x, y + (HEIGHT - TYPE.heading.leading) / 2);
    },
  };
}

function legend(doc: Doc, shares: Share[], width: number): Block[] {
  return shares.map(({ label: name, tone, count }) => ({
    height: HEIGHT / shares.length,
    draw(x, y) {
      doc.circle(x + 3, y + 9, 3).fill(TONES[tone].solid);
      drawAll(excerpt(doc, name, TYPE.body, width), x + 11, y + 2);
      drawAll(
        excerpt(doc, formatCount(count), { ...TYPE.strong, align: "right" }, width),
        x,
        y + 2,
      );
    },
  }));
}

function ringChart(doc: Doc, shares: Share[]): Block {
  const x = HEIGHT + 14;
  return together([
    { x: 0, blocks: [ring(doc, shares)] },
    { x, blocks: legend(doc, shares, INNER - x) },
  ]);
}

function coverageChart(doc: Doc, { checked, doors, label: figure }: Outline["coverage"]): Block[] {
  const rest = doors - checked;
  const bar: Block = {
    height: 8,
    draw(x, y) {
      doc.save().roundedRect(x, y, INNER, 8, 4).clip();
      doc.rect(x, y, INNER, 8).fill(RULE);
      doc.rect(x, y, (INNER * checked) / doors, 8).fill(TONES[rest ? "warning" : "good"].solid);
      doc.restore();
    },
  };
  const remark = rest ? `${plural(rest, "door")} unchecked` : "Every door checked";
  return [
    ...excerpt(doc, figure, TYPE.figure, INNER),
    gap(5),
    bar,
    gap(5),
    ...excerpt(doc, remark, TYPE.small, INNER),
  ];
}

export function charts(doc: Doc, { results, coverage, severities }: Outline): Block {
  const none = (why: string) => excerpt(doc, why, { ...TYPE.body, color: TYPE.small.color }, INNER);
  const figures: [string, Block[]][] = [
    ["Checklist", totalOf(results) ? [ringChart(doc, results)] : none("No items in this walk")],
    [
      "Doors checked",
      coverage.doors ? coverageChart(doc, coverage) : none("No doors in this walk"),
    ],
    ["Findings at doors", totalOf(severities) ? [ringChart(doc, severities)] : none("None")],
  ];
  return together(
    figures.map(([title, blocks], index) => {
      const body = together([
        { x: 0, blocks },
        { x: 0, blocks: [gap(HEIGHT)] },
      ]);
      const content = [...label(doc, title, INNER), gap(5), body, gap(2)];
      return { x: index * (OUTER + GUTTER), blocks: [panel(doc, content, OUTER, PANEL, 8)] };
    }),
  );
}
