// `npm run fixtures`: writes this version's upgrade fixtures. One shift's work is on the server and
// in its backup. A second shift's is still on the phone, which has lost its signal.
import { randomUUID } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { backUp } from "@walkthrough/backend/backup/backup";
import { startNewEpoch } from "@walkthrough/backend/changes/epoch";
import { saveTemplate } from "@walkthrough/backend/sync/testing/commands";
import { loadUnits } from "@walkthrough/backend/units/testing/load-units";
import { FROM_THE_START } from "@walkthrough/core";
import { idle } from "../../frontend/src/sync/testing/manual-clock";
import { version } from "../../package.json";
import { dumpDatabase, shownOn } from "./testing/phone-fixture";
import { FACILITY as facilityId, startRig } from "./testing/rig";
import { toText } from "./testing/server-fixture";
import { beginWalk, TEMPLATE, workShift } from "./testing/shift";

const { app, phone, signal, sync, close } = await startRig();
for (const { number, tenant } of app.fms.units(facilityId)) {
  if (tenant) app.fms.act(facilityId, number, { type: "fall-behind" });
}
await loadUnits(app, facilityId);
await saveTemplate(app, TEMPLATE);
// As on a site that has been restored before.
await startNewEpoch(app.platform.db);

await phone.session.signIn();
await phone.store.chooseFacility(facilityId);
await sync();
const first = await workShift(phone);
await phone.save("finding.resolve", { facilityId, findingId: randomUUID(), note: "To be refused" });
await sync();

const archive = join(app.platform.config.dataDir, "backup.tgz");
await backUp(app.platform, archive, () => undefined);
const replies: Record<string, unknown> = {};
for (const path of [
  `/walks/${first.walkId}`,
  `/templates?facilityId=${facilityId}`,
  `/tasks?facilityId=${facilityId}`,
  `/units/${first.door.id}/audit`,
]) {
  replies[path] = (await app.as("manager").get(path)).body;
}

signal.on = false;
const second = await workShift(phone);
const { walkId } = await beginWalk(phone, second.door);
const note = { subject: { walkId, itemId: "fence" }, title: "Fence is whole", text: "Half typ" };
const drafts = {
  [`${walkId}:place`]: { view: "checklist", itemId: "fence", heading: FROM_THE_START },
  [`${walkId}:notes`]: { [`${walkId}/fence/`]: { ...note, dictated: false, open: true } },
  [`templates:${facilityId}`]: { rounds: { ...TEMPLATE, name: "Night rounds", baseVersion: 1 } },
};
for (const [key, value] of Object.entries(drafts)) phone.store.setDraft(key, value);
await idle();

const folder = new URL(`fixtures/${version}/`, import.meta.url);
const save = (name: string, value: object) =>
  writeFile(new URL(name, folder), `${JSON.stringify(value, null, 1)}\n`);
await mkdir(folder, { recursive: true });
await save("backup.json", await toText(archive));
await writeFile(new URL("phone.sql", folder), dumpDatabase(phone));
await save("expected.json", {
  photoFiles: [...phone.files],
  shown: shownOn(phone, Object.keys(drafts)),
  replies,
});
await close();
console.log(`Wrote the fixtures of version ${version}.`);
