// A browser has no keyboard to show, so the window shrinks by as much as one would take.
import { it } from "vitest";
import { eventually, setUpJourneys } from "../testing/journey";
import type { Phone } from "../testing/phone";
import { startWalk } from "../testing/walk-steps";

const { site, openPhone } = setUpJourneys();

/** On a small phone, the whole field shows above its button, and the button above the keyboard. */
async function typeAboveKeyboard(phone: Phone, label: string, button: string) {
  const keyboardTop = 370;
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await phone.type(label, "Typed");
  await phone.page.setViewportSize({ width: 360, height: keyboardTop });
  const edges = async () => {
    const field = (await phone.control(label, "textbox").boundingBox())!;
    const below = (await phone.control(button).boundingBox())!;
    return [0, field.y, field.y + field.height, below.y, below.y + below.height, keyboardTop];
  };
  await eventually(edges).toSatisfy((all: number[]) =>
    all.every((y, at) => y >= (all[at - 1] ?? 0)),
  );
}

it("keeps the last field of a sheet, and of a form, in view with its button", async () => {
  await site.manager.addTemplate({ name: "Doors only", unitScope: { kind: "all" } });
  const phone = await openPhone({ login: "manager" });
  await phone.see(/^60 doors/);
  await startWalk(phone, "Doors only");
  await phone.tap("Jump to…");
  await phone.tap("Door not on the list");
  await typeAboveKeyboard(phone, "Note", "Record door");

  await phone.kill("/task/new");
  await typeAboveKeyboard(phone, "Description", "Save task");
});
