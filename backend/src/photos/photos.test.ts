// Uploads, and which photos a walk ends up holding.
import { randomUUID } from "node:crypto";
import { LIMITS } from "@walkthrough/core";
import sharp from "sharp";
import { expect, test, vi } from "vitest";
import { Outage } from "../platform/outage";
import {
  apply,
  beginWalk,
  command,
  jpeg,
  multipart,
  outcome,
  uploadPhoto,
} from "../sync/testing/commands";
import { setUpWorld } from "../sync/testing/world";

const w = setUpWorld();

const begin = () => beginWalk(w.walker, w.template);
const finish = (walkId: string, ...ids: string[]) =>
  command("walk.finish", { walkId, photos: ids.map((id) => ({ id })) });
const about = (walkId: string, photoId: string) => ({ facilityId: "north", walkId, photoId });
async function standing(walkId: string) {
  const { state, photos } = await w.detail(walkId);
  return [state, ...photos.map((photo) => photo.state).sort()];
}

test("the same bytes get the same answer, and other bytes can't replace them", async () => {
  const fields = { uuid: randomUUID(), unitId: w.nextUnit().id };
  const first = await uploadPhoto(w.walker, fields);
  expect((await uploadPhoto(w.walker, fields)).body).toEqual({ remoteKey: first.body.remoteKey });
  expect((await uploadPhoto(w.walker, fields, await jpeg(1))).status).toBe(409);
  const { bytes, headers } = await w.manager.get(`/photos/${fields.uuid}`);
  expect([bytes, headers["content-type"]]).toEqual([await jpeg(), "image/jpeg"]);
});

test("a time with any offset is kept in UTC, and one that is no time is refused", async () => {
  const walkId = await begin();
  await uploadPhoto(w.walker, { walkId, takenAt: "2027-01-06T20:30:00+20:00" });
  expect((await w.detail(walkId)).photos).toMatchObject([{ takenAt: "2027-01-06T00:30:00.000Z" }]);
  for (const takenAt of ["1000-01-01T00:00:00+23:59", "9999-12-31T23:00:00-05:00", "noon"]) {
    const { body } = await uploadPhoto(w.walker, { walkId, takenAt });
    expect(body.errors).toMatchObject([{ field: "takenAt" }]);
  }
});

test("a walk is synced once each listed photo has arrived or is lost", async () => {
  const [walkId, uuid, lost] = [await begin(), randomUUID(), randomUUID()];
  await apply(w.walker, [finish(walkId, uuid, lost)]);
  await uploadPhoto(w.walker, { uuid, walkId });
  expect(await standing(walkId)).toEqual(["completed", "awaited", "stored"]);
  await apply(w.walker, [
    command("photo.lose", about(walkId, lost)),
    command("photo.lose", about(walkId, uuid)),
  ]);
  expect(await standing(walkId)).toEqual(["synced", "lost", "stored"]);
  await uploadPhoto(w.walker, { uuid: lost, walkId });
  expect(await standing(walkId)).toEqual(["synced", "stored", "stored"]);
  expect(await outcome(w.walker, command("photo.remove", about(walkId, uuid)))).toMatch(
    /its photos stay/,
  );
});

test("a finished walk holds what Finish listed and its corrections' photos, and no others", async () => {
  const [walkId, uuid] = [await begin(), randomUUID()];
  await uploadPhoto(w.walker, { walkId });
  await apply(w.walker, [finish(walkId)]);
  expect((await uploadPhoto(w.walker, { walkId })).status).toBe(200);
  expect((await uploadPhoto(w.manager, { walkId })).status).toBe(403);
  const correction = command("note.add", {
    facilityId: "north",
    walkId,
    text: "See",
    source: "typed",
  });
  await apply(w.manager, [correction]);
  await uploadPhoto(w.manager, { uuid, walkId, noteId: correction.id });
  expect((await w.detail(walkId)).photos.map(({ id }) => id)).toEqual([uuid]);
});

test("a photo removed before its upload lands stays removed", async () => {
  const [walkId, uuid] = [await begin(), randomUUID()];
  await apply(w.walker, [command("photo.remove", about(walkId, uuid))]);
  expect((await uploadPhoto(w.walker, { uuid, walkId })).status).toBe(200);
  expect(await standing(walkId)).toEqual(["in_progress"]);
  expect((await w.walker.get(`/photos/${uuid}`)).status).toBe(404);
});

test("one walk can't claim another's photo", async () => {
  const uuid = randomUUID();
  await uploadPhoto(w.walker, { uuid, walkId: await begin() });
  expect(await outcome(w.walker, finish(await begin(), uuid))).toMatch(/^photos.0.id/);
});

test("a bad upload is refused by the name of its field, and stores nothing", async () => {
  const walkId = await begin();
  const huge = sharp({ create: { width: 8000, height: 6300, channels: 3, background: "#000" } });
  const cases: [Record<string, string>, Buffer | undefined, number, string][] = [
    [
      {},
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      422,
      "file",
    ],
    [{}, Buffer.alloc(0), 422, "file"],
    [{}, Buffer.alloc(LIMITS.photoBytes + 1), 413, "file"],
    [{}, await huge.jpeg({ optimiseCoding: false }).toBuffer(), 413, "file"],
    [{ uuid: "7" }, undefined, 422, "uuid"],
    [{ walkId: "" }, undefined, 422, "walkId"],
    [{ itemId: "roof" }, undefined, 422, "itemId"],
    [{ walkId: randomUUID() }, undefined, 404, "walkId"],
    [{ noteId: randomUUID() }, undefined, 404, "noteId"],
    [{ unitId: w.harborUnit.id }, undefined, 404, "unitId"],
  ];
  for (const [fields, bytes, status, field] of cases) {
    const reply = await uploadPhoto(w.walker, { walkId, ...fields }, bytes);
    expect([reply.status, reply.body.errors[0].field]).toEqual([status, field]);
  }
  expect(await standing(walkId)).toEqual(["in_progress"]);
});

test("a form that is cut off anywhere, or has no boundary, is a 400", async () => {
  const walkId = await begin();
  const { headers, payload } = await multipart({ uuid: randomUUID(), walkId }, await jpeg());
  const post = async (form: object) =>
    (await w.walker.request({ method: "POST", url: "/photos", ...form })).status;
  for (const end of [60, 150, -200, -20])
    expect(await post({ headers, payload: payload.subarray(0, end) })).toBe(400);
  expect(await post({ headers: { "content-type": "multipart/form-data" }, payload })).toBe(400);
  expect(await standing(walkId)).toEqual(["in_progress"]);
});

test("a photo whose bytes could not be stored is not recorded", async () => {
  const walkId = await begin();
  vi.spyOn(w.t.platform.files, "put").mockRejectedValueOnce(new Outage("storage", null));
  expect((await uploadPhoto(w.walker, { walkId })).status).toBe(503);
  expect(await standing(walkId)).toEqual(["in_progress"]);
});
