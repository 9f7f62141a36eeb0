// The less travelled ways through Units, tasks, settings, templates and a completed walk.
import { readFile } from "node:fs/promises";
import { expect, it } from "vitest";
import { eventually, setUpJourneys } from "../testing/journey";
import { answer, finishWalk, resumeWalk, startWalk } from "../testing/walk-steps";

const { site, openPhone } = setUpJourneys();
const listed = async (path: string) => (await site.manager.get(path)).items;

it("marks a unit checked from its page, and finds that in the completed walk and its CSV", async () => {
  await site.manager.addTemplate({
    name: "Spot",
    items: ["Gate opens"],
    unitScope: { kind: "all" },
  });
  const phone = await openPhone({ login: "manager" });
  await phone.see(/^60 doors/);
  await startWalk(phone, "Spot");
  await phone.tap(/^Checklist /, "tab");
  await answer(phone, "Pass");
  const [unit] = await site.manager.units();

  await phone.kill(`/unit/${unit.id}`);
  await phone.tap("Mark checked");
  await phone.see(/^Checked at/);
  await phone.tap("Units", "tab");
  await phone.tap("Not yet checked in this walk", "checkbox");
  await phone.see(/^59 of 60/);

  await phone.tap("Home", "tab");
  await resumeWalk(phone);
  await finishWalk(phone, "Ice on the drives");
  await phone.see("1 of 60");
  await phone.see(/^Synced$/i);
  const downloading = phone.page.waitForEvent("download");
  await phone.tap("Download CSV");
  expect(await readFile(await (await downloading).path(), "utf8")).toContain(unit.number);
  await phone.tap("Answers", "tab");
  await phone.see("Gate opens");
  await phone.tap("Doors", "tab");
  await phone.control("Search doors", "searchbox").fill(` ${unit.number.toLowerCase()}`);
  await phone.tap("Fine 1", "checkbox");
  await phone.see("Marked checked");

  await phone.tap("Walks", "tab");
  await phone.see(/^1 walk$/);
  await phone.tap("Any date");
  await phone.tap("Last 7 days", "radio");
  await phone.see(/^1 walk$/);
});

it("edits a task with a due date, and turns its refused completion red", async () => {
  const taskId = await site.manager.send("task.create", { facilityId: "north", title: "Oil gate" });
  const onServer = async () => (await listed("/tasks?facilityId=north"))[0];
  await eventually(onServer).toMatchObject({ id: taskId, fmsResult: "accepted" });
  const phone = await openPhone({ login: "manager" });
  await phone.tap("Tasks", "tab");
  await phone.tap(/Oil gate/);
  await phone.tap("Edit task");
  await phone.type("Title", "Oil the gate");
  const dueDate = phone.page.getByLabel("Due date", { exact: true });
  await dueDate.pressSequentially("02302031");
  await phone.tap("Save task");
  await phone.see(/^Due date must be a real date/);
  await phone.tap("Clear Due date");
  await dueDate.pressSequentially("03012031");
  await phone.tap("Save task");
  await phone.see("Mar 1, 2031");
  await eventually(onServer).toMatchObject({ title: "Oil the gate", dueDate: "2031-03-01" });

  site.fms.setFaults("demo-b", { nextWrite: "refuse" });
  await phone.tap("Mark complete");
  await phone.tap("Complete task");
  await eventually(onServer).toMatchObject({ fmsResult: "rejected" });
  await phone.see((await onServer()).fmsReason);
});

it("takes the overlock off a paid-up unit, and saves the facility's settings, with no signal", async () => {
  const units = await site.manager.units();
  const unit = units.find(({ status, daysPastDue }) => status === "overlocked" && !daysPastDue)!;
  const phone = await openPhone({ login: "manager" });
  await phone.see(/^60 units/);
  await phone.goOffline();
  await phone.tap("Units", "tab");
  await phone.page.getByLabel("Search unit or tenant").fill(unit.number);
  await phone.tap(new RegExp(`${unit.number}\\b`));
  await phone.see(`Unit ${unit.number}`);
  await phone.tap("Remove overlock");
  await phone.see(`Remove the overlock from ${unit.number}?`);
  await phone.tap("Remove overlock");
  await phone.see(`The overlock is off ${unit.number}`);

  await phone.tap("More", "tab");
  await phone.tap(/Facility settings/);
  await phone.type("Days late before an overlock", "10");
  await phone.tap("Save settings");
  await phone.goOnline();
  const inFms = () => site.fms.units("north").find(({ number }) => number === unit.number);
  await eventually(inFms).toMatchObject({ overlocked: false });
  await eventually(() => listed("/facilities")).toContainEqual(
    expect.objectContaining({ id: "north", overlockAfterDays: 10 }),
  );
});

it("duplicates a template and gives the copy a follow-up", async () => {
  await site.manager.addTemplate({ name: "Original", items: ["Roof is sound"] });
  const phone = await openPhone({ login: "manager" });
  await phone.tap(/Templates/);
  await phone.tap(/Original/);
  await phone.tap("More actions");
  await phone.tap(/Duplicate/);
  await phone.see(/^Not saved yet/);
  await phone.type("Name", "Second");
  await phone.tap(/1\. Roof is sound/);
  await phone.tap("Add follow-up");
  await phone.type("Follow-up 1 text", "Roofer is booked");
  await phone.tap("Done");
  await phone.tap("Save template");

  const followUps = async () =>
    Object.fromEntries(
      (await listed("/templates?facilityId=north")).map(({ name, items }: any) => [
        name,
        items[0].followUps?.map(({ text }: any) => text) ?? [],
      ]),
    );
  await eventually(followUps).toMatchObject({ Original: [], Second: ["Roofer is booked"] });
});
