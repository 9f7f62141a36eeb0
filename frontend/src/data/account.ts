// The signed-in user, their facilities, and what they may do at the current one.
import { denial, type Action, type Denial, type Facility, type User } from "@walkthrough/core";
import { useCallback, useMemo } from "react";
import { facilitiesOf, facilityOf } from "@/sync/views/facilities";
import { useEngine, useLastKnown, useSession, useView } from "./session";

export const useUser = (): User => useView((store) => store.user);

export const useFacilities = (): Facility[] => useView(facilitiesOf);

export const useCurrentFacility = (): Facility | null => useView(facilityOf);

export const useFacility = (): Facility => useLastKnown(useCurrentFacility(), "a facility");

export function useChooseFacility(): (id: string) => Promise<void> {
  const engine = useEngine();
  const { confirm } = useSession();
  return useCallback(
    async (id) => {
      await engine.store.chooseFacility(id);
      confirm();
      void engine.poll();
    },
    [engine, confirm],
  );
}

/** Null if the user may. */
export function useAccess(action: Action): Denial | null {
  const user = useUser();
  const facility = useFacility();
  return useMemo(() => denial(user, facility, action), [user, facility, action]);
}
