// The browser's own Back and Reload lose nothing that was typed without asking, nor the place.
import { expect, it } from "vitest";
import { eventually, setUpJourneys } from "../testing/journey";
import type { Phone } from "../testing/phone";

const { site, openPhone } = setUpJourneys();

const pathOf = (phone: Phone) => new URL(phone.page.url()).pathname;

async function back(phone: Phone) {
  await phone.page.goBack();
  await phone.see("Discard your changes?");
}

async function declineReload(phone: Phone) {
  const asked = phone.page.waitForEvent("dialog");
  await phone.page.evaluate("void setTimeout(() => location.reload())");
  const dialog = await asked;
  expect(dialog.type()).toBe("beforeunload");
  await dialog.dismiss();
}

it("asks before Back or Reload leaves a half-written task", async () => {
  const phone = await openPhone({ login: "walker" });
  await phone.tap("Tasks", "tab");
  await phone.tap("New task");
  await phone.type("Title", "Oil the gate");
  await phone.tap("High", "radio");

  await declineReload(phone);
  await back(phone);
  await phone.tap("Keep editing");
  expect(await phone.control("Title", "textbox").inputValue()).toBe("Oil the gate");
  expect(pathOf(phone)).toBe("/task/new");

  await back(phone);
  await phone.tap("Discard");
  await phone.see("No open tasks");
  await eventually(() => pathOf(phone)).toBe("/tasks");
  await phone.page.goBack();
  await phone.see(/^Start walk$/i);
});

it("closes a sheet with Back, and asks first if it holds text", async () => {
  const id = await site.manager.send("task.create", { facilityId: "north", title: "Sweep" });
  const phone = await openPhone({ login: "walker" });
  await phone.tap("Tasks", "tab");
  await phone.tap(/Sweep/);
  await phone.tap("Mark complete");
  await phone.type("Note (optional)", "Half done");
  await phone.text("Complete task").hover();

  await declineReload(phone);
  await back(phone);
  await phone.tap("Discard");
  await phone.control("Complete task").waitFor({ state: "detached" });
  expect(pathOf(phone)).toBe(`/task/${id}`);
});

it("keeps the address while it asks who is there, through a second reload", async () => {
  const phone = await openPhone({ login: "walker" });
  await phone.kill("/task/new");
  await phone.see(/^Signed in as/);
  await eventually(() => pathOf(phone)).toBe("/task/new");
  await phone.page.reload();
  await phone.tap("Continue");
  await phone.control("New task", "heading").waitFor();
});
