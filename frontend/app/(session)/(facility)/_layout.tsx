// Everything that is done at one facility.
export { CrashScreen as ErrorBoundary } from "@/components";
export { FacilityNavigator as default } from "@/navigation/facility-navigator";

/** A screen opened by its address still has the tabs to go back to. */
export const unstable_settings = { anchor: "(tabs)" };
