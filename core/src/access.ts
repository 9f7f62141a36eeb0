// The one answer to "may this user do this here?", for the screens and the server alike.
import type { Capabilities, Facility, Permission, User } from "./facilities";

interface Rule {
  /** Completes "You don't have permission to …". */
  phrase: string;
  permits: (user: User) => boolean;
  needs?: keyof Capabilities;
}

const has = (permission: Permission) => (user: User) => user.permissions.includes(permission);
const isManager = (user: User) => user.accessProfile === "manager";

const RULES = {
  view: { phrase: "see this facility", permits: () => true },
  walk: { phrase: "do walks", permits: has("walks") },
  reviewWalks: { phrase: "see walks", permits: (user) => isManager(user) || has("walks")(user) },
  correctAnyWalk: { phrase: "correct someone else's walk", permits: isManager },
  emailAnyone: { phrase: "email reports to other addresses", permits: isManager },
  tasks: { phrase: "work on tasks", permits: has("tasks"), needs: "tasks" },
  delinquency: {
    phrase: "follow up late units",
    permits: has("delinquency"),
    needs: "delinquency",
  },
  overlock: { phrase: "overlock units", permits: has("overlock"), needs: "overlock" },
  seePhones: { phrase: "see tenants' phone numbers", permits: has("delinquency") },
  clearHold: { phrase: "clear holds", permits: isManager },
  manageTemplates: { phrase: "change templates", permits: isManager },
  manageFacility: { phrase: "change this facility's settings", permits: isManager },
  manageOrganization: {
    phrase: "change the settings of the whole organization",
    permits: (user) => isManager(user) && user.managesOrganization,
  },
} satisfies Record<string, Rule>;

export type Action = keyof typeof RULES;

const UNSUPPORTED: Record<keyof Capabilities, string> = {
  tasks: "Tasks are switched off at this facility",
  delinquency: "Delinquency follow-up is switched off at this facility",
  overlock: "This facility's FMS doesn't accept overlocks from the app",
};

/** A screen hides the action, except for `unsupported`, which it shows disabled with the reason. */
export interface Denial {
  code: "not_found" | "forbidden" | "unsupported";
  reason: string;
}

export type Place = Pick<Facility, "id" | "orgId" | "capabilities">;

/** Why `user` can't do `action` at `facility`, or null if they can. */
export function denial(user: User, facility: Place, action: Action): Denial | null {
  const { phrase, permits, needs }: Rule = RULES[action];
  if (facility.orgId !== user.orgId || !user.facilityIds.includes(facility.id)) {
    return { code: "not_found", reason: "Facility not found" };
  }
  if (!permits(user))
    return { code: "forbidden", reason: `You don't have permission to ${phrase}` };
  if (needs && !facility.capabilities[needs]) {
    return { code: "unsupported", reason: UNSUPPORTED[needs] };
  }
  return null;
}

export const can = (user: User, facility: Place, action: Action): boolean =>
  denial(user, facility, action) === null;
