// Draws reports off the API's thread. A thread starts on demand, ends when idle, and is replaced
// if it crashes, runs out of memory or takes too long; only that one report fails.
import { Piscina } from "piscina";
import type { Outline } from "../outline/types";

const ENTRY = import.meta.url.endsWith(".ts") ? "source-worker.mjs" : "report-worker.js";
const TIME_LIMIT_MS = 300_000;

export const threads = new Piscina<Outline, Uint8Array>({
  filename: new URL(ENTRY, import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 600_000,
  execArgv: [],
  resourceLimits: { maxOldGenerationSizeMb: 1024 },
});

export async function drawInThread(outline: Outline): Promise<Buffer> {
  const pdf = await threads.run(outline, { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
  return Buffer.from(pdf.buffer, pdf.byteOffset, pdf.byteLength);
}
