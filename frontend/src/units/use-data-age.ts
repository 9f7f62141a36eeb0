// When the FMS last gave this facility's units, as the facility's clock read.
import { useFacilityTime } from "@/access/use-facility-time";
import { useUnitsStatus } from "@/data";

export function useDataAge(): string | null {
  const { refreshedAt } = useUnitsStatus();
  const { recent } = useFacilityTime();
  return refreshedAt && recent(refreshedAt);
}
