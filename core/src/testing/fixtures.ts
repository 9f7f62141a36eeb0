// Small valid records for tests to vary.
import { randomUUID } from "node:crypto";
import { checkCommand, type CommandInput, type CommandOf, type CommandType } from "../commands";
import type { User } from "../facilities";
import type { TemplateItem } from "../templates/template";
import type { Unit } from "../units/unit";
import { walkRefusal } from "../walks/rules";
import { applyToWalk, startWalk, type Walk, type WalkCommand } from "../walks/walk";

export const AT = "2027-01-06T12:00:00.000Z";

export const aUser = (changes: Partial<User> = {}): User => ({
  id: "user",
  ssoSubject: "user",
  displayName: "Wren Sample",
  orgId: "org",
  accessProfile: "staff",
  permissions: ["walks"],
  facilityIds: ["north"],
  managesOrganization: false,
  ...changes,
});

export const aUnit = (changes: Partial<Unit> = {}): Unit => ({
  id: randomUUID(),
  facilityId: "north",
  fmsUnitRef: "1",
  number: "A-1",
  sizeLabel: "10×10",
  building: "A",
  floor: 1,
  walkOrder: null,
  status: "occupied",
  rentalRef: "rental",
  tenantRef: "tenant",
  tenantName: "Avery Sample",
  tenantPhone: null,
  paidThrough: "2027-01-31",
  balanceDue: 0,
  daysPastDue: 0,
  hold: null,
  stale: false,
  syncedAt: AT,
  ...changes,
});

export const HOLD = { reason: "Military service", setAt: AT, setByName: "Wren Sample" };

export function aCommand<Type extends CommandType>(type: Type, data: CommandInput<Type>) {
  const checked = checkCommand({ id: randomUUID(), type, at: AT, data });
  if (!checked.ok) throw new Error(JSON.stringify(checked.errors));
  return checked.value as unknown as CommandOf<Type>;
}

const ITEMS: TemplateItem[] = [
  {
    id: "gate",
    text: "Gate opens",
    requiresPhotoOnFail: false,
    followUps: [{ id: "secured", text: "Site is secured", requiresPhotoOnFail: false }],
  },
  { id: "fence", text: "Fence is whole", requiresPhotoOnFail: true },
];

export function aWalk(unitIds: string[] = [], items = ITEMS): Walk {
  const data = { facilityId: "north", templateId: "t", templateVersion: 1, deviceTz: "UTC" };
  return startWalk(aCommand("walk.start", { ...data, unitIds }), items, "user");
}

/** Does what the phone and the server both do, and returns the refusal's messages. */
export function act(walk: Walk, type: WalkCommand["type"], data: object = {}): string[] {
  const command = aCommand(type, { walkId: walk.id, facilityId: "north", ...data } as never);
  const errors = walkRefusal(walk, command);
  if (!errors.length) applyToWalk(walk, command, aUser());
  return errors.map(({ message }) => message);
}
