// The server side of the simulation: the real backend, both FMS simulators and a mail inbox.
import { randomUUID } from "node:crypto";
import { endSession, openSession } from "@walkthrough/backend/auth/sessions";
import { hashOf } from "@walkthrough/backend/auth/secrets";
import { createBackend } from "@walkthrough/backend/backend";
import { openFms } from "@walkthrough/backend/fms/index";
import { rowsOf } from "@walkthrough/backend/platform/database";
import { createTestApp } from "@walkthrough/backend/testing/test-app";
import { refreshUnits } from "@walkthrough/backend/units/refresh";
import { PERMISSIONS, type Page, type Unit } from "@walkthrough/core";
import { DEMO_SITES } from "@walkthrough/sandbox/fms/index";
import { sql } from "drizzle-orm";

export const SYSTEMS = ["fmsA", "fmsB"] as const;
type System = (typeof SYSTEMS)[number];

/** Every schedule gets a facility that no other has touched, so it can be replayed and shrunk. */
const FACILITIES_PER_SYSTEM = 100;

const sites = SYSTEMS.flatMap((system) => {
  const model = DEMO_SITES.find((site) => site.system === system)!;
  const twin = { ...model, seed: model.id, units: 8, oddities: false };
  return Array.from({ length: FACILITIES_PER_SYSTEM }, (_, n) => ({
    ...twin,
    id: `${system}-${n}`,
  }));
});

/** The server remembers a token's owner for this long. */
const TOKEN_MEMORY_MS = 1_000;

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
  const office = await createTestApp({ sites });
  const { platform, database, fms } = office;
  const { config, clock, log, db } = platform;
  const launch = () => createBackend(config, { clock, log, database, workers: false });
  let backend = await launch();
  const unused = new Set(sites);
  const nextSite = (system: System) => [...unused].find((site) => site.system === system);
  const connectionOf = (facilityId: string) =>
    sites.find(({ id }) => id === facilityId)!.connection;

  function mend(facilityId: string) {
    fms.setFaults(connectionOf(facilityId), { mode: "up", nextWrite: "accept" });
    office.inbox.setDown(false);
  }

  const manager = () => office.as("manager");
  async function ask<Reply>(request: Promise<{ status: number; body: Reply }>): Promise<Reply> {
    const { status, body } = await request;
    if (status !== 200) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
    return body;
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
    now: clock.now,
    connectionOf,
    hasRoomOn: (system: System) => Boolean(nextSite(system)),

    /** Clears away what the last schedule left, and sets up a new facility with late tenants. */
    async openFacility(system: System): Promise<string> {
      const site = nextSite(system)!;
      const { id: facilityId } = site;
      unused.delete(site);
      mend(facilityId);
      office.inbox.messages.length = office.logLines.length = 0;
      await db.execute(sql`delete from pgboss.job`);

      const late = fms.units(facilityId).filter(({ tenant }) => tenant);
      for (const { number } of late) fms.act(facilityId, number, { type: "fall-behind" });
      const configured = platform.facilities.get(facilityId)!;
      await refreshUnits(platform, configured, openFms(configured));

      await office.changeUser("manager", { facilityIds: [facilityId] });
      const template = { id: facilityId, facilityId, name: "Rounds", items: ITEMS };
      const settings = { autoEmail: true, reportRecipients: ["district@sample-storage.example"] };
      const command = { id: randomUUID(), at: clock.now().toISOString(), scope: "facility" };
      await ask(manager().post("/templates", { ...template, unitScope: { kind: "all" } }));
      await ask(manager().post("/report-settings", { ...command, facilityId, settings }));
      return facilityId;
    },
    mend,

    async restart() {
      await backend.close();
      backend = await launch();
    },

    /** Stands in for the provider's pages, which have tests of their own. */
    signIn: (subject: string, facilityId: string) =>
      openSession(platform, {
        subject,
        access: {
          ...{ displayName: "Sam Sample", orgId: "sample", active: true },
          ...{ accessProfile: "manager", permissions: [...PERMISSIONS], facilityIds: [facilityId] },
        },
      }),
    async expire(token: string) {
      await endSession(platform, hashOf(token));
      await office.advance(TOKEN_MEMORY_MS + 1);
    },

    async units(facilityId: string): Promise<Unit[]> {
      return (await ask<Page<Unit>>(manager().get(`/facilities/${facilityId}/units`))).items;
    },

    async close() {
      await backend.close();
      await office.close();
    },
  };
}
