// How a command names the tenant that it is about.
import type { Unit } from "@walkthrough/core";

/** A unit with no rental gives an empty reference, which the command's check refuses by name. */
export const rentalOf = ({ id, rentalRef }: Unit) => ({ unitId: id, rentalRef: rentalRef ?? "" });
