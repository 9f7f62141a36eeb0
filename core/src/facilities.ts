// Facilities, and the people who work at them.
import { z } from "zod";
import { reportSettingsSchema, type ReportSettings } from "./recipients";

export const PERMISSIONS = ["walks", "tasks", "delinquency", "overlock"] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const userSchema = z.object({
  id: z.string(),
  ssoSubject: z.string(),
  displayName: z.string(),
  orgId: z.string(),
  accessProfile: z.enum(["staff", "manager"]),
  permissions: z.array(z.enum(PERMISSIONS)),
  facilityIds: z.array(z.string()),
  /** A manager of every one of the organization's facilities. */
  managesOrganization: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

/** Whoever a record is credited to. */
export type Actor = Pick<User, "id" | "displayName">;

export const facilitySettingsSchema = z.object({
  /** What a door with no tenant should have on it. */
  vacantLock: z.enum(["company_lock", "no_lock"]),
  /** Unset until a manager chooses, because the law on overlocks differs by state. */
  overlockAfterDays: z
    .int("Days late must be a whole number")
    .min(1, "Days late must be 1 or more")
    .max(365, "Days late must be 365 or fewer")
    .nullable(),
});
export type FacilitySettings = z.infer<typeof facilitySettingsSchema>;

export const DEFAULT_FACILITY_SETTINGS: FacilitySettings = {
  vacantLock: "company_lock",
  overlockAfterDays: null,
};

export const facilitySchema = facilitySettingsSchema.extend({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  fmsType: z.enum(["fmsA", "fmsB"]),
  fmsFacilityRef: z.string(),
  capabilities: z.object({ overlock: z.boolean(), delinquency: z.boolean(), tasks: z.boolean() }),
  timezone: z.string(),
  openTaskCount: z.int(),
  reportSettings: z.object({
    organization: reportSettingsSchema,
    facility: reportSettingsSchema.nullable(),
  }),
});
export type Facility = z.infer<typeof facilitySchema>;
export type Capabilities = Facility["capabilities"];

export const FMS_NAMES: Record<Facility["fmsType"], string> = { fmsA: "FMS A", fmsB: "FMS B" };

export const effectiveReportSettings = (settings: Facility["reportSettings"]): ReportSettings =>
  settings.facility ?? settings.organization;

export const fmsStatusSchema = z.object({
  /** `waiting` is a facility that has not been read yet. */
  state: z.enum(["ok", "down", "waiting"]),
  /** When the FMS last gave a whole list: the age of the data. */
  refreshedAt: z.string().nullable(),
  reason: z.string().nullable(),
});
export type FmsStatus = z.infer<typeof fmsStatusSchema>;
