// Who is making a request.
import type { User } from "@walkthrough/core";

export interface SignedInUser extends User {
  /** Facilities that the user had within the last 7 days and has no longer. */
  formerFacilityIds: string[];
}

/** Finds the user behind a request's Authorization header, or throws the refusal. */
export type Authenticate = (authorization: string | undefined) => Promise<SignedInUser>;
