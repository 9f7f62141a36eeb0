// One person's data on this phone. Screens read it from memory, and memory changes only after
// SQLite has committed, so nothing shows as saved that a crash could take back.
import type { Facility, Photo, Template, User } from "@walkthrough/core";
import { dequal } from "dequal";
import type { Database, Write } from "../../db/database";
import { serial } from "../../db/serial";
import { Shelf, Slots } from "../../db/shelf";
import type { Device } from "../device";
import { refusal } from "../outcome";
import { Signal } from "../signal";
import { Drafts } from "./drafts";
import { isOutstanding, Queue } from "./queue";
import { Site } from "./site";

export interface Account {
  /** The database's owner. */
  user: User;
  facilities: Facility[];
}

interface Contents extends Account {
  facilityId: string;
}

/** A photo taken on this phone. */
export interface LocalPhoto extends Photo {
  fileName: string;
  /** Failed uploads while the server could otherwise be reached. */
  attempts: number;
  /** Why it has been given up on, until someone presses Retry. */
  failure: string | null;
}

export class Store {
  readonly changed = new Signal();
  /** The photo that is on its way just now. */
  uploadingId: string | null = null;
  private readonly sites = new Map<string, Site>();
  private readonly derived = new Map<string, { inputs: unknown[]; value: unknown }>();
  private readonly inTurn = serial();
  private closed = false;

  private constructor(
    private readonly db: Database,
    readonly device: Device,
    readonly account: Slots<Contents>,
    readonly queue: Queue,
    readonly photos: Shelf<LocalPhoto>,
    /** By walk id: the version that each walk began on. */
    readonly walkTemplates: Shelf<Template>,
    readonly drafts: Drafts,
  ) {}

  /** Null if the database has no owner yet. */
  static async open(db: Database, device: Device): Promise<Store | null> {
    const store = await Store.load(db, device);
    if (!store.account.get("user")) return null;
    // Any other facility waits until it is wanted, to keep a cold start short.
    const inUse = new Set(store.queue.all.filter(isOutstanding).map((entry) => entry.facilityId));
    if (store.facilityId) inUse.add(store.facilityId);
    for (const id of inUse) await store.loadSite(id);
    return store;
  }

  /** Gives an empty database its owner. */
  static async create(db: Database, device: Device, account: Account): Promise<Store> {
    const store = await Store.load(db, device);
    await store.commit(() => [store.account.set(account)]);
    return store;
  }

  private static async load(db: Database, device: Device): Promise<Store> {
    return new Store(
      db,
      device,
      await Slots.load(db, "account"),
      await Queue.load(db),
      await Shelf.load(db, "photos"),
      await Shelf.load(db, "walk-templates"),
      await Drafts.load(db),
    );
  }

  get user(): User {
    return this.account.get("user") as User;
  }

  /** As the server gave them. */
  get facilities(): Facility[] {
    return this.account.get("facilities") as Facility[];
  }

  get facilityId(): string | null {
    const chosen = this.account.get("facilityId");
    return this.facilities.find(({ id }) => id === chosen)?.id ?? null;
  }

  site(facilityId: string): Site | undefined {
    return this.sites.get(facilityId);
  }

  loadSite(facilityId: string): Promise<Site> {
    return this.inTurn(async () => {
      const site = this.sites.get(facilityId) ?? (await Site.load(this.db, facilityId));
      this.sites.set(facilityId, site);
      return site;
    });
  }

  async chooseFacility(facilityId: string): Promise<void> {
    await this.loadSite(facilityId);
    const choice = () => this.account.set({ facilityId });
    // On a full disk the choice holds until the app is closed, so that unsent work can be seen.
    await this.commit(() => [choice()]).catch(() => {
      choice().apply();
      this.changed.emit();
    });
  }

  /** A draft that fails to reach the disk goes with the next one. */
  setDraft(key: string, value: unknown): void {
    if (this.drafts.get(key) === value) return;
    this.drafts.set(key, value);
    this.changed.emit();
    this.commit(() => [this.drafts.flush()]).catch(() => undefined);
  }

  /** One transaction. `plan` sees every earlier commit, and can throw to write nothing. */
  commit(plan: () => Write[]): Promise<void> {
    return this.inTurn(async () => {
      if (this.closed) throw refusal("This was not saved, because you have signed out.");
      const writes = plan();
      const statements = writes.flatMap((write) => write.statements);
      if (statements.length === 0) return;
      await this.db.write(statements);
      for (const write of writes) write.apply();
      this.changed.emit();
    });
  }

  /** Once this resolves, no late reply can write anything. */
  close(): Promise<void> {
    return this.inTurn(async () => void (this.closed = true));
  }

  /** Computes again only when an input is new, and keeps the old value if the new one equals it. */
  derive<Value>(name: string, inputs: unknown[], compute: (last?: Value) => Value): Value {
    const last = this.derived.get(name) as { inputs: unknown[]; value: Value } | undefined;
    const isSame = (input: unknown, index: number) => input === last?.inputs[index];
    if (last?.inputs.length === inputs.length && inputs.every(isSame)) return last.value;
    const fresh = compute(last?.value);
    const value = last && dequal(last.value, fresh) ? last.value : fresh;
    this.derived.set(name, { inputs, value });
    return value;
  }

  /** Frees what was derived about a record that has gone. */
  forgetDerived(id: string): void {
    for (const name of this.derived.keys()) if (name.endsWith(id)) this.derived.delete(name);
  }
}
