// Says why a command failed: in one line for what the operator can fix, else with the stack.
import { isOutage } from "@walkthrough/backend/platform/outage";
import { rootCause, SetupError } from "@walkthrough/backend/platform/setup-error";

export function explainFailure(thrown: unknown): string {
  if (!(thrown instanceof Error)) return String(thrown);
  const { code, syscall, path, message, stack } = thrown as NodeJS.ErrnoException;
  if (path && code === "ENOENT") return `${path}: No such file or folder.`;
  if (path && code === "EACCES") return `${path}: This user has no permission for it.`;
  if (thrown instanceof SetupError || syscall) return message;
  return isOutage(thrown) ? `Stopped: ${rootCause(thrown)}` : (stack ?? message);
}
