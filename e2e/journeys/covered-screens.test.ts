// Screens that stay in the page behind the one in front.
import { expect, it } from "vitest";
import { eventually, setUpJourneys } from "../testing/journey";

const { openPhone } = setUpJourneys({ doors: 400 });

it("keeps a covered list's place, and draws no more of it (Shopify/flash-list#1816, #2231)", async () => {
  const phone = await openPhone({ login: "walker" });
  await phone.tap("Units", "tab");
  const rows = phone.page.getByTestId("units-row");
  const midScreen = () =>
    phone.page.evaluate<string | undefined>(String.raw`document.elementFromPoint(150, 500)
      .closest("[data-list-cell]")?.innerText.match(/^\w.*$/m)[0]`);
  await rows.nth(1).hover();
  await eventually(midScreen).toBeDefined();
  const atTheTop = await midScreen();
  await phone.page.mouse.wheel(0, 5000);
  await eventually(midScreen).not.toBeOneOf([atTheTop, undefined]);

  const number = (await midScreen())!;
  const row = rows.getByText(number, { exact: true });
  await row.click();
  await phone.control(`Unit ${number}`, "heading").waitFor();
  await phone.tap("Back");

  await row.waitFor();
  expect(await rows.count()).toBeLessThan(30);
  expect((await row.boundingBox())!.y).toSatisfy((y: number) => y > 300 && y < 600);
});

it("keeps the keyboard out of a tab that is behind another", async () => {
  const phone = await openPhone({ login: "manager" });
  const onHome = phone.page.getByRole("button", { name: /Delinquency/, includeHidden: true });
  const takesFocus = () =>
    onHome.evaluate((button) => {
      button.focus();
      return button.matches(":focus");
    });
  expect(await takesFocus()).toBe(true);
  await phone.tap("Tasks", "tab");
  await phone.control("New task").waitFor();
  expect(await takesFocus()).toBe(false);
});
