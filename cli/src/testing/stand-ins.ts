// Small HTTP servers on loopback, for tests that need one to fail on cue.
import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

export async function startStandIn(answer: RequestListener, host = "127.0.0.1") {
  const server = createServer(answer).listen(0, host);
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  return { port, url: `http://${host}:${port}`, close: () => server.close().closeAllConnections() };
}

/** S3's GET, PUT and DELETE, with no check of signatures. The scale-out test has a real server. */
export function startBucket(host?: string) {
  const objects = new Map<string, Buffer>();
  return startStandIn(async (request, response) => {
    const { method, url = "" } = request;
    const body = await buffer(request).catch(() => undefined);
    if (!body) return;
    if (method === "PUT") objects.set(url, body);
    if (method === "DELETE") objects.delete(url);
    if (method !== "GET") response.end();
    else if (objects.has(url)) response.end(objects.get(url));
    else response.writeHead(404).end("<Error><Code>NoSuchKey</Code></Error>");
  }, host);
}

/** Any secret that the trial site's environment holds will do as a key. */
export const bucketSettings = (serverUrl: string) => ({
  s3: {
    url: `${serverUrl}/walks`,
    accessKeyId: "${SSO_CLIENT_SECRET}",
    secretAccessKey: "${SSO_CLIENT_SECRET}",
  },
});
