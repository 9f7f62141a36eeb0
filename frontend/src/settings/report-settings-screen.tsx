// Who gets reports and whether they go by themselves, for one facility or as the default for all.
import { effectiveReportSettings, type CommandData } from "@walkthrough/core";
import { useState } from "react";
import { GuardedScreen } from "@/access/guarded";
import { Banner, Card, DetailHeader, Screen, SwitchRow, ValueRow } from "@/components";
import { useFacility } from "@/data";
import { SaveButton } from "@/forms/save-button";
import { RecipientsField, useRecipients } from "@/reports/recipients-field";
import { recipientsLine } from "./report-rows";
import { useSettingsForm } from "./use-settings-form";

type Props = Pick<CommandData<"settings.reports">, "scope">;

const TITLE = "Report settings";

export function ReportSettingsScreen({ scope }: Props) {
  const action = scope === "facility" ? "manageFacility" : "manageOrganization";
  return (
    <GuardedScreen action={action} title={TITLE}>
      <ReportSettingsForm scope={scope} />
    </GuardedScreen>
  );
}

function ReportSettingsForm({ scope }: Props) {
  const { id: facilityId, name, reportSettings } = useFacility();
  const { organization } = reportSettings;
  const ofFacility = scope === "facility";
  const saved = ofFacility ? effectiveReportSettings(reportSettings) : organization;
  const inherited = ofFacility && !reportSettings.facility;
  const [inherits, setInherits] = useState(inherited);
  const [autoEmail, setAutoEmail] = useState(saved.autoEmail);
  const recipients = useRecipients(`${scope} ${facilityId}`, saved.reportRecipients);
  const form = useSettingsForm(
    inherits !== inherited || autoEmail !== saved.autoEmail || recipients.changed,
  );

  async function save() {
    const reportRecipients = inherits ? [] : recipients.read();
    if (!reportRecipients) return;
    const settings = inherits ? null : { reportRecipients, autoEmail };
    await form.save("settings.reports", { facilityId, scope, settings });
  }

  const sendsToNobody = inherits
    ? organization.autoEmail && !organization.reportRecipients.length
    : autoEmail && !recipients.field.value.trim();
  return (
    <Screen
      header={<DetailHeader title={TITLE} subtitle={ofFacility ? name : "Organization default"} />}
      footer={<SaveButton form={form} label="Save settings" onPress={save} />}
    >
      {ofFacility && (
        <Card>
          <SwitchRow
            label="Use the organization's default"
            hint="Switch off to choose this facility's own recipients."
            value={inherits}
            onChange={setInherits}
          />
        </Card>
      )}
      {inherits ? (
        <Card>
          <ValueRow label="Auto-email" value={organization.autoEmail ? "On" : "Off"} />
          <ValueRow label="Recipients" value={recipientsLine(organization)} />
        </Card>
      ) : (
        <>
          <Card>
            <SwitchRow
              label="Auto-email"
              hint="Emails the report when a walk is finished."
              value={autoEmail}
              onChange={setAutoEmail}
            />
          </Card>
          <RecipientsField label="Recipients" {...recipients.field} />
        </>
      )}
      {sendsToNobody && (
        <Banner
          tone="warning"
          title="No recipients"
          message="Auto-email is on, but no report will go out until there is an address."
        />
      )}
    </Screen>
  );
}
