// Numbers, money and counted words, as the screens and reports write them.

/** Not `toLocaleString`: it crosses into native code on a phone, and this runs on every tap. */
export const formatCount = (count: number): string =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ",");

export const plural = (count: number, one: string, many = `${one}s`): string =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

export function formatMoney(cents: number): string {
  const size = Math.abs(cents);
  const fraction = String(size % 100).padStart(2, "0");
  return `${cents < 0 ? "-" : ""}$${formatCount(Math.floor(size / 100))}.${fraction}`;
}

/** A short code reads "Building B". A name that the FMS spells out stays as it is. */
export const buildingName = (building: string): string =>
  building.length <= 3 ? `Building ${building}` : building;
