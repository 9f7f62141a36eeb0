// The database as a PostgreSQL server, which any number of processes may share.
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import type { Logger } from "pino";
import { DRIZZLE_OPTIONS, type Database } from "./database";
import { MIGRATIONS_DIR } from "./package-files";

const MIGRATION_LOCK = 0x77616c6b;
const CONNECT_TIMEOUT_MS = 10_000;

async function migrateUnderLock(pool: pg.Pool) {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    // Ending the connection frees the lock, whatever state a failure left it in.
    client.release(true);
  }
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  const connection = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  const pool = new pg.Pool({ ...connection, max: 16, keepAlive: true });
  // With no listener, a connection that drops between two queries ends the process.
  pool.on("error", (err) => log.warn({ err }, "Lost a database connection"));
  pool.on("connect", (client) => client.on("error", () => undefined));

  try {
    await migrateUnderLock(pool);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return {
    db: drizzle(pool, DRIZZLE_OPTIONS),
    queueOptions: { ...connection, max: 4 },
    exclusive: false,
    close: () => pool.end(),
  };
}
