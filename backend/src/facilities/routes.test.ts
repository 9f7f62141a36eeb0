import { afterAll, beforeAll, expect, it } from "vitest";
import { createTestApp, type TestApp } from "../testing/test-app";

let t: TestApp;
beforeAll(async () => void (t = await createTestApp()));
afterAll(() => t.close());

it("lists a user's facilities with what each can do, and none of the FMS's secrets", async () => {
  const { body } = await t.as("manager").get("/facilities");
  expect(body.items).toMatchObject([
    {
      id: "north",
      fmsType: "fmsB",
      capabilities: { overlock: true, delinquency: true, tasks: true },
    },
    {
      id: "harbor",
      fmsType: "fmsA",
      capabilities: { overlock: false, delinquency: true, tasks: true },
    },
    { id: "mesa", timezone: "America/Phoenix", capabilities: { delinquency: false, tasks: false } },
  ]);
  expect(JSON.stringify(body)).not.toMatch(/connection|password|secret/i);
  expect((await t.as("unassigned").get("/facilities")).body.items).toEqual([]);
});

it("counts as managing the organization only a manager of all its facilities", async () => {
  const manages = async () => (await t.as("manager").get("/me")).body.managesOrganization;
  expect(await manages()).toBe(true);
  await t.changeUser("manager", { facilityIds: ["north", "harbor"] });
  expect(await manages()).toBe(false);
});

it("answers for someone else's facility exactly as for one that doesn't exist", async () => {
  const ask = async (id: string) => (await t.as("walker").get(`/facilities/${id}/units`)).body;
  const missing = await ask("nowhere");
  expect(missing.code).toBe("not_found");
  expect([await ask("harbor"), await ask("elsewhere")]).toEqual([missing, missing]);
});
