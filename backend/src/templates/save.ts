// Saving a template, which makes its next version.
import type { Actor, Template, TemplateContent, TemplateDraft } from "@walkthrough/core";
import { isDeepStrictEqual } from "node:util";
import { recordEvents } from "../audit/events";
import { refuse } from "../platform/errors";
import { lock } from "../platform/locks";
import type { Platform } from "../platform/platform";
import { templates } from "./tables";
import { latestVersions } from "./versions";

const wording = (template: TemplateContent & { active: boolean }) => {
  const { name, items, unitScope, frequency, active } = template;
  return { name, items, unitScope, frequency, active };
};

export function saveTemplate(
  { db, clock }: Platform,
  user: Actor,
  { baseVersion, ...draft }: TemplateDraft,
): Promise<Template> {
  const { id, facilityId, name } = draft;
  return db.transaction(async (tx) => {
    await lock(tx, { record: [`${facilityId}/${id}`] });
    const [latest] = await latestVersions(tx, facilityId, id);

    if (latest && baseVersion !== latest.version) {
      // The same save again, as when its reply was lost.
      if (isDeepStrictEqual(wording(latest), wording(draft))) return latest;
      const message = baseVersion
        ? `${latest.savedByName} saved version ${latest.version} while you were editing`
        : `This template exists already. To replace it, send baseVersion ${latest.version}`;
      throw refuse("template_changed", { field: "baseVersion", message });
    }

    const now = clock.now();
    const template: Template = {
      ...draft,
      version: (latest?.version ?? 0) + 1,
      createdBy: latest?.createdBy ?? user.id,
      savedByName: user.displayName,
      savedAt: now.toISOString(),
    };
    await tx.insert(templates).values(template);
    await recordEvents(tx, now, [
      {
        action: "template.save",
        actor: user,
        facilityId,
        entityType: "template",
        entityId: id,
        detail: { version: template.version, summary: `${name}, version ${template.version}` },
      },
    ]);
    return template;
  });
}
