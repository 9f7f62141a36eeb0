// Decides what to download, and when: the current facility often, the others now and then.
import { can, type Facility } from "@walkthrough/core";
import { failedWith, refusedWith } from "../../api/api";
import { isOlderThan } from "../device";
import { logFault } from "../outcome";
import { Signal } from "../signal";
import type { Store } from "../store/store";
import { closeFinishedWalks } from "./close-walks";
import { Lane, type Pause } from "./lane";
import type { Link } from "./link";
import { refreshOpenWalks } from "./open-walks";
import { refreshAccount } from "./refresh-account";
import { refreshSite } from "./refresh-site";
import { awaitingAccount, awaitingSite } from "./settle";

const FULL_REFRESH_MS = 15 * 60_000;
const POLL_MS = { first: 1_000, pending: 10_000, idle: 60_000 };

/** Stands beside the facilities' ids, none of which is empty. */
const ACCOUNT = "";

export class Refresher {
  readonly lane: Lane;
  /** A pass has ended, having reached the server or not. */
  readonly finished = new Signal<{ reached: boolean }>();
  private readonly refreshedAt = new Map<string, string>();
  private pollMs = POLL_MS.idle;

  constructor(
    private readonly store: Store,
    private readonly link: Link,
    private readonly tidy: () => Promise<void>,
  ) {
    this.lane = new Lane(store.device.clock, async () => {
      let reached = false;
      try {
        const pause = await this.pass();
        reached = true;
        return pause;
      } finally {
        await this.tidy().catch(logFault);
        this.finished.emit({ reached });
      }
    });
  }

  /** Refreshes the account and these facilities in full, however recently that was done. */
  refreshNow(facilityIds: readonly string[]): Promise<void> {
    for (const id of [ACCOUNT, ...facilityIds]) this.refreshedAt.delete(id);
    return this.lane.run();
  }

  /** Something was sent that will have a verdict or a report: look soon, then less and less. */
  expectNews(): void {
    this.pollMs = POLL_MS.first;
    this.lane.within(this.pollMs);
  }

  private async pass(): Promise<Pause> {
    const { store, link } = this;
    if (this.isStale(ACCOUNT) || awaitingAccount(store).length > 0) {
      await this.stamped(ACCOUNT, () => refreshAccount(store, link));
    }

    let hasFailures = false;
    const visited = new Set<string>();
    for (let facility; (facility = this.next(visited));) {
      visited.add(facility.id);
      try {
        await this.refresh(facility);
      } catch (error) {
        // One facility's trouble must not keep the others from being downloaded.
        if (!failedWith(error, "unavailable", "refused")) throw error;
        if (refusedWith(error, "not_found", "forbidden")) this.refreshedAt.delete(ACCOUNT);
        hasFailures = true;
      }
    }
    if (hasFailures) return "back_off";
    await closeFinishedWalks(store, link);

    this.pollMs = Math.min(this.pollMs * 1.5, this.isAnyPending() ? POLL_MS.pending : POLL_MS.idle);
    return this.pollMs;
  }

  /** Asked afresh each time, so that a facility chosen meanwhile goes to the front. */
  private next(visited: ReadonlySet<string>): Facility | undefined {
    const { store } = this;
    const rest = store.facilities.filter(({ id }) => !visited.has(id));
    return (
      rest.find(({ id }) => id === store.facilityId) ??
      rest.find(({ id }) => this.isStale(id) || awaitingSite(store, id).length > 0)
    );
  }

  private async refresh(facility: Facility): Promise<void> {
    const { store, link } = this;
    const isWhole = store.site(facility.id)?.slots.get("feed") !== undefined;
    if (isWhole && !this.isStale(facility.id)) {
      return refreshSite(store, link, facility, { withTemplates: false });
    }
    await this.stamped(facility.id, async () => {
      await refreshSite(store, link, facility, { withTemplates: true });
      if (can(store.user, facility, "walk")) await refreshOpenWalks(store, link, facility.id);
    });
  }

  /** Stamped beforehand, so that a request for a refresh that comes meanwhile is not lost. */
  private async stamped(id: string, refresh: () => Promise<void>): Promise<void> {
    this.refreshedAt.set(id, this.store.device.clock.now().toISOString());
    try {
      await refresh();
    } catch (error) {
      this.refreshedAt.delete(id);
      throw error;
    }
  }

  private isStale(id: string): boolean {
    const at = this.refreshedAt.get(id);
    return !at || isOlderThan(this.store.device.clock, at, FULL_REFRESH_MS);
  }

  private isAnyPending(): boolean {
    const site = this.store.site(this.store.facilityId ?? "");
    if (!site) return false;
    const { action, task, walk } = site.records;
    return (
      site.slots.get("fmsStatus")?.state === "waiting" ||
      [...action.all(), ...task.all()].some(({ fmsResult }) => fmsResult === "pending") ||
      walk.all().some(({ report }) => report?.emailState === "queued")
    );
  }
}
