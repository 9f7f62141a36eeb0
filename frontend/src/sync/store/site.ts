// The phone's copy of one facility, just as the server last gave it. Unsent work is never in here.
import type {
  Change,
  Changes,
  FmsStatus,
  Template,
  WalkDetail,
  WalkSummary,
} from "@walkthrough/core";
import type { UnitList } from "../../api/api";
import type { Database, Write } from "../../db/database";
import { readDocument, Shelf, shelfStatements, Slots, type Edit } from "../../db/shelf";

type Kind = Change["kind"];
type RecordOf<Which extends Kind> = Extract<Change, { kind: Which }>["record"];
type Records = { [Which in Kind]: Shelf<RecordOf<Which>> };

const KINDS: Kind[] = ["task", "action", "finding", "note", "photo", "walk"];

interface Contents {
  /** One document, in number order: 12,000 rows would take far longer to load. */
  units: UnitList;
  fmsStatus: FmsStatus;
  /** Where the change feed has got to, and when this copy of it began. */
  feed: { cursor: string; copiedAt: string };
}

/** How many whole walks are kept for reading offline. */
const ARCHIVE_SIZE = 40;

export class Site {
  private constructor(
    private readonly db: Database,
    readonly id: string,
    readonly slots: Slots<Contents>,
    readonly templates: Shelf<Template>,
    readonly records: Records,
    /** The walks whose details are on disk, the longest kept first. */
    readonly archived: Shelf<WalkSummary>,
  ) {}

  static async load(db: Database, id: string): Promise<Site> {
    const records = KINDS.map(async (kind) => [kind, await Shelf.load(db, `${kind}/${id}`)]);
    return new Site(
      db,
      id,
      await Slots.load(db, `site/${id}`),
      await Shelf.load(db, `template/${id}`),
      Object.fromEntries(await Promise.all(records)),
      await Shelf.load(db, `archived/${id}`),
    );
  }

  takeChanges({ items, reset }: Pick<Changes, "items" | "reset">): Write[] {
    return KINDS.map((kind) => {
      const shelf: Shelf<unknown> = this.records[kind];
      const mine = items.filter((item) => item.kind === kind);
      const edits = mine.map(({ record }) => [record.id, record] as const);
      return reset ? shelf.replace(edits) : shelf.edit(edits);
    });
  }

  /** A list that was on its way during a save must not bring the older version back. */
  takeTemplates(templates: readonly Template[]): Write {
    const newer = templates.filter(
      ({ id, version }) => version >= (this.templates.byId.get(id)?.version ?? 0),
    );
    return this.templates.edit(newer.map((template) => [template.id, template]));
  }

  /** The server's whole list, which a restore can take back. What was saved since `before` stands. */
  replaceTemplates(templates: readonly Template[], before: ReadonlyMap<string, Template>): Write {
    const savedSince = this.templates.all().filter((one) => one !== before.get(one.id));
    return this.templates.replace([...templates, ...savedSince].map((one) => [one.id, one]));
  }

  readArchived(walkId: string): Promise<WalkDetail | undefined> {
    return readDocument(this.db, `detail/${this.id}`, walkId);
  }

  archive(detail: WalkDetail, summary: WalkSummary): Write[] {
    const others = [...this.archived.byId.keys()].filter((id) => id !== detail.id);
    const dropped = others.slice(0, 1 - ARCHIVE_SIZE).map((id) => [id, undefined] as const);
    return [
      this.archived.edit([...dropped, [detail.id, summary]]),
      this.editDetails([...dropped, [detail.id, detail]]),
    ];
  }

  clearArchive(): Write[] {
    const edits = [...this.archived.byId.keys()].map((id) => [id, undefined] as const);
    return [this.archived.edit(edits), this.editDetails(edits)];
  }

  clear(): Write[] {
    return [
      this.slots.clear(),
      this.templates.replace([]),
      ...this.takeChanges({ items: [], reset: true }),
      ...this.clearArchive(),
    ];
  }

  private editDetails(edits: Edit<WalkDetail>[]): Write {
    return { statements: shelfStatements(`detail/${this.id}`, edits), apply: () => undefined };
  }
}
