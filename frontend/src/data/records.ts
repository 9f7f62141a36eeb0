// The current facility's records, with unsent work laid over. None of these waits for the network.
import type { Template } from "@walkthrough/core";
import { useCallback, useMemo } from "react";
import { saveTemplate, type TemplateInput } from "@/sync/engine/online";
import { unitsStatusOf } from "@/sync/engine/status";
import type { Store } from "@/sync/store/store";
import { openFindingsOf } from "@/sync/views/findings";
import { notesOf } from "@/sync/views/notes";
import { tasksOf } from "@/sync/views/tasks";
import { actionsOf, unitsById, unitsOf } from "@/sync/views/units";
import { useEngine, useView } from "./session";

export function useOfUnit<Item extends { unitId: string | null }>(items: Item[], unitId?: string) {
  return useMemo(
    () => (unitId === undefined ? items : items.filter((item) => item.unitId === unitId)),
    [items, unitId],
  );
}

export const useUnits = () => useView(unitsOf);

export const useUnitsById = () => useView(unitsById);

export const useUnit = (id: string | null | undefined) =>
  useView((store, facilityId) => unitsById(store, facilityId).get(id ?? ""));

export function useUnitsStatus() {
  const engine = useEngine();
  return useView((_, facilityId) => unitsStatusOf(engine, facilityId));
}

/** False until the facility's first download, when an empty list means nothing. */
export const useIsDownloaded = () =>
  useView((store, facilityId) => Boolean(store.site(facilityId)?.slots.get("fmsStatus")));

function templatesOf(store: Store, facilityId: string): Template[] {
  const shelf = store.site(facilityId)?.templates;
  return store.derive(`templates ${facilityId}`, [shelf?.byId], () =>
    (shelf?.all() ?? []).sort((a, b) => a.name.localeCompare(b.name)),
  );
}

/** By name, retired ones too. */
export const useTemplates = () => useView(templatesOf);

/** Needs a connection, because two managers' edits can't be merged afterwards. */
export function useSaveTemplate() {
  const { store, link } = useEngine();
  return useCallback((draft: TemplateInput) => saveTemplate(store, link, draft), [store, link]);
}

export const useTasks = () => useView(tasksOf);

export const useTask = (id: string | null | undefined) =>
  useView((store, facilityId) => tasksOf(store, facilityId).find((task) => task.id === id));

/** The open ones, the most severe first. */
export const useFindings = () => useView(openFindingsOf);

export const useUnitFindings = (unitId: string) => useOfUnit(useFindings(), unitId);

/** Newest first. */
export const useNotes = ({ unitId }: { unitId: string }) => useOfUnit(useView(notesOf), unitId);

/** Contacts, overlocks and removals, newest first. */
export const useActions = (unitId?: string) => useOfUnit(useView(actionsOf), unitId);
