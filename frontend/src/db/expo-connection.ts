// Our connection over expo-sqlite. Its own `runAsync` prepares, runs and frees a statement in
// three calls to another thread; with the statement kept, a tap waits for one.
import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import { DATABASE_NAME, type Connection, type Parameter } from "./connection";

export async function openExpoConnection(): Promise<Connection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  const prepared = new Map<string, SQLiteStatement>();

  // A kept statement must be read to its end, since SQLite commits nothing while one is part-way.
  // Reading one that gave no row costs no further call.
  async function run<Row>(sql: string, parameters: Parameter[]) {
    const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
    prepared.set(sql, statement);
    try {
      return await (await statement.executeAsync<Row>(parameters)).getAllAsync();
    } catch (error) {
      // SQLite repeats a statement's error when it is next reset, and when it is freed.
      prepared.delete(sql);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return { execAsync: (sql) => database.execAsync(sql), runAsync: run, getAllAsync: run };
}
