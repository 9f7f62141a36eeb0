import { Directory, File, Paths } from "expo-file-system";
import { act, waitFor } from "expo-router/testing-library";
import { gzipBody } from "@/api/gzip-body";
import type { StandIn } from "@/api/testing/stand-in";
import { folders } from "@/device/folders";
import { takeShot } from "@/testing/native-modules";
import { phone } from "@/testing/phone";
import { aCommand } from "../../../core/src/testing/fixtures";
import * as data from ".";
import { renderApp, type Options } from "./testing/render-app";

/** Draws nothing but `useHooks`, and keeps what it gave on each render. */
async function renderHooks<Value>(useHooks: () => Value, options?: Options) {
  const renders: Value[] = [];
  function Probe() {
    renders.push(useHooks());
    return null;
  }
  const Gate = () => (data.useSession().status === "signed_in" ? <Probe /> : null);
  const index = () => (
    <data.SessionProvider>
      <Gate />
    </data.SessionProvider>
  );
  return { ...(await renderApp(options, { index })), renders, now: () => renders.at(-1)! };
}

const START = { facilityId: "north", templateVersion: 1, deviceTz: "UTC" };

/** Someone else finishes a walk, a minute later each time. */
function addWalk(server: StandIn): string {
  const start = aCommand("walk.start", { ...START, templateId: "north-locks" });
  const at = new Date(Date.parse(start.at) + server.walks.size * 60_000).toISOString();
  const check = aCommand("walk.checkUnit", { walkId: start.id, unitId: server.unit("101").id });
  const finish = { ...aCommand("walk.finish", { walkId: start.id }), at };
  server.apply([start, check, finish], server.users.walker);
  return start.id;
}

it("redraws nothing that a tap leaves alone", async () => {
  let walkId = "";
  const app = await renderHooks(
    () => [
      [data.useUser(), data.useFacility(), data.useFacilities(), data.useAccess("overlock")],
      [data.useUnits(), data.useUnitsStatus(), data.useTemplates(), data.useTasks()],
      [data.useFindings(), data.useOpenWalkIds(), data.useRecentWalks(), data.useAttention()],
    ],
    {
      async prepare({ store }) {
        const started = await store.submit("walk.start", { ...START, templateId: "north-locks" });
        if (started.ok) walkId = started.value.id;
      },
    },
  );
  const before = app.renders.length;
  const unitId = app.server.unit("101").id;
  expect((await app.store.submit("walk.checkUnit", { walkId, unitId })).ok).toBe(true);
  expect(app.renders).toHaveLength(before);
});

it("has a draft ready on the first render after a restart", async () => {
  const app = await renderHooks(() => data.useDraft("note", ""));
  await act(async () => app.now()[1]("Hasp is be"));
  app.renders.length = 0;
  await app.restart();
  expect(app.renders[0]?.[0]).toBe("Hasp is be");
  await act(async () => app.now()[2]());
  expect(app.now()[0]).toBe("");
});

it("pages through completed walks, and falls back on those the phone has", async () => {
  const ids: string[] = [];
  const app = await renderHooks(() => data.useCompletedWalks({ walkerId: "walker" }), {
    prepare({ server }) {
      while (ids.length < 25) ids.unshift(addWalk(server));
    },
  });
  const shown = () => app.now().items.map(({ id }) => id);
  expect([shown(), app.now().hasMore]).toEqual([ids.slice(0, 20), true]);
  await act(async () => [app.now().loadMore(), app.now().loadMore()]);
  expect([shown(), app.now().hasMore]).toEqual([ids, false]);

  app.server.set({ offline: true });
  await app.restart();
  expect([shown(), app.now().status]).toEqual([ids, "offline"]);
});

it("reads offline a walk that was opened before, and follows its report", async () => {
  let [opened, unopened] = ["", ""];
  const app = await renderHooks(() => [data.useWalkDetail(opened), data.useWalkDetail(unopened)], {
    prepare: ({ server }) => (opened = addWalk(server)),
  });
  unopened = addWalk(app.server);
  app.server.set({ offline: true });
  await app.restart();
  await app.store.submit("report.email", { walkId: opened, to: ["owner@example.com"] });
  expect(app.now()).toMatchObject([
    { status: "ready", emailWaiting: true, detail: { unitChecks: [{}] } },
    { status: "offline", detail: null },
  ]);

  app.server.set({ offline: false });
  await waitFor(() =>
    expect(app.now()).toMatchObject([
      { emailWaiting: false, detail: { report: { emailState: "sent" } } },
      { status: "ready" },
    ]),
  );
});

it("marks an unsent action in a unit's trail until the server has it, and lists it once", async () => {
  let unit = { id: "", rentalRef: "" as string | null };
  const app = await renderHooks(() => data.useUnitTrail(unit.id).items, {
    prepare: ({ server }) => (unit = server.unit("102")),
  });
  const overlock = { unitId: unit.id, rentalRef: unit.rentalRef!, type: "overlock" } as const;
  await app.store.submit("delinquency.act", overlock);
  expect(app.now()).toMatchObject([{ action: "delinquency.act", receivedAt: null }]);
  app.renders.length = 0;
  await app.sync();
  expect(app.now()).toEqual(app.server.audit);
  expect(new Set(app.renders.map(({ length }) => length))).toEqual(new Set([1]));
});

it("shows and uploads a photo after an update has moved its folder (expo/expo#32788)", async () => {
  let unitId = "";
  const app = await renderHooks(
    () => {
      const [photo] = data.usePhotos({ unitId });
      const source = data.usePhotoSource(photo ?? ({ fileName: null } as data.PhotoView));
      return { photo, source, ...data.usePhotoActions() };
    },
    { prepare: ({ server }) => (unitId = server.unit("101").id) },
  );
  app.server.set({ offline: true });
  await act(async () => app.now().add(await takeShot(), { unitId }));

  const moved = new Directory(Paths.document, "after-update");
  moved.create();
  for (const file of folders.photos().list()) await (file as File).move(moved);
  const folder = jest.spyOn(folders, "photos").mockReturnValue(moved);
  await app.restart();
  expect(app.now().source?.uri).toContain("after-update");

  app.server.set({ offline: false });
  await act(async () => phone.hintNetwork(true));
  await waitFor(() => expect(app.now().photo).toMatchObject({ state: "stored" }));
  folder.mockRestore();
});

it("leaves a batch as text, since Android drops the gzip header from any other body", async () => {
  expect(await gzipBody("{}")).toBe("{}");
});
