// Builds a plainly fictional facility of any size from a seed.
import { createHash } from "node:crypto";
import { dayAt, type Oddity, type Site, type SiteSpec, type Tenant, type Unit } from "./site";

const FIRST_NAMES =
  "Avery Blake Casey Dana Eli Frankie Gray Harper Inés Jordan Kai Logan Morgan Noor Oakley Parker Quinn Riley Sam Taylor Uma Val Wren Yuki Zoë".split(
    " ",
  );
const LAST_NAMES =
  "Sample Example Placeholder Testerson Mockwell Demo Fictive O'Sample Specimen Standin Pretend Madeup Exemplo Muster Notreal Dummett".split(
    " ",
  );
const TRADES = ["Plumbing & Heating", "Catering", "Landscaping", "Books <Used>", "Cycle Repair"];
const SIZES = [5, 5, 5, 10, 5, 10, 10, 10, 10, 10, 10, 10, 10, 15, 10, 15, 10, 20, 10, 30, 7.5, 10];
/** Numbers that a careless reader would turn into 7 or 1000, or sort wrongly. */
const ODD_NUMBERS = ["007", "1E3", "101A", "RV-12"];
const RENTED_ODDITIES: Oddity[] = ["unlisted", "bare-ledger", "not-rentable", "no-date"];

type Random = (below: number) => number;

function seeded(seed: string): Random {
  let draws = 0;
  return (below) => createHash("md5").update(`${seed}:${draws++}`).digest().readUInt32BE() % below;
}

export function inventTenant(key: number): Tenant {
  const random = seeded(`tenant ${key}`);
  const pick = (names: string[]) => names[random(names.length)] ?? "";
  const lastName = pick(LAST_NAMES);
  return {
    key,
    firstName: pick(FIRST_NAMES),
    lastName,
    business: random(12) === 0 ? `${lastName} ${pick(TRADES)}` : undefined,
    phone: `(202) 555-01${String(random(100)).padStart(2, "0")}`,
  };
}

const buildingName = (index: number): string =>
  (index >= 26 ? buildingName(Math.floor(index / 26) - 1) : "") +
  String.fromCharCode(65 + (index % 26));

/** Doors are walked up the odd side of a building and back down the even side. */
function layOut(count: number, random: Random): Unit[] {
  const regular = count >= 20 ? count - ODD_NUMBERS.length : count;
  const perBuilding = Math.min(120, Math.max(2, Math.ceil(regular / 3)));
  return Array.from({ length: count }, (_, index) => {
    const building = Math.floor(index / perBuilding);
    const door = index % perBuilding;
    const doors = Math.min(perBuilding, regular - building * perBuilding);
    const step = door % 2 === 0 ? door / 2 : doors - (door + 1) / 2;
    const oddNumber = ODD_NUMBERS[index - regular];
    const size = random(SIZES.length / 2) * 2;
    return {
      key: index + 1,
      number: oddNumber ?? `${buildingName(building)}${door + 1}`,
      width: SIZES[size] ?? 10,
      length: SIZES[size + 1] ?? 10,
      floor: building % 4 === 3 && !oddNumber ? 2 : 1,
      walkOrder: 1 + (oddNumber ? index : building * perBuilding + step),
      rentable: true,
      reserved: false,
      overlocked: false,
    };
  });
}

type Lot = "late" | "overlocked" | "shut-out" | "vacant" | "reserved" | "unrentable" | "paid";

/** Shares of a site, each rounded up so that even a small one has one of everything. */
const SHARES: [Lot, number][] = [
  ["late", 0.033],
  ["overlocked", 0.017],
  ["vacant", 0.09],
  ["shut-out", 0.0025],
  ["unrentable", 0.012],
  ["reserved", 0.008],
];

function drawLots(count: number, random: Random): Lot[] {
  const lots = SHARES.flatMap(([lot, share]) => Array<Lot>(Math.ceil(count * share)).fill(lot));
  return Array.from({ length: count }, (_, index) => ({
    lot: lots[index] ?? "paid",
    place: random(2 ** 30),
  }))
    .sort((a, b) => a.place - b.place)
    .map(({ lot }) => lot);
}

function addOddities(site: Site) {
  const { units } = site;
  const paid = units.filter((u) => u.rental && !u.rental.behindSince && !u.overlocked);
  RENTED_ODDITIES.forEach((oddity, index) => {
    const unit = paid[index];
    if (unit) unit.oddity = oddity;
  });
  // One late tenant also has a paid-up unit, so their total differs from either ledger's.
  const late = units.find((unit) => unit.rental?.behindSince)?.rental;
  const second = paid[RENTED_ODDITIES.length]?.rental;
  if (late && second) Object.assign(second, { tenant: late.tenant });

  const vacant = units.find((unit) => !unit.rental && unit.rentable);
  if (!vacant) return;
  units.push({ ...vacant, key: site.nextKey++, number: "OLD-1", deleted: true });
  vacant.oddity = "leftover-ledger";
}

export function generateSite(spec: SiteSpec, now: Date): Site {
  const random = seeded(spec.seed ?? spec.id);
  const today = dayAt(spec, now);
  const units = layOut(spec.units, random);
  const lots = drawLots(spec.units, random);
  let nextKey = spec.units + 1_000 + random(1_000);

  units.forEach((unit, index) => {
    const lot = lots[index];
    unit.rentable = lot !== "unrentable";
    unit.reserved = lot === "reserved";
    if (lot === "vacant" || unit.reserved || !unit.rentable) return;
    unit.rental = { key: nextKey++, tenant: inventTenant(nextKey++) };
    unit.overlocked = lot === "overlocked" || lot === "shut-out";
    if (lot === "late") unit.rental.behindSince = today - 1 - random(28);
    if (lot === "overlocked") unit.rental.behindSince = today - 12 - random(55);
  });

  const site: Site = { spec, units, tasks: [], notes: [], nextKey, changedAt: now.toISOString() };
  if (spec.oddities ?? true) addOddities(site);
  return site;
}
