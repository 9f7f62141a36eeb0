// A person with a phone. They do what the screens allow, and remember what they saw saved.
import { randomUUID } from "node:crypto";
import * as core from "@walkthrough/core";
import type { Command, CommandInput, CommandType, Walk } from "@walkthrough/core";
import { retryRejected } from "@/sync/actions/attention";
import { addPhoto, removePhoto } from "@/sync/actions/photos";
import type { TestPhone } from "@/sync/testing/test-phone";
import { facilityOf } from "@/sync/views/facilities";
import { openFindingsOf } from "@/sync/views/findings";
import { finishedWalksOf } from "@/sync/views/finished-walks";
import { photosOfWalk } from "@/sync/views/photos";
import { tasksOf } from "@/sync/views/tasks";
import { unitsOf } from "@/sync/views/units";
import { attentionOf } from "@/sync/views/unsent";
import { foldedWalk, openWalksOf } from "@/sync/views/walks";

const oneOf = <Item>(items: readonly Item[], pick: number) => items[pick % items.length];

export class Walker {
  /** In the order that the phone showed them as saved. */
  readonly saved: Command[] = [];
  readonly photos = new Set<string>();
  readonly lostFiles = new Set<string>();
  /** These go to the back of the queue, on purpose. */
  readonly retried = new Set<string>();

  constructor(
    readonly phone: TestPhone,
    readonly facilityId: string,
  ) {}

  private async save<Type extends CommandType>(type: Type, data: CommandInput<Type>) {
    const outcome = await this.phone.submit(type, data);
    if (outcome.ok) this.saved.push(outcome.value as unknown as Command);
    return outcome.ok ? outcome.value.id : undefined;
  }

  private get store() {
    return this.phone.store;
  }

  private unit(pick: number) {
    return oneOf(unitsOf(this.store, this.facilityId), pick);
  }

  /** Does `work` in the walk that is under way, or in a new one. */
  private async inWalk(work: (walk: Walk) => Promise<unknown>) {
    const { store, facilityId } = this;
    const unitIds = unitsOf(store, facilityId).map(({ id }) => id);
    const start = { facilityId, templateId: facilityId, templateVersion: 1, deviceTz: "UTC" };
    const id =
      openWalksOf(store, facilityId)[0]?.walk.id ??
      (await this.save("walk.start", { ...start, unitIds }));
    const walk = foldedWalk(store, id ?? "");
    if (walk) await work(walk);
  }

  private note(about: { walkId?: string; itemId?: string; unitId?: string }) {
    return this.save("note.add", {
      ...about,
      facilityId: this.facilityId,
      text: "Dent, Größe 🔒",
      source: "typed",
    });
  }

  private async photograph(about: Parameters<typeof addPhoto>[2]) {
    const outcome = await addPhoto(this.store, "camera", about);
    if (outcome.ok) this.photos.add(outcome.value.id);
  }

  readonly habits = {
    answer: (pick: number) =>
      this.inWalk(async (walk) => {
        const itemId = oneOf(core.checklistOf(walk), pick)!.id;
        // Twice, as someone who hit the wrong button does, so that order matters.
        for (const result of [oneOf(core.RESULTS, pick >> 2)!, oneOf(core.RESULTS, pick >> 4)!]) {
          await this.save("walk.answer", { walkId: walk.id, itemId, result });
        }
      }),

    check: (pick: number) =>
      this.inWalk(async ({ id }) => {
        const unit = this.unit(pick % 3);
        if (!unit) return;
        const facility = facilityOf(this.store, this.facilityId)!;
        const seen = pick & 8 ? core.expectedLock(unit, facility) : oneOf(core.SIGHTS, pick >> 4)!;
        const shown = openFindingsOf(this.store, facility.id).filter((f) => f.unitId === unit.id);
        await this.save("walk.checkUnit", core.doorCheck(id, unit, facility, seen, shown));
      }),

    undo: (pick: number) =>
      this.inWalk(async (walk) => {
        const { id: checkId, unitId } = oneOf(core.standingChecks(walk), pick) ?? {};
        if (checkId && unitId)
          await this.save("walk.undoCheck", { walkId: walk.id, unitId, checkId });
      }),

    addDoor: (pick: number) =>
      this.inWalk(({ id }) => this.save("walk.addDoor", { walkId: id, number: `X${pick % 2}` })),

    note: () => this.inWalk(({ id }) => this.note({ walkId: id, itemId: "gate" })),

    changeNote: (pick: number) =>
      this.inWalk(async ({ id: walkId, notes }) => {
        const noteId = oneOf(notes, pick >> 1)?.id ?? (await this.note({ walkId }));
        if (!noteId) return;
        if (pick & 1) await this.save("note.remove", { walkId, noteId });
        else await this.save("note.edit", { walkId, noteId, text: `${pick}`, source: "typed" });
      }),

    photo: () => this.inWalk(({ id }) => this.photograph({ walkId: id, itemId: "fence" })),

    unitPhoto: async (pick: number) => {
      const unitId = this.unit(pick)?.id;
      const noteId = unitId && (await this.note({ unitId }));
      if (noteId) await this.photograph({ unitId, noteId });
    },

    removePhoto: (pick: number) =>
      this.inWalk(async ({ id: walkId }) => {
        const photo = oneOf(photosOfWalk(this.store, this.facilityId, walkId), pick);
        if (photo) await removePhoto(this.store, photo.id);
      }),

    loseFile: async (pick: number) => {
      const name = oneOf([...this.phone.files], pick);
      if (name && this.phone.files.delete(name)) this.lostFiles.add(name.replace(".jpg", ""));
    },

    finish: () =>
      this.inWalk(async (walk) => {
        const walkId = walk.id;
        for (const [itemId, need] of core.itemNeeds(walk, { photos: [] })) {
          if (need === "answer") await this.save("walk.answer", { walkId, itemId, result: "pass" });
          else await this.note({ walkId, itemId });
        }
        await this.save("walk.finish", { walkId, uncheckedReason: "Called away" });
      }),

    discard: () => this.inWalk(({ id }) => this.save("walk.discard", { walkId: id })),

    correct: async (pick: number) => {
      const walk = oneOf(finishedWalksOf(this.store, this.facilityId).slice(0, 2), pick);
      if (walk?.walkerId === this.store.user.id) await this.note({ walkId: walk.id });
    },

    resolve: async (pick: number) => {
      const { facilityId } = this;
      const findingId = oneOf(openFindingsOf(this.store, facilityId), pick)?.id;
      if (findingId) await this.save("finding.resolve", { facilityId, findingId, note: "Mended" });
    },

    task: async (pick: number) => {
      const { facilityId } = this;
      const own = tasksOf(this.store, facilityId).filter((t) => t.createdBy === this.store.user.id);
      const task = pick % 3 ? oneOf(own, pick >> 2) : undefined;
      if (!task) await this.save("task.create", { facilityId, title: randomUUID() });
      else if (pick % 3 === 1) await this.save("task.complete", { taskId: task.id, note: "Done" });
      else await this.save("task.edit", { ...task, taskId: task.id, description: `${pick}` });
    },

    followUp: async (pick: number) => {
      const rented = unitsOf(this.store, this.facilityId).filter(core.isRented);
      const { id: unitId, rentalRef, status, hold } = oneOf(rented, pick % 2) ?? {};
      if (!unitId || !rentalRef) return;
      const rental = { unitId, rentalRef };
      const contact = { type: "contact", method: "call", outcome: randomUUID() } as const;
      const type = status === "overlocked" ? "remove_overlock" : "overlock";
      if (hold) await this.save("hold.clear", rental);
      else if (pick % 7 === 0) await this.save("hold.set", { ...rental, reason: "Bankruptcy" });
      else await this.save("delinquency.act", { ...rental, ...(pick % 3 ? { type } : contact) });
    },

    retry: async (pick: number) => {
      const item = oneOf(attentionOf(this.store), pick);
      for (const { command, status } of this.store.queue.all) {
        if (status === "rejected") this.retried.add(command.id);
      }
      if (item) await retryRejected(this.store, item.id);
    },
  };
}

export type Habit = keyof Walker["habits"];
