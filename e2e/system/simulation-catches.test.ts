// A simulation that can't fail proves nothing, so these take a safeguard out of the real code.
import { afterEach, expect, it, vi } from "vitest";
import { simulate } from "./testing/simulate";

const removed = vi.hoisted(() => ({ deduplication: false, ordering: false }));
afterEach(() => void Object.assign(removed, { deduplication: false, ordering: false }));

// The server recognises a replay by finding its id in the audit trail.
vi.mock("@walkthrough/backend/platform/bulk", async (original) => {
  const bulk = await original<typeof import("@walkthrough/backend/platform/bulk")>();
  const { auditEvents } = await import("@walkthrough/backend/audit/tables");
  const isAnyOf: typeof bulk.isAnyOf = (column, values) => {
    const isReplayCheck = column === auditEvents.id;
    return bulk.isAnyOf(column, removed.deduplication && isReplayCheck ? [] : values);
  };
  return { ...bulk, isAnyOf };
});

// A command that must wait holds back the later ones with its key.
vi.mock("@walkthrough/core", async (original) => {
  const core = await original<typeof import("@walkthrough/core")>();
  const holdsBack: typeof core.holdsBack = (command, status) =>
    !(removed.ordering && status === "retry") && core.holdsBack(command, status);
  return { ...core, holdsBack };
});

const broken = (promise: string) => ({ cause: { message: expect.stringContaining(promise) } });

const RUN = { count: 100, seed: 1, shrinks: false };
const PATIENCE = { timeout: 600_000 };

it("catches a server that applies a replay again", PATIENCE, async () => {
  removed.deduplication = true;
  const run = simulate({
    ...RUN,
    prepare: ({ query }) => query("alter table audit_events drop constraint audit_events_pkey"),
  });
  await expect(run).rejects.toMatchObject(broken("doubled"));
});

it("catches a server that lets a command overtake one that must wait", PATIENCE, async () => {
  removed.ordering = true;
  // Most seeds take dozens of schedules to meet this. This one does in its first.
  await expect(simulate({ ...RUN, seed: 8060 })).rejects.toMatchObject(broken("out of order"));
});
