// A facility's units as they are on the ground: the FMS's data, under what it has yet to hear.
import {
  delinquencyActionFrom,
  withPendingAction,
  type DelinquencyAction,
  type Unit,
} from "@walkthrough/core";
import { isOutstanding } from "../store/queue";
import type { Store } from "../store/store";
import { newestFirst, unsettledAt, verdictOf } from "./overlay";

export interface UnitView extends Unit {
  /** This rental's latest overlock or removal, while it is pending or if it was rejected. */
  action: DelinquencyAction | null;
}

/** Newest first. What is waiting to be sent is the newest, whatever the clock said. */
export function actionsOf(store: Store, facilityId: string): DelinquencyAction[] {
  const downloaded = store.site(facilityId)?.records.action.byId;
  const entries = store.queue.about("delinquency");
  return store.derive(`actions ${facilityId}`, [downloaded, entries], () => {
    const past = [...(downloaded?.values() ?? [])];
    const waiting: DelinquencyAction[] = [];
    for (const entry of unsettledAt(facilityId, entries)) {
      const { command } = entry;
      if (command.type !== "delinquency.act" || downloaded?.has(command.id)) continue;
      const action = delinquencyActionFrom(command, facilityId, store.user);
      if (isOutstanding(entry)) waiting.unshift(action);
      else past.push({ ...action, ...verdictOf(entry) });
    }
    // The FMS gets them in the server's order. What it refused to queue has no place in that.
    const inOrder = newestFirst(past, ({ createdAt }) => createdAt);
    const received = inOrder.filter(({ seq }) => seq).sort((a, b) => b.seq! - a.seq!);
    return [...waiting, ...inOrder.map((action) => (action.seq ? received.shift()! : action))];
  });
}

function downloadedUnits(store: Store, facilityId: string): ReadonlyMap<string, UnitView> {
  const items = store.site(facilityId)?.slots.get("units")?.items;
  return store.derive(
    `downloaded units ${facilityId}`,
    [items],
    () => new Map(items?.map((unit) => [unit.id, { ...unit, action: null }])),
  );
}

function layActions(units: Map<string, UnitView>, actions: readonly DelinquencyAction[]): void {
  for (const action of [...actions].reverse()) {
    const unit = units.get(action.unitId);
    if (!unit || action.type === "contact" || action.rentalRef !== unit.rentalRef) continue;
    const shown = action.fmsResult === "accepted" ? null : action;
    units.set(unit.id, { ...withPendingAction(unit, action), action: shown });
  }
}

/** A hold is on the tenant, so it covers each of their units. */
function layHold(units: Map<string, UnitView>, held: Unit, hold: Unit["hold"]): void {
  for (const unit of units.values()) {
    const isTheirs = unit.id === held.id || (held.tenantRef && unit.tenantRef === held.tenantRef);
    if (isTheirs) units.set(unit.id, { ...unit, hold });
  }
}

/** In number order. */
export function unitsById(store: Store, facilityId: string): ReadonlyMap<string, UnitView> {
  const downloaded = downloadedUnits(store, facilityId);
  const actions = actionsOf(store, facilityId);
  const holds = store.queue.about("hold");
  return store.derive(`units by id ${facilityId}`, [downloaded, actions, holds], () => {
    const units = new Map(downloaded);
    layActions(units, actions);
    for (const { type, at, data } of holds.filter(isOutstanding).map(({ command }) => command)) {
      if (type !== "hold.set" && type !== "hold.clear") continue;
      const unit = units.get(data.unitId);
      if (unit?.rentalRef !== data.rentalRef) continue;
      const setByName = store.user.displayName;
      layHold(
        units,
        unit,
        type === "hold.set" ? { reason: data.reason, setAt: at, setByName } : null,
      );
    }
    return units;
  });
}

export function unitsOf(store: Store, facilityId: string): UnitView[] {
  const units = unitsById(store, facilityId);
  return store.derive(`units ${facilityId}`, [units], () => [...units.values()]);
}
