// How far a photo has got, in a word.
import type { Status } from "@/components";
import type { PhotoView } from "@/data";

const UPLOADS: Record<PhotoView["uploadState"], Status> = {
  pending: { label: "Pending", tone: "warning" },
  uploading: { label: "Uploading", tone: "info" },
  done: { label: "Done", tone: "accent" },
  failed: { label: "Failed", tone: "danger" },
};

export const photoStatus = ({ state, uploadState }: PhotoView): Status =>
  state === "lost" ? { label: "Lost", tone: "danger" } : UPLOADS[uploadState];
