// A real S3 server on loopback: SeaweedFS, from PATH or else from conda-forge.
import { execFileSync, spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { AwsClient } from "aws4fetch";
import { expect, vi } from "vitest";
import { freePort } from "../ports";
import { launch, PATIENCE } from "./trial-site";

const onPath = (program: string) => !spawnSync(program, ["--help"]).error;

function weed(): string {
  if (onPath("weed")) return "weed";
  const prefix = resolve(".cache/seaweedfs");
  if (!existsSync(prefix)) {
    if (!onPath("micromamba")) throw new Error("Put SeaweedFS's weed, or micromamba, on PATH.");
    execFileSync("micromamba", ["create", "-qy", "-p", prefix, "-c", "conda-forge", "seaweedfs"]);
  }
  return join(prefix, "bin/weed");
}

export async function startSeaweed(folder: string) {
  const keys = { accessKey: "test-key", secretKey: "test-secret" };
  const identities = [
    { name: "test", credentials: [keys], actions: ["Admin", "Read", "Write", "List"] },
  ];
  await mkdir(folder);
  await writeFile(join(folder, "s3.json"), JSON.stringify({ identities }));

  const ports: Record<string, number> = {};
  for (const part of ["master", "volume", "filer", "s3"]) {
    for (const flag of ["port", "port.grpc"]) ports[`${part}.${flag}`] = await freePort();
  }
  const flags = {
    ...ports,
    dir: folder,
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    "master.telemetry": false,
    "master.volumeSizeLimitMB": 64,
    "volume.max": 32,
    s3: true,
    "s3.config": "s3.json",
    "s3.port.iceberg": 0,
  };
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const server = launch(weed(), ["server", ...args], folder);

  const url = `http://127.0.0.1:${ports["s3.port"]}/walks`;
  const client = new AwsClient({
    accessKeyId: keys.accessKey,
    secretAccessKey: keys.secretKey,
    service: "s3",
    retries: 0,
  });
  await vi.waitFor(
    async () => expect((await client.fetch(url, { method: "PUT" })).ok).toBe(true),
    PATIENCE,
  );
  return { url, ...keys, close: () => server.stop("SIGKILL") };
}
