// The one interface through which the backend knows a facility management system.
// A call throws FmsRefusal when the FMS says no, and FmsOutage when it gives no usable answer.

interface FmsRental {
  /** See rental-ref.ts. */
  ref: string;
  /** Absent when the FMS left the tenant's record out this time. */
  tenant?: { name: string | null; phone: string | null };
  paidThrough: string | null;
  /** Cents. */
  balanceDue: number;
  daysPastDue: number;
}

export interface FmsUnit {
  ref: string;
  number: string;
  sizeLabel: string;
  floor: number | null;
  walkOrder: number | null;
  rented: boolean;
  rentable: boolean;
  /** Null when the FMS did not say. */
  overlocked: boolean | null;
  /** Null on a rented unit means that its ledger could not be read. */
  rental: FmsRental | null;
}

export const lacksLedger = (unit: FmsUnit) => unit.rented && !unit.rental;

export interface UnitReading {
  units: FmsUnit[];
  /** Known units that are not in `units`, yet cannot be said to have left. */
  unsureRefs: string[];
  /** One line for each row that made no sense. They name fields and ids, never values. */
  problems: string[];
}

interface ContactNote {
  /** Our uuid, which travels in the text so that the note can be found again. */
  id: string;
  rentalRef: string;
  text: string;
}

export interface TaskFields {
  title: string;
  description: string | null;
  dueDate: string | null;
  priority: "low" | "normal" | "high";
  unitRef: string | null;
}

export interface FmsTask extends TaskFields {
  ref: string;
  /** Our uuid, if we created the task. */
  ourId: string | null;
  completedAt: Date | null;
}

export interface FmsTasks {
  /** Every task, or an outage: a task that is missing here is not in the FMS. */
  list(): Promise<FmsTask[]>;
  create(ourId: string, task: TaskFields): Promise<FmsTask>;
  complete(ref: string): Promise<void>;
}

/** One facility in its FMS. What the system cannot do is absent. */
export interface Fms {
  /** Proves the address, the logon and the facility's reference. */
  check(): Promise<void>;
  readUnits(knownRefs: string[], today: string): Promise<UnitReading>;
  /** Null when the unit has left the FMS. */
  readUnit(ref: string, today: string): Promise<FmsUnit | null>;
  logContact(note: ContactNote): Promise<void>;
  hasContact(note: ContactNote): Promise<boolean>;
  setOverlock?: (unitRef: string, overlocked: boolean) => Promise<void>;
  tasks?: FmsTasks;
}
