// The start of most tests: someone signed in at North, on the stand-in, with everything downloaded.
import { doorCheck, type Sight } from "@walkthrough/core";
import { afterEach, beforeEach, vi } from "vitest";
import type { Api } from "../../api/api";
import { StandIn, type Call, type Login } from "../../api/testing/stand-in";
import { addPhoto, type PhotoSubject } from "../actions/photos";
import { valid } from "../outcome";
import { facilityOf } from "../views/facilities";
import { openFindingsOf } from "../views/findings";
import { unitsOf } from "../views/units";
import { liveWalk } from "../views/walks";
import { idle } from "./manual-clock";
import { TestPhone } from "./test-phone";

export const SECOND = 1_000;
export const MINUTE = 60 * SECOND;

export const FULL_DISK = new Error("database or disk is full");

export const rejection = (message: string) => ({
  status: "rejected" as const,
  errors: [{ field: "", message }],
});

// The store logs faults and carries on, so a test must not pass over one that it didn't cause.
let faults: unknown[];
beforeEach(() => {
  faults = [];
  vi.spyOn(console, "warn").mockImplementation((error) => void faults.push(error));
});
afterEach(() => {
  const unexpected = faults.find((error) => error !== FULL_DISK);
  if (unexpected) throw unexpected;
});

export async function onSite(login: Login = "manager", server = new StandIn()) {
  server.nextLogin = login;
  const phone = await TestPhone.create(server);
  await phone.session.signIn();
  await phone.store.chooseFacility("north");
  await idle();
  server.calls.length = 0;

  const unit = (number: string) => unitsOf(phone.store, "north").find((u) => u.number === number)!;
  const callsTo = (name: keyof Api) => server.calls.filter((call) => call.name === name);
  const answer = (walkId: string, itemId: string, result: "pass" | "fail" | "na" = "pass") =>
    phone.save("walk.answer", { walkId, itemId, result });
  const start = (template: "opening" | "locks" = "opening") =>
    phone.save("walk.start", {
      ...{ facilityId: "north", templateId: `north-${template}`, templateVersion: 1 },
      deviceTz: "UTC",
      unitIds: template === "locks" ? unitsOf(phone.store, "north").map(({ id }) => id) : [],
    });

  return {
    server,
    phone,
    clock: phone.clock,
    unit,
    callsTo,
    start,
    answer,
    walk: (id: string) => liveWalk(phone.store, id)!,
    batchSizes: () => callsTo("sync").map(({ args }) => args[0].length),
    async answeredWalk() {
      const walkId = await start();
      for (const itemId of ["gate", "lights", "office"]) await answer(walkId, itemId);
      return walkId;
    },
    check(walkId: string, number: string, seen: Sight) {
      const door = unit(number);
      const shown = openFindingsOf(phone.store, "north").filter((f) => f.unitId === door.id);
      const facility = facilityOf(phone.store, "north")!;
      return phone.save("walk.checkUnit", doorCheck(walkId, door, facility, seen, shown));
    },
    task: (title: string) => phone.save("task.create", { facilityId: "north", title }),
    act: (number: string, type: "overlock" | "remove_overlock") =>
      phone.submit("delinquency.act", {
        unitId: unit(number).id,
        rentalRef: unit(number).rentalRef ?? "",
        type,
      }),
    photo: async (about: PhotoSubject) => valid(await addPhoto(phone.store, "camera", about)).id,

    /** Puts `handler` in the way of one kind of call. Gives a function that takes it out again. */
    intercept(name: keyof Api, handler: (call: Call) => unknown) {
      const others = server.intercept;
      server.intercept = (call) => (call.name === name ? handler(call) : others(call));
      return () => void (server.intercept = others);
    },

    /** The server answers the next such call at once, and its reply arrives only on release. */
    holdReply(name: keyof Api) {
      const others = server.intercept;
      let release = () => {};
      server.intercept = (call) => {
        if (call.name !== name) return others(call);
        server.intercept = others;
        const reply = call.answer();
        return new Promise((resolve) => (release = () => resolve(reply)));
      };
      return async () => {
        release();
        await idle();
      };
    },
  };
}

/** Fails the `nth` write from now. Gives a function that says whether it was reached. */
export function failWrite(phone: TestPhone, nth: number): () => boolean {
  let left = nth;
  phone.beforeStep = (step) => {
    if (/^(BEGIN|INSERT|DELETE|COMMIT)/.test(step) && --left === 0) throw FULL_DISK;
  };
  return () => left <= 0;
}
