import { describe, expect, it } from "vitest";
import { parseChecklist } from "./paste";

const ITEMS = ["Gate opens", "Café sign is lit", "24-hour keypad works"];
const textsOf = (pasted: string) => parseChecklist(pasted).items.map(({ text }) => text);
const list = (marker: (n: number) => string, end = "\n") =>
  ITEMS.map((item, index) => marker(index + 1) + item).join(end);

describe("a pasted list", () => {
  it.each([
    ["plain lines", list(() => "")],
    ["Windows line ends and blank lines", `\ufeff\r\n${list(() => "", "\r\n\r\n")}\r\n`],
    ["old Mac line ends", list(() => "", "\r")],
    ["Word's bullets", list(() => "•\t")],
    ["Word's symbol-font bullets", list(() => "\uf0b7\t")],
    ["Word's second-level bullets", list(() => "o\t")],
    ["dashes", list(() => "  - ")],
    ["tick boxes", list(() => "☐ ")],
    ["Markdown tasks", list(() => "- [ ] ")],
    ["Markdown bold", list(() => "- **", "**\n") + "**"],
    ["a bracketed answer", list(() => "- ", " (Y/N)\n")],
    ["a page number", `${list(() => "- ")}\nPage 1 of 2`],
    ["numbers", list((n) => `${n}. `)],
    ["numbers in brackets", list((n) => `(${n})\u00a0`)],
    ["outline numbers", list((n) => `2.${n}\t`)],
    ["letters", list((n) => `${"abc"[n - 1]}) `)],
    ["a quoted reply", list(() => "> > * ")],
    ["accents typed as two characters", list(() => "").normalize("NFD")],
    ["blanks to fill in", `${list(() => "___ ", " ______\n")}\t☐ Pass ☐ Fail`],
    ["a spreadsheet's numbered rows", `${list((n) => `${n}\t`, "\t\tFALSE\n")}\n\t\t\n`],
  ])("gives the same items from %s", (_, pasted) => {
    expect(textsOf(pasted)).toEqual(ITEMS);
  });

  it("keeps figures and quotes that are part of an item", () => {
    const items = ["1.5 m is clear around panels", '"No smoking" signs are up', "A fan runs"];
    expect(textsOf(items.join("\n"))).toEqual(items);
  });

  it("finds the title and the sections of a document", () => {
    expect(parseChecklist("Weekly walk\n\nGate\n1. Opens\n2. Closes\n\nHalls:\n3. Swept")).toEqual({
      title: "Weekly walk",
      items: [
        { text: "Opens", section: "Gate", hint: null },
        { text: "Closes", section: "Gate", hint: null },
        { text: "Swept", section: "Halls", hint: null },
      ],
      skipped: [],
    });
  });

  it("joins an email's wrapped lines, and says what it left out", () => {
    const mail =
      "Hi all,\n\n- Fence is whole along\n  the north side\n- Gate opens\n\nThanks,\nSam";
    expect(textsOf(mail)).toEqual(["Fence is whole along the north side", "Gate opens"]);
    expect(parseChecklist(mail).skipped).toEqual(["Hi all,", "Thanks,", "Sam"]);
  });

  it("takes neither an email's lead-in nor a form's blanks for a title or a section", () => {
    const mail = "Here's the list we use:\n\nDAILY WALK\nName: ______\n- Gate opens\n- Halls swept";
    expect(parseChecklist(mail)).toMatchObject({
      title: "DAILY WALK",
      items: [{ section: null }, { section: null }],
      skipped: ["Here's the list we use:", "Name:"],
    });
  });

  it("takes a list typed in capitals as items", () => {
    expect(textsOf("GATE OPENS\nHALLS SWEPT")).toEqual(["GATE OPENS", "HALLS SWEPT"]);
  });
});

describe("a pasted spreadsheet", () => {
  const items = [
    { text: "Opens", section: "Gate", hint: "Try both keypads" },
    { text: "Closes", section: "Gate", hint: null },
    { text: "Swept", section: "Halls", hint: null },
  ];

  it("reads columns by their names, under a title", () => {
    const sheet =
      'Site walk\t\t\n\t\t\nNotes\tITEM\tArea\n"Try both\nkeypads"\tOpens\tGate\n\tCloses\t\n\tSwept\tHalls';
    expect(parseChecklist(sheet)).toEqual({ title: "Site walk", items, skipped: [] });
  });

  it.each(["Gate", ""])("finds the section column with no header (%j repeated)", (again) => {
    const sheet = `Gate\tOpens\tTry both keypads\n${again}\tCloses\nHalls\tSwept`;
    expect(parseChecklist(sheet).items).toEqual(items);
  });

  it.each([",", ";"])("reads a saved file that is parted by %j", (mark) => {
    const file = 'Section|Item|Hint\nGate|"Opens"|Try both keypads\nGate|Closes|\nHalls|Swept|';
    expect(parseChecklist(file.replaceAll("|", mark)).items).toEqual(items);
  });

  it("takes a second column as hints", () => {
    expect(parseChecklist("Opens\tTry both keypads\nCloses\t").items).toEqual([
      { text: "Opens", section: null, hint: "Try both keypads" },
      { text: "Closes", section: null, hint: null },
    ]);
  });
});

it("drops the answers that paper prints after an item, and keeps an item's own words", () => {
  const pasted =
    "Gate works? Yes/No\nLights on  Y / N / NA\nTidy ☐ Pass ☐ Fail\nSign says yes or no";
  expect(parseChecklist(pasted).items.map(({ text }) => text)).toEqual([
    "Gate works?",
    "Lights on",
    "Tidy",
    "Sign says yes or no",
  ]);
});
