// A phone with no screen: the real session, store and sync, on real SQLite. Its disk, keychain and
// photo folder outlive the app, which a test can kill between any two steps.
import { randomUUID } from "node:crypto";
import type { CommandInput, CommandType } from "@walkthrough/core";
import type { Services } from "../../auth/services";
import { Session } from "../../auth/session";
import { createTestDisk, type TestDisk } from "../../db/testing/sql-js";
import { submit, type SubmitOptions } from "../actions/submit";
import type { SyncEvent } from "../engine/sender";
import { syncStatusOf } from "../engine/status";
import { valid } from "../outcome";
import { idle, ManualClock } from "./manual-clock";

interface Surroundings extends Pick<Services, "connect"> {
  /** What the provider's page redirects with. */
  redirectQuery(): URLSearchParams | null;
  photoBytes?: BlobPart;
}

export class TestPhone {
  readonly clock = new ManualClock();
  readonly files = new Set<string>();
  readonly events: SyncEvent[] = [];
  token: string | null = null;
  freeBytes = 8e9;
  /** Runs before each thing that the app asks of the phone. It may throw, or call `kill`. */
  beforeStep: (step: string) => void = () => undefined;
  session!: Session;
  isRunning = false;
  private life = 0;

  private constructor(
    private readonly surroundings: Surroundings,
    readonly disk: TestDisk,
  ) {
    disk.beforeStatement = (sql) => this.beforeStep(sql);
  }

  static async create(surroundings: Surroundings): Promise<TestPhone> {
    const phone = new TestPhone(surroundings, await createTestDisk());
    await phone.launch();
    return phone;
  }

  get engine() {
    if (!this.session.engine) throw new Error(`Not signed in: ${this.session.state.status}`);
    return this.session.engine;
  }

  get store() {
    return this.engine.store;
  }

  get status() {
    return syncStatusOf(this.engine);
  }

  submit<Type extends CommandType>(type: Type, data: CommandInput<Type>, options?: SubmitOptions) {
    return submit(this.store, type, data, options);
  }

  /** Throws unless it is saved. Gives the record's id. */
  async save<Type extends CommandType>(type: Type, data: CommandInput<Type>): Promise<string> {
    return valid(await this.submit(type, data)).id;
  }

  kill(): void {
    this.life++;
    this.isRunning = false;
    this.disk.kill();
    this.clock.cancelAll();
  }

  /** Kills the app first if it is running. */
  async launch(): Promise<void> {
    this.kill();
    this.isRunning = true;
    const session = (this.session = new Session(this.services()));
    const heard = new WeakSet<object>();
    session.changed.subscribe(() => {
      if (!session.engine || heard.has(session.engine)) return;
      heard.add(session.engine);
      session.engine.sender.events.subscribe((event) => this.events.push(event));
    });
    void session.start();
    await idle();
  }

  private services(): Services {
    const { life, surroundings, files } = this;
    const unlessKilled = () => (life === this.life ? undefined : new Promise<never>(() => {}));
    /** Each method becomes a step, and a killed app neither takes one nor hears how it ended. */
    const steps = <Methods extends object>(label: string, methods: Methods) =>
      Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [
          name,
          async (...args: unknown[]) => {
            await unlessKilled();
            this.beforeStep(`${label}.${name}`);
            await unlessKilled();
            return (async () => method(...args))().finally(unlessKilled);
          },
        ]),
      ) as Methods;

    return {
      clock: this.clock,
      newId: randomUUID,
      openConnection: async () => this.disk.connect(),
      connect: (token) => {
        const api = surroundings.connect(token);
        return { ...steps("api", api), address: api.address };
      },
      tokens: steps("tokens", {
        read: async () => this.token,
        write: async (token: string) => void (this.token = token),
        clear: async () => void (this.token = null),
      }),
      files: steps("files", {
        save: async (id: string) => files.add(`${id}.jpg`) && `${id}.jpg`,
        exists: async (name: string) => files.has(name),
        remove: async (name: string) => void files.delete(name),
        uploadPart: async () => new Blob([surroundings.photoBytes ?? ""], { type: "image/jpeg" }),
        freeBytes: async () => this.freeBytes,
        wipe: async () => files.clear(),
      }),
      sso: {
        redirectUri: () => "walkthrough://auth/callback",
        createPkce: async () => ({ verifier: "verifier", challenge: "challenge" }),
        open: async (getUrl) => (await getUrl()) && surroundings.redirectQuery(),
      } as Services["sso"],
    };
  }
}
