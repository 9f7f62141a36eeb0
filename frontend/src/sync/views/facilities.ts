// The user's facilities, with unsent settings and the phone's own count of open tasks.
import { can, type Command, type Facility } from "@walkthrough/core";
import { isOutstanding } from "../store/queue";
import type { Store } from "../store/store";
import { tasksOf } from "./tasks";

function withSettings(facility: Facility, { type, data }: Command): Facility {
  if (type === "settings.facility" && data.facilityId === facility.id) {
    return { ...facility, vacantLock: data.vacantLock, overlockAfterDays: data.overlockAfterDays };
  }
  if (type !== "settings.reports") return facility;
  if (data.scope === "facility" && data.facilityId !== facility.id) return facility;
  const reportSettings = { ...facility.reportSettings, [data.scope]: data.settings };
  return { ...facility, reportSettings };
}

function viewOf(store: Store, facility: Facility): Facility {
  const entries = store.queue.about("settings");
  const hasTasks = store.site(facility.id)?.slots.get("feed") && can(store.user, facility, "tasks");
  const tasks = hasTasks ? tasksOf(store, facility.id) : undefined;
  return store.derive(`facility ${facility.id}`, [facility, entries, tasks], () => ({
    ...entries.filter(isOutstanding).reduce((all, one) => withSettings(all, one.command), facility),
    openTaskCount: tasks?.filter(({ state }) => state === "open").length ?? facility.openTaskCount,
  }));
}

export function facilityOf(store: Store, facilityId: string | null): Facility | null {
  const facility = store.facilities.find(({ id }) => id === facilityId);
  return facility ? viewOf(store, facility) : null;
}

export function facilitiesOf(store: Store): Facility[] {
  const facilities = store.facilities.map((facility) => viewOf(store, facility));
  return store.derive("facilities", facilities, () =>
    [...facilities].sort((a, b) => a.name.localeCompare(b.name)),
  );
}
