// Signing out or switching account: send what can be sent, warn about the rest, then wipe.
import { useState } from "react";
import { askToConfirm, toast } from "@/components";
import { useSession } from "@/data";
import { describeUnsent } from "./unsent-words";

export function useSignOut(verb: "sign out" | "switch" = "sign out") {
  const session = useSession();
  const [busy, setBusy] = useState(false);

  async function mayWipe(): Promise<boolean> {
    const unsent = await session.trySend();
    if (unsent.records + unsent.photos === 0) return true;
    return askToConfirm({
      title: "Unsent work will be lost",
      message: `${describeUnsent(unsent)} couldn't be sent. If you ${verb} now, this is deleted:`,
      details: unsent.lines,
      confirmLabel: `Delete and ${verb}`,
      destructive: true,
    });
  }

  async function signOut() {
    setBusy(true);
    try {
      if (await mayWipe()) await session.signOut();
    } catch {
      toast.error("This device couldn't be cleared. Try again.");
    } finally {
      setBusy(false);
    }
  }

  return { signOut, busy };
}
