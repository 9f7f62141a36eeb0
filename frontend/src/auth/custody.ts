// Whose phone this is. However the app is killed, a stored token is always that of the database's
// owner: the old token goes before a new owner is written, and the new token comes last.
import { Database } from "../db/database";
import { takeAccount } from "../sync/engine/refresh-account";
import { logFault } from "../sync/outcome";
import { Store } from "../sync/store/store";
import { unsentWorkOf } from "../sync/views/unsent";
import type { Services } from "./services";
import type { Arrival } from "./sign-in";

export const NOT_WIPED = "The last person's data could not be removed from this device. Try again.";

export class Custody {
  /** Null while the database has no owner. */
  store: Store | null = null;
  private isWipeOwed = false;

  private constructor(
    private readonly services: Services,
    private readonly db: Database,
  ) {}

  static async open(services: Services): Promise<Custody> {
    return new Custody(services, await Database.open(await services.openConnection()));
  }

  async load(): Promise<Store | null> {
    if (this.isWipeOwed) await this.wipe();
    this.store ??= await Store.open(this.db, this.services);
    // Finishes a wipe that was cut short, and drops a token that iOS kept through a reinstall.
    if (!this.store) await this.wipe().catch(logFault);
    return this.store;
  }

  /** The counts of someone else's work that letting `arrival` in would destroy, if there is any. */
  atStake({ user }: Arrival): { records: number; photos: number } | null {
    if (!this.store || this.store.user.id === user.id) return null;
    const { records, photos } = unsentWorkOf(this.store);
    return records + photos > 0 ? { records, photos } : null;
  }

  async handTo({ token, ...account }: Arrival): Promise<Store> {
    if (this.store?.user.id === account.user.id) {
      // A full disk must not keep the owner from signing in to send what fills it.
      await takeAccount(this.store, account).catch(logFault);
    } else {
      await this.wipe();
      this.store = await Store.create(this.db, this.services, account);
    }
    await this.services.tokens.write(token);
    return this.store;
  }

  /**
   * The token goes first, so that a wipe which fails or is killed leaves nothing that opens.
   * The photos go next, which gives a full disk the room that emptying the database takes.
   */
  async wipe(): Promise<void> {
    this.isWipeOwed = true;
    await this.store?.close();
    this.store = null;
    try {
      await this.services.tokens.clear();
      await this.services.files.wipe();
      await this.db.wipe();
    } catch (cause) {
      throw new Error(NOT_WIPED, { cause });
    }
    this.isWipeOwed = false;
  }
}
