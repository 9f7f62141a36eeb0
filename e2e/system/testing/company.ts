// The server side of the simulation: the real backend, both FMS simulators and a mail inbox.
import { randomUUID } from "node:crypto";
import { endSession, openSession } from "@walkthrough/backend/auth/sessions";
import { hashOf } from "@walkthrough/backend/auth/secrets";
import { createBackend } from "@walkthrough/backend/backend";
import { rowsOf } from "@walkthrough/backend/platform/database";
import { createTestApp } from "@walkthrough/backend/testing/test-app";
import * as databases from "@walkthrough/backend/testing/test-database";
import { refreshRequest } from "@walkthrough/backend/units/jobs";
import { PERMISSIONS, type Page, type Unit } from "@walkthrough/core";
import { DEMO_SITES } from "@walkthrough/sandbox/fms/index";
import { sql } from "drizzle-orm";
import { vi } from "vitest";

/** One on each FMS. */
export const FACILITIES = ["north", "harbor"] as const;
export type FacilityId = (typeof FACILITIES)[number];

const sites = DEMO_SITES.filter(({ id }) => FACILITIES.some((facility) => facility === id)).map(
  (site) => ({ ...site, units: 8, oddities: false }),
);

const ITEMS = [
  { id: "gate", text: "Gate opens", followUps: [{ id: "secured", text: "Site is secured" }] },
  { id: "fence", text: "Fence is whole" },
];

/** Makes the database fail on chosen commands, which is how a real server comes to say `retry`. */
const STUMBLING_BLOCK = [
  "create table stumbles (id uuid primary key)",
  `create function stumble() returns trigger language plpgsql as $$ begin
     if new.id in (select id from stumbles) then raise exception 'stumbled'; end if;
     return new;
   end $$`,
  "create trigger stumble before insert on audit_events for each row execute function stumble()",
];

export type Company = Awaited<ReturnType<typeof startCompany>>;

export async function startCompany() {
  // This one is the operator's own view, and outlives each restart of the one that phones reach.
  const opened = vi.spyOn(databases, "testDatabase");
  const office = await createTestApp({ sites });
  const { platform, fms } = office;
  const database = await opened.mock.results.at(-1)!.value;
  opened.mockRestore();
  const { config, clock, log, db } = platform;
  for (const id of FACILITIES) {
    const late = fms.units(id).filter(({ tenant }) => tenant);
    for (const { number } of late) fms.act(id, number, { type: "fall-behind" });
  }
  const launch = () => createBackend(config, { clock, log, database, workers: false });
  let backend = await launch();
  await platform.jobs.enqueue(
    db,
    platform.facilities.all.map((site) => refreshRequest(site, Date.now())),
  );
  await backend.jobs.runDue();

  const manager = () => office.as("manager");
  async function ask<Reply>(request: Promise<{ status: number; body: Reply }>): Promise<Reply> {
    const { status, body } = await request;
    if (status !== 200) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }
  for (const facilityId of FACILITIES) {
    const template = { id: facilityId, facilityId, name: "Rounds", items: ITEMS };
    const settings = { autoEmail: true, reportRecipients: ["district@sample-storage.example"] };
    const command = { id: randomUUID(), at: clock.now().toISOString(), scope: "facility" };
    await ask(manager().post("/templates", { ...template, unitScope: { kind: "all" } }));
    await ask(manager().post("/report-settings", { ...command, facilityId, settings }));
  }
  for (const statement of STUMBLING_BLOCK) await db.execute(sql.raw(statement));

  return {
    fms,
    inbox: office.inbox,
    advance: office.advance,
    query: <Row>(text: string) => rowsOf<Row & Record<string, unknown>>(db, sql.raw(text)),
    get: <Reply>(path: string) => ask<Reply>(manager().get(path)),
    server: () => backend.server,
    runJobs: () => backend.jobs.runDue(),
    connectionOf: (id: FacilityId) => sites.find((site) => site.id === id)!.connection,

    async restart() {
      await backend.close();
      backend = await launch();
    },

    /** Stands in for the provider's pages, which have tests of their own. */
    signIn: (subject: string, facilityId: FacilityId) =>
      openSession(platform, {
        subject,
        access: {
          ...{ displayName: "Sam Sample", orgId: "sample", active: true },
          ...{ accessProfile: "manager", permissions: [...PERMISSIONS], facilityIds: [facilityId] },
        },
      }),
    expire: (token: string) => endSession(platform, hashOf(token)),

    async units(facilityId: FacilityId): Promise<Unit[]> {
      return (await ask<Page<Unit>>(manager().get(`/facilities/${facilityId}/units`))).items;
    },

    async close() {
      await backend.close();
      await office.close();
    },
  };
}
