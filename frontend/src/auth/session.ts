// Who is signed in: from a cold start, through signing in and expiry, to the wipe at sign-out.
import { isUnfinished } from "@walkthrough/core";
import { failedWith, refusedWith, type ApiError } from "../api/api";
import { OpenElsewhere } from "../db/connection";
import { HOUR_MS, isOlderThan } from "../sync/device";
import { Engine } from "../sync/engine/engine";
import { logFault } from "../sync/outcome";
import { Signal } from "../sync/signal";
import type { Store } from "../sync/store/store";
import { unsentWorkOf, type UnsentWork } from "../sync/views/unsent";
import { foldedWalk } from "../sync/views/walks";
import { Custody, NOT_WIPED } from "./custody";
import type { Services } from "./services";
import { signInErrorOf, signInThroughSso, type Arrival, type SignInError } from "./sign-in";

interface SignedOut {
  status: "signed_out";
  busy: boolean;
  error: SignInError | null;
  /** The token ended by itself, and its owner's work is still here. */
  expired: boolean;
  offline: boolean;
}

export type SessionState =
  | { status: "starting" }
  | { status: "other_tab" }
  | { status: "broken"; message: string }
  | SignedOut
  /** Another person has signed in, over unsent work that is not theirs. */
  | { status: "conflict"; busy: boolean; unsent: { records: number; photos: number } }
  /** Until `confirmed`, whoever picked the phone up is asked whether they are this person. */
  | { status: "signed_in"; confirmed: boolean };

const KEYCHAIN_RETRY_MS = [500, 2_000, 5_000];
const KEYCHAIN_LOCKED = "The sign-in on this device could not be read. Unlock it and try again.";
const SHIFT_MS = 12 * HOUR_MS;

/** Someone in the middle of a walk goes straight back to it. */
const isMidWalk = (store: Store) =>
  [...store.walkTemplates.byId.keys()].some((id) => {
    const lastTap = store.queue.withKey(id).at(-1)?.command.at;
    if (!lastTap || isOlderThan(store.device.clock, lastTap, SHIFT_MS)) return false;
    return isUnfinished(foldedWalk(store, id) ?? { state: "" });
  });

export class Session {
  state: SessionState = { status: "starting" };
  /** Set exactly while signed in. */
  engine: Engine | null = null;
  readonly changed = new Signal();
  private custody: Custody | undefined;
  private token: string | null = null;
  private arrival: Arrival | null = null;
  private latestProbe = 0;

  constructor(private readonly services: Services) {}

  /** Asks the server nothing, so it is as quick with no signal. */
  async start(): Promise<void> {
    this.set({ status: "starting" });
    try {
      this.custody ??= await Custody.open(this.services);
      const store = await this.custody.load();
      const token = store && (await this.readToken());
      if (store && token) this.begin(store, token, isMidWalk(store));
      else this.showSignIn(null);
    } catch (error) {
      if (error instanceof OpenElsewhere) return this.set({ status: "other_tab" });
      this.set({ status: "broken", message: error instanceof Error ? error.message : `${error}` });
    }
  }

  /** The network or the app may have come back. A hint only: real requests decide. */
  wake(): void {
    this.engine?.wake();
    if (this.state.status === "signed_out") void this.probe();
    this.retry();
  }

  readonly retry = (): void => {
    if (this.state.status === "broken" || this.state.status === "other_tab") void this.start();
  };

  readonly confirm = (): void => {
    if (this.state.status === "signed_in") this.set({ status: "signed_in", confirmed: true });
  };

  readonly signIn = async (): Promise<void> => {
    if (this.state.status !== "signed_out" || this.state.busy) return;
    this.set({ ...this.state, busy: true, error: null });
    try {
      this.arrival = await signInThroughSso(this.services);
      if (!this.arrival) return this.showSignIn(null);
      await this.custody?.load();
      const unsent = this.custody?.atStake(this.arrival);
      if (unsent) this.set({ status: "conflict", busy: false, unsent });
      else await this.admit();
    } catch (error) {
      logFault(error);
      this.showSignIn(signInErrorOf(error));
    }
  };

  readonly resolveConflict = async (wipe: boolean): Promise<void> => {
    if (this.state.status !== "conflict" || this.state.busy) return;
    this.set({ ...this.state, busy: true });
    if (!wipe) return this.showSignIn(null);
    await this.admit().catch(() => this.showSignIn({ code: "failed", message: NOT_WIPED }));
  };

  /** Sends what it can, and says what a sign-out would destroy. */
  readonly trySend = async (): Promise<UnsentWork> => {
    await this.engine?.trySend();
    const store = this.custody?.store;
    return store ? unsentWorkOf(store) : { records: 0, photos: 0, lines: [] };
  };

  readonly signOut = async (): Promise<void> => {
    this.engine?.stop();
    this.revoke(this.token);
    try {
      await this.custody?.wipe();
    } catch (error) {
      this.end({ status: "broken", message: NOT_WIPED });
      throw error;
    }
    this.showSignIn(null);
  };

  private async readToken(): Promise<string | null> {
    const { tokens, clock } = this.services;
    for (const delay of KEYCHAIN_RETRY_MS) {
      try {
        return await tokens.read();
      } catch {
        await new Promise<void>((resolve) => clock.after(delay, resolve));
      }
    }
    return tokens.read().catch(() => Promise.reject(new Error(KEYCHAIN_LOCKED)));
  }

  private async admit(): Promise<void> {
    const { arrival, custody } = this;
    if (!arrival || !custody) return;
    const store = await custody.handTo(arrival);
    this.arrival = null;
    this.begin(store, arrival.token, true);
  }

  private begin(store: Store, token: string, confirmed: boolean): void {
    this.token = token;
    this.engine = new Engine(store, this.services.connect(token));
    this.engine.link.ended.subscribe((reason) => void this.expire(reason));
    this.set({ status: "signed_in", confirmed });
    this.engine.wake();
  }

  /** Only the token goes. When the same person signs in again, their queue carries on. */
  private async expire(reason: ApiError): Promise<void> {
    this.engine?.stop();
    await this.services.tokens.clear().catch(logFault);
    const isBarred = refusedWith(reason, "account_inactive", "sso_disabled");
    this.showSignIn(isBarred ? signInErrorOf(reason) : null);
  }

  private showSignIn(error: SignInError | null): void {
    this.revoke(this.arrival?.token ?? null);
    this.arrival = null;
    const [expired, offline] = [Boolean(this.custody?.store), error?.code === "offline"];
    this.end({ status: "signed_out", busy: false, error, expired, offline });
    if (!offline) void this.probe();
  }

  private async probe(): Promise<void> {
    const probe = ++this.latestProbe;
    const offline = await this.services
      .connect(null)
      .health()
      .then(
        () => false,
        (error) => failedWith(error, "offline", "timeout"),
      );
    if (probe !== this.latestProbe) return;
    const { state } = this;
    if (state.status !== "signed_out" || state.offline === offline) return;
    this.set({ ...state, offline, error: state.error?.code === "offline" ? null : state.error });
  }

  /** With no signal the token is only forgotten, and runs out on the server by itself. */
  private revoke(token: string | null): void {
    if (token) this.services.connect(token).signOut().catch(logFault);
  }

  private end(state: SessionState): void {
    this.engine = null;
    this.token = null;
    this.set(state);
  }

  private set(state: SessionState): void {
    this.state = state;
    this.changed.emit();
  }
}
