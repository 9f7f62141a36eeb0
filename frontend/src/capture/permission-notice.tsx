// Why the camera or the microphone can't be used, and the way to allow it.
import { Banner } from "@/components";
import { openSystemSettings, permissionHelp } from "@/device/system-settings";

const USES = { Camera: "take photos", Microphone: "turn speech into text" };

export function PermissionNotice({ device }: { device: keyof typeof USES }) {
  return (
    <Banner
      tone="warning"
      title={`${device} access is off`}
      message={`Walkthrough needs it to ${USES[device]}. ${permissionHelp} You can still type a note.`}
      action={
        openSystemSettings ? { label: "Open settings", onPress: openSystemSettings } : undefined
      }
    />
  );
}
