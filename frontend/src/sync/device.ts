// What the store is handed of the phone, so that the same code runs under Node.

export interface Clock {
  /** The wall clock, which a person can set to anything. No delay is measured on it. */
  now(): Date;
  /** Returns a function that cancels the call. */
  after(ms: number, run: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => new Date(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** A time that is as far in the future counts too, since the clock may have been set back. */
export const isOlderThan = (clock: Clock, at: string, ms: number): boolean =>
  Math.abs(clock.now().getTime() - Date.parse(at)) > ms;

/** Photos are known by file name alone, because an iOS update moves their folder. */
interface PhotoFiles {
  save(id: string, sourceUri: string): Promise<string>;
  exists(name: string): Promise<boolean>;
  remove(name: string): Promise<void>;
  uploadPart(name: string): Promise<Blob>;
  freeBytes(): Promise<number | null>;
  wipe(): Promise<void>;
}

export interface Device {
  clock: Clock;
  files: PhotoFiles;
  newId(): string;
}
