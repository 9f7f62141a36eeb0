import { describe, expect, it, onTestFinished, vi } from "vitest";
import { formatMoney } from "./format";
import { dueState } from "./templates/due";
import { dayInZone, elapsedSeconds, formatDateTime, formatDay, formatTimer } from "./time";

describe("the facility's time", () => {
  it("stays put in Phoenix while a New York phone changes its clock", () => {
    vi.stubEnv("TZ", "America/New_York");
    onTestFinished(() => void vi.unstubAllEnvs());
    const [before, after] = ["2027-03-14T06:59:00Z", "2027-03-14T07:00:00Z"];
    expect([before, after].map((at) => new Date(at).getHours())).toEqual([1, 3]);
    // An hour that the phone's own day does not have.
    expect(formatDateTime("2027-03-14T09:30:00Z", "America/Phoenix")).toBe("Mar 14, 2027, 2:30 AM");
    expect(formatDateTime(before, "America/New_York")).toBe("Mar 14, 2027, 1:59 AM");
    expect(formatDateTime(after, "America/New_York")).toBe("Mar 14, 2027, 3:00 AM");
    expect(formatDateTime(before, "America/Phoenix")).toBe("Mar 13, 2027, 11:59 PM");
    expect(formatDateTime(after, "America/Phoenix")).toBe("Mar 14, 2027, 12:00 AM");
    expect(dayInZone(after, "America/Phoenix")).toBe("2027-03-14");
  });

  it("never shifts a calendar day, or shows a negative duration", () => {
    expect(formatDay("2027-01-01")).toBe("Jan 1, 2027");
    expect(elapsedSeconds("2027-01-06T12:00:00Z", "2027-01-06T11:00:00Z")).toBe(0);
    expect([1_122, 90_309].map(formatTimer)).toEqual(["18:42", "25:05:09"]);
  });

  it.each([
    ["daily", "2027-01-06T04:59:00Z", true],
    ["daily", "2027-01-06T05:00:00Z", false],
    ["weekly", "2027-01-03T20:00:00Z", true],
    ["weekly", "2027-01-04T20:00:00Z", false],
    ["monthly", "2027-01-01T03:00:00Z", true],
    ["monthly", "2027-01-01T13:00:00Z", false],
  ] as const)("decides whether a %s walk finished at %s is due", (frequency, finishedAt, due) => {
    const after = (...counts: number[]) => {
      const walks = counts.map((n) => ({ finishedAt, tally: { doors: 100, doorsChecked: n } }));
      return dueState(frequency, walks, "2027-01-06T15:00:00Z", "America/New_York");
    };
    expect([after(98), after(60, 40), after(60)]).toEqual(
      due ? ["due", "due", "due"] : [null, null, "partly_done"],
    );
  });
});

it("writes money from cents", () => {
  expect([5, -2_000, 123_457].map(formatMoney)).toEqual(["$0.05", "-$20.00", "$1,234.57"]);
});
