// Makes the server refuse a record, which a sound phone never gives it cause to do.
import { gunzipSync, gzipSync } from "node:zlib";
import type { Phone } from "./phone";

/** Spoils every Pass on its way to the server, until the context is unrouted. */
export const corruptPasses = (phone: Phone) =>
  phone.context.route("**/api/sync", (route) => {
    const zipped = route.request().headers()["content-encoding"] === "gzip";
    const sent = route.request().postDataBuffer()!;
    const body = String(zipped ? gunzipSync(sent) : sent).replace('"pass"', '"p@ss"');
    return route.continue({ postData: zipped ? gzipSync(body) : body });
  });
