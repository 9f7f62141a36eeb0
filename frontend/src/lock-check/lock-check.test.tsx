import { act, fireEvent, screen } from "expo-router/testing-library";
import { button, miss, see, tap, taps, type, walking } from "@/walks/testing/steps";

const at = (number: string) => expect(screen.getByTestId("door-number")).toHaveTextContent(number);
const toDoor104 = () => taps("As expected", "As expected", "As expected");

it("counts a double tap once, and undoes door by door", async () => {
  await walking("Lock check");
  await act(async () => void fireEvent.press(button("As expected")));
  at("102");
  await tap("As expected");
  at("102");
  await tap("No lock");
  see("102 · Rented unit is open");
  await taps("Undo", "Undo");
  at("101");
  see("0/6");
});

it("has no As expected at a shut-out door until the overlock is removed", async () => {
  const app = await walking("Lock check");
  await toDoor104();
  see("Remove the overlock");
  miss("As expected");
  await taps("Remove overlock", "Remove overlock");
  see("Expect the tenant's lock");
  expect(await app.sent("delinquency.act")).toMatchObject([{ type: "remove_overlock" }]);
});

it("lets a walker who may not remove an overlock report it", async () => {
  await walking("Lock check", { as: "walker" });
  await toDoor104();
  expect(screen.queryByRole("button", { name: "Remove overlock" })).toBeNull();
  await tap("Overlock on");
  see("104 · Customer is shut out");
});

it("asks why doors went unchecked, and closes a finding on a later walk", async () => {
  await walking("Lock check");
  await taps("No lock", "Finish", "Finish walk");
  see("Say why 5 doors went unchecked");
  await taps("Called away", "Finish walk");

  await act(async () => fireEvent.press(screen.getByRole("tab", { name: "Home" })));
  see("Partly done");
  await tap(/Lock check/);
  see(/Open finding: Rented unit is open/);
  await taps("As expected", "Back");
  expect(screen.getByTestId("home-findings")).toHaveTextContent(/0None urgent/);
});

it("reverses, jumps, and leads back to skipped doors from the end of the route", async () => {
  await walking("Lock check");
  await taps("Jump to…", "Building B");
  at("B1");
  await tap("Skip");
  await tap("Go back to 6 unchecked doors");
  at("101");
  await taps("Jump to…", /^103/, "Jump to…");
  fireEvent.press(screen.getByRole("checkbox", { name: "Reverse order" }));
  await taps("Close", "As expected");
  at("102");
});

it("goes to a typed door on Enter, if only one can be meant", async () => {
  await walking("Lock check");
  await tap("Jump to…");
  for (const typed of ["10", "103"]) {
    await type("Search doors", typed);
    await act(async () => fireEvent(screen.getByLabelText("Search doors"), "submitEditing"));
  }
  at("103");
});

it("records a door that is not on the list, as a finding that a note resolves", async () => {
  const app = await walking("Lock check");
  await taps("Jump to…", "Door not on the list", "Record door");
  see("Door number is required");
  await type("Door number", "RV-9");
  await taps("Record door", "Back", /Open findings/);
  see("RV-9 · Door is not on the list");

  await tap("Resolve");
  await type("What was done", "Added to the FMS");
  await tap("Resolve finding");
  see("No open findings");
  expect(await app.sent("finding.resolve")).toMatchObject([{ note: "Added to the FMS" }]);
});

it("carries on past a unit that has left the FMS", async () => {
  const app = await walking("Lock check");
  await app.sync();
  app.server.units.splice(app.server.units.indexOf(app.server.unit("101")), 1);
  await app.sync();
  see("No longer in the FMS");
  await tap("Mark checked");
  at("102");
});
