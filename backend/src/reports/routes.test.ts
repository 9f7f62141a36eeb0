// Making, downloading and emailing reports over HTTP.
import { describe, expect, it } from "vitest";
import { beginWalk } from "../sync/testing/commands";
import { setUpWorld } from "../sync/testing/world";
import { csvOf } from "./csv";
import { ANA, BEN, officeOf } from "./testing/office";
import { readPdf } from "./testing/read-pdf";
import { sampleWalk } from "./testing/sample-walk";

const world = setUpWorld();
const { setRecipients, finishWalk, correct, mailAfter } = officeOf(world);
const make = async (walkId: string) =>
  (await world.walker.post(`/walks/${walkId}/report`, {})).body;
const download = (id: string) => world.walker.get(`/reports/${id}/pdf`);

it("makes one revision however often it is asked for, and keeps it after a correction", async () => {
  const { walkId } = await finishWalk();
  const [first, again] = await Promise.all([make(walkId), make(walkId)]);
  expect(again).toEqual(first);
  const { bytes, headers } = await download(first.id);
  expect(headers["content-disposition"]).toMatch(
    /^attachment; filename="?[\w-]+_\d{4}-\d\d-\d\d_\d{4}_Opening_r1\.pdf/,
  );

  await correct(walkId, "It was the east gate");
  const second = await make(walkId);
  expect(second.revision).toBe(2);
  expect((await readPdf((await download(second.id)).bytes)).text).toContain("It was the east gate");
  expect((await download(first.id)).bytes.equals(bytes)).toBe(true);
  expect((await world.detail(walkId)).audit.map(({ action }) => action)).toContain(
    "report.download",
  );
});

it("makes a new revision when the stored PDF has gone", async () => {
  const { walkId } = await finishWalk();
  const { id, pdfKey } = await make(walkId);
  await world.t.platform.files.delete(pdfKey);
  expect((await download(id)).status).toBe(404);
  expect((await download((await make(walkId)).id)).status).toBe(200);
});

it("has no report for an unfinished walk, or for someone from another facility", async () => {
  const open = await beginWalk(world.walker, world.template);
  expect((await world.walker.post(`/walks/${open}/report`, {})).status).toBe(409);
  const { walkId } = await finishWalk();
  const { id } = await make(walkId);
  const stranger = world.t.as("collector");
  for (const path of [`/reports/${id}`, `/reports/${id}/pdf`, `/walks/${walkId}/csv`]) {
    expect([(await stranger.get(path)).status, (await world.walker.get(path)).status]).toEqual([
      404, 200,
    ]);
  }
  expect((await stranger.post(`/reports/${id}/email`, {})).status).toBe(404);
});

it("lets staff email the set recipients and managers anyone, and shows it in the changes", async () => {
  await setRecipients([ANA], false);
  const { id } = await make((await finishWalk()).walkId);
  const path = `/reports/${id}/email`;
  expect((await world.walker.post(path, { to: [BEN] })).status).toBe(403);
  expect((await world.manager.post(path, { to: ["ben"] })).body.errors[0].field).toBe("to.0");
  await world.walker.post(path, {});
  await world.walker.post(path, {});
  expect((await world.manager.post(path, { to: [BEN] })).body.emailState).toBe("queued");

  const { nextCursor } = (await world.walker.get("/facilities/north/changes")).body;
  expect((await mailAfter()).map(({ to }) => to)).toEqual([[ANA], [BEN]]);
  const { items } = (await world.walker.get(`/facilities/north/changes?since=${nextCursor}`)).body;
  expect(items.find(({ record }: any) => record.report?.id === id).record.report.emailState).toBe(
    "sent",
  );
});

describe("the CSV", () => {
  it("has a row for each item and door, no formulas, and unit numbers as they are", () => {
    const walk = sampleWalk({ doors: 3, unchecked: 1, items: 1, fails: { 0: '=HYPERLINK("x")' } });
    ["007", "1E3", "@A1"].forEach((number, index) => (walk.doors[index]!.number = number));
    const rows = csvOf(walk, "America/Chicago").trimEnd().split("\r\n");
    expect(rows).toHaveLength(5);
    expect(rows[1]).toContain(`"'=HYPERLINK(""x"")"`);
    expect(rows[2]).toContain('"Door 007","007","Checked"');
    expect(rows[3]).toContain('"Door 1E3","1E3"');
    expect(rows[4]).toContain(`"'@A1","Unchecked"`);
  });
});
