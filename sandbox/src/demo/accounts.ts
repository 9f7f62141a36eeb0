// The demo's logins. The people and companies are made up.

export interface DemoAccount {
  about: string;
  /** As the provider sends them, under the backend's default claim names. */
  claims: {
    name: string;
    org_id: string;
    active: boolean;
    access_profile: "staff" | "manager";
    permissions: string[];
    facility_ids: string[];
  };
}

const EVERY_PERMISSION = ["walks", "tasks", "delinquency", "overlock"];

const account = (name: string, about: string, claims: Partial<DemoAccount["claims"]>) => ({
  about,
  claims: {
    name,
    org_id: "sample",
    active: true,
    access_profile: "staff" as const,
    permissions: ["walks", "tasks"],
    facility_ids: [],
    ...claims,
  },
});

export const DEMO_ACCOUNTS = {
  manager: account("Morgan Sample", "Manager of all three facilities, with every permission", {
    access_profile: "manager",
    permissions: EVERY_PERMISSION,
    facility_ids: ["north", "harbor", "mesa"],
  }),
  walker: account("Wren Sample", "Staff at North, for walks and tasks", {
    facility_ids: ["north"],
  }),
  collector: account("Casey Sample", "Staff at Harbor, with every permission", {
    permissions: EVERY_PERMISSION,
    facility_ids: ["harbor"],
  }),
  "other-org": account("Oakley Example", "Manager in another organization", {
    org_id: "example",
    access_profile: "manager",
    permissions: EVERY_PERMISSION,
    facility_ids: ["elsewhere"],
  }),
  unassigned: account("Uma Sample", "Has no facilities", {}),
  inactive: account("Ira Sample", "Refused: the account is inactive", {
    active: false,
    facility_ids: ["north"],
  }),
  "no-sso": account("Noor Placeholder", "Refused: the organization has SSO switched off", {
    org_id: "placeholder",
  }),
} satisfies Record<string, DemoAccount>;

export type DemoLogin = keyof typeof DEMO_ACCOUNTS;
