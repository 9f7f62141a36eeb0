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
  /** `fail` answers 500 and does nothing; `drop-reply` commits, then hangs up. */
  nextWrite: z.enum(["accept", "refuse", "fail", "drop-reply"]),
  /** Lose a row between pages, as when one is removed while they are read. */
  shiftPages: z.boolean(),
});
export type Faults = z.infer<typeof faultsSchema>;

export const NO_FAULTS: Faults = { mode: "up", delayMs: 0, nextWrite: "accept", shiftPages: false };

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

export async function answer(reply: FastifyReply, faults: Faults, exchange: Exchange) {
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
  const served = exchange.serve();
  if (nextWrite === "accept") return send(served);
  reply.hijack().raw.destroy();
  return reply;
}
