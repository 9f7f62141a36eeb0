// React Native compresses a text body itself when it sees `Content-Encoding: gzip`. It must be
// left to: given bytes instead, Android sends them and drops the header.
import type * as compressed from "./gzip-body";

export const gzipBody: typeof compressed.gzipBody = async (json) => json;
