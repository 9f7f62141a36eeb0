// The two ways in which a call to an FMS ends badly. Both messages are fit to show and to log.

/** The FMS understood, and said no. Asking again would not help. */
export class FmsRefusal extends Error {}

const OUTAGES = {
  unreachable: "The FMS could not be reached",
  slow: "The FMS took too long to answer",
  down: "The FMS is down",
  throttled: "The FMS is limiting our requests",
  logon: "The FMS refused our logon",
  garbled: "The FMS sent a reply that could not be read",
  empty: "The FMS listed no units",
};

/** No usable answer came. A write may or may not have happened. */
export class FmsOutage extends Error {
  readonly retryAfterSeconds: number;
  /** The request may have reached the FMS, which may still be working on it. */
  readonly unanswered: boolean;

  constructor(
    readonly kind: keyof typeof OUTAGES,
    detail?: string,
    { retryAfterSeconds = 0, unanswered = false } = {},
  ) {
    super(detail ? `${OUTAGES[kind]} (${detail})` : OUTAGES[kind]);
    this.retryAfterSeconds = retryAfterSeconds;
    this.unanswered = unanswered;
  }
}

export const isFmsError = (error: unknown) =>
  error instanceof FmsOutage || error instanceof FmsRefusal;

/** For reads of a single record, where a refusal leaves the rest of the list good. */
export function nullIfRefused(error: unknown): null {
  if (error instanceof FmsRefusal) return null;
  throw error;
}
