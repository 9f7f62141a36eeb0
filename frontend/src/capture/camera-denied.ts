// Whether the camera was off when a walk last tried it. A note then stands in for a photo.
import { useDraft } from "@/data";
import type { Subject } from "./subject";

export const useCameraDenied = (walkId: Subject["walkId"]) =>
  useDraft(`${walkId ?? "units"}:camera-denied`, false);
