// A clock that moves only when a test moves it.
import type { Clock } from "../device";

/** Lets everything run that waits on nothing but promises. */
export const idle = () => new Promise<void>((resolve) => setImmediate(resolve));

export class ManualClock implements Clock {
  private elapsed = 0;
  private readonly timers = new Set<{ due: number; run: () => void }>();

  constructor(private origin = Date.now()) {}

  now = () => new Date(this.origin + this.elapsed);

  after(ms: number, run: () => void) {
    const timer = { due: this.elapsed + ms, run };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** What a person does in the phone's settings: the time changes, and no timer notices. */
  shift(ms: number): void {
    this.origin += ms;
  }

  cancelAll(): void {
    this.timers.clear();
  }

  async advance(ms: number): Promise<void> {
    const end = this.elapsed + ms;
    for (;;) {
      await idle();
      const [next] = [...this.timers].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due);
      if (!next) break;
      this.timers.delete(next);
      this.elapsed = next.due;
      next.run();
    }
    this.elapsed = end;
  }
}
