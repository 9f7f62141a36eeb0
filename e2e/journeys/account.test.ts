import { expect, it } from "vitest";
import { eventually, setUpJourneys } from "../testing/journey";
import { everythingStored } from "../testing/stored";
import {
  answer,
  finishWalk,
  resumeWalk,
  startWalk,
  takePhotos,
  typeNote,
} from "../testing/walk-steps";

const { site, openPhone } = setUpJourneys();

it("acceptance 1: an organization without SSO gets an error and no facility list", async () => {
  const phone = await openPhone({ login: "no-sso", facility: null });
  await phone.see("SSO not enabled for your organization");
  expect(await phone.text(/Facilities|Sample Storage/).count()).toBe(0);

  await phone.signIn("inactive");
  await phone.see("Account inactive");
  await phone.goOffline();
  await phone.see("You're offline");
});

it("acceptance 2: after Switch account, only the new person's name and facilities are there", async () => {
  const phone = await openPhone({ login: "walker" });
  await phone.kill();
  await phone.see("Signed in as Wren Sample");
  await phone.tap("Switch account");

  // The browser still remembers Wren, and the login form appears all the same.
  await phone.signIn("collector");
  await phone.see("Signed in as Casey Sample");
  await phone.see("Sample Storage Harbor");
  expect(await phone.page.content()).not.toMatch(/Wren|Sample Storage North/);
});

it("acceptance 3: a person with no facilities is told whom to ask", async () => {
  const phone = await openPhone({ login: "unassigned", facility: null });
  await phone.see("No facilities assigned – contact your administrator.");
  expect(await phone.page.getByTestId("facility-row").count()).toBe(0);
});

it("warns about unsent work before signing out, and then leaves nothing of it on the device", async () => {
  await site.manager.addTemplate({ name: "Private walk", items: ["Gate opens", "Roof is sound"] });
  const phone = await openPhone({ login: "walker" });
  await phone.see("Private walk");
  await phone.goOffline();
  await startWalk(phone, "Private walk");
  await answer(phone, "Fail");
  await typeNote(phone, "Keypad code is taped to the post");
  await takePhotos(phone);
  const TRACES = /Wren Sample|taped to the post|Private walk|session-token|JFIF/g;
  expect(new Set((await everythingStored(phone)).match(TRACES)).size).toBe(5);

  await phone.kill("/more");
  await phone.tap("Sign out");
  await phone.see("Unsent work will be lost");
  await phone.page.keyboard.press("Enter");
  await phone.text("Unsent work will be lost").waitFor({ state: "detached" });

  await phone.tap("Sign out");
  await phone.tap("Delete and sign out");
  await phone.control("Sign in with SSO").waitFor();
  expect((await everythingStored(phone)).match(TRACES)).toBeNull();
});

it("keeps the queue through a 401, shows a stranger only counts, and carries on for its owner", async () => {
  await site.manager.addTemplate({ name: "Interrupted", items: ["Gate opens", "Lights work"] });
  const phone = await openPhone({ login: "walker" });
  const walkId = await startWalk(phone, "Interrupted");
  await phone.goOffline();
  await answer(phone, "Pass");
  await phone.expireToken();
  await phone.goOnline();

  await phone.see("Your session has ended");
  await phone.signIn("manager");
  await phone.see("Someone else's work is on this device");
  expect(await phone.page.content()).not.toMatch(/Wren|Interrupted/);
  await phone.tap("Cancel");

  await phone.signIn("walker");
  await resumeWalk(phone);
  await answer(phone, "Pass");
  await finishWalk(phone);
  await phone.see(/^Synced$/i);
  await eventually(() => site.manager.get(`/walks/${walkId}`)).toMatchObject({
    walkerName: "Wren Sample",
    tally: { pass: 2 },
  });
});
