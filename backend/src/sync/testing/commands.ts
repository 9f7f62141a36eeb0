// Commands, templates and photos for tests, sent as a phone sends them.
import { randomUUID } from "node:crypto";
import type { CommandInput, CommandResult, CommandType, Template } from "@walkthrough/core";
import sharp from "sharp";
import type { TestApp } from "../../testing/test-app";
import type { TestClient } from "../../testing/test-client";

export const command = <Type extends CommandType>(
  type: Type,
  data: CommandInput<Type>,
  at = new Date().toISOString(),
) => ({ id: randomUUID() as string, type, at, data });

export async function send(client: TestClient, commands: object[]): Promise<CommandResult[]> {
  const { status, body } = await client.post("/sync", { commands });
  if (status !== 200) throw new Error(`POST /sync answered ${status}: ${JSON.stringify(body)}`);
  return body.results;
}

export async function apply(client: TestClient, commands: object[]) {
  const results = await send(client, commands);
  const failed = results.filter(({ status }) => status !== "applied");
  if (failed.length > 0) throw new Error(`Not applied: ${JSON.stringify(failed.slice(0, 3))}`);
  return results;
}

/** The first complaint about one command, as `field: message`, or its status if there is none. */
export async function outcome(client: TestClient, sent: object): Promise<string> {
  const [{ status, errors }] = (await send(client, [sent])) as [CommandResult];
  return errors?.[0] ? `${errors[0].field}: ${errors[0].message}` : status;
}

/** At north, with the one item `gate`, unless `draft` says otherwise. */
export async function saveTemplate(t: TestApp, draft: Record<string, unknown> = {}) {
  const manager = t.as(draft.facilityId === "elsewhere" ? "other-org" : "manager");
  const { status, body } = await manager.post("/templates", {
    id: randomUUID(),
    facilityId: "north",
    name: "Opening",
    items: [{ id: "gate", text: "Gate opens and closes" }],
    ...draft,
  });
  if (status !== 200) throw new Error(`POST /templates answered: ${JSON.stringify(body)}`);
  return body as Template;
}

export const startOf = ({ facilityId, id, version }: Template, unitIds?: string[]) =>
  command("walk.start", {
    facilityId,
    templateId: id,
    templateVersion: version,
    deviceTz: "America/Phoenix",
    unitIds,
  });

/** Starts a walk and passes every item, which leaves it ready to finish. Gives its id. */
export async function beginWalk(client: TestClient, template: Template, unitIds?: string[]) {
  const start = startOf(template, unitIds);
  const answers = template.items.map(({ id: itemId }) =>
    command("walk.answer", { walkId: start.id, itemId, result: "pass" }),
  );
  await apply(client, [start, ...answers]);
  return start.id;
}

/** Each `seed` gives other bytes. */
export const jpeg = (seed = 0) =>
  sharp({ create: { width: 64 + seed, height: 48, channels: 3, background: "#c60" } })
    .jpeg()
    .toBuffer();

export async function multipart(fields: Record<string, string | undefined>, file?: Buffer) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value) form.set(name, value);
  if (file) form.set("file", new Blob([new Uint8Array(file)], { type: "image/jpeg" }), "photo.jpg");
  const encoded = new Response(form);
  const headers = { "content-type": encoded.headers.get("content-type")! };
  return { headers, payload: Buffer.from(await encoded.arrayBuffer()) };
}

export async function uploadPhoto(
  client: TestClient,
  fields: Record<string, string | undefined>,
  bytes?: Buffer,
) {
  const form = await multipart({ uuid: randomUUID(), ...fields }, bytes ?? (await jpeg()));
  return client.request({ method: "POST", url: "/photos", ...form });
}
