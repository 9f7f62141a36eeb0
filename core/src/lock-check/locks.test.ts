import { describe, expect, it } from "vitest";
import { DEFAULT_FACILITY_SETTINGS } from "../facilities";
import { aUnit, HOLD } from "../testing/fixtures";
import { doorPrompt } from "./door";
import { SIGHTS, verdictOn } from "./locks";

const ALWAYS = { tampered: "break_in urgent", could_not_check: null };
const RENTED = {
  ...ALWAYS,
  no_lock: "rented_open urgent",
  company_lock: "no_tenant_lock normal",
  not_latched: "not_latched high",
};
const VACANT = {
  ...ALWAYS,
  tenant_lock: "no_rental urgent",
  overlock: "no_rental urgent",
  company_lock: null,
  not_latched: "not_latched normal",
};
const SHUT_OUT = { ...RENTED, tenant_lock: "overlock_missing normal", overlock: "shut_out urgent" };

describe.each([
  ["tenant_lock", "paid_up", { ...RENTED, tenant_lock: null, overlock: "unknown_overlock urgent" }],
  ["tenant_lock", "on_hold", { ...RENTED, tenant_lock: null, overlock: "unknown_overlock urgent" }],
  [
    "tenant_lock",
    "past_due",
    { ...RENTED, tenant_lock: null, overlock: "unknown_overlock normal" },
  ],
  ["overlock", "past_due", { ...RENTED, tenant_lock: "overlock_missing high", overlock: null }],
  ["overlock", "paid_up", SHUT_OUT],
  ["overlock", "on_hold", SHUT_OUT],
  ["company_lock", "paid_up", { ...VACANT, no_lock: "vacant_open normal" }],
  ["no_lock", "paid_up", { ...VACANT, no_lock: null }],
] as const)("expecting %s of a unit that is %s", (expected, standing, findings) => {
  it.each(SIGHTS)("judges %s", (seen) => {
    const verdict = verdictOn({ expected, standing, seen });
    expect(verdict && `${verdict.kind} ${verdict.severity}`).toBe(findings[seen]);
  });
});

describe("the prompt at a door", () => {
  const prompt = (unit: object, vacantLock: "company_lock" | "no_lock" = "company_lock") =>
    doorPrompt(aUnit(unit), { ...DEFAULT_FACILITY_SETTINGS, vacantLock });

  it("follows the FMS, and the facility's choice for an empty unit", () => {
    expect(prompt({ status: "delinquent" }).expected).toBe("tenant_lock");
    expect(prompt({ status: "unrentable" }).expected).toBe("company_lock");
    expect(prompt({ status: "vacant" }, "no_lock").expected).toBe("no_lock");
    expect(prompt({ status: "overlocked", daysPastDue: 9 })).toMatchObject({
      instruction: "Expect an overlock",
      removalReason: null,
    });
  });

  it.each([
    [{ daysPastDue: 0 }, "Paid, still locked out"],
    [{ daysPastDue: 40, hold: HOLD }, "On hold: Military service"],
  ])("says to remove the overlock from a customer who is shut out", (account, removalReason) => {
    expect(prompt({ status: "overlocked", ...account })).toMatchObject({
      instruction: "Remove the overlock",
      removalReason,
    });
  });
});
