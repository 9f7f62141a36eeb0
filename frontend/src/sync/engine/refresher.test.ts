import { describe, expect, it } from "vitest";
import { ApiError } from "../../api/api";
import { StandIn } from "../../api/testing/stand-in";
import { idle } from "../testing/manual-clock";
import { FULL_DISK, MINUTE, onSite, SECOND } from "../testing/on-site";
import { facilityOf } from "../views/facilities";
import { tasksOf } from "../views/tasks";
import { unitsOf } from "../views/units";
import { saveTemplate } from "./online";
import { unitsStatusOf } from "./status";

type Site = Awaited<ReturnType<typeof onSite>>;

/** Each different value that a screen would draw from now on. */
function watch<Value>({ phone }: Site, read: () => Value): Value[] {
  const seen = [read()];
  phone.store.changed.subscribe(() => read() !== seen.at(-1) && seen.push(read()));
  return seen;
}

describe("refreshing", () => {
  it("downloads every facility for offline use, the current one first", async () => {
    const { phone, server, callsTo } = await onSite();
    await phone.store.chooseFacility("mesa");
    await phone.launch();
    expect(callsTo("units").map(({ args }) => args[0])).toEqual(["mesa", "north", "harbor"]);

    server.set({ offline: true });
    await phone.launch();
    await phone.store.chooseFacility("harbor");
    expect(unitsOf(phone.store, "harbor")).toHaveLength(6);
    expect(phone.store.site("harbor")?.templates.all()).toHaveLength(2);
  });

  it("goes on to the other facilities when one fails", async () => {
    const server = new StandIn();
    server.intercept = ({ name, args, answer }) =>
      name === "units" && args[0] === "north"
        ? Promise.reject(new ApiError("unavailable"))
        : answer();
    const { phone } = await onSite("manager", server);
    expect(["north", "mesa"].map((id) => unitsOf(phone.store, id).length)).toEqual([0, 6]);
  });

  it("writes nothing and redraws nothing when nothing has changed", async () => {
    const { phone, callsTo } = await onSite("walker");
    const before = unitsOf(phone.store, "north");
    const steps: string[] = [];
    phone.beforeStep = (step) => steps.push(step);
    await phone.engine.syncNow();
    expect(steps.filter((step) => !/^(api|files)\./.test(step))).toEqual([]);
    expect(callsTo("units").map(({ answer }) => answer())).toEqual([null]);
    expect(unitsOf(phone.store, "north")).toBe(before);
  });

  it("keeps 50 checks and the whole old list when it fails halfway (expo/expo#49281)", async () => {
    const { phone, server, start, unit, walk } = await onSite("walker");
    const walkId = await start("locks");
    await phone.engine.syncNow();
    const before = unitsOf(phone.store, "north");
    server.units.splice(0, 3);
    server.fmsStatus = { state: "down", refreshedAt: null, reason: "Down" };
    const taps: Promise<string>[] = [];
    phone.beforeStep = (step) => {
      if (step === "COMMIT") throw FULL_DISK;
      if (!step.startsWith("INSERT OR REPLACE INTO documents")) return;
      while (taps.length < 50) {
        taps.push(phone.save("walk.checkUnit", { walkId, unitId: unit("101").id }));
      }
    };
    await phone.save("task.create", { facilityId: "north", title: "Oil gate" });
    await phone.engine.syncNow();
    await Promise.all(taps);
    server.set({ offline: true });
    phone.beforeStep = () => undefined;
    await phone.launch();

    expect(walk(walkId).walk.checks.get(unit("101").id)).toHaveLength(50);
    expect(unitsOf(phone.store, "north")).toEqual(before);
  });

  it("never lets a new task vanish, though a download from before it lands after it", async () => {
    const site = await onSite();
    const { phone, clock, task, holdReply } = site;
    const release = holdReply("changes");
    void phone.engine.poll();
    await idle();
    const counts = watch(site, () => tasksOf(phone.store, "north").length);
    await task("Oil gate");
    await clock.advance(SECOND);
    await release();
    await clock.advance(MINUTE);
    expect(counts).toEqual([0, 1]);
    expect(phone.store.queue.all).toEqual([]);
  });

  it("shows an overlock at once, and never flips it back while the FMS accepts it", async () => {
    const site = await onSite();
    const { server, clock, act, unit, intercept } = site;
    const shown = watch(site, () => `${unit("102").status} ${unit("102").action?.fmsResult}`);
    await act("102", "overlock");
    await clock.advance(MINUTE);
    // The verdict falls between the two reads of one refresh.
    const restore = intercept("changes", async ({ answer }) => {
      await idle();
      server.settle(server.commands[0]!.id, "accepted");
      restore();
      return answer();
    });
    await clock.advance(10 * SECOND);
    await idle();
    expect(shown).toEqual(["delinquent undefined", "overlocked pending", "overlocked undefined"]);
  });

  it("looks often while a verdict is pending, and shows the FMS's reason", async () => {
    const { server, clock, act, unit, callsTo } = await onSite("manager");
    await act("102", "overlock");
    await clock.advance(5 * MINUTE);
    server.settle(server.commands[0]!.id, "rejected", "The tenant has paid");
    await clock.advance(10 * SECOND);
    expect(unit("102")).toMatchObject({
      status: "delinquent",
      action: { fmsResult: "rejected", fmsReason: "The tenant has paid" },
    });

    await clock.advance(3 * MINUTE);
    server.calls.length = 0;
    await clock.advance(5 * MINUTE);
    expect(callsTo("changes")).toHaveLength(5);
  });

  it("keeps unsent settings on top of the server's until they have come back", async () => {
    const site = await onSite();
    const { phone, clock } = site;
    const days = watch(site, () => facilityOf(phone.store, "north")?.overlockAfterDays);
    const settings = { facilityId: "north", vacantLock: "no_lock", overlockAfterDays: 30 } as const;
    await phone.save("settings.facility", settings);
    await phone.engine.poll();
    await clock.advance(MINUTE);
    expect([days, phone.store.queue.all]).toEqual([[null, 30], []]);
  });

  it("tells the FMS being down from our server being down", async () => {
    const { phone, server } = await onSite();
    const after = async (change: () => unknown) => {
      change();
      await phone.engine.refreshFromFms("north");
      return unitsStatusOf(phone.engine, "north");
    };
    const { refreshedAt } = server.fmsStatus;
    const down = { state: "down", refreshedAt, reason: "No answer" } as const;
    expect([
      await after(() => (server.fmsStatus = down)),
      await after(() => server.set({ unavailable: true })),
      await after(() => server.set({ offline: true })),
    ]).toMatchObject(
      ["fms_down", "server_down", "offline"].map((source) => ({
        source,
        refreshedAt,
        loaded: true,
      })),
    );
  });

  it("goes back with a restored server to older templates, but not over a save just made", async () => {
    const { phone, server, holdReply } = await onSite();
    const { store, link } = phone.engine;
    const held = () => store.site("north")!.templates.byId;
    const [opening, backedUp] = [held().get("north-opening")!, [...server.templates]];

    const release = holdReply("templates");
    const refresh = phone.engine.syncNow();
    await idle();
    await saveTemplate(store, link, { ...opening, baseVersion: 1, name: "Changed" });
    await saveTemplate(store, link, { ...opening, id: "new" });
    await release();
    await refresh;
    expect([held().get(opening.id)?.version, held().has("new")]).toEqual([2, true]);

    server.templates.splice(0, Infinity, ...backedUp);
    await phone.engine.syncNow();
    expect([held().get(opening.id)?.version, held().has("new")]).toEqual([1, false]);
  });

  it("deletes what the user may no longer see, and keeps what they have yet to send", async () => {
    const { phone, server, task, unit, intercept } = await onSite();
    await task("Sent task");
    await phone.engine.syncNow();
    server.unit("101", "harbor").tenantName = "Harbor Tenant";
    await phone.engine.syncNow();
    await phone.save("task.create", { facilityId: "harbor", title: "Unsent task" });
    for (const name of ["sync", "units"] as const) {
      intercept(name, () => Promise.reject(new ApiError("offline")));
    }
    Object.assign(server.users.manager, { facilityIds: ["north"], permissions: ["walks"] });
    await phone.engine.syncNow();

    expect(unit("101").tenantPhone).toBeNull();
    expect(phone.status.unsentRecords).toBe(1);
    const file = phone.disk.contents();
    expect(file).toContain("Unsent task");
    expect(file).not.toMatch(/Harbor Tenant|555-0100|Sent task/);
  });
});
