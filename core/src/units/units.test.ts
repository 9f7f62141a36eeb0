import { describe, expect, it } from "vitest";
import { unitsInScope } from "../templates/template";
import { aUnit } from "../testing/fixtures";
import { filterUnits, sizesOf, unitMeantBy } from "./filter";
import { inNumberOrder, inWalkingOrder } from "./order";

const numbers = (units: { number: string }[]) => units.map(({ number }) => number);

describe("unit order", () => {
  it("reads numbers as people do, and keeps them text", () => {
    const sorted = ["1E3", "007", "101", "101A", "A2", "a-9", "A10", "RV-12"];
    const units = sorted.toReversed().map((number) => aUnit({ number }));
    expect(numbers(inNumberOrder(units))).toEqual(sorted);
  });

  it("walks the FMS's route first, then by building, floor and number", () => {
    const route = [
      aUnit({ number: "Z-9", walkOrder: 2 }),
      aUnit({ number: "A-1", walkOrder: 10 }),
      aUnit({ number: "A-900", floor: -1 }),
      aUnit({ number: "A-2" }),
      aUnit({ number: "A-10" }),
      aUnit({ number: "1", building: "B" }),
      aUnit({ number: "007", building: null }),
    ];
    expect(inWalkingOrder(route.toReversed())).toEqual(route);
  });
});

describe("unit filters", () => {
  const units = [
    aUnit({ number: "AB-114", tenantName: "José Núñez", status: "delinquent", daysPastDue: 3 }),
    aUnit({ number: "B-114", building: "B", status: "overlocked", daysPastDue: 40 }),
    aUnit({ number: "B-115", building: "B", status: "overlocked", sizeLabel: "5×5" }),
  ];

  it("takes delinquent to mean late, overlocked or not, and combines filters", () => {
    expect(numbers(filterUnits(units, { statuses: ["delinquent"] }))).toEqual(["AB-114", "B-114"]);
    expect(numbers(filterUnits(units, { statuses: ["delinquent"], buildings: ["B"] }))).toEqual([
      "B-114",
    ]);
    expect(sizesOf(units)).toEqual(["5×5", "10×10"]);
  });

  it.each(["b114", " B 114", "b–114", "Unit B114", "door #b 114"])(
    "puts the unit typed as %j first",
    (search) => {
      expect(numbers(filterUnits(units, { search }))).toEqual(["B-114", "AB-114"]);
    },
  );

  it("puts the doors that bear the typed digits before those that only contain them", () => {
    const doors = ["A120", "A112", "A12", "12"].map((number) => aUnit({ number }));
    expect(numbers(filterUnits(doors, { search: "12" }))).toEqual(["12", "A12", "A120", "A112"]);
  });

  it("reads B012 as B12, unless a unit has those zeros", () => {
    const doors = ["B120", "B12", "7", "007"].map((number) => aUnit({ number }));
    expect(numbers(filterUnits(doors, { search: "B012" }))).toEqual(["B12"]);
    expect(numbers(filterUnits(doors, { search: "007" }))).toEqual(["007"]);
  });

  it.each([
    ["b114", "B-114"],
    ["115", "B-115"],
    ["114", undefined],
    [" ", undefined],
  ])("takes the search %j to mean the unit %s", (search, number) => {
    expect(unitMeantBy(units, search)?.number).toBe(number);
  });

  it("finds a tenant without accents, in either order", () => {
    expect(numbers(filterUnits(units, { search: "nunez, JOSE" }))).toEqual(["AB-114"]);
  });

  it("gives a walk the doors in its template's scope", () => {
    expect(unitsInScope(null, units)).toEqual([]);
    expect(unitsInScope({ kind: "all" }, units)).toHaveLength(3);
    expect(numbers(unitsInScope({ kind: "buildings", buildings: ["A"] }, units))).toEqual([
      "AB-114",
    ]);
    expect(unitsInScope({ kind: "statuses", statuses: ["overlocked"] }, units)).toHaveLength(2);
  });
});
