// SIMULATION_SCHEDULES says how many to play. Each run has a new seed, which a failure names.
import { expect, it } from "vitest";
import { simulate } from "./testing/simulate";

const count = Number(process.env.SIMULATION_SCHEDULES ?? 10_000);

it(
  `keeps every promise through ${count} schedules`,
  { timeout: 60_000 + count * 5_000 },
  async () => {
    expect((await simulate({ count, seed: Date.now() })).size).toBeGreaterThan(0);
  },
);
