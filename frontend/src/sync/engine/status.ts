// How syncing is going, and how far the unit list can be trusted, in the terms that screens use.
import { isUnsent } from "../store/queue";
import { failedPhotosOf, pendingUploadsOf } from "../views/photos";
import { attentionOf } from "../views/unsent";
import type { Engine } from "./engine";
import { sendable } from "./sender";

export interface SyncStatus {
  connection: "live" | "syncing" | "offline" | "unavailable";
  unsentRecords: number;
  /** Includes those that have failed. */
  pendingUploads: number;
  failedPhotos: number;
  needsAttention: number;
  lowStorage: boolean;
  lastSyncedAt: string | null;
}

export interface UnitsStatus {
  /** False until this facility has been downloaded once. */
  loaded: boolean;
  source: "ok" | "waiting" | "fms_down" | "server_down" | "offline";
  /** When the FMS gave this list. */
  refreshedAt: string | null;
  reason: string | null;
}

function connectionOf({ store, link, sender }: Engine): SyncStatus["connection"] {
  if (link.state === "offline" || link.state === "unavailable") return link.state;
  if (sendable(store.queue.all).length > 0) return sender.trouble ?? "syncing";
  return link.state === "untried" || store.uploadingId ? "syncing" : "live";
}

export function syncStatusOf(engine: Engine): SyncStatus {
  const { store, link, sender, lowStorage, lastSyncedAt } = engine;
  const work = [store.queue.all, store.photos.byId, store.uploadingId];
  const inputs = [...work, link.state, sender.trouble, lowStorage, lastSyncedAt];
  return store.derive("sync status", inputs, () => ({
    connection: connectionOf(engine),
    unsentRecords: store.queue.all.filter(isUnsent).length,
    pendingUploads: pendingUploadsOf(store),
    failedPhotos: failedPhotosOf(store).length,
    needsAttention: attentionOf(store).length,
    lowStorage,
    lastSyncedAt,
  }));
}

const LINK_SOURCES = { offline: "offline", unavailable: "server_down" } as const;
const FMS_SOURCES = { ok: "ok", down: "fms_down", waiting: "waiting" } as const;

export function unitsStatusOf({ store, link }: Engine, facilityId: string): UnitsStatus {
  const { state } = link;
  const fms = store.site(facilityId)?.slots.get("fmsStatus");
  return store.derive(`units status ${facilityId}`, [fms, state], () => ({
    loaded: Boolean(fms?.refreshedAt),
    source:
      state === "offline" || state === "unavailable"
        ? LINK_SOURCES[state]
        : FMS_SOURCES[fms?.state ?? "waiting"],
    refreshedAt: fms?.refreshedAt ?? null,
    reason: fms?.reason ?? null,
  }));
}
