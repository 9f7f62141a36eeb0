// The stand-in's made-up people, facilities, units and templates.
import { DEFAULT_FACILITY_SETTINGS, PERMISSIONS } from "@walkthrough/core";
import type { Facility, Template, Unit, User } from "@walkthrough/core";
import { aUnit, aUser, AT } from "../../../../core/src/testing/fixtures";

const facility = (id: string, name: string, changes: Partial<Facility> = {}): Facility => ({
  ...DEFAULT_FACILITY_SETTINGS,
  id,
  orgId: "org",
  name,
  fmsType: "fmsB",
  fmsFacilityRef: id,
  capabilities: { overlock: true, delinquency: true, tasks: true },
  timezone: "America/Phoenix",
  openTaskCount: 0,
  reportSettings: { organization: { reportRecipients: [], autoEmail: false }, facility: null },
  ...changes,
});

export const someFacilities = (): Facility[] => [
  facility("north", "Sample Storage North"),
  facility("harbor", "Sample Storage Harbor", { fmsType: "fmsA", timezone: "America/New_York" }),
  facility("mesa", "Sample Storage Mesa", {
    capabilities: { overlock: true, delinquency: false, tasks: false },
  }),
];

const user = (id: string, displayName: string, changes: Partial<User> = {}) =>
  aUser({ id, ssoSubject: id, displayName, permissions: [...PERMISSIONS], ...changes });

export const someUsers = () => ({
  manager: user("manager", "Morgan Sample", {
    accessProfile: "manager",
    facilityIds: ["north", "harbor", "mesa"],
    managesOrganization: true,
  }),
  walker: user("walker", "Wren Sample", { permissions: ["walks", "tasks"] }),
  collector: user("collector", "Casey Sample", { facilityIds: ["harbor"] }),
  unassigned: user("unassigned", "Uma Sample", { facilityIds: [] }),
});

const LATE = { daysPastDue: 12, balanceDue: 14_500, paidThrough: "2026-12-25" };
const EMPTY = {
  rentalRef: null,
  tenantRef: null,
  tenantName: null,
  tenantPhone: null,
  paidThrough: null,
};

const UNITS: [number: string, Partial<Unit>][] = [
  ["101", {}],
  ["102", { status: "delinquent", ...LATE }],
  ["103", { status: "overlocked", ...LATE, daysPastDue: 40, balanceDue: 29_000 }],
  ["104", { status: "overlocked" }],
  ["105", { status: "vacant", sizeLabel: "5×5", ...EMPTY }],
  ["B1", { status: "unrentable", building: "B", ...EMPTY }],
];

export const unitsAt = (facilityId: string): Unit[] =>
  UNITS.map(([number, changes]) =>
    aUnit({
      facilityId,
      number,
      fmsUnitRef: number,
      rentalRef: `tenant-${number}/ledger`,
      tenantRef: `tenant-${number}`,
      tenantName: `Tenant ${number}`,
      tenantPhone: "555-0100",
      ...changes,
    }),
  );

const ITEMS = { gate: "Gate opens and closes", lights: "Lights work", office: "Office is tidy" };

export function templatesAt(facilityId: string): Template[] {
  const saved = { facilityId, active: true, version: 1, savedAt: AT };
  const by = { createdBy: "manager", savedByName: "Morgan Sample" };
  const items = Object.entries(ITEMS).map(([id, text]) => ({
    id,
    text,
    requiresPhotoOnFail: false,
  }));
  const opening = { name: "Opening", items, unitScope: null, frequency: null };
  const locks = { name: "Lock check", unitScope: { kind: "all" }, frequency: "daily" } as const;
  return [
    { id: `${facilityId}-opening`, ...opening, ...saved, ...by },
    { id: `${facilityId}-locks`, items: [], ...locks, ...saved, ...by },
  ];
}
