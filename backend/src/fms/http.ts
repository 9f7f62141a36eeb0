// The one place that calls an FMS: with a time-out, a limit on the reply, and no redirects.
import { FmsOutage } from "./errors";

export interface HttpRequest {
  method: "GET" | "POST" | "PUT";
  url: string;
  headers: Record<string, string>;
  body?: string;
}

export interface HttpReply {
  status: number;
  body: string;
}

export type Send = (request: HttpRequest) => Promise<HttpReply>;

/** The longest reply, an fmsA list of 12,000 units, is a few megabytes. */
const LIMITS = { callMs: 30_000, totalMs: 30 * 60_000, replyBytes: 64 * 2 ** 20 };

const NEVER_CONNECTED = new Set<unknown>([
  "ECONNREFUSED",
  "ENOTFOUND",
  "EAI_AGAIN",
  "UND_ERR_CONNECT_TIMEOUT",
]);

async function readBody(response: Response, limit: number) {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > limit) throw new FmsOutage("garbled", `over ${limit} bytes`);
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

function outageOf({ status, headers }: Response) {
  const retryAfterSeconds = Math.min(3_600, Math.ceil(Number(headers.get("retry-after"))) || 0);
  if (status === 429) return new FmsOutage("throttled", undefined, { retryAfterSeconds });
  if (status === 401) return new FmsOutage("logon");
  // Following it would hand the logon to another address.
  if (status >= 300 && status < 400) return new FmsOutage("garbled", "a redirect");
  // A 500 may hold a SOAP Fault, which is the adapter's to read.
  if (status <= 500) return undefined;
  // Any but 503 comes from a gateway that has stopped waiting.
  return new FmsOutage("down", `HTTP ${status}`, { retryAfterSeconds, unanswered: status !== 503 });
}

/** `totalMs` bounds all the calls together, so that a job ends before its queue gives it up. */
export function httpSender(limits: Partial<typeof LIMITS> = {}): Send {
  const { callMs, totalMs, replyBytes } = { ...LIMITS, ...limits };
  const deadline = Date.now() + totalMs;
  return async ({ url, ...request }) => {
    const timeLeft = Math.min(callMs, deadline - Date.now());
    if (timeLeft <= 0) throw new FmsOutage("slow");
    const signal = AbortSignal.timeout(timeLeft);
    try {
      const response = await fetch(url, { ...request, signal, redirect: "manual" });
      const body = await readBody(response, replyBytes);
      const outage = outageOf(response);
      if (outage) throw outage;
      return { status: response.status, body };
    } catch (error) {
      if (error instanceof FmsOutage) throw error;
      if (signal.aborted) throw new FmsOutage("slow", undefined, { unanswered: true });
      const code = (error as { cause?: { code?: string } }).cause?.code;
      throw new FmsOutage("unreachable", code, { unanswered: !NEVER_CONNECTED.has(code) });
    }
  };
}
