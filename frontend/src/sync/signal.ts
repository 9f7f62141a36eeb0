// Tells whoever is listening that something has happened.

export class Signal<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  /** Returns a function that stops listening. */
  readonly subscribe = (listener: (event: Event) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}
