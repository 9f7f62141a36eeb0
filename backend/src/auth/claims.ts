// The one place that reads a person's access from the provider's claims. No public FMS call
// returns it, so these claims are an assumption: docs/operator.md lists them.
import { PERMISSIONS, type User } from "@walkthrough/core";
import type { Config } from "../platform/config";
import { refuse } from "../platform/errors";

export type Claims = Record<string, unknown> & { sub: string };

export interface Access extends Omit<User, "id" | "ssoSubject" | "managesOrganization"> {
  active: boolean;
}

const textOf = (value: unknown) =>
  typeof value === "string" || typeof value === "number"
    ? String(value).replaceAll("\0", "").trim()
    : "";

/** Providers send a list as an array, or as one string with spaces or commas. */
const listOf = (value: unknown) =>
  Array.isArray(value) ? value.map(textOf) : textOf(value).split(/[\s,]+/);

/** Whatever is missing or unknown grants nothing. */
export function readAccess(claims: Claims, names: Config["sso"]["claims"]): Access {
  const permissions = listOf(claims[names.permissions]).map((name) => name.toLowerCase());
  return {
    displayName: textOf(claims[names.name]) || claims.sub,
    orgId: textOf(claims[names.organization]),
    active: String(claims[names.active]).toLowerCase() === "true",
    accessProfile: textOf(claims[names.profile]).toLowerCase() === "manager" ? "manager" : "staff",
    permissions: PERMISSIONS.filter((permission) => permissions.includes(permission)),
    facilityIds: listOf(claims[names.facilities]).filter(Boolean),
  };
}

export function requireAdmission(access: Access, { organizations }: Config) {
  if (!access.active) throw refuse("account_inactive");
  if (!organizations.find(({ id }) => id === access.orgId)?.ssoEnabled)
    throw refuse("sso_disabled");
}
