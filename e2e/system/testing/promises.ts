// What must be true once a schedule has come to rest.
import * as core from "@walkthrough/core";
import type { Change, Changes, WalkDetail } from "@walkthrough/core";
import { expect } from "vitest";
import { sendable } from "@/sync/engine/sender";
import { isUnsent } from "@/sync/store/queue";
import { openFindingsOf } from "@/sync/views/findings";
import { tasksOf } from "@/sync/views/tasks";
import { actionsOf, unitsOf } from "@/sync/views/units";
import { knownOfWalk, walkDetailOf } from "@/sync/views/walk-detail";
import { liveWalksOf } from "@/sync/views/walks";
import type { Play } from "./play";
import type { Walker } from "./walker";

interface Event {
  id: string;
  action: string;
  detail: any;
}

const byId = <Item extends { id: string }>(items: readonly Item[]) =>
  Object.fromEntries(items.map((item) => [item.id, item]));

function nothingLostOrDoubled({ network }: Play, { saved, phone }: Walker, events: Event[]) {
  const { queue } = phone.store;
  const onPhone = new Set(queue.all.filter(isUnsent).map(({ command }) => command.id));
  const discarded = saved.filter(({ type }) => type === "walk.discard").map(core.orderingKey);

  for (const command of saved) {
    const copies = events.filter(({ id }) => id === command.id);
    expect(copies.length, `doubled: ${command.type}`).toBeLessThan(2);
    if (copies[0] && command.type !== "walk.finish") {
      expect(copies[0].detail, `changed: ${command.type}`).toEqual(command.data);
    }
    // Pressing Finish again, or discarding the walk, is how a person answers its refusals.
    const wasAnswered =
      network.refused.has(command.id) &&
      (command.type === "walk.finish" || discarded.includes(core.orderingKey(command)));
    expect(
      Boolean(copies[0]) || onPhone.has(command.id) || wasAnswered,
      `lost: ${command.type}`,
    ).toBe(true);
  }
  expect(sendable(queue.all), "stuck in the queue").toEqual([]);
  expect(
    queue.all.filter((e) => e.status === "rejected" && !e.reason),
    "no reason",
  ).toEqual([]);
}

function orderKept({ network }: Play, { saved, retried }: Walker, events: Event[]) {
  const place = new Map(events.map(({ id }, index) => [id, index]));
  const last = new Map<string, number>();
  for (const command of saved) {
    const index = place.get(command.id);
    if (index === undefined || retried.has(command.id) || network.refused.has(command.id)) continue;
    const key = core.orderingKey(command);
    expect(index, `out of order: ${command.type}`).toBeGreaterThan(last.get(key) ?? -1);
    last.set(key, index);
  }
}

async function photosArrived(
  { company, facilityId }: Play,
  { photos, lostFiles, phone }: Walker,
  events: Event[],
) {
  const rows = byId(
    await company.query<{ id: string; state: string }>(
      `select id, state from photos where facility_id = '${facilityId}'`,
    ),
  );
  const gone = new Set(
    events.map(({ action, detail }) => action === "photo.remove" && detail.photoId),
  );
  const discards = events.filter(({ action }) => action === "walk.discard");
  const kept = phone.store.photos.byId;
  for (const id of photos) {
    const state = rows[id]?.state;
    if (state === "stored" || gone.has(id) || (state === "lost" && lostFiles.has(id))) continue;
    const hasReason = Boolean(kept.get(id)?.failure) || phone.status.needsAttention > 0;
    expect(hasReason || (!kept.has(id) && discards.length > 0), `lost photo: ${state}`).toBe(true);
  }
}

const contentOf = (walk: WalkDetail) => ({
  // Which note came first is in `notes`, and may be a correction from another phone.
  answers: walk.answers.map((answer) => ({ ...answer, noteId: null })),
  tally: walk.tally,
  unitChecks: walk.unitChecks,
  extraDoors: walk.extraDoors,
  notes: walk.notes.filter(({ correction }) => !correction),
});

async function viewsAgree({ company, facilityId }: Play, { phone }: Walker, fresh: Change[]) {
  const { store } = phone;
  for (const { walk, state, unsentRecords, pendingUploads } of liveWalksOf(store, facilityId)) {
    if (unsentRecords + pendingUploads > 0) continue;
    const detail = await company.get<WalkDetail>(`/walks/${walk.id}`);
    const known = knownOfWalk(store, facilityId, walk.id);
    const mine = walkDetailOf(store, known).detail!;
    expect(contentOf(mine), "walks disagree").toEqual(contentOf(detail));
    expect(state, "walks' states disagree").toBe(detail.state);
    // As on screen: a finished walk's photos outlive the feed's copy in the archive.
    const archived = await store.site(facilityId)?.readArchived(walk.id);
    const { photos } = walkDetailOf(store, known, archived);
    expect(
      photos.map(({ id }) => id),
      "photos disagree",
    ).toEqual(expect.arrayContaining(detail.photos.map(({ id }) => id)));
  }

  const theirs = (kind: Change["kind"]) =>
    fresh.filter((change) => change.kind === kind).map(({ record }) => record);
  const isOpen = (record: object) => "state" in record && record.state === "open";
  expect(byId(openFindingsOf(store, facilityId)), "findings disagree").toEqual(
    byId(theirs("finding")),
  );
  if (phone.status.needsAttention > 0) return;
  expect(byId(tasksOf(store, facilityId).filter(isOpen)), "tasks disagree").toEqual(
    byId(theirs("task").filter(isOpen)),
  );
  expect(actionsOf(store, facilityId), "actions disagree").toEqual(
    expect.arrayContaining(theirs("action")),
  );
  expect(byId(unitsOf(store, facilityId)), "units disagree").toMatchObject(
    byId(await company.units(facilityId)),
  );
}

async function oneFmsWriteEach(
  { company, facilityId }: Play,
  events: Event[],
  overlockWrites: number,
) {
  const rows = await company.query<{ id: string; fms_result: string | null }>(
    `select id, fms_result from delinquency_actions where facility_id = '${facilityId}'
     union all select id, fms_result from tasks where facility_id = '${facilityId}'`,
  );
  expect(
    rows.filter((row) => row.fms_result === "pending"),
    "pending for ever",
  ).toEqual([]);
  const results = byId(rows);
  const units = company.fms.units(facilityId);
  const notes = [...new Set(units.map((unit) => unit.notes.join("\0")))].join("\0").split("\0");
  const titles = company.fms.tasks(facilityId).map(({ title }) => title);

  let overlocks = 0;
  for (const { id, action, detail } of events) {
    const isAccepted = results[id]?.fms_result === "accepted";
    if (action === "task.create") {
      const copies = titles.filter((title) => title === detail.title).length;
      expect(copies, "FMS tasks").toBeLessThan(2);
      if (isAccepted) expect(copies, "FMS tasks").toBe(1);
    } else if (action === "delinquency.act" && detail.type === "contact") {
      const copies = notes.filter((note) => note.includes(detail.outcome)).length;
      expect(copies, "FMS contact notes").toBe(isAccepted ? 1 : 0);
    } else if (action === "delinquency.act" && isAccepted) {
      overlocks++;
    }
  }
  expect(overlockWrites, "FMS overlock writes").toBeLessThanOrEqual(overlocks);
  for (const { number, status } of await company.units(facilityId)) {
    const { overlocked } = units.find((unit) => unit.number === number)!;
    expect(status === "overlocked", "the FMS disagrees about an overlock").toBe(overlocked);
  }
}

/** Gives the kinds of thing that happened, so that a test can tell that it has tried them. */
export async function checkPromises(play: Play, overlockWrites: number): Promise<string[]> {
  const { company, facilityId, network } = play;
  const walkers = [...play.walkers.values()];
  const actors = walkers.map(({ phone }) => `'${phone.store.user.id}'`);
  const events = await company.query<Event>(
    `select id, action, detail from audit_events where actor_id in (${actors}) order by seq`,
  );
  const { items } = await company.get<Changes>(`/facilities/${facilityId}/changes`);

  for (const walker of walkers) {
    nothingLostOrDoubled(play, walker, events);
    orderKept(play, walker, events);
  }
  for (const walker of walkers) {
    await photosArrived(play, walker, events);
    await viewsAgree(play, walker, items);
  }
  await oneFmsWriteEach(play, events, overlockWrites);
  const finishes = events.filter(({ action }) => action === "walk.finish");
  expect(company.inbox.messages.length, "emails").toBe(finishes.length);
  expect(network.serverErrors, "server errors").toEqual([]);
  return [
    ...events.map(({ action }) => action),
    ...(network.refused.size > 0 ? ["refusal"] : []),
    ...(overlockWrites > 0 ? ["overlock written"] : []),
  ];
}
