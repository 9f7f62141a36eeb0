// OAuth 1.0 request signing with HMAC-SHA1.
import { createHmac, randomBytes } from "node:crypto";
import OAuth from "oauth-1.0a";

export function oauthSigner(consumer: OAuth.Consumer) {
  const signer = new OAuth({
    consumer,
    signature_method: "HMAC-SHA1",
    hash_function: (base, key) => createHmac("sha1", key).update(base).digest("base64"),
  });
  // The library's own nonce comes from Math.random.
  signer.getNonce = () => randomBytes(16).toString("hex");
  return signer;
}
