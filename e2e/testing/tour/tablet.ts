// The tour on a wide window, where a list shows its detail beside it.
import { tapOn, type Phone } from "../phone";
import type { Stop } from "./stop";

export async function tabletLeg(phone: Phone, stop: Stop) {
  const narrow = phone.page.viewportSize()!;
  await phone.page.setViewportSize({ width: 1100, height: 800 });
  for (const [tab, row, shows] of [
    ["Units", /days? late/, "Paid through"],
    ["Tasks", /Clear the drain/, "Mark complete"],
    ["Walks", /Morning lock check/, "Download PDF"],
  ] as const) {
    await phone.tap(tab, "tab");
    await tapOn(phone.control(row).first());
    await stop(`${tab}, split`, shows);
  }
  await phone.tap("Home", "tab");
  await phone.tap(/Templates/);
  await phone.tap(/Opening/);
  await stop("Templates, split", "Add item");
  await phone.page.setViewportSize(narrow);
}
