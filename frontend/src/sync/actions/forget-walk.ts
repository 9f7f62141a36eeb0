// Takes a walk off the phone.
import type { Write } from "../../db/database";
import type { Store } from "../store/store";

export const forgetWalk = (store: Store, walkId: string): Write[] => [
  store.queue.remove(store.queue.withKey(walkId)),
  store.walkTemplates.remove([walkId]),
  store.drafts.clearStartingWith(walkId),
  { statements: [], apply: () => store.forgetDerived(walkId) },
];
