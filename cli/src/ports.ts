// Taking a port before anything else is touched, so that a port in use changes nothing.
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { SetupError } from "@walkthrough/backend/platform/setup-error";

function whyNot({ code }: NodeJS.ErrnoException, host: string, port: number) {
  if (code === "EADDRINUSE") {
    return `Port ${port} on ${host} is in use. Stop what is using it, or choose another port.`;
  }
  if (code === "EACCES") return `This user may not listen on port ${port}. Choose one above 1023.`;
  return `Can't listen on ${host} (${code}). Give one of this machine's addresses, with no port.`;
}

/** Holds the port, or a free one for 0, until `release`. */
export async function reservePort(host: string, port: number) {
  const holder = createServer((socket) => socket.destroy()).listen(port, host);
  await once(holder, "listening").catch((error) => {
    throw new SetupError(whyNot(error, host, port));
  });
  return {
    port: (holder.address() as AddressInfo).port,
    release: () => new Promise<unknown>((resolve) => holder.close(resolve)),
  };
}

/** Below the range that the system hands out, so no other socket is given it in the meantime. */
export async function freePort(tries = 10): Promise<number> {
  try {
    const { port, release } = await reservePort("127.0.0.1", randomInt(11_000, 32_768));
    await release();
    return port;
  } catch (error) {
    if (tries === 1) throw error;
    return freePort(tries - 1);
  }
}
