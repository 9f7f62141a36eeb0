// Reading templates: one version as a walk names it, or the latest of each.
import type { Template } from "@walkthrough/core";
import { and, desc, eq } from "drizzle-orm";
import { defineCache } from "../platform/cache";
import type { Db } from "../platform/database";
import type { Platform } from "../platform/platform";
import { templates } from "./tables";

export interface VersionRef {
  facilityId: string;
  templateId: string;
  templateVersion: number;
}

export const versionKey = (ref: VersionRef) =>
  JSON.stringify([ref.facilityId, ref.templateId, ref.templateVersion]);

export async function findVersion(db: Db, ref: VersionRef): Promise<Template | undefined> {
  const [template] = await db
    .select()
    .from(templates)
    .where(
      and(
        eq(templates.facilityId, ref.facilityId),
        eq(templates.id, ref.templateId),
        eq(templates.version, ref.templateVersion),
      ),
    );
  return template;
}

const versionCache = defineCache<Template>(200);

export async function cachedVersion(platform: Platform, db: Db, ref: VersionRef) {
  const cache = versionCache(platform);
  const key = versionKey(ref);
  const template = cache.get(key) ?? (await findVersion(db, ref));
  if (template) cache.set(key, template);
  return template;
}

/** Of all the facility's templates, retired ones too, or of the one with this `id`. */
export const latestVersions = (db: Db, facilityId: string, id?: string): Promise<Template[]> =>
  db
    .selectDistinctOn([templates.id])
    .from(templates)
    .where(and(eq(templates.facilityId, facilityId), id ? eq(templates.id, id) : undefined))
    .orderBy(templates.id, desc(templates.version));
