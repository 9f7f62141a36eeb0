// The More tab: who and where, what managers set up, the palette, syncing and signing out.
import { FMS_NAMES, plural, SIGHT_NAMES } from "@walkthrough/core";
import { router } from "expo-router";
import { Button, ChoiceField, ListHeader, ListRow, Screen, SectionTitle } from "@/components";
import { useAccess, useFacility, useTemplates, useUser } from "@/data";
import { useSignOut } from "@/session/use-sign-out";
import { usePaletteChoice } from "@/theme";
import { ReportRows } from "./report-rows";
import { SyncCard } from "./sync-card";

const PALETTES = [
  { value: "night", label: "Night", icon: "moon-outline" },
  { value: "sunlight", label: "Sunlight", icon: "sunny-outline" },
] as const;

export function SettingsScreen() {
  const user = useUser();
  const facility = useFacility();
  const palette = usePaletteChoice();
  const switching = useSignOut("switch");
  const leaving = useSignOut();
  return (
    <Screen testID="settings" header={<ListHeader title="Settings" />}>
      <ListRow
        icon="person-outline"
        title={user.displayName}
        subtitle={user.accessProfile === "manager" ? "Manager" : "Staff"}
      />
      <ListRow
        icon="business-outline"
        tone="info"
        title={facility.name}
        subtitle={`${FMS_NAMES[facility.fmsType]} · Change facility`}
        onPress={() => router.push("/facilities")}
      />
      <ManagerRows />
      <ReportRows />
      <SyncCard />
      <ChoiceField
        label="Palette"
        hint="Sunlight is easier to read outdoors."
        options={PALETTES}
        value={palette.name}
        onChange={palette.choose}
      />
      <SectionTitle>Account</SectionTitle>
      <Button
        kind="secondary"
        icon="swap-horizontal"
        label="Switch account"
        busy={switching.busy}
        onPress={switching.signOut}
      />
      <Button
        kind="danger"
        icon="log-out-outline"
        label="Sign out"
        busy={leaving.busy}
        onPress={leaving.signOut}
      />
    </Screen>
  );
}

function ManagerRows() {
  const { vacantLock, overlockAfterDays: days } = useFacility();
  const inUse = useTemplates().filter(({ active }) => active).length;
  const templates = !useAccess("manageTemplates");
  const settings = !useAccess("manageFacility");
  const overlocks = days ? `Overlock after ${plural(days, "day")}` : "No overlock day set";
  return (
    <>
      {(templates || settings) && <SectionTitle>This facility</SectionTitle>}
      {templates && (
        <ListRow
          icon="clipboard-outline"
          title="Templates"
          subtitle={`${plural(inUse, "checklist")} in use`}
          onPress={() => router.navigate("/template")}
        />
      )}
      {settings && (
        <ListRow
          icon="lock-closed-outline"
          tone="warning"
          title="Facility settings"
          subtitle={`Vacant units: ${SIGHT_NAMES[vacantLock].toLowerCase()}\n${overlocks}`}
          onPress={() => router.navigate("/settings/facility")}
        />
      )}
    </>
  );
}
