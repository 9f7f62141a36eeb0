import { describe, expect, it } from "vitest";
import { StandIn } from "../api/testing/stand-in";
import { HOUR_MS } from "../sync/device";
import { idle } from "../sync/testing/manual-clock";
import { FULL_DISK, MINUTE, onSite, SECOND } from "../sync/testing/on-site";
import { TestPhone } from "../sync/testing/test-phone";

const TRACES = /Morgan|Tenant 10|555-0100|Private/;

/** The manager's token has expired, with a task and a photo unsent. */
async function expiredWithWork() {
  const site = await onSite();
  await site.task("Private task");
  await site.photo({ unitId: site.unit("101").id });
  site.server.tokens.clear();
  await site.clock.advance(SECOND);
  return site;
}

describe("signing in", () => {
  it.each([
    ["inactive", "account_inactive", "Account inactive"],
    ["no-sso", "sso_disabled", "SSO not enabled for your organization"],
  ] as const)("tells %s why not", async (login, code, message) => {
    const server = new StandIn();
    server.nextLogin = login;
    const phone = await TestPhone.create(server);
    await phone.session.signIn();
    expect(phone.session.state).toMatchObject({ busy: false, error: { code, message } });
    expect(phone.token).toBeNull();
  });

  it("shows that it is offline until a request works", async () => {
    const server = new StandIn();
    server.set({ offline: true });
    const phone = await TestPhone.create(server);
    expect(phone.session.state).toMatchObject({ status: "signed_out", offline: true });
    server.set({ offline: false });
    phone.session.wake();
    await idle();
    expect(phone.session.state).toMatchObject({ offline: false });
  });

  it("stays offline when an earlier request's reply comes late", async () => {
    const server = new StandIn();
    const phone = await TestPhone.create(server);
    let reply!: (value?: unknown) => void;
    server.intercept = () => new Promise((resolve) => (reply = resolve));
    phone.session.wake();
    await idle();

    server.intercept = ({ answer }) => answer();
    server.set({ offline: true });
    phone.session.wake();
    await idle();
    reply();
    await idle();
    expect(phone.session.state).toMatchObject({ offline: true });
  });

  it("asks who is holding the phone at a cold start, unless a walk is under way", async () => {
    const { phone, server, clock, start } = await onSite();
    server.intercept = () => new Promise(() => undefined);
    const isConfirmedAtStart = async () => {
      await phone.launch();
      return phone.session.state.status === "signed_in" && phone.session.state.confirmed;
    };
    expect(await isConfirmedAtStart()).toBe(false);
    await start();
    expect(await isConfirmedAtStart()).toBe(true);
    clock.shift(13 * HOUR_MS);
    expect(await isConfirmedAtStart()).toBe(false);
  });

  it.each([1, 4])("waits out a keychain that throws %i times (expo/expo#23924)", async (times) => {
    const { phone, server, clock, task } = await onSite();
    await task("Oil gate");
    let left = times;
    phone.beforeStep = (step) => {
      if (step === "tokens.read" && left-- > 0) throw new Error("User interaction is not allowed");
    };
    await phone.launch();
    await clock.advance(MINUTE);
    phone.session.wake();
    await clock.advance(SECOND);
    expect([phone.session.state.status, server.commands.length]).toEqual(["signed_in", 1]);
  });

  it("drops a token that outlived its database, as one does when iOS reinstalls the app", async () => {
    const phone = await TestPhone.create(new StandIn());
    phone.token = "left behind";
    await phone.launch();
    expect([phone.session.state.status, phone.token]).toEqual(["signed_out", null]);
  });
});

describe("an expired session", () => {
  it("loses only its token, and carries on when the same person is back", async () => {
    const { phone, server, clock } = await expiredWithWork();
    expect([phone.session.state, phone.token]).toMatchObject([{ expired: true }, null]);
    await phone.launch();
    await phone.session.signIn();
    await clock.advance(SECOND);
    expect([server.all("task").length, server.all("photo").length]).toEqual([1, 1]);
  });

  it("warns another person with counts only, and sends nothing under their name", async () => {
    const { phone, server, clock } = await expiredWithWork();
    server.nextLogin = "walker";
    await phone.session.signIn();
    const unsent = { records: 1, photos: 1 };
    expect(phone.session.state).toEqual({ status: "conflict", busy: false, unsent });

    await phone.session.resolveConflict(false);
    await clock.advance(MINUTE);
    expect([phone.token, server.tokens.size, phone.files.size]).toEqual([null, 0, 1]);

    await phone.session.signIn();
    await phone.session.resolveConflict(true);
    await clock.advance(MINUTE);
    expect([phone.store.user.id, server.commands, phone.files.size]).toEqual(["walker", [], 0]);
    expect(phone.disk.contents()).not.toMatch(/Private|555-0100/);
  });

  it("never pairs one person's work with another's token, wherever the app is killed", async () => {
    for (let nth = 1, wasKilled = true; wasKilled; nth++) {
      const { phone, server, clock } = await expiredWithWork();
      server.nextLogin = "walker";
      await phone.session.signIn();
      let left = nth;
      phone.beforeStep = (step) => void (!step.startsWith("api") && --left === 0 && phone.kill());
      void phone.session.resolveConflict(true);
      await idle();
      wasKilled = !phone.session.engine;
      phone.beforeStep = () => undefined;
      await phone.launch();
      await clock.advance(MINUTE);
      expect([server.commands, server.all("photo")]).toEqual([[], []]);
      expect(phone.session.engine?.store.user.id).not.toBe("manager");
    }
  });

  it("follows from a token that turns out to be someone else's", async () => {
    const { phone, server } = await onSite();
    server.tokens.set(phone.token!, "walker");
    await phone.engine.syncNow();
    expect(phone.session.state).toMatchObject({ status: "signed_out", expired: true });
    expect(phone.disk.contents()).not.toContain("Wren");
  });
});

describe("signing out", () => {
  it("first sends what it can, and lists what it can't", async () => {
    const { phone, server, answeredWalk, task, photo } = await onSite();
    server.set({ offline: true });
    await photo({ walkId: await answeredWalk() });
    await task("Oil gate");
    expect(await phone.session.trySend()).toEqual({
      records: 5,
      photos: 1,
      lines: ["Walk: Opening (4 records)", "Created a task: Oil gate"],
    });
    server.set({ offline: false });
    expect(await phone.session.trySend()).toEqual({ records: 0, photos: 0, lines: [] });
  });

  it("waits no more than 15 s for a server that says nothing", async () => {
    const { phone, server, clock, task } = await onSite();
    server.intercept = () => new Promise(() => undefined);
    await task("Oil gate");
    const unsent = phone.session.trySend();
    await clock.advance(15 * SECOND);
    expect(await unsent).toMatchObject({ records: 1 });
  });

  it("leaves nothing of the person, even when a reply arrives afterwards", async () => {
    const { phone, server, task, photo, unit, holdReply } = await onSite();
    await task("Private task");
    await photo({ unitId: unit("101").id });
    phone.store.setDraft("note", "Private draft");
    server.unit("101").balanceDue = 1;
    const release = holdReply("units");
    void phone.engine.syncNow();
    await idle();
    expect(JSON.stringify(phone.disk.query("SELECT * FROM documents"))).toMatch(TRACES);

    await phone.session.signOut();
    await release();

    expect(phone.session.state).toMatchObject({ status: "signed_out", expired: false });
    expect([phone.token, server.tokens.size, phone.files.size]).toEqual([null, 0, 0]);
    expect(phone.disk.contents()).not.toMatch(TRACES);
  });

  it.each(["tokens.clear", "files.wipe", "DELETE FROM documents", "VACUUM"])(
    "says so if the wipe fails at %s, and another try finishes it",
    async (failing) => {
      const { phone, server, photo, unit } = await onSite();
      await photo({ unitId: unit("101").id });
      phone.beforeStep = (step) => {
        if (step.startsWith(failing)) throw FULL_DISK;
      };
      await expect(phone.session.signOut()).rejects.toThrow();
      phone.session.wake();
      await idle();
      const message = expect.stringContaining("could not be removed");
      expect([phone.session.state, server.tokens.size]).toEqual([{ status: "broken", message }, 0]);

      phone.beforeStep = () => undefined;
      phone.session.retry();
      await idle();
      expect(phone.session.state).toMatchObject({ status: "signed_out", expired: false });
      expect([phone.token, phone.files.size]).toEqual([null, 0]);
      expect(phone.disk.contents()).not.toMatch(TRACES);
    },
  );

  it("never opens as the person who left, when the app is killed in the wipe", async () => {
    for (let nth = 2, wasKilled = true; wasKilled; nth++) {
      const { phone, server } = await onSite();
      server.set({ offline: true });
      let left = nth;
      phone.beforeStep = (step) => void (!step.startsWith("api") && --left === 0 && phone.kill());
      void phone.session.signOut();
      await idle();
      wasKilled = !phone.isRunning;
      phone.beforeStep = () => undefined;
      await phone.launch();
      expect(phone.session.state.status).toBe("signed_out");
    }
  });
});
