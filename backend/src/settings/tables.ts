// What managers have set. Where there is no row, the default stands.
import type { FacilitySettings, ReportSettings } from "@walkthrough/core";
import { jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

export interface SettingValues {
  organizationReports: ReportSettings;
  facilityReports: ReportSettings | null;
  facility: FacilitySettings;
}

export const settings = pgTable(
  "settings",
  {
    /** The organization's id or the facility's, as `kind` says. */
    ownerId: text().notNull(),
    kind: text().$type<keyof SettingValues>().notNull(),
    value: jsonb().$type<SettingValues[keyof SettingValues]>(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.kind] })],
);
