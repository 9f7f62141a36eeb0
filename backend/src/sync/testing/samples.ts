// A good request for every command and every other route, and the access that each one needs.
import { randomUUID } from "node:crypto";
import type { CommandInput, CommandType, Permission, Template, Unit } from "@walkthrough/core";
import { handlers } from "../../app";
import type { TestClient } from "../../testing/test-client";
import { apply, beginWalk, command, send, uploadPhoto } from "./commands";

/** One of everything, made by `manager` at the template's facility. */
export async function makeScene(manager: TestClient, template: Template, { id: unitId }: Unit) {
  const { facilityId, id: templateId } = template;
  const [walkId, doneId] = [await beginWalk(manager, template), await beginWalk(manager, template)];
  const check = command("walk.checkUnit", { walkId, unitId });
  const door = command("walk.addDoor", { walkId, number: walkId });
  const task = command("task.create", { facilityId, title: "Sweep" });
  const note = command("note.add", { facilityId, walkId, text: "Damp", source: "typed" });
  await apply(manager, [check, door, task, note, command("walk.finish", { walkId: doneId })]);
  const photos = { photoId: randomUUID() as string, unitPhotoId: randomUUID() as string };
  await uploadPhoto(manager, { uuid: photos.photoId, walkId });
  await uploadPhoto(manager, { uuid: photos.unitPhotoId, unitId });
  const reportId: string = (await manager.post(`/walks/${doneId}/report`)).body.id;
  const made = { checkId: check.id, findingId: door.id, taskId: task.id, noteId: note.id };
  return { facilityId, templateId, unitId, walkId, doneId, reportId, ...photos, ...made };
}
export type Scene = Awaited<ReturnType<typeof makeScene>>;

export type Grant = Permission | "manager";

export interface Sample {
  /** As in the table of routes: `GET /walks/:id`. */
  route: string;
  type?: CommandType;
  /** Tells apart the further samples of a route whose rules depend on its data. */
  variant?: string;
  /** Any one of these is enough. With none listed, being assigned is. */
  needs: Grant[];
  /** For the path's `:id`. */
  id?: string;
  /** The query, the body or the form. */
  data?: Record<string, unknown>;
}

const REVIEW: Grant[] = ["walks", "manager"];

function commandSamples(scene: Scene): { [Type in CommandType]: [Grant[], CommandInput<Type>] } {
  const { facilityId, templateId, unitId, walkId, doneId, photoId, checkId, findingId, taskId } =
    scene;
  const rental = { unitId, rentalRef: "1/1" };
  const links = { fromWalkId: walkId, fromFindingId: findingId };
  const settings = { reportRecipients: ["dm@example.com"], autoEmail: false };
  return {
    "walk.start": [
      ["walks"],
      { facilityId, templateId, templateVersion: 1, deviceTz: "UTC", unitIds: [unitId] },
    ],
    "walk.answer": [["walks"], { walkId, itemId: "gate", result: "na" }],
    "walk.checkUnit": [
      ["walks"],
      { walkId, unitId, seen: "tampered", closesFindingIds: [findingId] },
    ],
    "walk.undoCheck": [["walks"], { walkId, unitId, checkId }],
    "walk.addDoor": [["walks"], { walkId, number: "Z9" }],
    "walk.finish": [["walks"], { walkId, photos: [{ id: photoId, unitId }] }],
    "walk.discard": [["walks"], { walkId }],
    "note.add": [REVIEW, { facilityId, walkId, unitId, text: "Damp", source: "typed" }],
    "note.edit": [["walks"], { walkId, noteId: scene.noteId, text: "Wet", source: "typed" }],
    "note.remove": [["walks"], { walkId, noteId: scene.noteId }],
    "photo.remove": [REVIEW, { facilityId, walkId, unitId, photoId }],
    "photo.lose": [REVIEW, { facilityId, walkId, unitId, photoId }],
    "finding.resolve": [REVIEW, { facilityId, findingId, note: "Fixed" }],
    "task.create": [["tasks"], { facilityId, unitId, title: "Sweep", ...links }],
    "task.edit": [["tasks"], { taskId, unitId, title: "Mop" }],
    "task.complete": [["tasks"], { taskId }],
    "delinquency.act": [["overlock"], { ...rental, type: "overlock", fromWalkId: walkId }],
    "hold.set": [["delinquency"], { ...rental, reason: "Bankruptcy" }],
    "hold.clear": [["manager"], rental],
    "report.email": [["manager"], { walkId: doneId, to: ["dm@example.com"] }],
    "settings.reports": [["manager"], { facilityId, scope: "facility", settings }],
    "settings.facility": [["manager"], { facilityId, vacantLock: "no_lock", overlockAfterDays: 5 }],
  };
}

export function samplesFor(scene: Scene): Sample[] {
  const { facilityId, unitId, walkId, doneId, photoId, noteId, reportId } = scene;
  const commands = Object.entries(commandSamples(scene)).map(([name, [needs, data]]) => {
    const type = name as CommandType;
    return { route: `POST ${handlers[type].path}`, type, needs, data };
  });
  const template = { id: "new", facilityId, name: "New", items: [{ id: "a", text: "A" }] };
  const variant = <Type extends CommandType>(
    type: Type,
    variant: string,
    needs: Grant[],
    data: CommandInput<Type>,
  ) => ({ route: `POST ${handlers[type].path}`, type, variant, needs, data });
  const rental = { unitId, rentalRef: "1/1" };
  return [
    ...commands,
    variant("note.add", "at a unit", [], { facilityId, unitId, text: "Damp", source: "typed" }),
    variant("delinquency.act", "a contact", ["delinquency"], {
      ...rental,
      type: "contact",
      method: "call",
    }),
    variant("delinquency.act", "a removal", ["overlock"], { ...rental, type: "remove_overlock" }),
    { route: "GET /facilities/:id/units", needs: [], id: facilityId },
    { route: "GET /facilities/:id/fms-status", needs: [], id: facilityId },
    { route: "POST /facilities/:id/refresh", needs: [], id: facilityId },
    { route: "GET /facilities/:id/changes", needs: [], id: facilityId },
    { route: "GET /facilities/:id/walkers", needs: REVIEW, id: facilityId },
    { route: "GET /facilities/:id/open-walks", needs: ["walks"], id: facilityId },
    { route: "GET /units/:id/audit", needs: [], id: unitId },
    { route: "GET /templates", needs: [], data: { facilityId } },
    { route: "POST /templates", needs: ["manager"], data: template },
    { route: "GET /tasks", needs: ["tasks"], data: { facilityId } },
    { route: "GET /walks", needs: REVIEW, data: { facilityId } },
    { route: "GET /walks/:id", needs: REVIEW, id: walkId },
    { route: "GET /walks/:id/csv", needs: REVIEW, id: doneId },
    { route: "POST /walks/:id/report", needs: REVIEW, id: doneId },
    { route: "GET /reports/:id", needs: REVIEW, id: reportId },
    { route: "GET /reports/:id/pdf", needs: REVIEW, id: reportId },
    {
      route: "POST /reports/:id/email",
      needs: ["manager"],
      id: reportId,
      data: { to: ["dm@example.com"] },
    },
    { route: "POST /photos", needs: REVIEW, data: { walkId, unitId, noteId } },
    { route: "POST /photos", variant: "at a unit", needs: [], data: { unitId } },
    { route: "GET /photos/:id", needs: REVIEW, id: photoId },
    { route: "GET /photos/:id", variant: "at a unit", needs: [], id: scene.unitPhotoId },
  ];
}

export const nameOf = ({ route, variant }: Sample) => (variant ? `${route}, ${variant}` : route);

/** Ids that name nothing. */
export const nowhere = new Proxy({} as Scene, { get: () => randomUUID() });

const asText = (data: object = {}) =>
  Object.fromEntries(
    Object.entries(data).map(([name, value]) => [
      name,
      typeof value === "string" ? value : JSON.stringify(value),
    ]),
  );

export function call(client: TestClient, { route, type, id = "", data }: Sample) {
  const [method, pattern] = route.split(" ") as [string, string];
  const path = pattern.replace(":id", encodeURIComponent(id));
  if (route === "POST /photos") return uploadPhoto(client, asText(data));
  if (method === "GET") return client.get(`${path}?${new URLSearchParams(asText(data))}`);
  // No worker runs in a test, so there is no refresh to wait for.
  if (path.endsWith("/refresh")) return client.post(`${path}?wait=0`);
  return client.post(path, {
    ...(type && { id: randomUUID(), at: new Date().toISOString() }),
    ...data,
  });
}

/** How `sample` fares at its own route and, if it is a command, in a phone's queue. */
export async function answersTo(client: TestClient, sample: Sample) {
  const { status, body } = await call(client, sample);
  if (!sample.type) return { status, errors: body?.errors };
  const [result] = await send(client, [command(sample.type, sample.data as never)]);
  return {
    status,
    errors: body.errors,
    queued: { status: result?.status, errors: result?.errors },
  };
}
