// The steps that report tests share: set the recipients, finish a walk, and look at what came.
import type { CommandInput, Report } from "@walkthrough/core";
import { apply, beginWalk, command } from "../../sync/testing/commands";
import type { World } from "../../sync/testing/world";

export const [ANA, BEN] = ["ana@example.com", "ben@example.com"];

export function officeOf(world: World) {
  const setRecipients = (reportRecipients: string[], autoEmail = true) =>
    apply(world.manager, [
      command("settings.reports", {
        facilityId: "north",
        scope: "facility",
        settings: { reportRecipients, autoEmail },
      }),
    ]);

  async function finishWalk(photos: CommandInput<"walk.finish">["photos"] = []) {
    const walkId = await beginWalk(world.walker, world.template);
    const finish = command("walk.finish", { walkId, photos });
    await apply(world.walker, [finish]);
    return { walkId, finish };
  }

  return {
    setRecipients,
    finishWalk,
    reportOf: async (walkId: string) => (await world.detail(walkId)).report as Report,
    correct: (walkId: string, text: string) =>
      apply(world.walker, [
        command("note.add", { facilityId: "north", walkId, text, source: "typed" }),
      ]),
    /** Lets `minutes` pass and the jobs run, and gives the mail that came since the last call. */
    async mailAfter(minutes = 0) {
      await world.t.advance(minutes * 60_000);
      await world.t.runJobs();
      return world.t.inbox.messages.splice(0);
    },
  };
}
