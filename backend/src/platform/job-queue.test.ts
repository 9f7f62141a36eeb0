import { afterEach, expect, it, vi } from "vitest";
import { testDatabase } from "../testing/test-database";
import { JobQueue } from "./job-queue";
import { defineJob, type JobHandler, type JobOptions } from "./jobs";
import { createLog } from "./log";

const log = createLog("silent");
let close: () => Promise<void>;
afterEach(() => close());

async function queueWith(options: JobOptions, handler: JobHandler<{ n: number }>, working = false) {
  const database = await testDatabase(log);
  const queue = new JobQueue(database, log, working);
  const job = defineJob<{ n: number }>("test", options);
  queue.handle(job, handler);
  await queue.start();
  close = () => queue.stop().then(() => database.close());
  const makeDue = () => database.db.execute("update pgboss.job set start_after = now()");
  return { db: database.db, queue, job, makeDue };
}

it("runs a job only if the transaction that asked for it commits, and only when due", async () => {
  const ran: number[] = [];
  const { db, queue, job, makeDue } = await queueWith({}, async ({ n }) => ran.push(n));
  const undone = db.transaction(async (tx) => {
    await queue.enqueue(tx, [job.request({ n: 1 })]);
    throw new Error("undo");
  });
  await expect(undone).rejects.toThrow("undo");
  await db.transaction((tx) =>
    queue.enqueue(tx, [job.request({ n: 2 }), job.request({ n: 3 }, { delaySeconds: 3600 })]),
  );

  await queue.runDue();
  expect(ran).toEqual([2]);
  await makeDue();
  await queue.runDue();
  expect(ran).toEqual([2, 3]);
});

it("keeps a key's jobs in order behind one that fails, until it is given up", async () => {
  const ran: number[] = [];
  const { db, queue, job, makeDue } = await queueWith(
    { policy: "key_strict_fifo", attempts: 2 },
    async ({ n }) => {
      ran.push(n);
      if (n === 0) throw new Error("always fails");
    },
  );
  const numbers = Array.from({ length: 12 }, (_, n) => n);
  await queue.enqueue(
    db,
    numbers.map((n) => job.request({ n }, { key: "a" })),
  );
  await queue.enqueue(db, [job.request({ n: 99 }, { key: "b" })]);

  await queue.runDue();
  expect(ran.splice(0).sort()).toEqual([0, 99]);
  await makeDue();
  await queue.runDue();
  expect(ran).toEqual(numbers);
});

it("drains a backlog without waiting to poll between jobs", async () => {
  let ran = 0;
  const { db, queue, job } = await queueWith({}, async () => ran++, true);
  // At the polling pace these would take several minutes.
  await queue.enqueue(
    db,
    Array.from({ length: 100 }, (_, n) => job.request({ n })),
  );
  await vi.waitFor(() => expect(ran).toBe(100), { timeout: 50_000 });
});
