// Every command that the phone holds, in the order that the server gets them. The queue is also
// the record: a tap is one row here, and screens show what the rows add up to.
import { orderingKey, type Command, type CommandType } from "@walkthrough/core";
import type { Database, Statement, Write } from "../../db/database";

export interface Entry {
  readonly seq: number;
  readonly command: Command;
  readonly key: string;
  readonly facilityId: string;
  /** `applied`: the server has it. `settled`: and what we have since downloaded includes it. */
  readonly status: "queued" | "rejected" | "applied" | "settled";
  /** Why it was rejected. */
  readonly reason: string | null;
}

export const isQueued = ({ status }: Entry) => status === "queued";
export const isRejected = ({ status }: Entry) => status === "rejected";
export const isUnsent = (entry: Entry) => isQueued(entry) || isRejected(entry);

/** Still to be laid over what was downloaded. */
export const isOutstanding = ({ status }: Entry) => status === "queued" || status === "applied";

type TopicOf<Type> = Type extends `${infer Topic}.${string}` ? Topic : never;
type Topic = TopicOf<CommandType>;

const topicOf = ({ command }: Entry) => command.type.slice(0, command.type.indexOf("."));

const NONE: readonly Entry[] = [];

/** Entries by name. A list keeps its identity until it changes, so a view can tell at a glance. */
class Index {
  lists = new Map<string, readonly Entry[]>();

  constructor(private readonly nameOf: (entry: Entry) => string) {}

  append(entry: Entry): void {
    const name = this.nameOf(entry);
    this.lists.set(name, (this.lists.get(name) ?? NONE).concat(entry));
  }

  rebuild(entries: readonly Entry[]): void {
    const lists = new Map<string, Entry[]>();
    for (const entry of entries) {
      const name = this.nameOf(entry);
      if (!lists.get(name)?.push(entry)) lists.set(name, [entry]);
    }
    const before = this.lists;
    this.lists = new Map(lists);
    for (const [name, list] of lists) {
      const old = before.get(name);
      if (old?.length === list.length && old.every((entry, index) => entry === list[index])) {
        this.lists.set(name, old);
      }
    }
  }
}

const COLUMNS = "seq, id, type, key, facility_id, at, data, status, reason";

function putRows(entries: readonly Entry[]): Statement {
  const rows = entries.map(({ seq, command, key, facilityId, status, reason }) => {
    const { id, type, at, data } = command;
    return [seq, id, type, key, facilityId, at, data, status, reason];
  });
  const values = COLUMNS.split(",").map((_, index) => `value ->> ${index}`);
  const sql = `INSERT OR REPLACE INTO commands (${COLUMNS}) SELECT ${values} FROM json_each(?)`;
  return [sql, JSON.stringify(rows)];
}

type Row = Omit<Entry, "command"> & Record<keyof Command, string>;

export class Queue {
  all = NONE;
  private readonly byKey = new Index((entry) => entry.key);
  private readonly byTopic = new Index(topicOf);
  private lastSeq: number;

  private constructor(entries: Entry[]) {
    this.lastSeq = entries.at(-1)?.seq ?? 0;
    this.reset(entries);
  }

  static async load(db: Database): Promise<Queue> {
    const columns = COLUMNS.replace("facility_id", "facility_id AS facilityId");
    const rows = await db.read<Row>(`SELECT ${columns} FROM commands ORDER BY seq`);
    return new Queue(
      rows.map(({ id, type, at, data, ...rest }) => ({
        ...rest,
        command: { id, type, at, data: JSON.parse(data) } as Command,
      })),
    );
  }

  /** A walk's entries, or a task's, or a unit's. */
  withKey(key: string): readonly Entry[] {
    return this.byKey.lists.get(key) ?? NONE;
  }

  keys(): string[] {
    return [...this.byKey.lists.keys()];
  }

  /** Entries whose type begins with this word. */
  about(topic: Topic): readonly Entry[] {
    return this.byTopic.lists.get(topic) ?? NONE;
  }

  /** An entry that will stand behind all the others, once it is written. */
  entryFor(command: Command, facilityId: string, status: Entry["status"] = "queued"): Entry {
    const key = orderingKey(command);
    return { seq: ++this.lastSeq, command, key, facilityId, status, reason: null };
  }

  /** What a tap costs, however long the walk has become. */
  append(command: Command, facilityId: string): Write {
    const entry = this.entryFor(command, facilityId);
    return {
      statements: [putRows([entry])],
      apply: () => {
        this.all = this.all.concat(entry);
        this.byKey.append(entry);
        this.byTopic.append(entry);
      },
    };
  }

  /** Each entry replaces any that has the same command id. */
  put(entries: readonly Entry[]): Write {
    return this.swap(entries, entries, putRows(entries));
  }

  remove(entries: readonly Entry[]): Write {
    const ids = JSON.stringify(entries.map(({ command }) => command.id));
    const sql = "DELETE FROM commands WHERE id IN (SELECT value FROM json_each(?))";
    return this.swap(entries, NONE, [sql, ids]);
  }

  private swap(out: readonly Entry[], added: readonly Entry[], statement: Statement): Write {
    const ids = new Set(out.map(({ command }) => command.id));
    return {
      statements: ids.size > 0 ? [statement] : [],
      apply: () => {
        if (ids.size === 0) return;
        const kept = this.all.filter(({ command }) => !ids.has(command.id));
        this.reset(kept.concat(added).sort((a, b) => a.seq - b.seq));
      },
    };
  }

  private reset(entries: readonly Entry[]): void {
    this.all = entries;
    this.byKey.rebuild(entries);
    this.byTopic.rebuild(entries);
  }
}
