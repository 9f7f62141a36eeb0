// The commands that change settings. They are rare, so each writes at once.
import type { Subject } from "../audit/events";
import type { Db } from "../platform/database";
import type { Site } from "../platform/facilities";
import type { Handlers } from "../sync/handler";
import { settings, type SettingValues } from "./tables";

async function change<Kind extends keyof SettingValues>(
  tx: Db,
  site: Site,
  kind: Kind,
  value: SettingValues[Kind],
): Promise<Subject> {
  const ownerId = kind === "organizationReports" ? site.orgId : site.id;
  await tx
    .insert(settings)
    .values({ ownerId, kind, value })
    .onConflictDoUpdate({ target: [settings.ownerId, settings.kind], set: { value } });
  return { facilityId: site.id, entityType: "settings", entityId: ownerId };
}

export const settingsHandlers: Handlers<"settings.reports" | "settings.facility"> = {
  "settings.reports": {
    path: "/report-settings",
    summary: "Set who gets reports, for a facility or its whole organization",
    apply(command, batch) {
      const { facilityId, scope, settings: value } = command.data;
      const kind = scope === "organization" ? "organizationReports" : "facilityReports";
      return change(batch.tx, batch.authorize(command, facilityId), kind, value);
    },
  },
  "settings.facility": {
    path: "/facility-settings",
    summary: "Set a facility's vacant lock and overlock policy",
    apply(command, batch) {
      const { facilityId, ...value } = command.data;
      return change(batch.tx, batch.authorize(command, facilityId), "facility", value);
    },
  },
};
