// The walk that work done now belongs to. Unlike the walk itself, it doesn't change with each tap.
import { useOpenWalkIds } from "@/data";

/** `preferred` while it is unfinished, else the user's newest unfinished walk here. */
export function useOpenWalkId(preferred?: string): string | undefined {
  const ids = useOpenWalkIds();
  return ids.find((id) => id === preferred) ?? ids[0];
}
