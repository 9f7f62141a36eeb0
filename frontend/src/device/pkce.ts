// The proof (RFC 7636, S256) that the app which ends a sign-in is the one that began it.
import * as Crypto from "expo-crypto";

export async function createPkce(): Promise<{ verifier: string; challenge: string }> {
  const random = await Crypto.getRandomBytesAsync(32);
  const verifier = urlSafe(btoa(String.fromCharCode(...random)));
  const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: Crypto.CryptoEncoding.BASE64,
  });
  return { verifier, challenge: urlSafe(digest) };
}

function urlSafe(base64: string): string {
  return base64.replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");
}
