// fmsA, the SOAP system. It can show an overlock but not set one, and has no tasks.
import { FmsOutage, FmsRefusal } from "../errors";
import type { Send } from "../http";
import { markedId, withMarker } from "../marker";
import type { Fms } from "../port";
import { ledgerOf } from "../rental-ref";
import { integer, readRows } from "../values";
import { ASSUMED } from "./assumed";
import { noteRow } from "./rows";
import { soapCaller, type SoapConnection } from "./soap";
import { readUnit, readUnits } from "./units";

/** A phone sends the reference. Anything but a number would draw a SOAP Fault on every attempt. */
function ledgerId(rentalRef: string) {
  const id = ledgerOf(rentalRef);
  if (!integer.safeParse(id).success) throw new FmsRefusal("The FMS has no such rental");
  return id;
}

export function fmsA(connection: SoapConnection, location: string, send: Send): Fms {
  const call = soapCaller(connection, location, send);
  return {
    async check() {
      const { Table } = await call("SiteInformation");
      if (!Table) throw new FmsRefusal(`The FMS has no site ${location}`);
    },

    readUnits: (knownRefs, today) => readUnits(call, knownRefs, today),
    readUnit: (ref, today) => readUnit(call, ref, today),

    async logContact({ id, rentalRef, text }) {
      const { RT } = await call("TenantNoteInsert_v2", {
        iLedgerID: ledgerId(rentalRef),
        sNote: withMarker(text, id),
        iNoteType: ASSUMED.noteType,
      });
      if (!RT) throw new FmsOutage("garbled", "the note was not confirmed");
    },

    async hasContact({ id, rentalRef }) {
      const { Table = [] } = await call("TenantNotesRetrieve", { iLedgerID: ledgerId(rentalRef) });
      return readRows("notes", Table, noteRow, []).some((note) => markedId(note) === id);
    },
  };
}
