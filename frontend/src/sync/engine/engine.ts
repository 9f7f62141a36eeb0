// Everything that runs in the background for one sign-in: records up, photos up, and news down.
import type { Command } from "@walkthrough/core";
import type { Api } from "../../api/api";
import { logFault } from "../outcome";
import { isQueued } from "../store/queue";
import type { Store } from "../store/store";
import { awaitsUpload } from "../views/photos";
import { Link } from "./link";
import { prune } from "./prune";
import { Refresher } from "./refresher";
import { Sender } from "./sender";
import { Uploader } from "./uploader";

/** Taps this close together share a request, and none has a request in its own path. */
const BATCH_WINDOW_MS = 400;
/** With no signal, a try after every tap would only slow the next one. */
const TROUBLED_WINDOW_MS = 10_000;
const LAST_CHANCE_MS = 15_000;
/** A few hundred photos, and room for the system to keep working. */
const LOW_STORAGE_BYTES = 200 * 1024 * 1024;

const bringsNews = ({ type }: Command) => type !== "walk.answer" && type !== "walk.checkUnit";

export class Engine {
  readonly link: Link;
  readonly sender: Sender;
  lowStorage = false;
  lastSyncedAt: string | null = null;
  private readonly uploader: Uploader;
  private readonly refresher: Refresher;
  private readonly stopWatching: () => void;
  private waiting = { records: 0, photos: 0 };
  private wasUnreachable = false;

  constructor(
    readonly store: Store,
    api: Api,
  ) {
    this.link = new Link(api);
    this.sender = new Sender(store, this.link);
    this.uploader = new Uploader(store, this.link);
    this.refresher = new Refresher(store, this.link, () => this.tidy());

    this.stopWatching = store.changed.subscribe(() => this.noticeNewWork());
    this.link.changed.subscribe(() => store.changed.emit());
    this.sender.applied.subscribe((commands) => {
      void this.uploader.lane.run();
      if (this.wasUnreachable || commands.some(bringsNews)) this.refresher.expectNews();
    });
    this.uploader.uploaded.subscribe(() => {
      if (this.waiting.photos === 0) this.refresher.expectNews();
    });
    this.refresher.finished.subscribe(({ reached }) => this.afterRefresh(reached));
  }

  /** At the start, on reconnecting and on coming to the foreground. */
  wake(): void {
    void this.send();
    void this.refresher.refreshNow([this.store.facilityId ?? ""]);
  }

  /** Looks for news of the current facility. */
  poll(): Promise<void> {
    return this.refresher.lane.run();
  }

  /** Does not wait for photos, since one of them can take minutes to fail. */
  async syncNow(): Promise<void> {
    await this.sendRecords();
    await this.refresher.refreshNow(this.store.facilities.map(({ id }) => id));
  }

  async refreshFromFms(facilityId: string): Promise<void> {
    await this.sendRecords();
    await this.link.call((api) => api.refreshFms(facilityId)).catch(logFault);
    await this.refresher.refreshNow([facilityId]);
  }

  /** Sends what it can in a short while. */
  trySend(): Promise<void> {
    this.uploader.endDelays();
    return new Promise((resolve) => {
      const cancel = this.store.device.clock.after(LAST_CHANCE_MS, resolve);
      // A photo that turns out to be lost leaves one more record to send.
      const sent = this.send().then(() => this.sender.lane.run());
      void sent.then(cancel).then(resolve);
    });
  }

  stop(): void {
    this.link.cut();
    this.stopWatching();
    this.uploader.endDelays();
    for (const { lane } of [this.sender, this.uploader, this.refresher]) lane.stop();
  }

  private async send(): Promise<void> {
    await this.sender.sendNow();
    await this.uploader.lane.run();
  }

  private async sendRecords(): Promise<void> {
    this.uploader.endDelays();
    await this.sender.sendNow();
    void this.uploader.lane.run();
  }

  private noticeNewWork(): void {
    const { store, waiting } = this;
    this.waiting = store.derive("waiting", [store.queue.all, store.photos.byId], () => ({
      records: store.queue.all.filter(isQueued).length,
      photos: store.photos.all().filter((photo) => awaitsUpload(photo) && !photo.failure).length,
    }));
    const delay = this.sender.trouble ? TROUBLED_WINDOW_MS : BATCH_WINDOW_MS;
    if (this.waiting.records > waiting.records) this.sender.lane.within(delay);
    if (this.waiting.photos > waiting.photos) {
      this.uploader.lane.within(delay);
      this.checkStorage().catch(logFault);
    }
  }

  private afterRefresh(reached: boolean): void {
    if (reached && this.wasUnreachable) void this.send();
    // Discarding a rejected note frees its photos, and nothing else would notice.
    else if (reached) void this.uploader.lane.run();
    this.wasUnreachable = !reached;
    if (reached && this.link.state === "ok") {
      this.lastSyncedAt = this.store.device.clock.now().toISOString();
      this.store.changed.emit();
    }
  }

  private async tidy(): Promise<void> {
    await this.checkStorage();
    await prune(this.store, this.lowStorage);
  }

  private async checkStorage(): Promise<void> {
    const free = await this.store.device.files.freeBytes();
    const isLow = free !== null && free < LOW_STORAGE_BYTES;
    if (isLow === this.lowStorage) return;
    this.lowStorage = isLow;
    this.store.changed.emit();
  }
}
