// A loopback proxy in front of one of the test's servers, which fails as a network does.
import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";

export async function startRelay(targetPort: number) {
  const sockets = new Set<Socket>();
  const lost = new WeakSet<Socket>();
  let state: "up" | "refusing" | "silent" = "up";
  let fatalWord: string | undefined;

  function watch(socket: Socket) {
    sockets.add(socket);
    return socket.on("error", () => undefined).on("close", () => sockets.delete(socket));
  }

  function forward(from: Socket, to: Socket) {
    from.on("close", () => lost.has(from) || to.destroySoon());
    from.on("data", (bytes: Buffer) => {
      if (fatalWord && bytes.includes(fatalWord)) from.destroy();
      else if (!lost.has(from)) to.write(bytes);
    });
  }

  const server = createServer({ noDelay: true }, (caller) => {
    watch(caller);
    if (state === "refusing") return void caller.resetAndDestroy();
    if (state === "silent") return void caller.resume();
    const target = watch(connect({ host: "127.0.0.1", port: targetPort, noDelay: true }));
    forward(caller, target);
    forward(target, caller);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  function refuse() {
    state = "refusing";
    for (const socket of sockets) socket.destroy();
  }

  return {
    port: (server.address() as AddressInfo).port,
    refuse,
    /** The connections that are open now are never heard from again, and neither end is told. */
    fallSilent() {
      state = "silent";
      for (const socket of sockets) lost.add(socket);
    },
    /** Drops each connection just as it sends `word`. */
    hangUpAt: (word: string) => void (fatalWord = word),
    mend() {
      state = "up";
      fatalWord = undefined;
    },
    close() {
      refuse();
      server.close();
    },
  };
}
