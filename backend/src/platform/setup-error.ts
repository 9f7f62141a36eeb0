// A fault that the operator can fix. The command line prints its message alone, with no stack.

export class SetupError extends Error {}

/** Libraries wrap "connection refused" in layers such as "fetch failed". This digs it out. */
export function rootCause(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof AggregateError) return rootCause(error.errors[0]);
  if (error.cause instanceof Error) return rootCause(error.cause);
  // OpenSSL's own message is mostly addresses and source lines.
  if ("library" in error && "reason" in error) return `TLS failed: ${error.reason}`;
  const status = error.cause instanceof Response ? ` (${error.cause.status})` : "";
  return error.message.split("\n")[0] + status;
}
