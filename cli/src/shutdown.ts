// Ends a running command cleanly on Ctrl-C or a service manager's signal.

const GIVE_UP_AFTER_MS = 25_000;

export function closeOnSignal(close: () => Promise<unknown>) {
  let closing = false;
  function stop() {
    // Under npm, one Ctrl-C arrives twice: from the terminal, and passed on by npm.
    if (closing) return;
    closing = true;
    setTimeout(() => process.exit(1), GIVE_UP_AFTER_MS).unref();
    void close().then(() => process.exit(0));
  }
  process.on("SIGINT", stop).on("SIGTERM", stop);
}
