// What a simulated facility holds, whichever protocol serves it, and what its tenants owe today.

export interface SiteSpec {
  id: string;
  name: string;
  system: "fmsA" | "fmsB";
  /** Sites with the same connection share one logon and one set of faults. */
  connection: string;
  units: number;
  timezone: string;
  /** The same seed and size give the same facility. Defaults to the id. */
  seed?: string;
  /** The awkward rows that real systems send. On by default. */
  oddities?: boolean;
}

export interface Tenant {
  key: number;
  firstName: string;
  lastName: string;
  business?: string;
  phone: string;
}

interface Rental {
  key: number;
  tenant: Tenant;
  /** The day number of the last day paid for, while the tenant is behind. */
  behindSince?: number;
  /** Decimal text that replaces the computed balance. */
  balance?: string;
}

export type Oddity = "unlisted" | "bare-ledger" | "not-rentable" | "no-date" | "leftover-ledger";

export interface Unit {
  key: number;
  number: string;
  width: number;
  length: number;
  floor: number;
  walkOrder: number;
  rentable: boolean;
  reserved: boolean;
  overlocked: boolean;
  rental?: Rental;
  deleted?: boolean;
  /** Served with a value that makes no sense. */
  garbled?: boolean;
  oddity?: Oddity;
}

export interface Task {
  key: number;
  title: string;
  description: string | null;
  dueDate: string | null;
  priority: string;
  unitId: string | null;
  completedAt: string | null;
}

export interface Site {
  spec: SiteSpec;
  units: Unit[];
  tasks: Task[];
  notes: { tenantKey: number; text: string }[];
  nextKey: number;
  changedAt: string;
}

export type RentedUnit = Unit & { rental: Rental };

export const isRented = (unit: Unit): unit is RentedUnit => !unit.deleted && !!unit.rental;

const DAY_MS = 86_400_000;
const LONGEST_ARREARS = 90;

/** The site's calendar day, counted from 1970. */
export function dayAt(site: SiteSpec, now: Date): number {
  return Date.parse(now.toLocaleDateString("en-CA", { timeZone: site.timezone })) / DAY_MS;
}

const dateOf = (day: number) => new Date(day * DAY_MS).toISOString().slice(0, 10);

/** Arrears grow by the day and then start over, so that an old demo still looks like a real site. */
export function accountOf({ rental, width, length }: RentedUnit, today: number) {
  if (rental.behindSince === undefined) {
    const daysLeft = 30 - ((today + rental.key) % 30);
    return {
      daysLate: 0,
      paidThrough: dateOf(today + daysLeft),
      balance: rental.balance ?? "0.00",
    };
  }
  const daysLate = 1 + (Math.max(0, today - rental.behindSince - 1) % LONGEST_ARREARS);
  const rentCents = 3_450 + width * length * 85;
  const cents = rentCents * Math.ceil(daysLate / 30) + (daysLate > 5 ? 2_000 : 0);
  return {
    daysLate,
    paidThrough: dateOf(today - daysLate),
    balance: rental.balance ?? (cents / 100).toFixed(2),
  };
}

/** Every planted secret matches this, so a test can search for them anywhere. */
export const PLANTED_SECRET = /000-\d\d-\d{4}|LIC-SAMPLE-\d+|\*77\d+#/;

/** What real systems send beside a tenant's name, and a client must drop. */
export function secretsOf({ key }: Tenant) {
  return {
    // No real social security number starts with 000.
    ssn: `000-${10 + (key % 90)}-${String(key % 10_000).padStart(4, "0")}`,
    licence: `LIC-SAMPLE-${key}`,
    gateCode: `*77${key}#`,
  };
}
