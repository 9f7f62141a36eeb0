import { describe, expect, it } from "vitest";
import { parseRecipients } from "./recipients";

const BOTH = ["jo@example.com", "pat.o'neil@example.org"];

describe("pasted recipients", () => {
  it.each([
    "jo@example.com,pat.o'neil@example.org",
    " JO@Example.com ;\r\n\r\nPat.O'Neil@example.org; ",
    "jo@example.com\tpat.o'neil@example.org jo@example.com",
    `"Sample, Jo" <jo@example.com>, Pat O'Neil <pat.o'neil@example.org>`,
    "Sample, Jo <jo@example.com>; O'Neil, Pat <pat.o'neil@example.org>",
    "jo@example.com, Pat <pat.o'neil@example.org>",
    "'jo@example.com'; \u200bmailto:pat.o'neil@example.org.",
    "jo@example.com (Jo Sample), pat.o'neil@example.org (Pat)",
    "To: jo@example.com and pat.o'neil@example.org",
    "Jo Sample (jo@example.com)\nPat O'Neil\tpat.o'neil@example.org",
  ])("come out right from %j", (text) => {
    expect(parseRecipients(text)).toEqual({ ok: true, value: BOTH });
  });

  it.each([
    "jo@example",
    "jo.example.com",
    "jo@@example.com",
    "jo@exam..ple.com",
    "jo smith@example.com",
    "jo@example.co m",
    "jo@example.com al.example.com",
  ])("name %j as the bad one", (bad) => {
    expect(parseRecipients(`pat@example.com, ${bad}`)).toMatchObject({
      errors: [{ message: `"${bad}" is not an email address` }],
    });
  });

  it("stop at ten", () => {
    const list = (length: number) => Array.from({ length }, (_, n) => `m${n}@example.com`).join();
    expect(parseRecipients(list(10)).ok).toBe(true);
    expect(parseRecipients(list(11))).toMatchObject({
      errors: [{ message: "A report can have at most 10 recipients" }],
    });
  });
});
