// Asks core, before a command is saved, what the server will ask when it arrives.
import {
  actionFor,
  denial,
  isWalkCommand,
  overlockObstacle,
  removalObstacle,
  walkRefusal,
  type Action,
  type Command,
  type CommandData,
  type Facility,
  type WalkCommand,
} from "@walkthrough/core";
import { refusal, Refusal } from "../outcome";
import type { Store } from "../store/store";
import { facilityOf } from "../views/facilities";
import { finishedWalksOf } from "../views/finished-walks";
import { tasksOf } from "../views/tasks";
import { unitsById } from "../views/units";
import { foldedWalk } from "../views/walks";

/** The facility, if the user may do `action` there. */
export function authorize(store: Store, facilityId: string | null, action: Action): Facility {
  const facility = facilityOf(store, facilityId);
  if (!facility) throw refusal("Facility not found", "facilityId");
  const denied = denial(store.user, facility, action);
  if (denied) throw refusal(denied.reason);
  return facility;
}

function vetWalkCommand(store: Store, facility: Facility, command: WalkCommand): void {
  const { walkId } = command.data;
  const walk = foldedWalk(store, walkId ?? "");
  if (walk) {
    const errors = walkRefusal(walk, command);
    if (errors.length > 0) throw new Refusal(errors);
    return;
  }
  if (command.type !== "note.add") throw refusal("This walk is not on this device", "walkId");
  const corrected = finishedWalksOf(store, facility.id).find(({ id }) => id === walkId);
  if (corrected && corrected.walkerId !== store.user.id) {
    authorize(store, facility.id, "correctAnyWalk");
  }
}

function vetOverlock(store: Store, facility: Facility, data: CommandData<"delinquency.act">): void {
  const unit = unitsById(store, facility.id).get(data.unitId);
  if (!unit) throw refusal("Unit not found", "unitId");
  if (unit.rentalRef !== data.rentalRef) {
    throw refusal("This unit's tenant has just changed. Look at it again", "rentalRef");
  }
  const obstacle =
    data.type === "overlock" ? overlockObstacle(unit, facility) : removalObstacle(unit);
  if (obstacle) throw refusal(obstacle, "type");
}

/** Throws a `Refusal` unless the command may be saved. */
export function vet(store: Store, facilityId: string | null, command: Command): Facility {
  const facility = authorize(store, facilityId, actionFor(command));
  if (isWalkCommand(command)) {
    vetWalkCommand(store, facility, command);
  } else if (command.type === "delinquency.act" && command.data.type !== "contact") {
    vetOverlock(store, facility, command.data);
  } else if (command.type === "task.edit" || command.type === "task.complete") {
    const isKnown = tasksOf(store, facility.id).some(({ id }) => id === command.data.taskId);
    if (!isKnown) throw refusal("Task not found", "taskId");
  }
  return facility;
}
