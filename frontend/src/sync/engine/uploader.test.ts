import { describe, expect, it } from "vitest";
import { ApiError, Throttled } from "../../api/api";
import { refuse } from "../../api/testing/world";
import { addPhoto, removePhoto, retryPhotos } from "../actions/photos";
import { DAY_MS } from "../device";
import { failWrite, MINUTE, onSite, SECOND } from "../testing/on-site";
import { failedPhotosOf } from "../views/photos";

async function withFinishedWalk(photoCount: number) {
  const site = await onSite();
  const walkId = await site.answeredWalk();
  const photos: string[] = [];
  while (photos.length < photoCount) photos.push(await site.photo({ walkId, itemId: "gate" }));
  await site.phone.save("walk.finish", { walkId });
  return { ...site, walkId, photos };
}

describe("photos", () => {
  it("wait offline for an hour without using an attempt, then make the walk synced", async () => {
    const { phone, server, clock, walk, walkId, photo, unit, photos } = await withFinishedWalk(2);
    server.set({ offline: true });
    await photo({ unitId: unit("101").id });
    await clock.advance(60 * MINUTE);
    await phone.launch();
    expect(walk(walkId)).toMatchObject({ state: "completed", pendingUploads: 2 });
    expect(phone.store.photos.all().map(({ attempts }) => attempts)).toEqual([0, 0, 0]);

    server.set({ offline: false });
    await clock.advance(MINUTE);
    expect(walk(walkId)).toMatchObject({
      state: "synced",
      photos: photos.map((id) => ({ id, uploadState: "done" })),
    });
    expect(phone.status.pendingUploads).toBe(0);
  });

  it("of a week offline all arrive through a tight rate limit, and none fails", async () => {
    const { phone, server, clock, answeredWalk, photo } = await onSite();
    server.set({ offline: true });
    for (let day = 0; day < 7; day++) {
      const walkId = await answeredWalk();
      for (let taken = 0; taken < 10; taken++) await photo({ walkId });
      await phone.save("walk.finish", { walkId });
      clock.shift(DAY_MS);
    }
    const callsByMinute = new Map<number, number>();
    server.intercept = ({ name, answer }) => {
      const minute = Math.floor(Number(clock.now()) / MINUTE);
      // The probe needs no token, so it has an allowance of its own.
      if (name !== "health") callsByMinute.set(minute, (callsByMinute.get(minute) ?? 0) + 1);
      if (name !== "health" && callsByMinute.get(minute)! > 10) throw new Throttled();
      return answer();
    };
    server.set({ offline: false });
    await clock.advance(60 * MINUTE);
    expect(phone.status).toMatchObject({ unsentRecords: 0, pendingUploads: 0, failedPhotos: 0 });
    expect(server.all("walk").map(({ state }) => state)).toEqual(Array(7).fill("synced"));
  });

  it("stop at 500 a walk, with a message and no file left over", async () => {
    const { phone, server, start, photo } = await onSite();
    server.set({ offline: true });
    const walkId = await start();
    for (let taken = 0; taken < 500; taken++) await photo({ walkId });
    expect(await addPhoto(phone.store, "camera", { walkId })).toMatchObject({
      errors: [{ message: "A walk can have at most 500 photos" }],
    });
    expect([phone.files.size, phone.status.pendingUploads]).toEqual([500, 500]);
  });

  it("are tried again after 5 s, 30 s and 5 min, and then wait for Retry", async () => {
    const { phone, clock, intercept, walk, walkId } = await withFinishedWalk(1);
    const times: number[] = [];
    const restore = intercept("uploadPhoto", () => {
      times.push(clock.now().getTime());
      throw new ApiError("unavailable");
    });
    await clock.advance(60 * MINUTE);
    expect(times.slice(1).map((at, index) => at - times[index]!)).toEqual([5e3, 30e3, 300e3]);

    restore();
    await phone.launch();
    await clock.advance(MINUTE);
    expect(phone.status).toMatchObject({ failedPhotos: 1, pendingUploads: 1 });
    await retryPhotos(phone.store);
    await clock.advance(SECOND);
    expect(walk(walkId).state).toBe("synced");
  });

  it("that the server will never take fail at once with its reason, and can be given up", async () => {
    const { phone, clock, intercept, walk, walkId, photos } = await withFinishedWalk(1);
    intercept("uploadPhoto", () => Promise.reject(refuse("invalid", "File is not a picture")));
    await clock.advance(SECOND);
    expect(failedPhotosOf(phone.store)).toMatchObject([{ failure: "File is not a picture" }]);

    await removePhoto(phone.store, photos[0]!);
    await clock.advance(SECOND);
    expect(walk(walkId)).toMatchObject({ state: "synced", photos: [{ state: "lost" }] });
  });

  it("hold up neither a record nor a refresh when one hangs (avni-client#2067)", async () => {
    const { phone, server, clock, intercept, act, unit } = await withFinishedWalk(1);
    intercept("uploadPhoto", () => new Promise(() => undefined));
    await clock.advance(SECOND);
    await act("104", "remove_overlock");
    server.unit("101").balanceDue = 500;
    await phone.engine.syncNow();
    expect(server.all("action")).toMatchObject([{ type: "remove_overlock" }]);
    expect(unit("101").balanceDue).toBe(500);
  });

  it("go past one that always times out", async () => {
    const { server, clock, intercept, photos } = await withFinishedWalk(3);
    intercept("uploadPhoto", ({ args, answer }) =>
      args[0].id === photos[0] ? Promise.reject(new ApiError("timeout")) : answer(),
    );
    await clock.advance(SECOND);
    expect(server.all("photo").map(({ id }) => id)).toEqual(photos.slice(1));
  });

  it("whose file has gone are reported lost, and block nothing (iNaturalistAndroid#315)", async () => {
    const { phone, server, clock, walk, walkId, photos } = await withFinishedWalk(3);
    phone.files.delete(`${photos[0]}.jpg`);
    await clock.advance(2 * SECOND);
    expect(
      server
        .detail(walkId)
        .photos.map(({ state }) => state)
        .sort(),
    ).toEqual(["lost", "stored", "stored"]);
    expect(walk(walkId).state).toBe("synced");
  });

  it("wait until their note is applied", async () => {
    const { phone, server, clock, photo, unit, callsTo } = await onSite();
    const { id: unitId } = unit("101");
    const note = { facilityId: "north", unitId, text: "Dent", source: "typed" } as const;
    await photo({ unitId, noteId: await phone.save("note.add", note) });
    server.verdict = () => ({ status: "retry" });
    await clock.advance(5 * MINUTE);
    expect(callsTo("uploadPhoto")).toEqual([]);
    server.verdict = () => undefined;
    await clock.advance(MINUTE);
    expect(callsTo("uploadPhoto")).toHaveLength(1);
  });

  it("that are removed leave Finish's list and the phone, even in mid-upload", async () => {
    const { phone, server, clock, answeredWalk, photo, holdReply, walk } = await onSite();
    const walkId = await answeredWalk();
    const [blurred, sharp] = [await photo({ walkId }), await photo({ walkId })];
    const release = holdReply("uploadPhoto");
    await clock.advance(SECOND);
    await removePhoto(phone.store, blurred);
    await release();
    await phone.save("walk.finish", { walkId });
    await clock.advance(MINUTE);

    expect(server.walks.get(walkId)?.walk.finish?.photos).toMatchObject([{ id: sharp }]);
    expect(walk(walkId).photos).toMatchObject([{ id: sharp }]);
    expect([...phone.files]).toEqual([`${sharp}.jpg`]);
    expect((await removePhoto(phone.store, sharp)).ok).toBe(false);
  });

  it("are not called saved, and leave no file, when their row can't be written", async () => {
    const { phone, unit } = await onSite();
    failWrite(phone, 1);
    const outcome = await addPhoto(phone.store, "camera", { unitId: unit("101").id });
    expect([outcome.ok, phone.files.size, phone.status.pendingUploads]).toEqual([false, 0, 0]);
  });
});
