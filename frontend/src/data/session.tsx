// The session, and the store behind it, for React.
import {
  createContext,
  use,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from "react";
import type { Session, SessionState } from "@/auth/session";
import type { Engine } from "@/sync/engine/engine";
import type { Store } from "@/sync/store/store";
import { appSession } from "./app-session";

export type SessionActions = Pick<
  Session,
  "signIn" | "confirm" | "retry" | "resolveConflict" | "trySend" | "signOut"
>;

const SessionContext = createContext<(SessionState & SessionActions) | null>(null);
const EngineContext = createContext<Engine | null>(null);

export function SessionProvider({ children }: PropsWithChildren) {
  const [session] = useState(appSession);
  const state = useSyncExternalStore(session.changed.subscribe, () => session.state);
  const engine = useSyncExternalStore(session.changed.subscribe, () => session.engine);
  const value = useMemo(() => {
    const { signIn, confirm, retry, resolveConflict, trySend, signOut } = session;
    return { ...state, signIn, confirm, retry, resolveConflict, trySend, signOut };
  }, [session, state]);

  return (
    <SessionContext value={value}>
      <EngineContext value={engine}>{children}</EngineContext>
    </SessionContext>
  );
}

export function useSession(): SessionState & SessionActions {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession needs a SessionProvider above it.");
  return session;
}

/** A screen on its way out is drawn once more after its user or its facility has gone. */
export function useLastKnown<Value>(value: Value | null, needs: string): Value {
  const [last, setLast] = useState(value);
  if (value !== null && value !== last) setLast(value);
  const known = value ?? last;
  if (known === null) throw new Error(`This screen needs ${needs}.`);
  return known;
}

export const useEngine = (): Engine => useLastKnown(use(EngineContext), "a signed-in user");

/** Redraws only when `view` gives something new. `facilityId` is the current facility's. */
export function useView<Value>(view: (store: Store, facilityId: string) => Value): Value {
  const { store } = useEngine();
  return useSyncExternalStore(store.changed.subscribe, () => view(store, store.facilityId ?? ""));
}
