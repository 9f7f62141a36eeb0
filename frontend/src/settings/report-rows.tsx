// Where reports go. Staff see only whether they go by themselves; managers see and set who gets them.
import { effectiveReportSettings, NO_RECIPIENTS, type ReportSettings } from "@walkthrough/core";
import { router } from "expo-router";
import { Banner, ListRow, SectionTitle, type Status } from "@/components";
import { useAccess, useFacility } from "@/data";

const autoEmailStatus = ({ autoEmail }: ReportSettings): Status =>
  autoEmail
    ? { label: "Auto-email on", tone: "accent" }
    : { label: "Auto-email off", tone: "neutral" };

export const recipientsLine = ({ reportRecipients }: ReportSettings) =>
  reportRecipients.join("\n") || "No recipients";

export function ReportRows() {
  const { reportSettings } = useFacility();
  const settings = effectiveReportSettings(reportSettings);
  const managesFacility = !useAccess("manageFacility");
  const managesOrganization = !useAccess("manageOrganization");
  const source = reportSettings.facility ? "" : "The organization's default\n";
  return (
    <>
      <SectionTitle>Reports</SectionTitle>
      {settings.autoEmail && !settings.reportRecipients.length && (
        <Banner tone="warning" title="Auto-email has nobody to send to" message={NO_RECIPIENTS} />
      )}
      <ListRow
        icon="mail-outline"
        tone="violet"
        title="This facility's reports"
        status={autoEmailStatus(settings)}
        {...(managesFacility && {
          subtitle: source + recipientsLine(settings),
          onPress: () => router.navigate("/settings/reports/facility"),
        })}
      />
      {managesOrganization && (
        <ListRow
          icon="globe-outline"
          tone="violet"
          title="Organization default"
          subtitle={recipientsLine(reportSettings.organization)}
          status={autoEmailStatus(reportSettings.organization)}
          onPress={() => router.navigate("/settings/reports/organization")}
        />
      )}
    </>
  );
}
