// A tenant's contact log, and calling them.
import type { DelinquencyAction, Unit } from "@walkthrough/core";
import { toast } from "@/components";
import { callNumber } from "@/device/phone-call";

/** By rental, so that the next tenant of a unit inherits nothing. Keeps the given order. */
export const contactsOf = (unit: Unit, actions: readonly DelinquencyAction[]) =>
  actions.filter(
    ({ type, unitId, rentalRef }) =>
      type === "contact" && unitId === unit.id && rentalRef === unit.rentalRef,
  );

export async function callTenant(phone: string): Promise<void> {
  if (!(await callNumber(phone))) toast.warning(`This device can't make calls. Dial ${phone}.`);
}
