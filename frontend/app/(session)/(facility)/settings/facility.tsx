// A facility's own settings.
export { FacilitySettingsScreen as default } from "@/settings/facility-settings-screen";
