// The entry of the thread that draws reports. The package bundles it as report-worker.js.
import { once } from "node:events";
import type { MessagePort } from "node:worker_threads";
import type { Jpegs, Outline } from "../outline/types";
import { drawReport } from "./document";

export interface Order {
  outline: Outline;
  /** The photos follow on this, once they have been shrunk. */
  port: MessagePort;
}

/** @public Called by piscina. */
export default ({ outline, port }: Order) =>
  drawReport(
    outline,
    once(port, "message").then(([jpegs]) => jpegs as Jpegs),
  );
