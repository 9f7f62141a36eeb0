// `walkthrough serve`: the real server, with no sandbox and no demo logins.
import { createBackend, loadConfig, SetupError, WEB_BUILD_DIR } from "@walkthrough/backend";
import { reservePort } from "./ports";
import { closeOnSignal } from "./shutdown";

interface Options {
  config: string;
  role: "all" | "api" | "worker";
  port?: number;
}

export async function serve({ config: path, role, port }: Options) {
  const config = await loadConfig(path, process.env);
  if (role !== "all" && !config.databaseUrl) {
    throw new SetupError(`--role ${role} needs PostgreSQL. Set DATABASE_URL.`);
  }

  const reserved = role === "worker" ? null : await reservePort(config.host, port ?? config.port);
  const backend = await createBackend(config, { workers: role !== "api", webRoot: WEB_BUILD_DIR });
  const { log } = backend.platform;
  closeOnSignal(() => backend.close().then(() => log.info("Stopped")));

  if (config.allowUnencrypted) log.warn("allowUnencrypted is on. It is for trials only.");
  if (reserved) {
    await reserved.release();
    await backend.server.listen({ host: config.host, port: reserved.port });
  }
  log.info({ role }, "Started");
}
