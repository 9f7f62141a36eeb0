import { expect, it } from "vitest";
import { fileStem } from "./file-name";

it("names a download by the facility's own time, with nothing that a path or header minds", () => {
  const facility = { name: 'O’Hare "Nord"/Café', timezone: "America/Phoenix" };
  const walk = { templateName: "../\r\n", finishedAt: "2027-01-06T03:12:00Z" };
  expect(fileStem(facility, walk)).toBe("OHare-Nord-Café_2027-01-05_2012_Walk");
});
