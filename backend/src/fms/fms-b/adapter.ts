// fmsB, the REST system, with overlock writes and tasks.
import type { z } from "zod";
import { FmsOutage, FmsRefusal } from "../errors";
import type { Send } from "../http";
import { markedId, withMarker } from "../marker";
import type { Fms } from "../port";
import { tenantOf } from "../rental-ref";
import { readRows, ref } from "../values";
import { noteBody, notesPath, noteText, overlockWrite, taskBody, taskRow } from "./assumed";
import { required, restClient, type RestConnection } from "./rest";
import { readUnit, readUnits } from "./units";

/** A phone sends the reference, and it must not be able to steer the path. */
function notesOf(rentalRef: string) {
  const { data: tenant } = ref.safeParse(tenantOf(rentalRef));
  if (!tenant) throw new FmsRefusal("The FMS has no such rental");
  return notesPath(tenant);
}

export function fmsB(connection: RestConnection, facility: string, send: Send): Fms {
  const client = restClient(connection, facility, send);

  /** These lists decide whether to write again, so a row lost between pages would mean a double. */
  async function wholeList<T>(name: string, path: string, schema: z.ZodType<T>) {
    const { rows, whole } = await client.list(name, path);
    if (!whole) throw new FmsOutage("garbled", `the ${name} changed while they were read`);
    return readRows(name, rows, schema, []);
  }

  return {
    check: async () => void (await client.call("GET", "/units?per_page=1")),
    readUnits: (knownRefs) => readUnits(client, knownRefs),
    readUnit: (unitRef) => readUnit(client, unitRef),

    async logContact({ id, rentalRef, text }) {
      await client.call("POST", notesOf(rentalRef), noteBody(withMarker(text, id)));
    },

    async hasContact({ id, rentalRef }) {
      const notes = await wholeList("notes", notesOf(rentalRef), noteText);
      return notes.some((note) => markedId(note) === id);
    },

    async setOverlock(unitRef, overlocked) {
      await client.call(...overlockWrite(unitRef, overlocked));
    },

    tasks: {
      list: () => wholeList("tasks", "/tasks", taskRow),
      async create(ourId, task) {
        const reply = await client.call("POST", "/tasks", taskBody(ourId, task));
        return required("task", taskRow, reply.task);
      },
      complete: async (taskRef) =>
        void (await client.call("PUT", `/tasks/${taskRef}/complete`, {})),
    },
  };
}
