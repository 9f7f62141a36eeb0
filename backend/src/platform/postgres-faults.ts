// What node-postgres and drizzle leave undone when the server goes away in mid-conversation.
import type { Socket } from "node:net";
import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";
import { MINUTE_MS } from "./clock";
import { DRIZZLE_OPTIONS, type Db } from "./database";
import { Outage } from "./outage";

/** Under the 30 seconds that a phone waits, so that it hears a 503. */
const SILENCE_MS = 20_000;

/** pg's own `query_timeout` would hand the stuck connection, and its transaction, back to the pool. */
class WatchedClient extends pg.Client {
  declare readyForQuery: boolean;

  constructor(config?: pg.ClientConfig) {
    super(config);
    this.once("connect", () => {
      const socket = this.connection.stream as Socket;
      socket.setTimeout(SILENCE_MS).on("timeout", () => {
        if (!this.readyForQuery) socket.destroy(new Outage("database", new Error("No answer")));
      });
    });
  }
}

/** With these, neither side waits for ever on another that has fallen silent. */
export const TIME_LIMITS = {
  Client: WatchedClient,
  idle_in_transaction_session_timeout: MINUTE_MS,
};

/** drizzle never gives back a connection on which `begin` failed, so outages would drain the pool. */
export function drizzleOn(pool: pg.Pool): Db {
  const db: Db = drizzle(pool, DRIZZLE_OPTIONS);
  const handles = new WeakMap<pg.PoolClient, Db>();
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    if (!handles.has(client)) handles.set(client, drizzle(client, DRIZZLE_OPTIONS));
    return handles
      .get(client)!
      .transaction(work, config)
      .finally(() => client.release());
  };
  return db;
}
