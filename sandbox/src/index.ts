// Starts local stand-ins for everything that an operator brings: sign-in, mail and both FMSs.
import { mkdir } from "node:fs/promises";
import fastify from "fastify";
import { demoSettings } from "./demo/settings";
import { startFmsSimulators, type SiteSpec } from "./fms";
import { indexPage } from "./index-page";
import { startInbox } from "./mail/inbox";
import { inboxRoutes } from "./mail/routes";
import { startSso, type SsoOptions } from "./sso";

export const SANDBOX_PORTS = 6;

/** `port` is the first of `SANDBOX_PORTS` in a row. Only the provider is ever opened beyond loopback. */
export interface SandboxOptions extends SsoOptions {
  appUrl: string;
  sites?: SiteSpec[];
  now?: () => Date;
}

export async function startSandbox({ appUrl, sites, now, ...options }: SandboxOptions) {
  const { port, dataDir } = options;
  const portAt = (offset: number) => (port ? port + offset : 0);
  const running: { close(): PromiseLike<unknown> }[] = [];
  const close = async () => void (await Promise.all(running.splice(0).map((part) => part.close())));
  function keep<Part extends (typeof running)[number]>(part: Part) {
    running.push(part);
    return part;
  }

  try {
    if (dataDir) await mkdir(dataDir, { recursive: true });
    const sso = keep(await startSso({ ...options, port: portAt(1) }));
    const inbox = keep(await startInbox(portAt(2)));
    const fms = keep(await startFmsSimulators({ port: portAt(3), dataDir, sites, now }));

    const pages = keep(fastify({ forceCloseConnections: true }));
    pages.get("/", (_, reply) => reply.type("text/html").send(indexPage(appUrl, fms.controlUrl)));
    inboxRoutes(pages, inbox);
    const url = await pages.listen({ host: "127.0.0.1", port: portAt(0) });

    const servers = { publicUrl: appUrl, issuer: sso.issuer, smtpPort: inbox.smtpPort, fms };
    return { url, sso, inbox, fms, ...demoSettings(servers), close };
  } catch (error) {
    await close();
    throw error;
  }
}
