// The database as a PostgreSQL server, which any number of processes may share.
import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import type { Logger } from "pino";
import { rowsOf, type Database, type Db } from "./database";
import { MIGRATIONS_DIR } from "./package-files";
import { drizzleOn, TIME_LIMITS } from "./postgres-faults";
import { rootCause, SetupError } from "./setup-error";

const MIGRATION_LOCK = 0x77616c6b;
const CONNECT_TIMEOUT_MS = 10_000;

/** In any other encoding, some walker's note could never be saved. */
async function requireUtf8(client: pg.ClientBase) {
  const [{ server_encoding: encoding }] = (await client.query("show server_encoding")).rows;
  if (encoding !== "UTF8") throw new Error(`It is in ${encoding}. Create it with encoding UTF8`);
}

async function migrateUnderLock(connection: pg.ClientConfig) {
  const client = new pg.Client(connection).on("error", () => undefined);
  await client.connect();
  try {
    await requireUtf8(client);
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    // Ending the connection frees the lock, whatever state a failure left it in.
    await client.end();
  }
}

const connectionTo = (connectionString: string) => ({
  connectionString,
  connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  // In a local zone, an old enough time is written with an offset that `Date` can't read.
  options: "-c TimeZone=UTC -c DateStyle=ISO",
  application_name: `walkthrough ${randomUUID()}`,
});

/** Connects without changing anything, and throws if the tables could not be made there. */
export async function checkPostgres(connectionString: string): Promise<string> {
  const client = new pg.Client(connectionTo(connectionString));
  await client.connect();
  try {
    await requireUtf8(client);
    const { rows } = await client.query(
      `select current_setting('server_version') as version,
              has_database_privilege(current_database(), 'create')
              and has_schema_privilege('public', 'create') as allowed`,
    );
    if (!rows[0].allowed)
      throw new Error("This user can't create tables. Make it the database's owner");
    return `PostgreSQL ${rows[0].version}`;
  } finally {
    await client.end();
  }
}

export async function usedByAnotherProcess(db: Db): Promise<boolean> {
  const others = await rowsOf(
    db,
    sql`select 1 from pg_stat_activity
        where datname = current_database() and application_name like 'walkthrough %'
          and application_name <> current_setting('application_name')`,
  );
  return others.length > 0;
}

export async function openPostgres(
  connectionString: string,
  log: Logger,
  { timeLimits = false } = {},
): Promise<Database> {
  const unlimited = connectionTo(connectionString);
  const connection = { ...unlimited, ...(timeLimits && TIME_LIMITS) };
  const pool = new pg.Pool({ ...connection, min: 1, max: 16, keepAlive: true });
  // With no listener, a connection that drops between two queries ends the process.
  pool.on("error", (err) => log.warn({ err }, "Lost a database connection"));
  pool.on("connect", (client) => client.on("error", () => undefined));

  try {
    await migrateUnderLock(unlimited);
  } catch (error) {
    await pool.end();
    throw new SetupError(`Can't use the database at DATABASE_URL: ${rootCause(error)}`);
  }
  return {
    db: drizzleOn(pool),
    queueOptions: { ...connection, max: 4 },
    exclusive: false,
    close: () => pool.end(),
  };
}
