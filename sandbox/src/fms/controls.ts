// What a person or a test can see and do behind the simulators' protocols.
import { applyEvent, mistake, type UnitEvent } from "./events";
import type { Faults } from "./faults";
import { createTask } from "./rest-routes";
import { accountOf, isRented, type Site, type Unit } from "./site";
import type { World } from "./world";

function describeUnit(site: Site, unit: Unit, today: number) {
  const { number, overlocked } = unit;
  if (!isRented(unit)) {
    const status = unit.rentable ? "vacant" : "unrentable";
    return { number, status, overlocked, daysLate: 0, balance: "0.00", tenant: null, notes: [] };
  }
  const { daysLate, balance } = accountOf(unit, today);
  const { key, business, firstName, lastName } = unit.rental.tenant;
  const unlocked = daysLate > 0 && Number(balance) > 0 ? "delinquent" : "occupied";
  return {
    number,
    status: overlocked ? "overlocked" : unlocked,
    overlocked,
    daysLate,
    balance,
    tenant: business ?? `${firstName} ${lastName}`,
    notes: site.notes.filter((note) => note.tenantKey === key).map((note) => note.text),
  };
}

function found<T>(what: string, value: T | undefined): T {
  if (value === undefined) throw mistake(404, `There is no ${what}`);
  return value;
}

export function controlsOf(world: World) {
  function siteOf(id: string) {
    world.backlog.catchUp();
    return found(
      `site ${id}`,
      world.sites.find((it) => it.spec.id === id),
    );
  }
  const openTask = (site: Site, title: string) =>
    found(
      `open task "${title}"`,
      site.tasks.find((it) => it.title === title && !it.completedAt),
    );
  const connectionOf = (id: string) =>
    found(
      `connection ${id}`,
      world.connections.find((it) => it.id === id),
    );
  const standing = (site: Site) => site.units.filter((unit) => !unit.deleted);

  return {
    units(siteId: string) {
      const site = siteOf(siteId);
      const today = world.today(site);
      return standing(site).map((unit) => describeUnit(site, unit, today));
    },

    act(siteId: string, number: string, event: UnitEvent) {
      const site = siteOf(siteId);
      const unit = found(
        `unit ${number}`,
        standing(site).find((it) => it.number === number),
      );
      applyEvent(site, unit, event, world.today(site));
      world.save(site);
      return describeUnit(site, unit, world.today(site));
    },

    tasks: (siteId: string) => structuredClone(siteOf(siteId).tasks),

    addTask(siteId: string, title: string) {
      const site = siteOf(siteId);
      const task = createTask(site, { task: { title } });
      world.save(site);
      return task;
    },

    editTask(siteId: string, title: string, edit: Partial<Site["tasks"][number]>) {
      const site = siteOf(siteId);
      const task = Object.assign(openTask(site, title), edit);
      world.save(site);
      return task;
    },

    completeTask(siteId: string, title: string) {
      const site = siteOf(siteId);
      const task = openTask(site, title);
      task.completedAt = world.now().toISOString();
      world.save(site);
      return task;
    },

    /** How many requests the connection has received. */
    calls: (connectionId: string) => connectionOf(connectionId).calls,

    setFaults: (connectionId: string, faults: Partial<Faults>) =>
      Object.assign(connectionOf(connectionId).faults, faults),
  };
}

export type Controls = ReturnType<typeof controlsOf>;
