// What the settings forms share: asking before unsaved changes are left, and leaving once saved.
import type { CommandInput } from "@walkthrough/core";
import { toast } from "@/components";
import { useCommand } from "@/forms/use-command";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { goBack } from "@/utils/go-back";

export function useSettingsForm<Field extends string = never>(unsaved: boolean, fields?: Field[]) {
  const form = useCommand(fields);
  const allowLeave = useLeaveGuard(unsaved);

  async function save<Type extends "settings.reports" | "settings.facility">(
    type: Type,
    data: CommandInput<Type>,
  ) {
    if (!(await form.send(type, data))) return;
    toast.success("Settings saved");
    allowLeave();
    goBack();
  }

  return { ...form, save };
}
