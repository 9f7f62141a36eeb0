// Putting an overlock on or taking it off, after a question that names the unit and its account.
import { formatMoney, type Unit } from "@walkthrough/core";
import { askToConfirm, toast } from "@/components";
import { useSubmit } from "@/data";
import { toastRefusal } from "@/forms/toast-refusal";
import { lateness } from "@/units/unit-row";
import { useDataAge } from "@/units/use-data-age";
import { useOpenWalkId } from "@/units/use-open-walk-id";
import { rentalOf } from "./rental";

const WORDS = {
  overlock: {
    ask: (number: string) => `Overlock ${number}?`,
    message: "This shuts the tenant out. Check the number on the door first.",
    confirmLabel: "Overlock",
    done: (number: string) => `${number} is overlocked`,
  },
  remove_overlock: {
    ask: (number: string) => `Remove the overlock from ${number}?`,
    message: "Confirm once our lock is off the door.",
    confirmLabel: "Remove overlock",
    done: (number: string) => `The overlock is off ${number}`,
  },
};

/** Each resolves to whether it was saved. It acts on the unit as it was when the question opened. */
export function useOverlock(walkId?: string) {
  const submit = useSubmit();
  const fromWalkId = useOpenWalkId(walkId);
  const age = useDataAge();

  async function act(type: keyof typeof WORDS, unit: Unit): Promise<boolean> {
    const { ask, done, ...words } = WORDS[type];
    const late = lateness(unit) ?? "not past due";
    const details = [
      `Tenant: ${unit.tenantName ?? "not named in the FMS"}`,
      `Balance: ${formatMoney(unit.balanceDue)}, ${late}`,
      `Data from ${age ?? "an unknown time"}`,
    ];
    if (!(await askToConfirm({ ...words, title: ask(unit.number), details }))) return false;

    const result = await submit("delinquency.act", { ...rentalOf(unit), type, fromWalkId });
    if (result.ok) toast.success(done(unit.number));
    else toastRefusal(result);
    return result.ok;
  }

  return {
    overlock: (unit: Unit) => act("overlock", unit),
    removeOverlock: (unit: Unit) => act("remove_overlock", unit),
  };
}
