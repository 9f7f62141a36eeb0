import { gunzipSync } from "node:zlib";
import type { Unit } from "@walkthrough/core";
import { afterAll, beforeAll, expect, it } from "vitest";
import { apply, command } from "../sync/testing/commands";
import { createTestApp, type TestApp } from "../testing/test-app";
import { listUnits, loadUnits, pullToRefresh } from "./testing/load-units";

const LIST = "/facilities/north/units";

let t: TestApp;
let units: Unit[];
beforeAll(async () => {
  t = await createTestApp();
  units = await loadUnits(t, "north");
});
afterAll(() => t.close());

const etagFor = async (login: "manager" | "walker") =>
  String((await t.as(login).get(LIST)).headers.etag);
const getIfChanged = (etag: string) => t.as("manager").get(LIST, { "if-none-match": etag });

it("sends no body while nothing has changed, even across a refresh", async () => {
  const etag = await etagFor("manager");
  await pullToRefresh(t, "north");
  const unchanged = await getIfChanged(etag);
  expect([unchanged.status, unchanged.bytes.length]).toEqual([304, 0]);

  t.fms.act("north", units.find((unit) => unit.status === "vacant")!.number, { type: "move-in" });
  await pullToRefresh(t, "north");
  expect((await getIfChanged(etag)).status).toBe(200);
});

it("shows phone numbers only with the delinquency permission, under another ETag", async () => {
  expect((await t.as("manager").get(LIST)).bytes.toString()).toContain("555-01");
  const forWalker = await t.as("walker").get(LIST, { "if-none-match": await etagFor("manager") });
  expect(forWalker.body.items).toHaveLength(units.length);
  expect(forWalker.bytes.toString()).not.toContain("555-01");
});

it("compresses the list only for a client that takes gzip", async () => {
  const zipped = await t.as("manager").get(LIST, { "accept-encoding": "br, gzip;q=0.5" });
  const plain = await t.as("manager").get(LIST, { "accept-encoding": "gzip;q=0" });
  expect([zipped, plain].map(({ headers }) => headers["content-encoding"])).toEqual([
    "gzip",
    undefined,
  ]);
  expect(gunzipSync(zipped.bytes)).toEqual(plain.bytes);
});

it("shows a hold on all of a tenant's units at once, and on no others", async () => {
  const etag = await etagFor("manager");
  const sharing = (unit: Unit) =>
    units.filter((it) => it.tenantRef && it.tenantRef === unit.tenantRef);
  const held = units.find((unit) => sharing(unit).length === 2)!;
  await apply(t.as("manager"), [
    command("hold.set", { unitId: held.id, rentalRef: held.rentalRef!, reason: "Bankruptcy" }),
  ]);
  expect((await getIfChanged(etag)).status).toBe(200);
  expect((await listUnits(t, "north")).filter((unit) => unit.hold)).toMatchObject(
    sharing(held).map(({ id }) => ({ id, hold: { reason: "Bankruptcy" } })),
  );
});

it.each(["walker", "other-org"] as const)("hides a facility that is not %s's", async (login) => {
  const client = t.as(login);
  const replies = await Promise.all([
    client.get("/facilities/harbor/units"),
    client.get("/facilities/harbor/fms-status"),
    client.post("/facilities/harbor/refresh?wait=0"),
  ]);
  expect(replies.map((reply) => reply.status)).toEqual([404, 404, 404]);
});
