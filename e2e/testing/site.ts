// A whole running product for one test file or benchmark: backend, sandbox and web build.
import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startDemo, type DemoOptions } from "@walkthrough/cli/demo/start-demo";
import type { CommandInput, CommandType, Page, Template, Unit } from "@walkthrough/core";
import type { DemoLogin } from "@walkthrough/sandbox/demo/accounts";
import { DEMO_SITES } from "@walkthrough/sandbox/fms/index";

export interface SiteOptions extends Partial<DemoOptions> {
  /** How many doors North has. The other facilities have 60 at most. */
  doors?: number;
}

/** The API as one of the demo logins. A call that is refused throws. */
function clientFor(apiUrl: string, token: string) {
  async function call<Reply>(path: string, body?: object): Promise<Reply> {
    const response = await fetch(apiUrl + path, {
      method: body ? "POST" : "GET",
      headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${path}: ${response.status} ${await response.text()}`);
    return (await response.json()) as Reply;
  }

  /** Sends one command as a phone would, and gives its id. */
  async function send<Type extends CommandType>(
    type: Type,
    data: CommandInput<Type>,
  ): Promise<string> {
    const command = { id: randomUUID(), type, at: new Date().toISOString(), data };
    const { results } = await call<any>("/sync", { commands: [command] });
    if (results[0].status !== "applied") throw new Error(JSON.stringify(results[0]));
    return command.id;
  }

  return {
    token,
    get: <Reply = any>(path: string) => call<Reply>(path),
    post: <Reply = any>(path: string, body: object = {}) => call<Reply>(path, body),

    send,

    /** Passes every item of a checklist and finishes. Gives the walk's id. */
    async walk({ facilityId, id: templateId, version: templateVersion, items }: Template) {
      const start = { facilityId, templateId, templateVersion, deviceTz: "UTC" };
      const walkId = await send("walk.start", start);
      for (const { id: itemId } of items)
        await send("walk.answer", { walkId, itemId, result: "pass" });
      await send("walk.finish", { walkId });
      return walkId;
    },

    units: async (facilityId = "north") =>
      (await call<Page<Unit>>(`/facilities/${facilityId}/units`)).items,

    /** At North unless `facilityId` says otherwise. An item may be just its text. */
    addTemplate: ({ items = [], ...rest }: { items?: (string | object)[]; [field: string]: any }) =>
      call<Template>("/templates", {
        id: randomUUID(),
        facilityId: "north",
        items: items.map((item, index) => ({
          id: `item-${index + 1}`,
          ...(typeof item === "string" ? { text: item } : item),
        })),
        ...rest,
      }),
  };
}

/** Starts with every facility's units read, and no templates, walks or tasks. */
export async function startSite({ doors = 60, ...options }: SiteOptions = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), "walkthrough-e2e-"));
  const sites = DEMO_SITES.map((site) => ({
    ...site,
    units: site.id === "north" ? doors : Math.min(site.units, 60),
  }));
  const demo = await startDemo({ dataDir, sites, ...options });
  const as = async (login: DemoLogin) => clientFor(demo.apiUrl, await demo.token(login));

  const manager = await as("manager");
  for (const id of ["north", "harbor", "mesa"]) {
    while ((await manager.post(`/facilities/${id}/refresh`)).state === "waiting");
  }

  async function close() {
    await demo.close();
    await rm(dataDir, { recursive: true, force: true });
  }
  return { ...demo, as, manager, fms: demo.sandbox.fms, inbox: demo.sandbox.inbox, close };
}

export type Site = Awaited<ReturnType<typeof startSite>>;
