// Named collections of JSON documents, kept in SQLite and mirrored in memory for screens to read.
import { dequal } from "dequal";
import type { Database, Statement, Write } from "./database";

/** An undefined document removes the one with that id. */
export type Edit<Document> = readonly [id: string, document: Document | undefined];

const PUT = "INSERT OR REPLACE INTO documents (shelf, id, body)";

export function shelfStatements(shelf: string, edits: readonly Edit<unknown>[]): Statement[] {
  const removed = edits.filter(([, document]) => document === undefined).map(([id]) => id);
  const kept = edits.filter(([, document]) => document !== undefined);
  const statements: Statement[] = [];
  if (removed.length > 0) {
    const sql = "DELETE FROM documents WHERE shelf = ? AND id IN (SELECT value FROM json_each(?))";
    statements.push([sql, shelf, JSON.stringify(removed)]);
  }
  // One statement for any number of rows is a hundred times as fast as one each. A lone document
  // may be 12,000 units, though, which SQLite need not parse.
  const [first] = kept;
  if (kept.length > 1) {
    const sql = `${PUT} SELECT ?, value ->> 0, value -> 1 FROM json_each(?)`;
    statements.push([sql, shelf, JSON.stringify(kept)]);
  } else if (first) {
    statements.push([`${PUT} VALUES (?, ?, ?)`, shelf, first[0], JSON.stringify(first[1])]);
  }
  return statements;
}

export function applyEdits<Document>(
  documents: Map<string, Document>,
  edits: readonly Edit<Document>[],
): Map<string, Document> {
  for (const [id, document] of edits) {
    if (document === undefined) documents.delete(id);
    else documents.set(id, document);
  }
  return documents;
}

export async function readShelf<Document>(db: Database, shelf: string) {
  const sql = "SELECT id, body FROM documents WHERE shelf = ? ORDER BY rowid";
  const rows = await db.read<{ id: string; body: string }>(sql, shelf);
  return new Map(rows.map(({ id, body }) => [id, JSON.parse(body) as Document]));
}

/** For a document too large to keep in memory. */
export async function readDocument<Document>(db: Database, shelf: string, id: string) {
  const sql = "SELECT body FROM documents WHERE shelf = ? AND id = ?";
  const [row] = await db.read<{ body: string }>(sql, shelf, id);
  return row && (JSON.parse(row.body) as Document);
}

export class Shelf<Document> {
  private constructor(
    private readonly name: string,
    /** A new map after each change, so its identity says whether anything changed. */
    public byId: ReadonlyMap<string, Document>,
  ) {}

  static async load<Document>(db: Database, name: string): Promise<Shelf<Document>> {
    return new Shelf(name, await readShelf<Document>(db, name));
  }

  all(): Document[] {
    return [...this.byId.values()];
  }

  /** The last edit of an id counts, and one that changes nothing writes nothing. */
  edit(edits: readonly Edit<Document>[]): Write {
    const real = [...new Map(edits)].filter(([id, next]) => !dequal(next, this.byId.get(id)));
    return {
      statements: shelfStatements(this.name, real),
      apply: () => {
        if (real.length > 0) this.byId = applyEdits(new Map(this.byId), real);
      },
    };
  }

  remove(ids: Iterable<string>): Write {
    return this.edit([...ids].map((id) => [id, undefined]));
  }

  replace(edits: readonly Edit<Document>[]): Write {
    return this.edit([...[...this.byId.keys()].map((id) => [id, undefined] as const), ...edits]);
  }
}

/** A shelf whose few documents each have a name and a type of their own. */
export class Slots<Contents> {
  private constructor(private readonly shelf: Shelf<unknown>) {}

  static async load<Contents>(db: Database, name: string): Promise<Slots<Contents>> {
    return new Slots<Contents>(await Shelf.load(db, name));
  }

  get<Name extends keyof Contents & string>(name: Name) {
    return this.shelf.byId.get(name) as Contents[Name] | undefined;
  }

  set(contents: Partial<Contents>): Write {
    return this.shelf.edit(Object.entries(contents));
  }

  clear(): Write {
    return this.shelf.replace([]);
  }
}
