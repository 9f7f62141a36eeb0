// Searching and filtering a unit list.
import { inNaturalOrder } from "./order";
import { hasStatus, type Unit, type UnitStatus } from "./unit";

/** Every filter that is set must hold. Within one, any of its values will do. */
export interface UnitFilter {
  search?: string;
  statuses?: readonly UnitStatus[];
  sizes?: readonly string[];
  buildings?: readonly string[];
}

/** So that `b114` finds `B-114`, and `nunez` finds `Núñez`. */
function simplify(text: string): string {
  const lower = text.toLowerCase();
  const plain = /[^ -~]/.test(lower) ? lower.normalize("NFD") : lower;
  return plain.replace(/[\u0300-\u036f\u2010-\u2019\s.,'#/_-]/g, "");
}

const wordsOf = (search: string) =>
  search
    .split(/[\s,]+/)
    .map(simplify)
    .filter(Boolean);

/** A test for any other list that reads a search as the unit list does. */
export function searchFor(search: string) {
  const words = wordsOf(search);
  return (...fields: (string | null | undefined)[]): boolean => {
    const text = simplify(fields.join("|"));
    return words.every((word) => text.includes(word));
  };
}

const searchTexts = new WeakMap<Unit, string>();

function searchTextOf(unit: Unit): string {
  let text = searchTexts.get(unit);
  if (text === undefined) {
    text = simplify(`|${unit.number}|${unit.tenantName ?? ""}`);
    searchTexts.set(unit, text);
  }
  return text;
}

/** Keeps the given order, except that a unit whose number was typed in full comes first. */
export function filterUnits<Row extends Unit>(units: readonly Row[], filter: UnitFilter): Row[] {
  const { search = "", statuses = [], sizes = [], buildings = [] } = filter;
  const kept = units.filter(
    (unit) =>
      (!statuses.length || statuses.some((status) => hasStatus(unit, status))) &&
      (!sizes.length || sizes.includes(unit.sizeLabel)) &&
      (!buildings.length || buildings.includes(unit.building ?? "")),
  );
  const words = wordsOf(search);
  if (!words.length) return kept;

  const wholeNumber = `|${words.join("")}|`;
  const exact: Row[] = [];
  const partial: Row[] = [];
  for (const unit of kept) {
    const text = searchTextOf(unit);
    if (text.startsWith(wholeNumber)) exact.push(unit);
    else if (words.every((word) => text.includes(word))) partial.push(unit);
  }
  return exact.concat(partial);
}

const distinct = (labels: (string | null)[]) =>
  inNaturalOrder(new Set(labels.filter((label): label is string => Boolean(label))));

export const sizesOf = (units: readonly Unit[]) => distinct(units.map((unit) => unit.sizeLabel));

export const buildingsOf = (units: readonly Unit[]) => distinct(units.map((unit) => unit.building));
