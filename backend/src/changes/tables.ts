// One row for each restore from a backup. A cursor from before the latest no longer holds.
import { pgTable, uuid } from "drizzle-orm/pg-core";

export const changeEpochs = pgTable("change_epochs", { id: uuid().primaryKey().defaultRandom() });
