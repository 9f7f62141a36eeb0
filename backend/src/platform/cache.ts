// Memory for rows that never change, so that nothing ever has to be told to forget one.
import QuickLRU from "quick-lru";
import type { Platform } from "./platform";

/** Each platform gets its own, since a process may hold more than one database. */
export function defineCache<Value>(maxSize: number) {
  const caches = new WeakMap<Platform, QuickLRU<string, Value>>();
  return (platform: Platform) => {
    if (!caches.has(platform)) caches.set(platform, new QuickLRU({ maxSize }));
    return caches.get(platform)!;
  };
}
