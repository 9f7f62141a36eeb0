// A request body to go under `Content-Encoding: gzip`, from a browser or from Node.
import { gzipSync, strToU8 } from "fflate";

export const gzipBody = (json: string): ArrayBuffer | string =>
  gzipSync(strToU8(json)).slice().buffer;
