// Real SQLite for tests, compiled to JavaScript, in place of expo-sqlite.
import initSqlJs from "sql.js";
import type { Connection, Parameter } from "../connection";

let engine: ReturnType<typeof initSqlJs> | undefined;

export type TestDisk = Awaited<ReturnType<typeof createTestDisk>>;

/** A database file, which outlives each app that connects to it. */
export async function createTestDisk() {
  const file = new (await (engine ??= initSqlJs())).Database();
  let current: symbol | undefined;

  const disk = {
    /** Runs before each statement. Throw from it to make the statement fail. */
    beforeStatement: (_sql: string): void => undefined,

    connect(): Connection {
      disk.kill();
      const mine = (current = Symbol("connection"));
      const step = async <Result>(sql: string, run: () => Result): Promise<Result> => {
        if (current === mine) disk.beforeStatement(sql);
        // A killed app gets no further, so not even its error handling runs.
        return current === mine ? run() : new Promise<never>(() => undefined);
      };
      return {
        execAsync: (sql) => step(sql, () => void file.exec(sql)),
        runAsync: (sql, parameters) => step(sql, () => file.run(sql, parameters)),
        getAllAsync: (sql, parameters) => step(sql, () => disk.query(sql, parameters)),
      };
    },

    /** Ends the connection as the death of its process would: what is uncommitted is lost. */
    kill(): void {
      current = undefined;
      file.exec("SAVEPOINT killed; ROLLBACK");
    },

    query<Row = any>(sql: string, parameters: Parameter[] = []): Row[] {
      const [{ columns = [], values = [] } = {}] = file.exec(sql, parameters);
      return values.map(
        (row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])) as Row,
      );
    },

    /** The file's bytes, as text to search. */
    contents: (): string => Buffer.from(file.export()).toString("latin1"),

    close: (): void => file.close(),
  };
  return disk;
}
