// The top of page one: who, where and when, the verdict, and the charts.
import type { Outline } from "../outline/types";
import { TONES } from "../palette";
import { charts } from "./charts";
import { label, panel } from "./marks";
import { gap, hairline, together } from "./sheet";
import { TYPE, WIDTH } from "./styles";
import { excerpt, paragraph, type Block, type Doc } from "./type";

const FACT_COLUMNS = [0, 172, 312, 452, WIDTH + 10];

export function masthead(doc: Doc, outline: Outline): Block[] {
  const { facility, template, dates, revision, facts, verdict } = outline;
  const { text, tint } = TONES[verdict.tone];
  const title = facility.length > 36 ? TYPE.figure : TYPE.title;
  return [
    together([
      { x: 0, blocks: label(doc, "Walkthrough report", WIDTH, { color: TONES.good.text }) },
      { x: 0, blocks: label(doc, `Revision ${revision}`, WIDTH, { align: "right" }) },
    ]),
    gap(2),
    ...excerpt(doc, facility, title, WIDTH, 3),
    ...excerpt(doc, `${template} · ${dates.long}`, TYPE.lead, WIDTH, 3),
    gap(9),
    hairline(doc, TONES.good.solid, 2),
    gap(8),
    together(
      facts.map((fact, index) => {
        const [x = 0, end = WIDTH] = FACT_COLUMNS.slice(index);
        const width = end - x - 10;
        return {
          x,
          blocks: [
            ...label(doc, fact.label, width),
            ...excerpt(doc, fact.value, TYPE.strong, width, 3),
          ],
        };
      }),
    ),
    gap(11),
    panel(
      doc,
      paragraph(doc, verdict.label, { ...TYPE.heading, color: text }, WIDTH - 24),
      WIDTH,
      tint,
      7,
    ),
    gap(9),
    charts(doc, outline),
  ];
}
