// Delivery, against a real SMTP server.
import { randomUUID } from "node:crypto";
import { NO_RECIPIENTS } from "@walkthrough/core";
import { beforeEach, expect, it } from "vitest";
import { SERVER_ACTOR } from "../audit/events";
import { UNCONFIRMED } from "../platform/mail";
import { apply, command, outcome, uploadPhoto } from "../sync/testing/commands";
import { setUpWorld } from "../sync/testing/world";
import { settleAfterRestore } from "./after-restore";
import { sendRequest } from "./queue";
import { publish } from "./publish";
import { latestRevision } from "./read";
import { sendOwed } from "./send";
import { ANA, BEN, officeOf } from "./testing/office";
import { readPdf } from "./testing/read-pdf";

const world = setUpWorld();
const { setRecipients, finishWalk, reportOf, correct, mailAfter } = officeOf(world);
const retry = (walkId: string) => apply(world.walker, [command("report.email", { walkId })]);

beforeEach(async () => {
  world.t.inbox.setDown(false);
  world.t.inbox.refuse(BEN, null);
  await setRecipients([ANA, BEN]);
});

it("emails a finished walk once, though the finish is replayed and the job runs again", async () => {
  const { walkId, finish } = await finishWalk();
  expect((await reportOf(walkId)).emailState).toBe("queued");
  const mail = await mailAfter();
  expect(mail).toMatchObject([{ to: [ANA, BEN], subject: expect.stringContaining("All clear") }]);
  expect((await readPdf(mail[0]!.attachments[0]!.content)).text).toContain("Gate opens and closes");

  await apply(world.walker, [finish]);
  await world.t.platform.jobs.enqueue(world.t.platform.db, [sendRequest(walkId)]);
  expect(await mailAfter(180)).toEqual([]);
  const { report, audit } = await world.detail(walkId);
  expect(report).toMatchObject({
    emailState: "sent",
    emailedTo: [ANA, BEN],
    sentAt: expect.any(String),
  });
  expect(audit.map(({ action }) => action)).toEqual(
    expect.arrayContaining(["report.queue", "report.render", "report.sent"]),
  );
});

it("makes nothing with auto-email off, and says so when it is on with nobody to send to", async () => {
  await setRecipients([ANA], false);
  expect(await reportOf((await finishWalk()).walkId)).toBeNull();
  await setRecipients([]);
  const { walkId } = await finishWalk();
  expect(await reportOf(walkId)).toMatchObject({ emailState: "none", notice: NO_RECIPIENTS });
  expect(await outcome(world.walker, command("report.email", { walkId }))).toBe(
    `to: ${NO_RECIPIENTS}`,
  );
  expect(await mailAfter()).toEqual([]);
});

it("waits while the mail server is down, and sends when it is up", async () => {
  world.t.inbox.setDown(true);
  const { walkId } = await finishWalk();
  expect(await mailAfter()).toEqual([]);
  expect((await reportOf(walkId)).deliveries[0]).toMatchObject({
    state: "queued",
    reason: expect.stringContaining("421"),
  });
  world.t.inbox.setDown(false);
  expect(await mailAfter(1)).toMatchObject([{ to: [ANA, BEN] }]);
});

it("shows why one recipient was refused, and retries only that one, under the same id", async () => {
  world.t.inbox.refuse(BEN, "permanently");
  const { walkId } = await finishWalk();
  const [first] = await mailAfter();
  expect(await reportOf(walkId)).toMatchObject({
    emailState: "failed",
    deliveries: [{ state: "sent" }, { address: BEN, reason: "550 No such mailbox" }],
  });
  world.t.inbox.refuse(BEN, null);
  expect(await mailAfter(60)).toEqual([]);
  await retry(walkId);
  expect(await mailAfter()).toMatchObject([{ to: [BEN], messageId: first!.messageId }]);
  expect((await reportOf(walkId)).emailState).toBe("sent");
});

it("keeps trying a busy mailbox alone, and gives up after three days", async () => {
  world.t.inbox.refuse(BEN, "temporarily");
  const { walkId } = await finishWalk();
  expect(await mailAfter()).toMatchObject([{ to: [ANA] }]);
  expect(await mailAfter(3 * 24 * 60)).toEqual([]);
  expect((await reportOf(walkId)).deliveries[1]).toMatchObject({
    state: "failed",
    reason: expect.stringContaining("Gave up"),
  });
});

it("forgets a mistyped address once the settings are mended", async () => {
  world.t.inbox.refuse(BEN, "permanently");
  const { walkId } = await finishWalk();
  await mailAfter();
  await setRecipients([ANA, "benny@example.com"]);
  await retry(walkId);
  expect(await mailAfter()).toMatchObject([{ to: ["benny@example.com"] }]);
  expect((await reportOf(walkId)).emailState).toBe("sent");
});

it("tries again when the line drops before the message has ended", async () => {
  const { inbox } = world.t;
  void inbox.stallAt("recipient").then(inbox.hangUp);
  await finishWalk();
  expect(await mailAfter()).toEqual([]);
  expect(await mailAfter(1)).toHaveLength(1);
});

it("tries again when the mail server reads the message and then asks for time", async () => {
  const later = Object.assign(new Error("Try later"), { responseCode: 451 });
  void world.t.inbox.stallAt("receipt").then((reply) => reply(later));
  const { walkId } = await finishWalk();
  await mailAfter();
  expect(await mailAfter(1)).toHaveLength(1);
  expect((await reportOf(walkId)).emailState).toBe("sent");
});

it("leaves a message that was never confirmed to a person, whose Retry has the same id", async () => {
  const { inbox } = world.t;
  void inbox.stallAt("receipt").then(inbox.hangUp);
  const { walkId } = await finishWalk();
  const [first] = await mailAfter();
  expect(await mailAfter(60)).toEqual([]);
  const unconfirmed = { state: "failed", reason: UNCONFIRMED };
  expect((await reportOf(walkId)).deliveries).toMatchObject([unconfirmed, unconfirmed]);
  await retry(walkId);
  expect(await mailAfter()).toMatchObject([{ messageId: first!.messageId }]);
});

it.each(["recipient", "receipt"] as const)(
  "sends once when a second worker takes over from one that is only slow, at the %s",
  async (stage) => {
    const { walkId } = await finishWalk();
    const stalled = world.t.inbox.stallAt(stage);
    const slow = sendOwed(world.t.platform, walkId);
    const resume = await stalled;
    await world.t.runJobs();
    resume();
    await slow;
    expect(await mailAfter(60)).toHaveLength(1);
    expect((await reportOf(walkId)).emailState).toBe("sent");
  },
);

it("waits for the last photo", async () => {
  const photos = [{ id: randomUUID() }, { id: randomUUID() }];
  const { walkId } = await finishWalk(photos);
  await uploadPhoto(world.walker, { walkId, uuid: photos[0]!.id });
  expect(await mailAfter(100)).toEqual([]);
  await uploadPhoto(world.walker, { walkId, uuid: photos[1]!.id });
  const [mail] = await mailAfter();
  expect(await (await readPdf(mail!.attachments[0]!.content)).images()).toHaveLength(2);
  expect(await mailAfter(180)).toEqual([]);
});

it("makes one revision when the last photo lands just as the job begins", async () => {
  const uuid = randomUUID();
  const { walkId } = await finishWalk([{ id: uuid }]);
  const readEarly = await latestRevision(world.t.platform.db, walkId);
  await uploadPhoto(world.walker, { walkId, uuid });
  await publish(world.t.platform, readEarly!, SERVER_ACTOR);
  expect(await mailAfter()).toHaveLength(1);
  expect(await reportOf(walkId)).toMatchObject({ revision: 1 });
});

it("goes after two hours with the missing photo named, and a late photo only revises it", async () => {
  const uuid = randomUUID();
  const { walkId } = await finishWalk([{ id: uuid }]);
  expect(await mailAfter(119)).toEqual([]);
  expect(await mailAfter(2)).toMatchObject([
    { text: expect.stringContaining("Photo 1 had not arrived") },
  ]);
  await uploadPhoto(world.walker, { walkId, uuid });
  expect(await mailAfter()).toEqual([]);
  expect(await reportOf(walkId)).toMatchObject({
    revision: 2,
    notice: expect.stringContaining("revision 1"),
  });
});

it("gives a correction to those who are still waiting", async () => {
  world.t.inbox.setDown(true);
  const { walkId } = await finishWalk();
  await mailAfter();
  await correct(walkId, "It was the east gate");
  world.t.inbox.setDown(false);
  const mail = await mailAfter(1);
  expect(mail).toMatchObject([{ subject: expect.stringContaining("revision 2") }]);
  expect((await readPdf(mail[0]!.attachments[0]!.content)).text).toContain("It was the east gate");
});

it("says that the report has changed when a correction comes as the email goes", async () => {
  const { walkId } = await finishWalk();
  const stalled = world.t.inbox.stallAt("receipt");
  const sending = sendOwed(world.t.platform, walkId);
  const resume = await stalled;
  await correct(walkId, "It was the east gate");
  resume();
  await sending;
  expect(await mailAfter()).toHaveLength(1);
  expect(await reportOf(walkId)).toMatchObject({
    revision: 2,
    notice: "The report has changed since revision 1 was emailed.",
  });
});

it("sends nothing old after a restore, until somebody retries", async () => {
  const { walkId } = await finishWalk();
  await settleAfterRestore(world.t.platform.db);
  expect(await mailAfter(180)).toEqual([]);
  await retry(walkId);
  expect(await mailAfter()).toHaveLength(1);
});
