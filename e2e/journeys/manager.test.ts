// What a manager sets up and reviews: templates, report settings, corrections and email.
import type { Facility, Page, Template, WalkDetail } from "@walkthrough/core";
import { expect, it } from "vitest";
import { eventually, setUpJourneys } from "../testing/journey";

const { site, openPhone } = setUpJourneys();

const templateNamed = async (name: string) =>
  (await site.manager.get<Page<Template>>("/templates?facilityId=north")).items.find(
    (template) => template.name === name,
  );

it("makes a template from a paste, through a kill and another manager's save", async () => {
  const phone = await openPhone({ login: "manager" });
  await phone.tap(/Templates/);
  await phone.tap("New template");
  await phone.tap(/Paste a checklist/);
  await phone.type("Checklist", "Gate:\r\n1. Gate opens\r\n2. Keypad lit\r\n\r\nCafé:\r\n• Tidy");
  await phone.see("3. Tidy");
  await phone.tap("Add 3 items");
  await phone.tap("Save template");
  await phone.see("Name is required");
  await phone.type("Name", "Evening");
  await phone.tap("Reorder", "checkbox");
  await phone.tap("Move up: Keypad lit");
  await phone.see("1. Keypad lit");
  await phone.tap("Save template");
  await phone.see(/^Version 1/);

  const first = (await templateNamed("Evening"))!;
  expect(first.items.map(({ section, text }) => `${section}: ${text}`)).toEqual([
    "Gate: Keypad lit",
    "Gate: Gate opens",
    "Café: Tidy",
  ]);

  await phone.tap("Add item");
  await phone.type("Item text", "Till is locked");
  await phone.tap("Photo required on Fail", "switch");
  await phone.tap("Done");
  await site.manager.post("/templates", { ...first, name: "Theirs", baseVersion: 1 });
  await phone.tap("Save template");
  await phone.see(/saved version 2/);

  await phone.kill();
  await phone.tap(/^Continue/);
  await phone.tap(/Templates/);
  await phone.tap(/Not saved yet/i);
  await phone.see("4. Till is locked");
  await phone.tap("Save mine over it");
  await phone.see(/^Version 3/);
  expect((await templateNamed("Evening"))?.items[3]).toMatchObject({ requiresPhotoOnFail: true });
});

it("sets recipients, then corrects a walk and emails it until everyone has it", async () => {
  const template = await site.manager.addTemplate({ name: "Noon", items: ["Gate"] });
  const walkId = await site.manager.walk(template);

  const phone = await openPhone({ login: "manager" });
  await phone.tap("More", "tab");
  await phone.tap(/Organization default/);
  await phone.tap("Auto-email", "switch");
  await phone.see("no report will go out");
  await phone.type("Recipients", "Doe, Jo <JO@example.com>; nobody");
  await phone.tap("Save settings");
  await phone.see('"nobody" is not an email address');
  await phone.type("Recipients", "Doe, Jo <JO@example.com>; al@example.com");
  await phone.tap("Save settings");

  site.inbox.refuse("al@example.com", "permanently");
  await phone.see("Settings saved");
  await phone.tap("Walks", "tab");
  await phone.tap(/Noon/);
  await phone.control("Add correction").waitFor();
  await phone.goOffline();
  await phone.tap("Add correction");
  await phone.type("Note", "The gate did stick");
  await phone.tap("Save note");
  await phone.tap("Email report");
  await phone.tap("Send");
  await phone.see("It goes as soon as this phone reconnects.");
  await phone.goOnline();
  await phone.see(/^Failed: .*No such mailbox/);

  site.inbox.refuse("al@example.com", null);
  await phone.tap("Retry");
  await phone.page.getByTestId("completed-email").getByText("Email sent").waitFor();
  await eventually(() => site.inbox.messages.flatMap(({ to }) => to)).toEqual([
    "jo@example.com",
    "al@example.com",
  ]);
  const { notes } = await site.manager.get<WalkDetail>(`/walks/${walkId}`);
  expect(notes).toMatchObject([{ text: "The gate did stick", correction: true }]);
});

it("sends a facility's reports to its own recipients alone, until it follows the default again", async () => {
  const settings = { autoEmail: true, reportRecipients: ["district@example.com"] };
  const facilityId = "harbor";
  await site.manager.send("settings.reports", { facilityId, scope: "organization", settings });
  const settingsAtHarbor = async () =>
    (await site.manager.get<Page<Facility>>("/facilities")).items.find(
      ({ id }) => id === facilityId,
    )?.reportSettings;
  const phone = await openPhone({ login: "manager", facility: facilityId });
  async function switchDefault(recipients?: string) {
    await phone.tap("More", "tab");
    await phone.tap(/This facility's reports/);
    await phone.tap("Use the organization's default", "switch");
    if (recipients) await phone.type("Recipients", recipients);
    await phone.tap("Save settings");
  }

  await switchDefault("Harbor@example.com");
  await eventually(settingsAtHarbor).toMatchObject({ facility: { autoEmail: true } });
  const before = site.inbox.messages.length;
  await site.manager.walk(
    await site.manager.addTemplate({ facilityId, name: "Dusk", items: ["Gate"] }),
  );
  await eventually(() => site.inbox.messages.slice(before).flatMap(({ to }) => to)).toEqual([
    "harbor@example.com",
  ]);

  await switchDefault();
  await eventually(settingsAtHarbor).toEqual({ organization: settings, facility: null });
});

it("finds, moves and corrects items in a template of 1,000, and refuses one more", async () => {
  const items = Array.from({ length: 1000 }, (_, index) => `Light ${index + 1} works`);
  await site.manager.addTemplate({ name: "Every light", items });
  const phone = await openPhone({ login: "manager" });
  const inView = (text: string) =>
    eventually(async () => {
      const box = await phone.text(text).boundingBox();
      return box !== null && box.y > 60 && box.y < 700;
    }).toBe(true);
  await phone.tap(/Templates/);
  await phone.tap(/Every light/);
  await phone.control("Search items", "searchbox").fill("LIGHT 777");
  await phone.tap(/^777\. /);
  await phone.type("Item text", "Light 777 is lit");
  await phone.tap("Done");
  await phone.tap("Clear search");
  await phone.tap(/^1\. Light 1 /);
  await phone.type("Position", "1,000");
  await phone.tap("Done");
  await inView("1000. Light 1 works");

  await phone.tap("Add item");
  await phone.type("Item text", "One too many");
  await phone.tap("Done");
  await phone.tap("Save template");
  await inView("A template can have at most 1,000 items");
  await phone.tap(/^1\. Light 2 /);
  await phone.tap("Delete item");
  await phone.tap("Delete");
  await phone.tap("Save template");
  await phone.see(/^Version 2/);
  const saved = (await templateNamed("Every light"))!.items.map(({ text }) => text);
  expect(saved).toContain("Light 777 is lit");
  expect(saved.slice(-2)).toEqual(["Light 1 works", "One too many"]);
});
