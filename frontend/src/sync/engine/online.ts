// What a screen asks the server for directly, because only the server can do it.
import {
  check,
  fileStem,
  isFinished,
  templateDraftSchema,
  walkSummarySchema,
  type Checked,
  type Template,
  type WalkDetail,
  type WalkSummary,
} from "@walkthrough/core";
import type { z } from "zod";
import { refusedWith } from "../../api/api";
import { authorize } from "../actions/local-rules";
import { logFault, outcomeOf, refusal, valid } from "../outcome";
import { isUnsent } from "../store/queue";
import type { Store } from "../store/store";
import { finishTimeOf } from "../views/finished-walks";
import type { Link } from "./link";

export type TemplateInput = z.input<typeof templateDraftSchema>;

/** `conflict` is the version that someone else saved first. */
export type TemplateOutcome = Checked<Template> & { conflict?: Template };

/** The server has it either way, so a copy that can't be kept is no reason to fail. */
async function keepTemplates(store: Store, facilityId: string, templates: Template[]) {
  const site = await store.loadSite(facilityId);
  await store.commit(() => [site.takeTemplates(templates)]).catch(logFault);
}

export async function saveTemplate(
  store: Store,
  link: Link,
  input: TemplateInput,
): Promise<TemplateOutcome> {
  let conflict: Template | undefined;
  const outcome = await outcomeOf(async () => {
    const draft = valid(check(templateDraftSchema, input));
    const { id: facilityId } = authorize(store, draft.facilityId, "manageTemplates");
    try {
      const saved = await link.call((api) => api.saveTemplate(draft));
      await keepTemplates(store, facilityId, [saved]);
      return saved;
    } catch (error) {
      if (!refusedWith(error, "template_changed")) throw error;
      const templates = await link.call((api) => api.templates(facilityId));
      await keepTemplates(store, facilityId, templates);
      conflict = templates.find(({ id }) => id === draft.id);
      throw error;
    }
  });
  return conflict ? { ...outcome, conflict } : outcome;
}

/** Keeps a finished walk for reading offline. */
export async function archiveWalk(store: Store, detail: WalkDetail): Promise<void> {
  if (!isFinished(detail)) return;
  const site = await store.loadSite(detail.facilityId);
  await store.commit(() => {
    const isStillOurs = store.facilities.some(({ id }) => id === site.id);
    return isStillOurs ? site.archive(detail, walkSummarySchema.parse(detail)) : [];
  });
}

const MIME_TYPES = { pdf: "application/pdf", csv: "text/csv" };

export function downloadOf(store: Store, link: Link, walk: WalkSummary, kind: "pdf" | "csv") {
  return outcomeOf(async () => {
    const unsent = store.queue.withKey(walk.id).filter(isUnsent);
    if (unsent.some(({ command }) => command.type === "walk.finish")) {
      throw refusal("This walk has not reached the server yet. Connect and try again.");
    }
    const report = kind === "pdf" && (await link.call((api) => api.makeReport(walk.id)));
    // The download itself can't tell a Wi-Fi login page, or an ended session, from the file.
    if (!report) await link.call((api) => api.me());
    const facility = authorize(store, walk.facilityId, "reviewWalks");
    const stem = fileStem(facility, { ...walk, finishedAt: finishTimeOf(walk) });
    return {
      ...link.address(report ? `/reports/${report.id}/pdf` : `/walks/${walk.id}/csv`),
      fileName: report ? `${stem}_r${report.revision}.pdf` : `${stem}.csv`,
      mimeType: MIME_TYPES[kind],
    };
  });
}
