// Says why a command failed: in one line for what the operator can fix, else with the stack.
import { isOutage } from "@walkthrough/backend/platform/outage";
import { rootCause, SetupError } from "@walkthrough/backend/platform/setup-error";

interface SystemError extends Error {
  code?: string;
  syscall?: string;
  address?: string;
  port?: number;
}

export function explainFailure(thrown: unknown): string {
  if (!(thrown instanceof Error)) return String(thrown);
  const { code, syscall, address, port, message, stack } = thrown as SystemError;
  if (code === "EADDRINUSE") {
    return `Port ${port} on ${address} is in use. Stop what is using it, or choose another port.`;
  }
  if (thrown instanceof SetupError || syscall) return message;
  return isOutage(thrown) ? `Stopped: ${rootCause(thrown)}` : (stack ?? message);
}
