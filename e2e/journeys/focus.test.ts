// Where a desk keyboard's keys go as dialogs open and close.
import { expect, it } from "vitest";
import { eventually, setUpJourneys } from "../testing/journey";
import type { Phone } from "../testing/phone";
import { startWalk } from "../testing/walk-steps";

const { site, openPhone } = setUpJourneys();

const FOCUSED = "document.activeElement.ariaLabel";
const focused = (phone: Phone) => eventually(() => phone.page.evaluate(FOCUSED));

/** Read as the dialog enters the page, so before the quickest key could arrive. */
async function focusedOnOpening(phone: Phone, button: string) {
  await phone.page.evaluate(`window.opening = new Promise((done) => {
    const top = () => [...document.querySelectorAll("[aria-modal]")].at(-1);
    const before = top();
    new MutationObserver(() => top() && top() !== before && done(${FOCUSED}))
      .observe(document.body, { childList: true, subtree: true });
  }), null`);
  await phone.tap(button);
  return phone.page.evaluate("opening");
}

it("gives a dialog's way out, or its field, the focus at once, and then hands it back", async () => {
  await site.manager.addTemplate({ name: "Keyed", items: ["Gate opens"] });
  await site.manager.send("task.create", { facilityId: "north", title: "Sweep" });
  const phone = await openPhone({ login: "walker" });
  await phone.tap("Tasks", "tab");
  await phone.tap(/Sweep/);
  expect(await focusedOnOpening(phone, "Mark complete")).toBe("Close");

  await phone.type("Note (optional)", "Half done");
  await phone.control("Complete task").hover();
  await phone.control("Complete task").press("Tab");
  await focused(phone).toBe("Close");

  expect(await focusedOnOpening(phone, "Close")).toBe("Keep editing");
  await phone.page.keyboard.press("Enter");
  await focused(phone).toBe("Close");
  await phone.page.keyboard.press("Enter");
  await phone.tap("Discard");
  await focused(phone).toBe("Mark complete");

  await phone.tap("Back");
  await phone.tap("Home", "tab");
  await startWalk(phone, "Keyed");
  await phone.tap("Walk options");
  await phone.control("Discard walk").hover();
  expect(await focusedOnOpening(phone, "Type")).toBe("Note");
  await phone.page.keyboard.type("Gate is slow");
  expect(await phone.control("Note", "textbox").inputValue()).toBe("Gate is slow");
});
