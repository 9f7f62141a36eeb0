// Memory for rows that never change, so that nothing ever has to be told to forget one.
import { LRUCache } from "lru-cache";
import type { Platform } from "./platform";

/** Each platform gets its own, since a process may hold more than one database. */
export function defineCache<Value extends object | string>(max: number) {
  const caches = new WeakMap<Platform, LRUCache<string, Value>>();
  return (platform: Platform) => {
    if (!caches.has(platform)) caches.set(platform, new LRUCache({ max }));
    return caches.get(platform)!;
  };
}
