// Draws reports off the API's thread. A thread starts on demand, ends when idle, and is replaced
// if it crashes, runs out of memory or takes too long; only that one report fails.
import { MessageChannel } from "node:worker_threads";
import { Piscina } from "piscina";
import type { Jpegs, Outline } from "../outline/types";
import type { Order } from "./worker";

const ENTRY = import.meta.url.endsWith(".ts") ? "source-worker.mjs" : "report-worker.js";
const TIME_LIMIT_MS = 300_000;

export const threads = new Piscina<Order, Uint8Array>({
  filename: new URL(ENTRY, import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 600_000,
  execArgv: [],
  resourceLimits: { maxOldGenerationSizeMb: 1024 },
});

export async function drawInThread(outline: Outline, jpegs: Promise<Jpegs>): Promise<Buffer> {
  const { port1: outlet, port2: port } = new MessageChannel();
  const options = { transferList: [port], signal: AbortSignal.timeout(TIME_LIMIT_MS) };
  const [pdf] = await Promise.all([
    threads.run({ outline, port }, options),
    jpegs.then((ready) => outlet.postMessage(ready)),
  ]).finally(() => outlet.close());
  return Buffer.from(pdf.buffer, pdf.byteOffset, pdf.byteLength);
}
