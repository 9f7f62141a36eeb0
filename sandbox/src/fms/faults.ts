// The switches that make a simulator misbehave, and the part of them that both protocols share.
import { setTimeout as sleep } from "node:timers/promises";
import type { FastifyReply } from "fastify";
import { z } from "zod";

export const faultsSchema = z.strictObject({
  mode: z.enum([
    "up",
    "down",
    "throttled",
    "html",
    "cut-short",
    "no-units",
    "refuse-logon",
    "redirect",
  ]),
  delayMs: z.coerce.number().int().min(0).max(600_000),
  /**
   * `fail` answers 500 and does nothing. The last three hang up: `drop-reply` has committed,
   * `commit-late` will in three minutes, and `drop-request` never will.
   */
  nextWrite: z.enum(["accept", "refuse", "fail", "drop-reply", "commit-late", "drop-request"]),
  /** Lose a row between pages, as when one is removed while they are read. */
  shiftPages: z.boolean(),
});
export type Faults = z.infer<typeof faultsSchema>;

export const NO_FAULTS: Faults = { mode: "up", delayMs: 0, nextWrite: "accept", shiftPages: false };

const LATE_MS = 3 * 60_000;

export const REFUSAL = "The ledger is locked for end-of-day closing";

export interface Answer {
  status: number;
  body: string;
}

/** How one protocol serves one request. */
export interface Exchange {
  contentType: string;
  isWrite: boolean;
  serve(): Answer;
  refusal(): Answer;
  failure(status: number, message: string): Answer;
}

/** Work that is put off, on the simulators' clock. */
export function backlogOn(now: () => Date) {
  const waiting: { due: number; work(): unknown }[] = [];
  return {
    add: (work: () => unknown) => void waiting.push({ due: +now() + LATE_MS, work }),
    /** Call before anything reads a site. */
    catchUp() {
      while (waiting[0] && waiting[0].due <= +now()) waiting.shift()?.work();
    },
  };
}
export type Backlog = ReturnType<typeof backlogOn>;

export async function answer(
  reply: FastifyReply,
  faults: Faults,
  backlog: Backlog,
  exchange: Exchange,
) {
  backlog.catchUp();
  const send = ({ status, body }: Answer) => {
    const sent = faults.mode === "cut-short" ? body.slice(0, body.length * 0.8) : body;
    return reply.code(status).type(exchange.contentType).send(sent);
  };
  if (faults.delayMs > 0) await sleep(faults.delayMs, undefined, { ref: false });

  switch (faults.mode) {
    case "down":
      return send(exchange.failure(503, "Service unavailable"));
    case "throttled":
      reply.header("retry-after", "30");
      return send(exchange.failure(429, "Too many requests"));
    case "html":
      return reply.type("text/html").send("<html><body><h1>Back soon</h1></body></html>");
    case "redirect":
      return reply.redirect("/maintenance", 307);
  }

  if (!exchange.isWrite || faults.mode === "refuse-logon") return send(exchange.serve());
  const { nextWrite } = faults;
  faults.nextWrite = "accept";
  if (nextWrite === "refuse") return send(exchange.refusal());
  if (nextWrite === "fail") return send(exchange.failure(500, "Internal error"));
  if (nextWrite === "accept") return send(exchange.serve());
  if (nextWrite === "drop-reply") exchange.serve();
  if (nextWrite === "commit-late") backlog.add(() => exchange.serve());
  reply.hijack().raw.destroy();
  return reply;
}
