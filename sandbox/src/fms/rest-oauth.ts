// Checks a one-legged OAuth 1.0 signature, as RFC 5849 section 3.4 describes it.
import { createHmac } from "node:crypto";
import type { FastifyRequest } from "fastify";

const encode = (text: string) =>
  encodeURIComponent(text).replace(
    /[!'()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );

/** The header's parameters, still percent-encoded. */
export function oauthParameters({ headers }: FastifyRequest): Record<string, string | undefined> {
  const pairs = headers.authorization?.matchAll(/(oauth_\w+)="([^"]*)"/g) ?? [];
  return Object.fromEntries([...pairs].map(([, name, value]) => [name, value]));
}

export function isSignedWith(secret: string, request: FastifyRequest): boolean {
  const { oauth_signature: signature, ...oauth } = oauthParameters(request);
  const url = new URL(request.url, `http://${request.host}`);
  const query = [...url.searchParams].map((pair) => pair.map(encode));
  // A space sorts before every encoded character, so this orders by name and then by value.
  const pairs = [...query, ...Object.entries(oauth)].map((pair) => pair.join(" ")).sort();
  const parameters = pairs.join("&").replaceAll(" ", "=");
  const base = [request.method, url.origin + url.pathname, parameters].map(encode).join("&");
  const expected = createHmac("sha1", `${encode(secret)}&`)
    .update(base)
    .digest("base64");
  return (
    oauth.oauth_signature_method === "HMAC-SHA1" &&
    !!oauth.oauth_nonce &&
    Math.abs(Number(oauth.oauth_timestamp) - Date.now() / 1000) < 600 &&
    signature === encode(expected)
  );
}
