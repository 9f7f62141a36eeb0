// Names for downloads that sort by facility and date, and are safe on any system and in a header.
import type { Facility } from "./facilities";
import { formatInZone } from "./time";

const slug = (text: string) =>
  [
    ...text
      .normalize("NFKC")
      .replace(/['\u2019]/g, "")
      .replace(/[^\p{L}\p{M}\p{N}]+/gu, "-"),
  ]
    .slice(0, 32)
    .join("")
    .replace(/^-|-$/g, "");

/** Such as `Sample-Storage-North_2027-01-06_0912_Daily-lock-check`. */
export const fileStem = (
  facility: Pick<Facility, "name" | "timezone">,
  walk: { templateName: string; finishedAt: string },
): string =>
  [
    slug(facility.name) || "Facility",
    formatInZone(walk.finishedAt, facility.timezone, "YYYY-MM-DD_HHmm"),
    slug(walk.templateName) || "Walk",
  ].join("_");
