// The log: JSON lines that hold no token, no request body and none of a query's values.
import { DrizzleQueryError } from "drizzle-orm";
import { destination, pino, type DestinationStream, type Logger } from "pino";

interface LoggedError {
  type: string;
  message: string;
  code?: unknown;
  at?: string[];
  cause?: LoggedError;
}

/** PostgreSQL quotes the value at fault in the messages of this class. */
const DATA_EXCEPTION = /^22...$/;

/** Copies chosen fields only. Libraries hang rows, parameters and whole replies on their errors. */
export function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: "Not an Error" };
  const { code } = error as { code?: unknown };
  let message = error.message;
  if (error instanceof DrizzleQueryError) message = `Failed query: ${error.query.slice(0, 200)}`;
  if (DATA_EXCEPTION.test(String(code))) message = "A value does not fit its column";

  const frames = error.stack?.replace(error.message, "").split("\n").slice(1, 9);
  return {
    type: error.constructor.name,
    message,
    code,
    at: frames?.map((frame) => frame.trim()),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

/** On a full disk this drops lines. pino's default would throw, and then never let the process end. */
const standardOutput = () =>
  destination({ sync: true, maxLength: 2 ** 24 }).on("error", () => undefined);

export function createLog(level: string, output: DestinationStream = standardOutput()): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    output,
  );
}
