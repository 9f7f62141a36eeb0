// Random values that a caller holds, and the hash by which we know them.
import { createHash, randomBytes } from "node:crypto";

export const newSecret = () => randomBytes(32).toString("base64url");

/** Also PKCE's S256 transform, from a verifier to its challenge. */
export const hashOf = (secret: string) => createHash("sha256").update(secret).digest("base64url");
