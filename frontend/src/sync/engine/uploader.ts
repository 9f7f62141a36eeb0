// Uploads photos one at a time, in a lane of their own, so that they never hold up a record.
import { failedWith, refusedWith, Throttled, type ApiError } from "../../api/api";
import { editPhoto, losePhoto } from "../actions/photos";
import { logFault } from "../outcome";
import { Signal } from "../signal";
import { isUnsent } from "../store/queue";
import type { LocalPhoto, Store } from "../store/store";
import { awaitsUpload } from "../views/photos";
import { foldedWalk } from "../views/walks";
import { Lane, type Pause } from "./lane";
import type { Link } from "./link";

/** After the first, second and third failure. A fourth is left for a person to retry. */
const RETRY_DELAYS_MS = [5_000, 30_000, 300_000];

/** The same bytes would get the same answer. A body cut off on its way might not. */
const isFinal = (error: unknown) =>
  failedWith(error, "too_large", "refused") && !refusedWith(error, "malformed");

export class Uploader {
  readonly lane: Lane;
  readonly uploaded = new Signal();
  /** Photos that are sitting out a delay, each with the way to cancel its timer. */
  private readonly resting = new Map<string, () => void>();

  constructor(
    private readonly store: Store,
    private readonly link: Link,
  ) {
    this.lane = new Lane(store.device.clock, () => this.drain());
  }

  endDelays(): void {
    for (const cancel of this.resting.values()) cancel();
    this.resting.clear();
  }

  private async drain(): Promise<Pause> {
    for (let photo; (photo = this.next());) {
      this.showUploading(photo.id);
      await this.upload(photo).finally(() => this.showUploading(null));
    }
    return null;
  }

  /** One that has failed before goes behind those that haven't. */
  private next(): LocalPhoto | undefined {
    const { photos, queue } = this.store;
    const unsent = new Set(queue.all.filter(isUnsent).map(({ command }) => command.id));
    return photos
      .all()
      .filter((photo) => awaitsUpload(photo) && !photo.failure && !this.resting.has(photo.id))
      .filter(({ walkId, noteId }) => !unsent.has(walkId ?? "") && !unsent.has(noteId ?? ""))
      .filter(({ walkId }) => foldedWalk(this.store, walkId ?? "")?.state !== "discarded")
      .sort((a, b) => a.attempts - b.attempts)[0];
  }

  private async upload(photo: LocalPhoto): Promise<void> {
    const { store } = this;
    const { files } = store.device;
    if (!(await files.exists(photo.fileName))) {
      return store.commit(() => (store.photos.byId.has(photo.id) ? losePhoto(store, photo) : []));
    }
    let remoteKey: string;
    try {
      const file = await files.uploadPart(photo.fileName);
      ({ remoteKey } = await this.link.call((api) => api.uploadPhoto(photo, file)));
    } catch (error) {
      return this.failed(photo, error);
    }
    await store.commit(() => [editPhoto(store, photo.id, { state: "stored", remoteKey })]);
    this.uploaded.emit();
  }

  private async failed({ id, attempts }: LocalPhoto, error: unknown): Promise<void> {
    const { store } = this;
    // Neither a rate limit nor an hour without signal uses up attempts: the lane backs off instead.
    if (error instanceof Throttled) throw error;
    if (!isFinal(error) && !(await this.link.isReachable())) throw error;
    logFault(error);
    const delay = isFinal(error) ? undefined : RETRY_DELAYS_MS[attempts];
    const reason = isFinal(error) ? (error as ApiError).message : "The upload kept failing.";
    const changes = { attempts: attempts + 1, failure: delay === undefined ? reason : null };
    await store.commit(() => [editPhoto(store, id, changes)]);
    if (delay === undefined) return;
    const wake = () => {
      this.resting.delete(id);
      void this.lane.run();
    };
    this.resting.set(id, store.device.clock.after(delay, wake));
  }

  private showUploading(id: string | null): void {
    this.store.uploadingId = id;
    this.store.changed.emit();
  }
}
