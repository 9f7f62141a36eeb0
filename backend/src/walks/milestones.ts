// What walks need of reports, so that neither imports the other's workings.
import type { Report, WalkSummary } from "@walkthrough/core";
import type { Db } from "../platform/database";
import type { Site } from "../platform/facilities";
import type { WalkRow } from "./tables";

/** Something that happened to a finished walk, which its report must follow. */
export interface Milestone {
  /**
   * `photo_settled`: a photo that Finish listed has arrived, or was lost or removed.
   * `corrected`: a correction, its photo, or a lost photo that turned up.
   */
  kind: "finished" | "photo_settled" | "corrected";
  walkId: string;
  site: Site;
  awaitsPhotos: boolean;
}

export interface WalkReports {
  latest(db: Db, walkIds: string[]): Promise<Map<string, Report>>;
  /** Runs in the transaction that caused them, after its writes, holding each walk's lock. */
  onMilestones(tx: Db, milestones: Milestone[]): Promise<void>;
}

export const milestone = (kind: Milestone["kind"], walk: WalkRow, site: Site): Milestone => ({
  kind,
  walkId: walk.id,
  site,
  awaitsPhotos: walk.state === "completed",
});

export async function withReports(
  db: Db,
  reports: WalkReports,
  rows: WalkRow[],
): Promise<WalkSummary[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const latest = await reports.latest(db, ids);
  return rows.map((row) => ({ ...row, report: latest.get(row.id) ?? null }));
}
