// The app's one session. It outlives any screen, so that the database is opened only once.
import type { Session } from "@/auth/session";
import { createSession } from "./create-session";

let session: Session | undefined;

/** Not made on import: the browser's sign-in window loads this code and must not open anything. */
export function appSession(): Session {
  return (session ??= createSession());
}
