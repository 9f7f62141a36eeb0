// File storage in a bucket of any S3-compatible server, over plain signed HTTP.
import { AwsClient } from "aws4fetch";
import { XMLParser } from "fast-xml-parser";
import type { S3Settings } from "./config";
import { checkedKey, type Files } from "./files";
import { during } from "./outage";

const TIMEOUT_MS = 30_000;

interface Listing {
  ListBucketResult: { Contents?: { Key: string }[]; NextContinuationToken?: string };
}

const xml = new XMLParser({ parseTagValue: false, isArray: (name) => name === "Contents" });

export function s3Files({ url, region, accessKeyId, secretAccessKey }: S3Settings): Files {
  const client = new AwsClient({ accessKeyId, secretAccessKey, region, service: "s3", retries: 2 });

  /** Null means that the bucket has no such key. */
  const call = (path: string, init: Parameters<AwsClient["fetch"]>[1] = {}) =>
    during("storage", async () => {
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const response = await client.fetch(`${url}/${path}`, { ...init, signal, redirect: "error" });
      const body = Buffer.from(await response.arrayBuffer());
      if (response.ok) return body;
      const code = /<Code>(\w+)<\/Code>/.exec(body.toString())?.[1] ?? response.statusText;
      if (code === "NoSuchKey" && init?.method !== "PUT") return null;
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
