// The facility's own calendar and clock, which may differ from the phone's.
import { dayInZone, formatRecent, type Instant } from "@walkthrough/core";
import { useFacility } from "@/data";
import { useNow } from "@/hooks/use-now";

export function useFacilityTime() {
  const { timezone } = useFacility();
  const now = useNow();
  return {
    today: dayInZone(now, timezone),
    recent: (at: Instant) => formatRecent(at, timezone, now),
  };
}
