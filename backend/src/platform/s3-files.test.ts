import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { expect, it, onTestFinished } from "vitest";
import { Outage } from "./outage";
import { s3Files } from "./s3-files";

setFlagsFromString("--expose-gc");
const collectGarbage: () => void = runInNewContext("gc");

async function bucketThat(answer: RequestListener, timeoutMs?: number) {
  const server = createServer(answer).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/walks`;
  return s3Files({ url, region: "here", accessKeyId: "key", secretAccessKey: "secret" }, timeoutMs);
}

it.each(["", "half a photo"])("gives up on a server that falls silent after %j", async (words) => {
  const files = await bucketThat((_, response) => words && response.write(words), 1500);
  const collecting = setInterval(collectGarbage, 300);
  onTestFinished(() => clearInterval(collecting));
  await expect(files.get("photo")).rejects.toBeInstanceOf(Outage);
});

it("tries a busy server three times", async () => {
  const statuses = [503, 429, 200, 500, 500, 500, 200];
  const files = await bucketThat((_, response) => response.writeHead(statuses.shift()!).end());
  const put = () => files.put("photo", Buffer.from("bytes"), "image/jpeg");
  await put();
  await expect(put()).rejects.toBeInstanceOf(Outage);
  expect(statuses).toEqual([200]);
});
