// One backend for a test file, with units and a template at north and at harbor.
import type { Template, Unit, WalkDetail } from "@walkthrough/core";
import { afterAll, beforeAll } from "vitest";
import { createTestApp, type TestApp } from "../../testing/test-app";
import type { TestClient } from "../../testing/test-client";
import { loadUnits } from "../../units/testing/load-units";
import { saveTemplate } from "./commands";

export interface World {
  t: TestApp;
  walker: TestClient;
  manager: TestClient;
  template: Template;
  harborTemplate: Template;
  harborUnit: Unit;
  /** A rented, paid-up unit at north that no other test of the file has had. */
  nextUnit(): Unit;
  detail(walkId: string): Promise<WalkDetail>;
}

/** Filled in before the file's first test. */
export function setUpWorld(issuer?: () => string): World {
  const world = {} as World;
  beforeAll(async () => {
    const t = await createTestApp({ issuer: issuer?.() });
    const rented = (await loadUnits(t, "north")).filter(({ status }) => status === "occupied");
    Object.assign(world, {
      t,
      walker: t.as("walker"),
      manager: t.as("manager"),
      template: await saveTemplate(t),
      harborTemplate: await saveTemplate(t, { facilityId: "harbor" }),
      harborUnit: (await loadUnits(t, "harbor"))[0]!,
      nextUnit: () => rented.pop()!,
      detail: async (walkId) => (await t.as("manager").get(`/walks/${walkId}`)).body,
    } satisfies World);
  });
  afterAll(() => world.t.close());
  return world;
}
