// Every simulated site and connection, kept in one file so that a demo restart loses nothing.
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { isDeepStrictEqual } from "node:util";
import { backlogOn, NO_FAULTS, type Backlog, type Faults } from "./faults";
import { generateSite } from "./generate";
import { dayAt, type Site, type SiteSpec } from "./site";

export interface Connection {
  id: string;
  system: SiteSpec["system"];
  faults: Faults;
  calls: number;
  sites: Site[];
}

export interface World {
  connections: Connection[];
  sites: Site[];
  backlog: Backlog;
  now(): Date;
  today(site: Site): number;
  /** Call after changing a site. */
  save(site: Site): void;
  /** Writes what has yet to be written. */
  close(): void;
}

/** The file is written whole, so a burst of changes must share one write or it stalls the demo. */
const WRITE_DELAY_MS = 1_000;

export function openWorld(specs: SiteSpec[], now: () => Date, dataDir?: string): World {
  const file = dataDir && join(dataDir, "fms.json");
  const kept: Site[] = file && existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : [];
  const sites = specs.map(
    (spec) => kept.find((site) => isDeepStrictEqual(site.spec, spec)) ?? generateSite(spec, now()),
  );

  let due: NodeJS.Timeout | undefined;
  function persist() {
    clearTimeout(due);
    due = undefined;
    if (!file) return;
    writeFileSync(`${file}.new`, JSON.stringify(sites));
    renameSync(`${file}.new`, file);
  }
  function persistLater() {
    try {
      persist();
    } catch (error) {
      // Thrown from a timer, a full disk would end the demo's server too.
      console.warn(`The simulators' sites were not saved. ${error}`);
    }
  }
  if (dataDir) mkdirSync(dataDir, { recursive: true });
  persist();

  const systems = new Map(specs.map((spec) => [spec.connection, spec.system]));
  return {
    sites,
    connections: [...systems].map(([id, system]) => ({
      id,
      system,
      faults: { ...NO_FAULTS },
      calls: 0,
      sites: sites.filter((site) => site.spec.connection === id),
    })),
    backlog: backlogOn(now),
    now,
    today: (site) => dayAt(site.spec, now()),
    save(site) {
      site.changedAt = now().toISOString();
      due ??= setTimeout(persistLater, WRITE_DELAY_MS).unref();
    },
    close: () => due && persist(),
  };
}
