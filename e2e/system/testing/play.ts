// Plays one schedule on new phones, then mends every fault and lets everything come to rest.
import { randomUUID } from "node:crypto";
import { retryPhotos } from "@/sync/actions/photos";
import { DAY_MS, HOUR_MS } from "@/sync/device";
import type { Engine } from "@/sync/engine/engine";
import { TestPhone } from "@/sync/testing/test-phone";
import type { Company } from "./company";
import { Network } from "./network";
import type { Mishap, Schedule } from "./schedule";
import { Walker } from "./walker";

const FMS_FAULTS = [
  { nextWrite: "drop-reply" },
  { nextWrite: "drop-reply" },
  { nextWrite: "fail" },
  { nextWrite: "refuse" },
  { mode: "down" },
] as const;

export class Play {
  readonly network: Network;
  /** Each signs in when the schedule first needs them. */
  readonly walkers = new Map<number, Walker>();
  private readonly subjects = [randomUUID(), randomUUID()];

  constructor(
    readonly company: Company,
    readonly facilityId: string,
    private readonly photoBytes: BlobPart,
  ) {
    this.network = new Network(company, ({ url, data }) => {
      if (url === "/auth/sso/start") return Promise.resolve({ url: "https://sso.example" });
      if (url !== "/auth/sso/callback") return undefined;
      return company.signIn(JSON.parse(data).code, facilityId).then((token) => ({ token }));
    });
  }

  async run({ steps }: Schedule): Promise<void> {
    for (const step of steps) {
      const walker = await this.ready(step.phone);
      const { phone } = walker;
      if ("mishap" in step) {
        await this.suffer(step.mishap, phone, step.pick);
      } else if ("flows" in step) {
        phone.session.wake();
        await this.network.flow(step.flows);
      } else if ("sends" in step) {
        await phone.clock.advance(step.pick % 5 ? 2_000 : 31_000);
        await this.network.decide(step.pick, step.sends);
      } else if (phone.isRunning && phone.session.engine) {
        // Not awaited: if the app is killed halfway, this never ends.
        void walker.habits[step.does](step.pick);
        await this.network.rest();
      }
    }
    await this.settle();
  }

  /** Opens the app and signs in, as its owner would on finding that necessary. */
  private async ready(index: number): Promise<Walker> {
    const walker = this.walkers.get(index) ?? (await this.hire(index));
    const { phone } = walker;
    if (!phone.isRunning) await phone.launch();
    if (phone.session.state.status !== "signed_out") return walker;
    void phone.session.signIn();
    await this.network.flow();
    if (phone.isRunning && phone.session.engine) void phone.store.chooseFacility(this.facilityId);
    await this.network.rest();
    return walker;
  }

  private async hire(index: number): Promise<Walker> {
    const subject = this.subjects[index >> 1]!;
    const phone = await TestPhone.create({
      connect: this.network.connect,
      redirectQuery: () => new URLSearchParams({ code: subject, state: "state" }),
      photoBytes: this.photoBytes,
    });
    phone.clock.shift(Number(this.company.now()) - Date.now());
    const walker = new Walker(phone, this.facilityId);
    this.walkers.set(index, walker);
    return walker;
  }

  private async suffer(mishap: Mishap, phone: TestPhone, pick: number): Promise<unknown> {
    const { company, facilityId } = this;
    switch (mishap) {
      case "app is killed": {
        let stepsLeft = pick % 12;
        return (phone.beforeStep = () => stepsLeft-- === 0 && phone.kill());
      }
      case "token expires":
        return company.expire(phone.token ?? "");
      case "phone's clock jumps":
        return phone.clock.shift([HOUR_MS, -HOUR_MS, 9 * DAY_MS, -400 * DAY_MS][pick % 4]!);
      case "hours pass":
        return company.advance(3 * HOUR_MS);
      case "server restarts":
        return company.restart();
      case "strays arrive":
        return this.network.deliverStrays();
      case "jobs run":
        return company.runJobs();
      case "FMS misbehaves": {
        const fault = FMS_FAULTS[pick % FMS_FAULTS.length]!;
        return company.fms.setFaults(company.connectionOf(facilityId), fault);
      }
      case "tenant pays or falls behind": {
        const { number } = company.fms.units(facilityId).filter((unit) => unit.tenant)[pick % 2]!;
        return company.fms.act(facilityId, number, { type: pick & 2 ? "pay" : "fall-behind" });
      }
      case "mail server goes down":
        return company.inbox.setDown(true);
    }
  }

  private async everyone(act: (engine: Engine) => Promise<void>): Promise<void> {
    for (const [index, { phone }] of this.walkers) {
      // A token that has expired is only found out by using it.
      for (let tries = 0; tries < 3; tries++) {
        await this.ready(index);
        void retryPhotos(phone.store);
        void act(phone.engine);
        await phone.clock.advance(400);
        await this.network.flow();
        if (phone.session.engine && phone.status.connection === "live") break;
      }
    }
  }

  private async settle(): Promise<void> {
    const { company, network } = this;
    for (const { phone } of this.walkers.values()) phone.beforeStep = () => undefined;
    await network.flow();
    await this.everyone((engine) => engine.trySend());
    await network.deliverStrays();

    // Whatever fault is still armed gets its chance first.
    await company.runJobs();
    company.mend(this.facilityId);
    await company.advance(3 * HOUR_MS);
    await company.runJobs();
    await this.everyone((engine) => engine.syncNow());
  }

  close(): void {
    for (const { phone } of this.walkers.values()) {
      phone.kill();
      phone.disk.close();
    }
  }
}
