// A real S3 server on loopback: SeaweedFS, from PATH or else from conda-forge.
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { AwsClient } from "aws4fetch";
import { expect, vi } from "vitest";
import { freePort } from "../ports";
import { fromCondaForge, onPath } from "./conda";
import { launch, PATIENCE } from "./trial-site";

const weed = () => (onPath("weed") ? "weed" : fromCondaForge("seaweedfs", "weed"));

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

  const client = new AwsClient({
    accessKeyId: keys.accessKey,
    secretAccessKey: keys.secretKey,
    service: "s3",
    retries: 0,
  });
  async function newBucket(name: string) {
    const url = `http://127.0.0.1:${ports["s3.port"]}/${name}`;
    const create = async () => expect((await client.fetch(url, { method: "PUT" })).ok).toBe(true);
    await vi.waitFor(create, PATIENCE);
    return url;
  }
  return { url: await newBucket("walks"), newBucket, ...keys, close: () => server.stop("SIGKILL") };
}
