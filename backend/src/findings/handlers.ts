// Closing a finding with a note.
import { resolveFinding } from "@walkthrough/core";
import { notFound } from "../sync/access";
import type { Handlers } from "../sync/handler";
import { findingNamed, replaceFinding } from "./working-set";

export const findingHandlers: Handlers<"finding.resolve"> = {
  "finding.resolve": {
    path: "/finding-resolutions",
    summary: "Close a finding with a note",
    observation: true,
    apply(command, batch) {
      const { id: facilityId } = batch.authorize(command, command.data.facilityId);
      const finding = findingNamed(batch, command.data.findingId);
      if (finding?.facilityId !== facilityId) throw notFound("findingId");
      replaceFinding(batch, resolveFinding(finding, command, batch.user));
      const { id, walkId, unitId } = finding;
      return { facilityId, entityType: "finding", entityId: id, walkId, unitId };
    },
  },
};
