// The provider's storage: a map, kept in a file so that sign-ins survive a restart of the demo.
import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import type { Adapter, AdapterPayload } from "oidc-provider";

type Entries = Record<string, AdapterPayload>;

export function openStore(file?: string) {
  const saved: Entries = file && existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : {};
  const isLive = ([, { exp = Infinity }]: [string, AdapterPayload]) => exp * 1000 > Date.now();
  const entries = new Map(Object.entries(saved).filter(isLive));

  function save() {
    if (!file) return;
    writeFileSync(`${file}.new`, JSON.stringify(Object.fromEntries(entries)));
    renameSync(`${file}.new`, file);
  }

  function forget(matches: (payload: AdapterPayload) => boolean) {
    for (const [key, payload] of entries) if (matches(payload)) entries.delete(key);
    save();
  }

  const adapter = (model: string): Adapter => ({
    async upsert(id, payload) {
      // Remembering nobody means that the form always appears.
      if (model === "Session") return;
      entries.set(`${model}:${id}`, payload);
      save();
    },
    find: async (id) => entries.get(`${model}:${id}`),
    findByUid: async () => undefined,
    findByUserCode: async () => undefined,
    async consume(id) {
      const payload = entries.get(`${model}:${id}`);
      if (payload) payload.consumed = Math.floor(Date.now() / 1000);
      save();
    },
    destroy: async (id) => forget((payload) => payload === entries.get(`${model}:${id}`)),
    revokeByGrantId: async (grantId) => forget((payload) => payload.grantId === grantId),
  });

  return { adapter, forget };
}
