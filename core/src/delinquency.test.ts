import { describe, expect, it } from "vitest";
import {
  delinquencyActionFrom,
  delinquencyQueue,
  overlockObstacle,
  suggestsOverlock,
  withPendingAction,
} from "./delinquency";
import { aCommand, aUnit, aUser, HOLD } from "./testing/fixtures";

const late = aUnit({ status: "delinquent", daysPastDue: 12 });

describe("an overlock", () => {
  it.each([
    [aUnit(), null, /not past due/],
    [{ ...late, hold: HOLD }, null, /on hold: Military service/],
    [late, 13, /only after 13 days late/],
  ])("is refused with its reason (%#)", (unit, overlockAfterDays, reason) => {
    expect(overlockObstacle(unit, { overlockAfterDays })).toMatch(reason);
  });

  it("is allowed when late, and suggested only once a manager has set the days", () => {
    expect(overlockObstacle(late, { overlockAfterDays: null })).toBeNull();
    expect(suggestsOverlock(late, { overlockAfterDays: null })).toBe(false);
    expect(suggestsOverlock(late, { overlockAfterDays: 12 })).toBe(true);
  });

  it("shows while it waits for the FMS, but not on the next tenant", () => {
    const data = { unitId: late.id, rentalRef: "rental", type: "overlock" } as const;
    const action = delinquencyActionFrom(aCommand("delinquency.act", data), "north", aUser());
    expect(withPendingAction(late, action).status).toBe("overlocked");
    expect(withPendingAction(late, { ...action, fmsResult: "rejected" }).status).toBe("delinquent");
    expect(withPendingAction({ ...late, rentalRef: "next" }, action).status).toBe("delinquent");
  });
});

it("puts shut-out customers above the late ones, the latest first", () => {
  const paid = aUnit({ status: "overlocked" });
  const held = aUnit({ status: "overlocked", daysPastDue: 50, hold: HOLD });
  const later = aUnit({ status: "overlocked", daysPastDue: 40 });
  expect(delinquencyQueue([late, paid, aUnit(), held, later])).toEqual({
    shutOut: [paid, held],
    late: [later, late],
  });
});
