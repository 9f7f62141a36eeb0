// Everything that is done at one facility. Another facility starts every screen afresh.
import { useCurrentFacility } from "@/data";
import { FacilityNavigator } from "@/navigation/facility-navigator";

export { CrashScreen as ErrorBoundary } from "@/components";

/** A screen opened by its address still has the tabs to go back to. */
export const unstable_settings = { anchor: "(tabs)" };

export default function FacilityLayout() {
  const facility = useCurrentFacility();
  return facility && <FacilityNavigator key={facility.id} />;
}
