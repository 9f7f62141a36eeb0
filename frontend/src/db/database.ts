// The one SQLite connection. Everything takes its turn, since expo-sqlite lets two transactions
// overlap and then half-commits them.
import type { Connection, Parameter } from "./connection";
import { MIGRATIONS } from "./migrations";
import { serial } from "./serial";

export type Statement = [sql: string, ...parameters: Parameter[]];

/** A change to the database, and what to change in memory once it is safely there. */
export interface Write {
  statements: Statement[];
  apply(): void;
}

// FULL makes a commit survive a flat battery. secure_delete leaves no tenant in a freed page.
const SETTINGS = "PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON";

export class Database {
  private readonly inTurn = serial();

  private constructor(private readonly connection: Connection) {}

  static async open(connection: Connection, migrations = MIGRATIONS): Promise<Database> {
    const database = new Database(connection);
    const [format] = await database.read<{ user_version: number }>("PRAGMA user_version");
    const version = format?.user_version ?? 0;
    if (version > migrations.length) {
      throw new Error("The work on this device was saved by a newer app. Update the app to go on.");
    }
    await connection.execAsync(SETTINGS);
    for (const [index, step] of migrations.entries()) {
      if (index < version) continue;
      await database.atomically(() =>
        connection.execAsync(`${step}; PRAGMA user_version = ${index + 1}`),
      );
    }
    return database;
  }

  read<Row>(...[sql, ...parameters]: Statement): Promise<Row[]> {
    return this.inTurn(() => this.connection.getAllAsync<Row>(sql, parameters));
  }

  /** All of the statements, or none. */
  write(statements: readonly Statement[]): Promise<void> {
    const run = async () => {
      for (const [sql, ...parameters] of statements) {
        await this.connection.runAsync(sql, parameters);
      }
    };
    return this.inTurn(statements.length > 1 ? () => this.atomically(run) : run);
  }

  /** Leaves nothing in the file, or in its log. */
  async wipe(): Promise<void> {
    await this.write([["DELETE FROM commands"], ["DELETE FROM documents"]]);
    await this.inTurn(() => this.connection.execAsync("VACUUM; PRAGMA wal_checkpoint(TRUNCATE)"));
  }

  private async atomically(run: () => Promise<void>): Promise<void> {
    try {
      await this.connection.execAsync("BEGIN IMMEDIATE");
      await run();
      await this.connection.execAsync("COMMIT");
    } catch (error) {
      // After a full disk SQLite has already rolled back, and refuses to again.
      await this.connection.execAsync("ROLLBACK").catch(() => undefined);
      throw error;
    }
  }
}
