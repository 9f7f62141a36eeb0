// What the legs of the tour share.
import type { Phone } from "../phone";

/** Waits for the text that shows a screen to be ready, then hands the screen to the visitor. */
export type Stop = (name: string, shows: string | RegExp) => Promise<void>;

/** Opens a sheet or a question by its button, stops there, and closes it. */
export const peeker =
  (phone: Phone, stop: Stop) => async (button: string | RegExp, shows: string | RegExp) => {
    const dialogs = phone.page.locator("[aria-modal]");
    const open = await dialogs.count();
    await phone.tap(button);
    await dialogs.nth(open).waitFor();
    await stop((await dialogs.nth(open).getAttribute("aria-label"))!, shows);
    await phone.page.keyboard.press("Escape");
    await dialogs.nth(open).waitFor({ state: "detached" });
  };
