// A phone as text: its database as SQL, and beside it the photo folder and what it showed.
import { checklistOf, standingChecks } from "@walkthrough/core";
import type { TestPhone } from "../../../frontend/src/sync/testing/test-phone";
import { finishedWalksOf } from "../../../frontend/src/sync/views/finished-walks";
import { photosOf } from "../../../frontend/src/sync/views/photos";
import { tasksOf } from "../../../frontend/src/sync/views/tasks";
import { unitsOf } from "../../../frontend/src/sync/views/units";
import { attentionOf } from "../../../frontend/src/sync/views/unsent";
import { openWalksOf } from "../../../frontend/src/sync/views/walks";
import { FACILITY } from "./rig";

export const tablesOf = ({ disk }: TestPhone): string[] =>
  disk.query("SELECT name FROM sqlite_schema WHERE type = 'table'").map(({ name }) => name);

export function dumpDatabase(phone: TestPhone): string {
  const column = (sql: string) => phone.disk.query(sql).map((row) => Object.values(row)[0]);
  const rows = tablesOf(phone).flatMap((table) => {
    const names = column(`SELECT name FROM pragma_table_info('${table}')`);
    const values = names.map((name) => `quote(${name})`).join(" || ', ' || ");
    return column(`SELECT 'INSERT INTO ${table} VALUES (' || ${values} || ')' FROM ${table}`);
  });
  const version = `PRAGMA user_version = ${column("PRAGMA user_version")}`;
  const schema = column("SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL");
  return `${[version, ...schema, ...rows].join(";\n")};\n`;
}

/** Puts an earlier app's database and photos in place of this one's, and opens the app. */
export async function install(phone: TestPhone, dump: string, photoFiles: string[]) {
  phone.kill();
  const drops = tablesOf(phone).map((table) => `DROP TABLE ${table};`);
  await phone.disk.connect().execAsync(drops.join("") + dump);
  for (const name of photoFiles) phone.files.add(name);
  phone.token = "from-before-the-upgrade";
  await phone.launch();
}

const idsOf = (records: { id: string }[]) => records.map(({ id }) => id).sort();

/** In a person's terms, so that it holds however a later version stores them. */
export function shownOn({ store, status }: TestPhone, draftKeys: string[]) {
  return {
    user: store.user.displayName,
    unsentRecords: status.unsentRecords,
    pendingUploads: status.pendingUploads,
    refused: attentionOf(store).map(({ id, reason }) => ({ id, reason })),
    openWalks: openWalksOf(store, FACILITY).map(({ walk }) => ({
      id: walk.id,
      answers: checklistOf(walk).map(({ id, result }) => `${id} ${result ?? "unanswered"}`),
      doors: standingChecks(walk).map(({ unitId, seen }) => `${unitId} ${seen}`),
    })),
    finishedWalks: idsOf(finishedWalksOf(store, FACILITY)),
    units: unitsOf(store, FACILITY).map(
      ({ number, status, hold }) => `${number} ${status} ${hold?.reason ?? "no hold"}`,
    ),
    tasks: tasksOf(store, FACILITY)
      .map(({ title, state }) => `${title} ${state}`)
      .sort(),
    photos: idsOf(photosOf(store, FACILITY)),
    drafts: Object.fromEntries(draftKeys.map((key) => [key, store.drafts.get(key)])),
  };
}
