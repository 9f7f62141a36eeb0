// Each facility's settings, with the defaults filled in.
import { DEFAULT_FACILITY_SETTINGS, NO_REPORT_SETTINGS, type Facility } from "@walkthrough/core";
import { sql } from "drizzle-orm";
import { isAnyOf } from "../platform/bulk";
import type { Db } from "../platform/database";
import type { Site } from "../platform/facilities";
import { defineQuery } from "../platform/prepared";
import { settings, type SettingValues } from "./tables";

export type Settings = Pick<Facility, "vacantLock" | "overlockAfterDays" | "reportSettings">;

type Place = Pick<Site, "id" | "orgId">;

const settingsByOwner = defineQuery((db) =>
  db
    .select()
    .from(settings)
    .where(isAnyOf(settings.ownerId, sql.placeholder("owners"))),
);

export async function loadSettings(db: Db, sites: Place[]): Promise<Map<string, Settings>> {
  const owners = new Set(sites.flatMap(({ id, orgId }) => [id, orgId]));
  const rows = await settingsByOwner(db).execute({ owners: [...owners] });
  const values = new Map(rows.map(({ kind, ownerId, value }) => [`${kind}/${ownerId}`, value]));
  const valueOf = <Kind extends keyof SettingValues>(kind: Kind, ownerId: string) =>
    values.get(`${kind}/${ownerId}`) as SettingValues[Kind] | undefined;

  return new Map(
    sites.map(({ id, orgId }) => [
      id,
      {
        ...(valueOf("facility", id) ?? DEFAULT_FACILITY_SETTINGS),
        reportSettings: {
          organization: valueOf("organizationReports", orgId) ?? NO_REPORT_SETTINGS,
          facility: valueOf("facilityReports", id) ?? null,
        },
      },
    ]),
  );
}

export const settingsOf = async (db: Db, site: Place): Promise<Settings> =>
  (await loadSettings(db, [site])).get(site.id)!;
