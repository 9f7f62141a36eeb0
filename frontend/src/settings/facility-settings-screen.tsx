// A facility's own rules: what lock a vacant unit has, and when a late one may be overlocked.
import { useState } from "react";
import { GuardedScreen } from "@/access/guarded";
import { ChoiceField, DetailHeader, Screen, TextField } from "@/components";
import { useFacility } from "@/data";
import { SaveButton } from "@/forms/save-button";
import { useEntry } from "@/forms/use-entry";
import { wholeNumberIn } from "@/forms/whole-number";
import { useSettingsForm } from "./use-settings-form";

const TITLE = "Facility settings";

const VACANT_LOCKS = [
  { value: "company_lock", label: "Our lock", icon: "key-outline" },
  { value: "no_lock", label: "No lock", icon: "lock-open-outline" },
] as const;

export function FacilitySettingsScreen() {
  return (
    <GuardedScreen action="manageFacility" title={TITLE}>
      <FacilitySettingsForm />
    </GuardedScreen>
  );
}

function FacilitySettingsForm() {
  const facility = useFacility();
  const savedDays = String(facility.overlockAfterDays ?? "");
  const [vacantLock, setVacantLock] = useState(facility.vacantLock);
  const [days, setDays] = useEntry(`overlock days ${facility.id}`, savedDays);
  const unsaved = vacantLock !== facility.vacantLock || days !== savedDays;
  const form = useSettingsForm(unsaved, ["overlockAfterDays"]);

  function save() {
    const overlockAfterDays = days.trim() ? wholeNumberIn(days) : null;
    return form.save("settings.facility", {
      facilityId: facility.id,
      vacantLock,
      overlockAfterDays,
    });
  }

  return (
    <Screen
      header={<DetailHeader title={TITLE} subtitle={facility.name} />}
      footer={<SaveButton form={form} label="Save settings" onPress={save} />}
    >
      <ChoiceField
        label="Lock on a vacant unit"
        hint="What the lock check expects on a door with no tenant."
        options={VACANT_LOCKS}
        value={vacantLock}
        onChange={setVacantLock}
      />
      <TextField
        label="Days late before an overlock"
        hint="The law differs by state. Left empty, any late unit may be overlocked, and none is suggested."
        inputMode="numeric"
        value={days}
        onChangeText={setDays}
        error={form.errorOf("overlockAfterDays")}
      />
    </Screen>
  );
}
