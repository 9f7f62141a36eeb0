// What no public material confirms about fmsA. With access to a live system, correct it here.
import { daysBetween } from "@walkthrough/core";

export const ASSUMED = {
  /** The column of TenantNotesRetrieve that holds a note's text. */
  noteColumn: "sNote",
  /** The iNoteType of a contact note. */
  noteType: 0,
  /** Ret_Code values that say nothing about the request itself. Other negative ones refuse it. */
  logonCodes: [-95, -97, -98],
  busyCodes: [-89, -99],
  /** Whether a rented unit's ledger is worth a call. The others are taken to owe nothing. */
  needsLedger: (paidThrough: string | null, overlocked: boolean | undefined, today: string) =>
    !paidThrough || paidThrough < today || overlocked !== false,
  daysPastDue: (paidThrough: string | null, today: string) =>
    paidThrough ? Math.max(0, daysBetween(paidThrough, today)) : 0,
};
