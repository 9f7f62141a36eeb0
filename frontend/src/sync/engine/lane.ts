// A piece of background work that never overlaps itself, and says when it should next run.
import type { Clock } from "../device";
import { logFault } from "../outcome";

/** Milliseconds until the next run, a request to back off, or null to wait until it is woken. */
export type Pause = number | "back_off" | null;

const FIRST_BACKOFF_MS = 2_000;
const LONGEST_BACKOFF_MS = 30_000;

export class Lane {
  private timer: { ms: number; cancel(): void } | null = null;
  private current: Promise<void> | null = null;
  private next: Promise<void> | null = null;
  private setbacks = 0;
  private stopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly work: () => Promise<Pause>,
  ) {}

  /** Asking again does not restart the wait, so steady tapping can't starve the lane. */
  within(ms: number): void {
    if (this.stopped || (this.timer && this.timer.ms <= ms)) return;
    this.cancelTimer();
    this.timer = { ms, cancel: this.clock.after(ms, () => void this.run()) };
  }

  /** Resolves when a run that began after this call has ended. It never rejects. */
  run(): Promise<void> {
    this.cancelTimer();
    if (this.stopped) return Promise.resolve();
    if (!this.current) return (this.current = this.runOnce());
    return (this.next ??= this.current.then(() => {
      this.next = null;
      return this.run();
    }));
  }

  stop(): void {
    this.stopped = true;
    this.cancelTimer();
  }

  private async runOnce(): Promise<void> {
    const pause = await this.work().catch((error): Pause => {
      if (!this.stopped) logFault(error);
      return "back_off";
    });
    this.current = null;
    if (pause === "back_off") {
      this.within(Math.min(FIRST_BACKOFF_MS * 2 ** this.setbacks++, LONGEST_BACKOFF_MS));
      return;
    }
    this.setbacks = 0;
    if (pause !== null) this.within(pause);
  }

  private cancelTimer(): void {
    this.timer?.cancel();
    this.timer = null;
  }
}
