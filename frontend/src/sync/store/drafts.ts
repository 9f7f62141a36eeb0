// Half-typed text, the place in a walk, and preferences. Unlike a record, a draft shows at once
// and reaches the disk just after, so that typing never waits.
import type { Database, Write } from "../../db/database";
import { applyEdits, readShelf, shelfStatements, type Edit } from "../../db/shelf";

const SHELF = "drafts";

export class Drafts {
  private readonly unsaved = new Set<string>();

  private constructor(private readonly values: Map<string, unknown>) {}

  static async load(db: Database): Promise<Drafts> {
    return new Drafts(await readShelf(db, SHELF));
  }

  get(key: string): unknown {
    return this.values.get(key);
  }

  /** In memory only, until `flush` is committed. Undefined clears the draft. */
  set(key: string, value: unknown): void {
    applyEdits(this.values, [[key, value]]);
    this.unsaved.add(key);
  }

  flush(): Write {
    const edits = [...this.unsaved].map((key) => [key, this.values.get(key)] as const);
    return {
      statements: shelfStatements(SHELF, edits),
      apply: () => {
        for (const [key, value] of edits) {
          if (this.values.get(key) === value) this.unsaved.delete(key);
        }
      },
    };
  }

  /** For drafts that must change together with a record, or not at all. */
  edit(edits: readonly Edit<unknown>[]): Write {
    return {
      statements: shelfStatements(SHELF, edits),
      apply: () => void applyEdits(this.values, edits),
    };
  }

  clearStartingWith(prefix: string): Write {
    const keys = [...this.values.keys()].filter((key) => key.startsWith(prefix));
    return this.edit(keys.map((key) => [key, undefined]));
  }
}
