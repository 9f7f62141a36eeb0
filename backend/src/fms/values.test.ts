// Money, days and text as an FMS sends them.
import fc from "fast-check";
import { expect, it } from "vitest";
import { cents, day, text } from "./values";

it("reads any amount exactly, as text or as a JSON number", () => {
  fc.assert(
    fc.property(fc.integer({ min: -999_999_999, max: 999_999_999 }), (amount) => {
      const digits = String(Math.abs(amount)).padStart(3, "0");
      const decimal = `${amount < 0 ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`;
      expect([cents.parse(`${decimal}00`), cents.parse(JSON.parse(decimal))]).toEqual([
        amount,
        amount,
      ]);
    }),
  );
});

it("reads the dust of a vendor's floating point as nothing owed", () => {
  expect(cents.parse(0.1 + 0.2 - 0.3)).toBe(0);
});

it.each(["", "1E3", "1,234.50", "$5", "NaN", "99999999", null])(
  "won't guess at %j as money",
  (value) => {
    expect(cents.safeParse(value).success).toBe(false);
  },
);

it("takes a date's own day whatever its offset, and early years as unset", () => {
  const values = ["2027-03-01T00:00:00+10:00", "1900-01-01T00:00:00", "0001-01-01", "", undefined];
  expect(values.map((value) => day.parse(value))).toEqual(["2027-03-01", null, null, null, null]);
  expect(day.safeParse("2027-02-30").success).toBe(false);
});

it("drops from text what the database could not store", () => {
  expect(text.parse(" Zo\u0000ë \ud83d🙂 ")).toBe("Zoë 🙂");
});
