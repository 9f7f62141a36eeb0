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

const searchTexts = new WeakMap<readonly Unit[], string[]>();

/** Simplifying the whole list as one text is many times as fast as a unit at a time. */
function searchTextsOf(units: readonly Unit[]): string[] {
  const known = searchTexts.get(units);
  if (known) return known;
  const whole = units.map((unit) => `|${unit.number}|${unit.tenantName ?? ""}`).join("\0");
  const texts = simplify(whole).split("\0");
  searchTexts.set(units, texts);
  return texts;
}

/** The word in `unit B12`, but not in a tenant's name such as `Door Works`. */
const BEFORE_NUMBER = /^\s*(?:unit|door)\s+(?=\S*\s?\d)/i;

function searchUnits<Row extends Unit>(units: readonly Row[], search: string): readonly Row[] {
  const words = wordsOf(search.replace(BEFORE_NUMBER, ""));
  if (!words.length) return units;

  const texts = searchTextsOf(units);
  const wholeNumber = `|${words.join("")}|`;
  // A door often shows its digits alone, so `12` puts A12 before A112 and A120.
  const afterLetters = /^\d+$/.test(words.join(" ")) && new RegExp(`^\\|[a-z]+${words[0]}\\|`);
  const exact: Row[] = [];
  const lettered: Row[] = [];
  const partial: Row[] = [];
  units.forEach((unit, index) => {
    const text = texts[index] ?? "";
    if (text.startsWith(wholeNumber)) exact.push(unit);
    else if (afterLetters && afterLetters.test(text)) lettered.push(unit);
    else if (words.every((word) => text.includes(word))) partial.push(unit);
  });
  const found = exact.concat(lettered, partial);
  if (found.length > 0) return found;
  // `007` and `7` can be two units, so the zeros of `B012` are dropped only as a last resort.
  const unpadded = wholeNumber.replace(/(\D)0+(?=\d)/g, "$1");
  return units.filter((_, index) => texts[index]?.startsWith(unpadded));
}

/** The unit that a search leaves no doubt about: its only match, or the one with that number. */
export function unitMeantBy<Row extends Unit>(units: readonly Row[], search: string) {
  const found = search.trim() ? searchUnits(units, search) : [];
  const typed = simplify(search.replace(BEFORE_NUMBER, ""));
  const meant = found.length > 1 ? found.filter(({ number }) => simplify(number) === typed) : found;
  return meant.length === 1 ? meant[0] : undefined;
}

/** Keeps the given order, except that a unit whose number was typed in full comes first. */
export function filterUnits<Row extends Unit>(units: readonly Row[], filter: UnitFilter): Row[] {
  const { search = "", statuses = [], sizes = [], buildings = [] } = filter;
  return searchUnits(units, search).filter(
    (unit) =>
      (!statuses.length || statuses.some((status) => hasStatus(unit, status))) &&
      (!sizes.length || sizes.includes(unit.sizeLabel)) &&
      (!buildings.length || buildings.includes(unit.building ?? "")),
  );
}

const distinct = (labels: (string | null)[]) =>
  inNaturalOrder(new Set(labels.filter((label): label is string => Boolean(label))));

export const sizesOf = (units: readonly Unit[]) => distinct(units.map((unit) => unit.sizeLabel));

export const buildingsOf = (units: readonly Unit[]) => distinct(units.map((unit) => unit.building));
