import { describe, expect, it } from "vitest";
import { ApiError } from "../../api/api";
import { DAY_MS } from "../device";
import { MINUTE, onSite, rejection } from "../testing/on-site";
import { finishedWalksOf } from "../views/finished-walks";

async function withWalk() {
  const site = await onSite();
  const walkId = await site.answeredWalk();
  await site.photo({ walkId });
  await site.phone.save("walk.finish", { walkId });
  return { ...site, walkId };
}

describe("pruning", () => {
  it("frees an old walk's commands and photos, and leaves it readable offline", async () => {
    const { phone, server, clock, walkId } = await withWalk();
    await clock.advance(MINUTE);
    expect([phone.store.queue.all.length, phone.files.size]).toEqual([5, 1]);

    clock.shift(8 * DAY_MS);
    await clock.advance(MINUTE);
    server.set({ offline: true });
    await phone.launch();
    expect([phone.store.queue.all.length, phone.files.size]).toEqual([0, 0]);
    expect(finishedWalksOf(phone.store, "north")).toMatchObject([{ id: walkId, state: "synced" }]);
    expect((await phone.store.site("north")?.readArchived(walkId))?.answers).toHaveLength(3);
  });

  it("never touches what is unsent or refused, however old it is and however full the phone", async () => {
    const { phone, server, clock, intercept, task, walk, walkId } = await withWalk();
    const refused = await task("Oil gate");
    server.verdict = ({ id }) => (id === refused ? rejection("No") : undefined);
    intercept("uploadPhoto", () => Promise.reject(new ApiError("unavailable")));
    phone.freeBytes = 0;
    clock.shift(400 * DAY_MS);
    await clock.advance(60 * MINUTE);
    expect(walk(walkId)).toMatchObject({ state: "completed", pendingUploads: 1 });
    expect([phone.files.size, phone.status.needsAttention]).toEqual([1, 1]);
  });

  it("warns when storage is low, and gives up confirmed photos early", async () => {
    const { phone, clock, walk, walkId } = await withWalk();
    await clock.advance(MINUTE);
    expect(phone.status.lowStorage).toBe(false);
    phone.freeBytes = 50e6;
    await clock.advance(MINUTE);
    expect([phone.status.lowStorage, phone.files.size]).toEqual([true, 0]);
    expect(walk(walkId).photos).toMatchObject([{ state: "stored", fileName: null }]);
  });

  it("removes a discarded walk with its photos, once the server knows", async () => {
    const { phone, clock, start, photo, callsTo } = await onSite();
    const walkId = await start();
    await photo({ walkId });
    await phone.save("walk.discard", { walkId });
    await clock.advance(MINUTE);
    expect([phone.store.queue.all, phone.files.size, callsTo("uploadPhoto")]).toEqual([[], 0, []]);
  });
});
