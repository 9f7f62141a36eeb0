import { SERVICE_UNAVAILABLE } from "@walkthrough/core";
import { describe, expect, it } from "vitest";
import { aUnit } from "../../../../core/src/testing/fixtures";
import { ApiError } from "../../api/api";
import { StandIn } from "../../api/testing/stand-in";
import { idle } from "../testing/manual-clock";
import { failWrite, MINUTE, onSite, rejection, SECOND } from "../testing/on-site";
import { unitsOf } from "../views/units";
import { attentionOf } from "../views/unsent";

const ids = (commands: { id: string }[]) => commands.map(({ id }) => id);

async function withTasks(count: number) {
  const site = await onSite();
  const made: string[] = [];
  for (let index = 1; index <= count; index++) made.push(await site.task(`Task ${index}`));
  return { ...site, made };
}

describe("sending the queue", () => {
  it("lets quick taps share a request, without waiting for the tapping to stop", async () => {
    const { clock, task, batchSizes, phone } = await onSite();
    for (let tap = 0; tap < 8; tap++) {
      await task("Oil gate");
      await clock.advance(100);
    }
    expect(batchSizes()).toEqual([4, 4]);
    expect(phone.status).toMatchObject({ connection: "live", unsentRecords: 0 });
  });

  it("sends 1,200 doors in three requests, and packs only a few while there is no signal", async () => {
    const server = new StandIn();
    server.units.push(...Array.from({ length: 1_194 }, (_, n) => aUnit({ number: `C${n}` })));
    const { phone, clock, start, batchSizes } = await onSite("walker", server);
    server.set({ offline: true });
    const walkId = await start("locks");
    for (const [index, { id: unitId }] of unitsOf(phone.store, "north").entries()) {
      if (index % 100 === 0) await clock.advance(SECOND);
      await phone.save("walk.checkUnit", { walkId, unitId });
    }
    await phone.save("walk.finish", { walkId });
    expect(batchSizes()).toEqual([1, 25, 25]);

    server.calls.length = 0;
    server.set({ offline: false });
    await clock.advance(MINUTE);
    expect(batchSizes()).toEqual([25, 1_000, 177]);
    expect(server.summary(walkId).tally?.doorsChecked).toBe(1_200);
  });

  it("keeps a finished walk when the reply is lost, and the server gets it once", async () => {
    const { phone, server, clock, answeredWalk, intercept, walk } = await onSite();
    const walkId = await answeredWalk();
    await phone.save("walk.finish", { walkId });
    const restore = intercept(
      "sync",
      ({ answer }) => answer() && Promise.reject(new ApiError("offline")),
    );
    await clock.advance(SECOND);
    expect(walk(walkId)).toMatchObject({ state: "completed", unsentRecords: 5 });

    restore();
    await clock.advance(MINUTE);
    expect(walk(walkId).state).toBe("synced");
    expect(server.commands).toHaveLength(5);
  });

  it("counts as sent only what the reply names", async () => {
    const { phone, clock, intercept, made } = await withTasks(3);
    const results = [made[1], "another id"].map((id) => ({ id, status: "applied" }));
    intercept("sync", () => results);
    await clock.advance(MINUTE);
    expect(phone.status).toMatchObject({ unsentRecords: 2, connection: "offline" });
  });

  it("sends again if the acknowledgement can't be written down", async () => {
    const { phone, server, clock, batchSizes } = await withTasks(2);
    failWrite(phone, 1);
    await clock.advance(MINUTE);
    expect([batchSizes(), server.commands.length, phone.status.unsentRecords]).toEqual([
      [2, 2],
      2,
      0,
    ]);
  });

  it.each(["too_large", "timeout"] as const)("halves its batch after %s", async (failure) => {
    const { server, clock, intercept, batchSizes, made } = await withTasks(40);
    intercept("sync", ({ args, answer }) =>
      args[0].length > 10 ? Promise.reject(new ApiError(failure)) : answer(),
    );
    await clock.advance(5 * MINUTE);
    expect(batchSizes().slice(0, 3)).toEqual([40, 20, 10]);
    expect(ids(server.commands)).toEqual(made);
  });

  it("sets aside one command that is too large even alone", async () => {
    const { phone, server, clock, intercept, made } = await withTasks(3);
    intercept("sync", ({ args, answer }) =>
      ids(args[0]).includes(made[0]!) ? Promise.reject(new ApiError("too_large")) : answer(),
    );
    await clock.advance(SECOND);
    expect(ids(server.commands)).toEqual(made.slice(1));
    expect(attentionOf(phone.store)).toMatchObject([
      { reason: expect.stringMatching("too large") },
    ]);
  });

  it("says that the service is unavailable once per outage, even while reads work", async () => {
    const { phone, clock, task, intercept } = await onSite();
    for (const outage of [1, 2]) {
      const restore = intercept("sync", () => Promise.reject(new ApiError("unavailable")));
      await task("Oil gate");
      await clock.advance(10 * MINUTE);
      expect(phone.status).toMatchObject({ connection: "unavailable", unsentRecords: 1 });
      expect(phone.events).toEqual(
        Array(outage).fill({ kind: "unavailable", message: SERVICE_UNAVAILABLE }),
      );
      restore();
      await clock.advance(30 * SECOND);
      expect(phone.status).toMatchObject({ connection: "live", unsentRecords: 0 });
    }
  });

  it("shows the field's message when a whole request is refused, and keeps the queue", async () => {
    const { phone, server, clock } = await withTasks(2);
    server.set({ invalid: true });
    await clock.advance(MINUTE);
    expect(phone.events).toEqual([{ kind: "rejected", message: "Title is required" }]);
    server.set({ invalid: false });
    await clock.advance(MINUTE);
    expect(server.commands).toHaveLength(2);
  });

  it("sets one aside, lets one wait, and resumes after sign-in (hercycle-ai#308)", async () => {
    const { phone, server, clock, intercept, made } = await withTasks(50);
    const [third, seventh] = [made[2], made[6]];
    server.verdict = ({ id }) =>
      id === third ? rejection("No") : id === seventh ? { status: "retry" } : undefined;
    const restore = intercept("sync", ({ args }) => {
      server.tokens.clear();
      return server.apply(args[0].slice(0, 19), server.users.manager);
    });
    await clock.advance(SECOND);
    restore();
    await clock.advance(MINUTE);
    expect(phone.session.state).toMatchObject({ status: "signed_out", expired: true });
    expect(server.commands).toHaveLength(17);

    await phone.session.signIn();
    await clock.advance(MINUTE);
    expect(ids(server.commands)).toEqual(made.filter((id) => id !== third && id !== seventh));
    expect(attentionOf(phone.store)).toMatchObject([{ id: third, reason: "No" }]);
    expect(phone.status.unsentRecords).toBe(2);
  });

  it("holds back only the commands that share a key with one that must wait", async () => {
    const { server, clock, start, answer, task, intercept } = await onSite();
    const walkId = await start();
    const [first, second] = [await answer(walkId, "gate", "na"), await answer(walkId, "gate")];
    const other = await task("Oil gate");
    server.verdict = ({ id }) => (id === first ? { status: "retry" } : undefined);
    // Batches of one, so that the phone alone decides what waits.
    intercept("sync", (call) =>
      call.args[0].length > 1 ? Promise.reject(new ApiError("too_large")) : call.answer(),
    );
    await clock.advance(MINUTE);
    expect(ids(server.commands)).toEqual([walkId, other]);

    server.verdict = () => undefined;
    await clock.advance(MINUTE);
    expect(ids(server.commands)).toEqual([walkId, other, first, second]);
  });

  it("takes a server that says nothing for being offline (bitwarden/mobile#682)", async () => {
    const { phone, server, clock, task } = await onSite();
    server.intercept = () => Promise.reject(new ApiError("timeout"));
    await task("Oil gate");
    await clock.advance(MINUTE);
    expect(phone.status).toMatchObject({ connection: "offline", unsentRecords: 1 });
  });

  it("believes requests and not the network's hints (react-native-netinfo#326)", async () => {
    const { phone, server, clock, task } = await onSite();
    server.set({ offline: true });
    await task("Oil gate");
    phone.session.wake();
    await clock.advance(60 * MINUTE);
    expect(phone.status).toMatchObject({ connection: "offline", unsentRecords: 1 });
    expect(phone.events).toEqual([]);

    server.set({ offline: false });
    await clock.advance(30 * SECOND);
    expect(phone.status).toMatchObject({ connection: "live", unsentRecords: 0 });
  });

  it("sends at once on reconnecting, however long it had meant to wait", async () => {
    const { phone, server, clock } = await withTasks(1);
    server.set({ offline: true });
    await clock.advance(5 * MINUTE);
    server.set({ offline: false });
    phone.session.wake();
    await idle();
    expect(server.commands).toHaveLength(1);
  });
});
