// Narrowing the long lists: units by size and building, and completed walks by walker and by page.
import { expect, it } from "vitest";
import { eventually, setUpJourneys } from "../testing/journey";

const { site, openPhone } = setUpJourneys({ doors: 400 });

it("narrows the units by size and building together, and All clears both", async () => {
  const units = await site.manager.units();
  const { sizeLabel, building } = units.find((unit) => unit.building)!;
  const ofSize = units.filter((unit) => unit.sizeLabel === sizeLabel);
  const ofBoth = ofSize.filter((unit) => unit.building === building);
  expect(ofBoth.length).toBeLessThan(ofSize.length);

  const phone = await openPhone({ login: "walker" });
  await phone.tap("Units", "tab");
  await phone.tap("Size and building");
  await phone.tap(sizeLabel, "checkbox");
  await phone.see(new RegExp(`^${ofSize.length} of 400`));
  await phone.tap(building!, "checkbox");
  await phone.tap("Show units");
  await phone.see(new RegExp(`^${ofBoth.length} of 400`));
  for (const row of await phone.page.getByTestId("units-row").filter({ visible: true }).all()) {
    await eventually(() => row.innerText()).toContain(sizeLabel);
  }
  await phone.tap("All", "checkbox");
  await phone.see(/^400 of 400/);
});

it("pages through completed walks to the earliest, and filters them by walker", async () => {
  const walker = await site.as("walker");
  await walker.walk(await site.manager.addTemplate({ name: "Earliest", items: ["Gate"] }));
  const routine = await site.manager.addTemplate({ name: "Routine", items: ["Gate"] });
  for (let done = 0; done < 51; done++) await site.manager.walk(routine);

  const phone = await openPhone({ login: "manager" });
  await phone.tap("Walks", "tab");
  await phone.see(/^The latest \d+ walks$/);
  await phone.page.getByTestId("walks-row").first().hover();
  await eventually(async () => {
    await phone.page.mouse.wheel(0, 4000);
    return phone.page.getByTestId("walks-row").filter({ hasText: "Earliest" }).count();
  }).toBe(1);
  await phone.see(/^52 walks$/);

  await phone.tap("Any walker");
  await phone.tap((await walker.get("/me")).displayName, "radio");
  await phone.see(/^1 walk$/);
  await phone.see("Earliest");
  await phone.tap("Any date");
  await phone.page.getByLabel("To", { exact: true }).pressSequentially("01012020");
  await phone.tap("From: today");
  await phone.tap("Done");
  await phone.see("To must not be before From");
  await phone.tap("Clear From");
  await phone.tap("Done");
  await phone.see("Up to Jan 1, 2020");
  await phone.tap("Clear filters");
  await phone.see("Routine");
});
