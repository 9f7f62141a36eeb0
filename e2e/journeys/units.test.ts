// Units, overlocks and tasks, in the browser against the real backend and both FMS simulators.
import { formatCount, inNumberOrder, type Page, type Task } from "@walkthrough/core";
import { expect, it } from "vitest";
import { eventually, setUpJourneys } from "../testing/journey";
import { tapOn, type Phone } from "../testing/phone";

const { site, openPhone } = setUpJourneys({ doors: 400 });

const rows = (phone: Phone) => phone.page.getByTestId("units-row").filter({ visible: true });
const unitsNow = async () => inNumberOrder(await site.manager.units());
const lateUnit = async () => (await unitsNow()).find(({ status }) => status === "delinquent")!;
const inFms = (number: string) => site.fms.units("north").find((unit) => unit.number === number)!;

async function openUnit(phone: Phone, number: string) {
  await phone.tap("Units", "tab");
  await phone.control("Search unit or tenant", "searchbox").fill(number);
  await phone.see(/^\d{1,2} of 400/);
  await tapOn(rows(phone).getByText(number, { exact: true }));
  await phone.control(`Unit ${number}`, "heading").waitFor();
}

async function overlock(phone: Phone, number: string) {
  await phone.tap("Overlock");
  await phone.see(`Overlock ${number}?`);
  await phone.tap("Overlock");
}

it.each([
  ["fmsB", "north"],
  ["fmsA", "harbor"],
])("acceptance 6: the delinquent filter shows only late units, on %s", async (_, facility) => {
  const units = await site.manager.units(facility);
  const late = units.filter((unit) => unit.daysPastDue > 0).map((unit) => unit.number);
  const phone = await openPhone({ login: "manager", facility });
  await phone.page.setViewportSize({ width: 390, height: 9000 });
  await phone.tap("Units", "tab");
  await phone.tap("Delinquent", "checkbox");

  await phone.see(`${late.length} of ${formatCount(units.length)}`);
  const shown = async () =>
    (await rows(phone).allInnerTexts()).map((text) => /^\w.*$/m.exec(text)![0]).sort();
  expect(late.length).toBeGreaterThan(0);
  await eventually(shown).toEqual(late.sort());
});

it("acceptance 7: staff without the permission see no Overlock button", async () => {
  const phone = await openPhone({ login: "walker" });
  await openUnit(phone, (await lateUnit()).number);
  await phone.see(/days? late/);
  await phone.control("Create task").waitFor();
  expect(await phone.control("Overlock").count()).toBe(0);
});

it("acceptance 8: a manager's overlock shows on the unit and in its audit trail", async () => {
  const { number, tenantName } = await lateUnit();
  const phone = await openPhone({ login: "manager" });
  await openUnit(phone, number);
  await phone.tap("Overlock");
  await phone.see(`Tenant: ${tenantName}`);
  await phone.see(/^Balance: \$/);
  await phone.see(/^Data from \w/);
  await phone.tap("Overlock");

  await phone.page.getByTestId("unit-account").getByText("Overlocked").waitFor();
  await eventually(() => inFms(number).overlocked).toBe(true);
  await phone.control("Audit trail", "heading").scrollIntoViewIfNeeded();
  await phone.page.getByTestId("trail-event").getByText(`Overlocked ${number}`).first().waitFor();
});

it("turns an overlock red, with a task, when the tenant paid while it waited", async () => {
  const { number } = await lateUnit();
  const phone = await openPhone({ login: "manager" });
  await openUnit(phone, number);
  await phone.goOffline();
  await overlock(phone, number);
  await phone.see("Waiting for FMS");

  site.fms.act("north", number, { type: "pay" });
  await phone.goOnline();
  await phone.see(/^Overlock refused$/);
  await phone.see("High priority");
  expect(inFms(number).overlocked).toBe(false);
});

it("marks only the overlocked row after scrolling, and acts on the unit that it names", async () => {
  const { number } = await lateUnit();
  const phone = await openPhone({ login: "manager", width: 1100 });
  await openUnit(phone, number);
  await phone.goOffline();
  await overlock(phone, number);
  await phone.tap("Clear search");
  await phone.see(/^400 of 400/);

  const marked = new Set<string>();
  await phone.page.mouse.move(400, 500);
  for (const distance of [...Array(30).fill(1200), ...Array(30).fill(-1200)]) {
    // Not a filtered locator, which finds a row and reads it in two steps: it may be reused between.
    for (const text of await rows(phone).allInnerTexts()) {
      if (/Waiting for FMS/i.test(text)) marked.add(/^\w.*$/m.exec(text)![0]);
    }
    await phone.page.mouse.wheel(0, distance);
    await phone.page.evaluate("new Promise(requestAnimationFrame)");
  }
  await phone.control("Search unit or tenant", "searchbox").fill(number);
  await rows(phone).filter({ hasText: "Waiting for FMS" }).getByText(number).waitFor();
  expect([...marked].filter((other) => other !== number)).toEqual([]);

  // The queue is re-sorted, under an open question, by another unit falling far behind.
  await phone.goOnline();
  await eventually(() => inFms(number).overlocked).toBe(true);
  await phone.tap("Home", "tab");
  await phone.tap(/Delinquency/);
  const offer = phone.control("Overlock").first();
  const scrollOn = async () => {
    await phone.page.mouse.move(400, 500);
    await phone.page.mouse.wheel(0, 200);
    return offer.isVisible();
  };
  await eventually(scrollOn).toBe(true);
  await offer.evaluate((button) => button.scrollIntoView({ block: "center" }));
  await tapOn(offer);
  const asked = /^Overlock (.+)\?$/.exec(await phone.text(/^Overlock .+\?$/).innerText())![1]!;
  const other = (await unitsNow()).find(({ status }) => status === "occupied")!.number;
  const top = async () => (await phone.text(new RegExp(`^${asked} · `)).boundingBox())!.y;
  const before = await top();
  site.fms.act("north", other, { type: "fall-behind", days: 900 });
  const afterRefresh = async () => {
    await phone.page.getByLabel("Refresh").filter({ visible: true }).dispatchEvent("click");
    return top();
  };
  await eventually(afterRefresh).toBeGreaterThan(before + 100);
  await phone.tap("Overlock");
  await eventually(() => inFms(asked).overlocked).toBe(true);
  expect(inFms(other).overlocked).toBe(false);
});

it("takes the Tab key down the list in the order shown, after its rows have been reused", async () => {
  const phone = await openPhone({ login: "walker" });
  await phone.tap("Units", "tab");
  const search = phone.control("Search unit or tenant", "searchbox");
  const inPage = () =>
    phone.page
      .getByTestId("units-row")
      .getByText(/^A\d+$/)
      .allInnerTexts();
  // A30 is given the first row, and keeps it when A3 comes in above.
  await search.fill("A30");
  await eventually(inPage).toEqual(["A30"]);
  await search.fill("A3");
  await eventually(async () => (await inPage()).slice(0, 2)).toEqual(["A30", "A3"]);

  await phone.control(/^A3 /).focus();
  for (const number of ["A3", "A30", "A31"]) {
    expect((await phone.page.locator(":focus").innerText()).split("\n")).toContain(number);
    await phone.page.keyboard.press("Tab");
  }
});

it("acceptance 9: a task needs a title, and completing one sets completedAt", async () => {
  const phone = await openPhone({ login: "walker" });
  await phone.tap("Tasks", "tab");
  await phone.tap("New task");
  await phone.type("Description", "It sticks halfway");
  await phone.tap("Save task");
  await phone.see("Title is required");

  await phone.type("Title", "Oil the gate");
  await phone.tap("Save task");
  await phone.tap(/Oil the gate/);
  await phone.see("It sticks halfway");
  await phone.tap("Mark complete");
  await phone.tap("Complete task");
  await phone.see("Completed at");

  const saved = async () =>
    (await site.manager.get<Page<Task>>("/tasks?facilityId=north&state=completed")).items.find(
      ({ title }) => title === "Oil the gate",
    );
  await eventually(async () => (await saved())?.completedAt).toMatch(/^\d{4}-.*Z$/);
});

it("gives a task the unit that was found by its tenant's name", async () => {
  const unit = (await unitsNow()).findLast(({ tenantName }) => tenantName)!;
  const phone = await openPhone({ login: "walker" });
  await phone.tap("Tasks", "tab");
  await phone.tap("New task");
  await phone.type("Title", "Change the bulb");
  await phone.tap("Choose a unit");
  await phone.control("Search unit or tenant", "searchbox").fill(unit.tenantName!.toUpperCase());
  await tapOn(rows(phone).getByText(unit.number, { exact: true }));
  await phone.control(`Unit ${unit.number}`).waitFor();
  await phone.tap("Save task");
  await eventually(() => site.manager.get("/tasks?facilityId=north")).toMatchObject({
    items: expect.arrayContaining([
      expect.objectContaining({ title: "Change the bulb", unitId: unit.id }),
    ]),
  });
});

it("blocks an overlock with a hold from another phone, until a manager clears it", async () => {
  const { id: unitId, rentalRef, number } = await lateUnit();
  await site.manager.send("hold.set", { unitId, rentalRef: rentalRef!, reason: "Bankruptcy" });
  const phone = await openPhone({ login: "manager" });
  await openUnit(phone, number);
  await phone.see("This tenant is on hold: Bankruptcy");
  expect(await phone.control("Overlock").isDisabled()).toBe(true);

  await phone.tap("Clear hold");
  await phone.see("Reason for the hold: Bankruptcy");
  await phone.tap("Clear hold");
  await overlock(phone, number);
  await eventually(() => inFms(number)).toMatchObject({ overlocked: true });
});

it("keeps the units, and says whether the FMS, our server or the connection is down", async () => {
  const phone = await openPhone({ login: "collector", facility: "harbor" });
  await phone.tap("Units", "tab");
  site.fms.setFaults("demo-a", { mode: "down" });
  const afterRefresh = async () => {
    await phone.tap("Refresh");
    return phone.text(/^FMS is down, data from /).count();
  };
  await eventually(afterRefresh).toBe(1);
  await phone.see(/^60 of 60/);

  await phone.context.route("**/api/**", (route) => route.fulfill({ status: 503, json: {} }));
  await phone.tap("Refresh");
  await phone.see(/^Our server is down, data from /);
  expect(await phone.text(/^FMS is down/).count()).toBe(0);
  await phone.context.unrouteAll();

  await phone.goOffline();
  await phone.tap("Refresh");
  await phone.see(/^No connection, data from /);
});
