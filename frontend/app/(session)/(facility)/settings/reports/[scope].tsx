// Report settings, of the facility or of its organization.
import { useLocalSearchParams } from "expo-router";
import { ReportSettingsScreen } from "@/settings/report-settings-screen";

export default function ReportSettingsRoute() {
  const { scope } = useLocalSearchParams<{ scope: string }>();
  return <ReportSettingsScreen scope={scope === "organization" ? scope : "facility"} />;
}
