// Taking a port before anything else is touched, so that a port in use changes nothing.
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";

/** Holds the port, or a free one for 0, until `release`. */
export async function reservePort(host: string, port: number) {
  const holder = createServer((socket) => socket.destroy()).listen(port, host);
  await once(holder, "listening");
  return {
    port: (holder.address() as AddressInfo).port,
    release: () => new Promise<unknown>((resolve) => holder.close(resolve)),
  };
}

export async function freePort(): Promise<number> {
  const { port, release } = await reservePort("127.0.0.1", 0);
  await release();
  return port;
}
