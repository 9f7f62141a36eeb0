import { describe, expect, it } from "vitest";
import { can, denial } from "./access";
import { aUser } from "./testing/fixtures";

const north = {
  id: "north",
  orgId: "org",
  capabilities: { overlock: false, delinquency: true, tasks: true },
};

describe("access", () => {
  it("treats an unassigned facility, or another organization's, as not there", () => {
    expect(denial(aUser({ facilityIds: [] }), north, "view")?.code).toBe("not_found");
    expect(denial(aUser({ orgId: "other" }), north, "view")?.code).toBe("not_found");
  });

  it("tells a missing permission from an FMS that can't do it", () => {
    expect(denial(aUser(), north, "overlock")?.code).toBe("forbidden");
    expect(denial(aUser({ permissions: ["overlock"] }), north, "overlock")?.code).toBe(
      "unsupported",
    );
  });

  it("keeps the organization's settings for a manager of all its facilities", () => {
    const manager = aUser({ accessProfile: "manager", permissions: [] });
    expect(can(manager, north, "manageFacility")).toBe(true);
    expect(can(manager, north, "walk")).toBe(false);
    expect(can(manager, north, "manageOrganization")).toBe(false);
    expect(can({ ...manager, managesOrganization: true }, north, "manageOrganization")).toBe(true);
  });
});
