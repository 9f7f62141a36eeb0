// A list that the server gives a page at a time.
import type { Page } from "@walkthrough/core";
import { useCallback, useEffect, useRef, useState } from "react";
import type { Api } from "@/api/api";
import { logFault } from "@/sync/outcome";
import { useEngine, useView } from "./session";

export interface Paged<Item> {
  items: Item[];
  /** `offline`: the server could not be asked, and `items` is what the phone has. */
  status: "loading" | "ready" | "offline";
  hasMore: boolean;
  loadMore(): void;
  reload(): Promise<void>;
}

type Fetcher<Item> = (api: Api, cursor: string | null) => Promise<Page<Item>>;

interface Loaded<Item, Version> extends Page<Item> {
  by: Fetcher<Item>;
  version: Version | undefined;
  failed: boolean;
}

const NONE: never[] = [];

/** Changes when the server stops answering or starts again: the moment to ask it once more. */
export function useIsCutOff(): boolean {
  const { link } = useEngine();
  return useView(() => link.state === "offline");
}

/** Starts afresh when `fetchPage` changes. A new `version` reloads it, keeping what is shown. */
export function usePages<Item, Version>(
  fetchPage: Fetcher<Item>,
  version?: Version,
): Paged<Item> & { loadedFor: Version | undefined } {
  const { link } = useEngine();
  const isCutOff = useIsCutOff();
  const [last, setLoaded] = useState<Loaded<Item, Version>>();
  const latest = useRef<{ cursor: string | null } | null>(null);

  const load = useCallback(
    async (cursor: string | null) => {
      if (cursor && latest.current?.cursor === cursor) return;
      const request = (latest.current = { cursor });
      const page = await link.call((api) => fetchPage(api, cursor)).catch(logFault);
      if (latest.current !== request) return;
      latest.current = null;
      setLoaded((before) => {
        const kept = before?.by === fetchPage ? before : { items: [], nextCursor: null };
        if (!page) return { ...kept, by: fetchPage, version, failed: true };
        const items = cursor ? [...kept.items, ...page.items] : page.items;
        return { ...page, items, by: fetchPage, version, failed: false };
      });
    },
    [link, fetchPage, version],
  );

  const reload = useCallback(() => load(null), [load]);
  useEffect(() => void reload(), [reload, isCutOff]);

  const loaded = last?.by === fetchPage ? last : undefined;
  const cursor = loaded?.nextCursor ?? null;
  return {
    items: loaded?.items ?? NONE,
    status: !loaded ? "loading" : loaded.failed ? "offline" : "ready",
    hasMore: cursor !== null,
    loadMore: useCallback(() => void (cursor && load(cursor)), [cursor, load]),
    reload,
    loadedFor: loaded?.version,
  };
}
