// Loaded into a server before its own code: prints each connection, name look-up and child process.
// It listens beneath Node's modules, so no library can go round it except with native code.
import { createHook } from "node:async_hooks";
import { writeSync } from "node:fs";

const OUTGOING = /CONNECTWRAP|GETADDRINFO|GETNAMEINFO|QUERYWRAP|UDPSENDWRAP|PROCESSWRAP/;

createHook({
  init(
    _id,
    kind,
    _trigger,
    { hostname, address, port }: { hostname?: string; port?: number; address?: string },
  ) {
    if (OUTGOING.test(kind)) writeSync(2, `Contact: ${kind} ${hostname ?? `${address}:${port}`}\n`);
  },
}).enable();
