// The phone's database as a browser really keeps it: in the origin's private file system.
import { expect, it } from "vitest";
import { setUpJourneys } from "../testing/journey";
import type { Phone } from "../testing/phone";
import { answer, resumeWalk, startWalk } from "../testing/walk-steps";

const { site, openPhone } = setUpJourneys();

/** Every byte of every file, read from a page that does not start the app. */
async function filesOf(phone: Phone): Promise<string> {
  await phone.page.goto(`${phone.url}/api/health`);
  return phone.page.evaluate(`(async function read(folder) {
    let text = "";
    for await (const entry of (await folder).values()) {
      text += await (entry.kind === "file" ? (await entry.getFile()).text() : read(entry));
    }
    return text;
  })(navigator.storage.getDirectory())`);
}

it("keeps taps through kills and reloads, turns a second tab away, and wipes the file", async () => {
  await site.manager.addTemplate({ name: "Opening", items: ["Gate", "Lights", "Office", "Bins"] });
  const tenant = (await site.manager.units()).find((unit) => unit.tenantName)!.tenantName!;
  const phone = await openPhone({ login: "manager" });
  await startWalk(phone, "Opening");
  await phone.goOffline();
  await answer(phone, "Pass");
  await phone.kill();
  await answer(phone, "Pass");
  await phone.page.reload();
  await phone.see("2/4");
  await phone.tap("Back");
  await resumeWalk(phone);
  await phone.goOnline();

  const first = phone.page;
  phone.page = await phone.context.newPage();
  await phone.page.goto(phone.url);
  await phone.see(/another tab/i);
  await first.close();
  await phone.tap(/Retry|Try again/);
  await phone.see("2/4");
  expect(await filesOf(phone)).toContain(tenant);

  await phone.kill("/facilities");
  await phone.tap("Switch account");
  await phone.see("Sign in with SSO");
  const left = await filesOf(phone);
  expect([tenant, "Morgan Sample"].filter((name) => left.includes(name))).toEqual([]);
});
