// Turns whatever stops an action into errors that a screen can show beside its fields.
import type { Checked, FieldError } from "@walkthrough/core";
import { ApiError } from "../api/api";

export class Refusal extends Error {
  constructor(readonly errors: FieldError[]) {
    super(errors[0]?.message);
  }
}

export const refusal = (message: string, field = "") => new Refusal([{ field, message }]);

export function valid<Value>(checked: Checked<Value>): Value {
  if (!checked.ok) throw new Refusal(checked.errors);
  return checked.value;
}

/** A refusal and a failed request are expected. Anything else is left where a developer will see it. */
export function logFault(error: unknown): void {
  if (!(error instanceof ApiError || error instanceof Refusal)) console.warn(error);
}

const NOT_SAVED = "This was not saved. The device may be out of storage: free some and try again.";

export async function outcomeOf<Value>(action: () => Promise<Value>): Promise<Checked<Value>> {
  try {
    return { ok: true, value: await action() };
  } catch (error) {
    if (error instanceof Refusal) return { ok: false, errors: error.errors };
    if (error instanceof ApiError) return { ok: false, errors: error.problem.errors };
    logFault(error);
    return { ok: false, errors: [{ field: "", message: NOT_SAVED }] };
  }
}
