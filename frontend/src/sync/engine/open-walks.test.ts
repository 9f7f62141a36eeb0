import { describe, expect, it } from "vitest";
import { DAY_MS } from "../device";
import { idle } from "../testing/manual-clock";
import { MINUTE, onSite, SECOND } from "../testing/on-site";
import { attentionOf } from "../views/unsent";

async function twoPhones() {
  const first = await onSite("walker");
  const walkId = await first.start();
  await first.answer(walkId, "gate");
  await first.clock.advance(SECOND);
  return { first, second: await onSite("walker", first.server), server: first.server, walkId };
}

describe("one walker on two phones", () => {
  it("carries a walk on from either, in the server's order", async () => {
    const { first, second, server, walkId } = await twoPhones();
    await first.answer(walkId, "gate", "na");
    await second.answer(walkId, "gate", "fail");
    for (const { phone } of [second, first, second]) await phone.engine.syncNow();

    expect(server.detail(walkId).answers).toMatchObject([{ result: "na" }]);
    for (const { walk } of [first, second]) {
      expect(walk(walkId).walk).toEqual(server.walks.get(walkId)?.walk);
    }
  });

  it("ends with the other phone's last taps, which it had not seen at Finish", async () => {
    const { first, second, server, walkId } = await twoPhones();
    await second.answer(walkId, "gate", "na");
    await second.phone.engine.syncNow();
    for (const itemId of ["lights", "office"]) await first.answer(walkId, itemId);
    await first.phone.save("walk.finish", { walkId });
    await first.phone.engine.syncNow();

    expect(first.walk(walkId).walk.answers.get("gate")?.result).toBe("na");
    expect(first.walk(walkId).walk).toEqual(server.walks.get(walkId)?.walk);
  });

  it("loses no tap that is made, or even sent, while the server's copy is on its way", async () => {
    const { first, second, walkId } = await twoPhones();
    await second.answer(walkId, "office");
    await second.phone.engine.syncNow();
    const release = first.holdReply("openWalks");
    void first.phone.engine.syncNow();
    await idle();
    await first.answer(walkId, "lights");
    const another = await first.start();
    await first.phone.engine.sender.sendNow();
    await release();

    expect(first.walk(walkId).walk.answers.has("lights")).toBe(true);
    expect(first.walk(another).state).toBe("draft");
  });

  it("drops a walk that was discarded elsewhere, once nothing of it is unsent", async () => {
    const { first, second, walkId } = await twoPhones();
    const third = await onSite("walker", first.server);
    await second.phone.save("walk.discard", { walkId });
    await third.answer(walkId, "lights");
    for (const { phone } of [second, first, third]) await phone.engine.syncNow();

    expect([first.walk(walkId), second.walk(walkId)]).toEqual([undefined, undefined]);
    expect(third.walk(walkId).walk.answers.size).toBe(1);
    expect(attentionOf(third.phone.store)).toMatchObject([{ reason: "This walk was discarded" }]);
  });
});

describe("a server restored from a backup", () => {
  it.each([0, 2])("is sent again what it lost of a walk, having kept %i commands", async (kept) => {
    const { phone, server, clock, answeredWalk, photo, walk } = await onSite();
    const [open, finished] = [await answeredWalk(), await answeredWalk()];
    await photo({ walkId: finished });
    await phone.save("walk.finish", { walkId: finished });
    await clock.advance(MINUTE);
    const before = [open, finished].map((id) => walk(id).walk);

    const sent = server.commands.splice(0);
    server.walks.clear();
    server.audit.length = server.feed.length = 0;
    server.apply([...sent.slice(0, kept), ...sent.slice(4, 4 + kept)], server.users.manager);
    clock.shift(2 * DAY_MS);
    await clock.advance(2 * MINUTE);

    expect([open, finished].map((id) => server.walks.get(id)?.walk)).toEqual(before);
    expect(server.summary(finished).state).toBe("synced");
  });
});
