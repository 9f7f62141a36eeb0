// Queries on the path of every upload. Building one's text costs more than running it, so each
// connection does that once.
import type { Db } from "./database";

/** PostgreSQL would keep a named query's plan, and one made for a small table is ruinous later. */
const UNNAMED = "";

/** Write the values as `sql.placeholder`s, and give them to `execute`. */
export function defineQuery<Query>(build: (db: Db) => { prepare(name: string): Query }) {
  const bySession = new WeakMap<object, Query>();
  return (db: Db): Query => {
    const { session } = db._;
    if (!bySession.has(session)) bySession.set(session, build(db).prepare(UNNAMED));
    return bySession.get(session)!;
  };
}
