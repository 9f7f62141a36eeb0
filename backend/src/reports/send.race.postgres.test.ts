// Real workers on one PostgreSQL database, racing and killed around a real SMTP exchange.
import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { sql } from "drizzle-orm";
import { PgBoss } from "pg-boss";
import { afterEach, beforeAll, expect, it, vi } from "vitest";
import { rowsOf } from "../platform/database";
import { UNCONFIRMED } from "../platform/mail";
import { setUpWorld } from "../sync/testing/world";
import { sendJob, sendRequest } from "./queue";
import { deliveries } from "./tables";
import { ANA, BEN, officeOf } from "./testing/office";

const world = setUpWorld();
const { setRecipients, finishWalk, reportOf, mailAfter } = officeOf(world);
const running = new Set<ChildProcess>();
let databaseUrl: string;

beforeAll(async () => {
  await setRecipients([ANA, BEN]);
  const query = sql`select current_database() as name`;
  const [database] = await rowsOf<{ name: string }>(world.t.platform.db, query);
  databaseUrl = new URL(`/${database?.name}`, process.env.TEST_DATABASE_URL).href;
});
afterEach(killWorkers);

function startWorker() {
  const config = { ...world.t.platform.config, databaseUrl, logLevel: "silent" };
  const script = new URL("testing/worker-process.ts", import.meta.url);
  const worker = fork(script, [JSON.stringify(config)], { execArgv: ["--import", "tsx"] });
  running.add(worker);
  return once(worker, "message");
}

async function killWorkers() {
  await Promise.all([...running].map((worker) => worker.kill("SIGKILL") && once(worker, "exit")));
  running.clear();
}

/** What any other worker does once a job's heartbeat has stopped. Gives the mail that came. */
async function takeOver() {
  await world.t.platform.db.execute(sql`
    update pgboss.job set heartbeat_on = now() - interval '1 hour';
    update pgboss.queue set monitor_claim_on = null, monitor_on = null`);
  const boss = new PgBoss({ connectionString: databaseUrl, supervise: false, schedule: false });
  await boss.start();
  await boss.supervise(sendJob.name);
  await boss.stop();
  return [...(await mailAfter(1)), ...(await mailAfter(60))];
}

it.each(["greeting", "recipient"] as const)(
  "sends once when a worker is killed waiting at the %s",
  async (stage) => {
    const { walkId } = await finishWalk();
    await Promise.all([world.t.inbox.stallAt(stage), startWorker()]);
    await killWorkers();
    expect(await takeOver()).toMatchObject([{ to: [ANA, BEN] }]);
    expect((await reportOf(walkId)).emailState).toBe("sent");
  },
);

it("sends once when a worker is killed part of the way through the message", async () => {
  const { walkId } = await finishWalk();
  await world.t.platform.db.transaction(async (tx) => {
    // While these rows are locked, the worker can't claim them, and so can't end its message.
    await tx.select().from(deliveries).for("update");
    await Promise.all([world.t.inbox.stallAt("body"), startWorker()]);
    await killWorkers();
  });
  expect(await takeOver()).toMatchObject([{ to: [ANA, BEN] }]);
  expect((await reportOf(walkId)).emailState).toBe("sent");
});

it("sends no second email, and says why, when a worker is killed after SMTP has the first", async () => {
  const { walkId } = await finishWalk();
  await Promise.all([world.t.inbox.stallAt("receipt"), startWorker()]);
  await killWorkers();
  expect(await takeOver()).toMatchObject([{ to: [ANA, BEN] }]);
  const unconfirmed = { state: "failed", reason: UNCONFIRMED };
  expect((await reportOf(walkId)).deliveries).toMatchObject([unconfirmed, unconfirmed]);
});

it("sends each walk once from two workers, with its job queued twice", async () => {
  const { jobs, db } = world.t.platform;
  await Promise.all([startWorker(), startWorker()]);
  const walkIds = await Promise.all(
    Array.from({ length: 8 }, async () => {
      const { walkId } = await finishWalk();
      await jobs.enqueue(db, [sendRequest(walkId)]);
      return walkId;
    }),
  );
  for (const walkId of walkIds) {
    const isSent = async () => expect((await reportOf(walkId)).emailState).toBe("sent");
    await vi.waitFor(isSent, { timeout: 50_000, interval: 200 });
  }
  await killWorkers();
  expect(await takeOver()).toHaveLength(8);
});
