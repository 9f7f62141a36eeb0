// Contacts, overlocks and holds. Each is about the rental that the phone showed, not today's.
import { delinquencyActionFrom, type CommandOf, type DelinquencyAction } from "@walkthrough/core";
import { and, eq } from "drizzle-orm";
import { aboutAction, type Subject } from "../audit/events";
import { tenantOf } from "../fms/rental-ref";
import { bulkInsert } from "../platform/bulk";
import type { Batch, WorkingSet } from "../sync/batch";
import type { Handlers } from "../sync/handler";
import { unitHomes } from "../units/homes";
import { writeBackRequest } from "../units/jobs";
import { checkWalkLink } from "../walks/working-set";
import { delinquencyActions, holds } from "./tables";

type Types = "delinquency.act" | "hold.set" | "hold.clear";

export const newActions: WorkingSet<DelinquencyAction[]> = {
  load: () => [],
  writes: (actions) => bulkInsert(delinquencyActions, actions),
};

const siteOfUnit = (batch: Batch, command: CommandOf<Types>) =>
  batch.authorize(command, batch.get(unitHomes).get(command.data.unitId), "unitId");

function holdOf(batch: Batch, command: CommandOf<Types>) {
  const { unitId, rentalRef } = command.data;
  const facilityId = siteOfUnit(batch, command).id;
  const subject: Subject = { facilityId, entityType: "hold", entityId: unitId, unitId };
  return { facilityId, tenantRef: tenantOf(rentalRef), subject };
}

export const delinquencyHandlers: Handlers<Types> = {
  "delinquency.act": {
    path: "/delinquency-actions",
    summary: "Log a contact, an overlock or its removal, for the FMS to accept or refuse",
    // The padlock is real whatever the FMS says, so lateness and holds decide only `fmsResult`.
    apply(command, batch) {
      const site = siteOfUnit(batch, command);
      checkWalkLink(batch, site.id, command.data.fromWalkId);
      const action = delinquencyActionFrom(command, site.id, batch.user);
      batch.get(newActions).push(action);
      batch.enqueue(writeBackRequest(site));
      return aboutAction(action);
    },
    async receipt(db, command) {
      const { id, fmsResult, fmsReason } = delinquencyActions;
      const found = db.select({ fmsResult, fmsReason }).from(delinquencyActions);
      return (await found.where(eq(id, command.id)))[0];
    },
  },
  "hold.set": {
    path: "/holds",
    summary: "Put a tenant on hold, which blocks overlocking any of their units",
    async apply(command, batch) {
      const { facilityId, tenantRef, subject } = holdOf(batch, command);
      const { at: setAt, data } = command;
      const hold = { reason: data.reason, setAt, setByName: batch.user.displayName };
      await batch.tx
        .insert(holds)
        .values({ facilityId, tenantRef, ...hold })
        .onConflictDoUpdate({ target: [holds.facilityId, holds.tenantRef], set: hold });
      return subject;
    },
  },
  "hold.clear": {
    path: "/hold-clearances",
    summary: "Clear a tenant's hold",
    async apply(command, batch) {
      const { facilityId, tenantRef, subject } = holdOf(batch, command);
      await batch.tx
        .delete(holds)
        .where(and(eq(holds.facilityId, facilityId), eq(holds.tenantRef, tenantRef)));
      return subject;
    },
  },
};
