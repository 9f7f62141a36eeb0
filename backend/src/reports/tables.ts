// A walk's numbered reports, and how far each has got towards each of its recipients.
import type { Delivery } from "@walkthrough/core";
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import type { Message } from "../platform/mail";
import { instant } from "../platform/columns";

/** Written along with the PDF, so that every recipient and every retry gets the same words. */
export interface Letter extends Pick<Message, "subject" | "text" | "html"> {
  attachesPdf: boolean;
}

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey(),
    walkId: uuid().notNull(),
    facilityId: text().notNull(),
    revision: integer().notNull(),
    /** Counts changes to the walk while there is no PDF, so that a render can tell it is stale. */
    edits: integer().notNull().default(0),
    /** These three are set together, once. Only a walk's latest revision can be without them. */
    pdfKey: text(),
    fileName: text(),
    letter: jsonb().$type<Letter>(),
    notice: text(),
  },
  (table) => [unique("reports_revision").on(table.walkId, table.revision)],
);
export type ReportRow = typeof reports.$inferSelect;

export const deliveries = pgTable(
  "report_deliveries",
  {
    id: uuid().primaryKey(),
    reportId: uuid()
      .notNull()
      .references(() => reports.id),
    address: text().notNull(),
    /** A manager typed this address; it did not come from the settings. */
    typed: boolean().notNull(),
    /** Shared by the recipients of one message, and kept across retries: its Message-ID. */
    mailingId: uuid().notNull(),
    /** Set just before the message's last byte goes to SMTP, after which it may have arrived. */
    handoverId: uuid(),
    state: text().$type<Delivery["state"]>().notNull(),
    reason: text(),
    queuedAt: instant().notNull(),
    sentAt: instant(),
  },
  (table) => [index("report_deliveries_report").on(table.reportId)],
);
export type DeliveryRow = typeof deliveries.$inferSelect;
