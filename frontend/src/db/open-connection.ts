// Opens SQLite on a phone.
import { openDatabaseAsync } from "expo-sqlite";
import { DATABASE_NAME, type Connection } from "./connection";

export const openConnection = (): Promise<Connection> => openDatabaseAsync(DATABASE_NAME);
