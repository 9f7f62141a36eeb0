// Our connection over expo-sqlite. Its own `runAsync` prepares, runs and frees a statement in
// three calls to another thread; with the statement kept, a tap waits for one.
import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import { DATABASE_NAME, type Connection, type Parameter } from "./connection";

export async function openExpoConnection(): Promise<Connection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  const prepared = new Map<string, SQLiteStatement>();

  async function withStatement<Result>(
    sql: string,
    run: (one: SQLiteStatement) => Promise<Result>,
  ) {
    const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
    prepared.set(sql, statement);
    try {
      return await run(statement);
    } catch (error) {
      // SQLite repeats a statement's error when it is next reset, and when it is freed.
      prepared.delete(sql);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, parameters) => withStatement(sql, (one) => one.executeAsync(parameters)),
    getAllAsync: <Row>(sql: string, parameters: Parameter[]) =>
      withStatement(sql, async (one) => (await one.executeAsync<Row>(parameters)).getAllAsync()),
  };
}
