// File storage in a bucket of any S3-compatible server, over plain signed HTTP.
import { setTimeout as sleep } from "node:timers/promises";
import { AwsV4Signer } from "aws4fetch";
import { XMLParser } from "fast-xml-parser";
import type { S3Settings } from "./config";
import { checkedKey, type Files } from "./files";
import { during } from "./outage";

const TIMEOUT_MS = 30_000;

interface Listing {
  ListBucketResult: { Contents?: { Key: string }[]; NextContinuationToken?: string };
}

const xml = new XMLParser({ parseTagValue: false, isArray: (name) => name === "Contents" });

interface Call {
  method?: "PUT" | "DELETE";
  headers?: Record<string, string>;
  body?: Uint8Array;
}

export function s3Files({ url, ...logon }: S3Settings, timeoutMs = TIMEOUT_MS): Files {
  const cache = new Map<string, ArrayBuffer>();

  // Node's fetch drops its signal at the next garbage collection, and so waits for ever, if it is
  // given a Request, as by aws4fetch's own client, or `redirect: "error"`.
  async function send(path: string, init: Call, signal: AbortSignal, retries = 2) {
    const signer = new AwsV4Signer({
      ...logon,
      ...init,
      url: `${url}/${path}`,
      service: "s3",
      cache,
    });
    const { url: address, ...signed } = await signer.sign();
    const response = await fetch(address, { ...signed, signal, redirect: "manual" });
    const body = Buffer.from(await response.arrayBuffer());
    const isBusy = response.status >= 500 || response.status === 429;
    if (!isBusy || retries === 0) return { response, body };
    await sleep(Math.random() * 200);
    return send(path, init, signal, retries - 1);
  }

  /** Null means that the bucket has no such key. */
  const call = (path: string, init: Call = {}) =>
    during("storage", async () => {
      const { response, body } = await send(path, init, AbortSignal.timeout(timeoutMs));
      if (response.ok) return body;
      const code = /<Code>(\w+)<\/Code>/.exec(body.toString())?.[1] ?? response.statusText;
      if (code === "NoSuchKey" && init.method !== "PUT") return null;
      throw new Error(`The S3 server answered ${response.status} ${code}`);
    });

  return {
    async put(key, body, contentType) {
      const headers = { "content-type": contentType };
      await call(checkedKey(key), { method: "PUT", body, headers });
    },
    get: async (key) => call(checkedKey(key)),
    async delete(key) {
      await call(checkedKey(key), { method: "DELETE" });
    },
    async *keys() {
      let token: string | undefined;
      do {
        const next = token ? `&continuation-token=${encodeURIComponent(token)}` : "";
        const listing: Listing = xml.parse(String(await call(`?list-type=2${next}`)), true);
        for (const { Key } of listing.ListBucketResult.Contents ?? []) yield Key;
        token = listing.ListBucketResult.NextContinuationToken;
      } while (token);
    },
  };
}
