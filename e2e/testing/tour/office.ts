// The tour's desk work: the records that walks leave behind, and what a manager sets up.
import type { Phone } from "../phone";
import { peeker, type Stop } from "./stop";

export async function recordsLeg(phone: Phone, stop: Stop) {
  const peek = peeker(phone, stop);
  await phone.tap("Walks", "tab");
  await stop("Walks", "Weekly site check");
  await peek("Any date", "Last 7 days");
  await peek("Any walker", "Filter by walker");

  await phone.tap("Home", "tab");
  await phone.tap(/Open findings/i);
  await stop("Findings", "most severe first");
  await peek("Resolve", "Resolve finding");
  await phone.tap("Back");
  await phone.tap(/Delinquency/);
  await stop("Delinquency", /days? late/);

  await phone.tap("Units", "tab");
  await stop("Units", /^\d+ of \d+/);
  await peek("Size and building", "Show units");
  await phone.control("Search unit or tenant", "searchbox").fill("no such unit");
  await stop("Units, no match", /^No units match/);
  await phone.tap("Clear search");
  await phone.tap("Delinquent", "checkbox");
  await phone.tap(/days? late.*Delinquent/i);
  await stop("Unit", "Paid through");
  await peek("Overlock", /^Overlock .+\?$/);
  await peek("Log contact", /^Log contact: /);
  await peek("Put on hold", / on hold$/);

  await phone.tap("Tasks", "tab");
  await stop("Tasks", "Order more disc locks");
  await phone.tap(/Clear the drain/);
  await stop("Task", "Mark complete");
  await peek("Mark complete", "Complete task");
  await phone.tap("Edit task");
  await stop("Edit task", "Save task");
  await phone.tap("Tasks", "tab");
  await phone.tap("New task");
  await phone.tap("Save task");
  await stop("New task", "Title is required");
  await peek("Choose a unit", / · Building /);
}

export async function setUpLeg(phone: Phone, stop: Stop) {
  const peek = peeker(phone, stop);
  await phone.tap("More", "tab");
  await stop("More", "Facility settings");
  await phone.tap(/Facility settings/);
  await stop("Facility settings", "Save settings");
  await phone.tap("Back");
  await phone.tap(/Organization default/);
  await stop("Report settings", "Save settings");
  await phone.tap("Back");

  await phone.tap(/Templates/);
  await stop("Templates", "Move-out inspection");
  await phone.tap("New template");
  await stop("New template", /Paste a checklist/);
  await phone.tap("Back");
  await phone.tap(/Weekly site check/);
  await stop("Template", /^Version 1 · /);
  await peek(/^1\. /, "Add next");
  await peek(/^Rename section/, "Rename section");
  await phone.tap("More actions");
  await stop("Template actions", "Duplicate");
  await peek(/Retire/, /^Retire .+\?$/);
  await phone.tap(/Copy to other/);
  await stop("Copy a template", "Sample Storage Harbor");
  await phone.tap("Close");
  await phone.tap("Paste");
  await phone.type("Checklist", "Gate:\n1. Gate opens\n2. Keypad is lit");
  await stop("Paste a checklist", "Add 2 items");
  await phone.tap("Add 2 items");
  await phone.tap("Reorder", "checkbox");
  await stop("Template, reordering", /^Not saved yet/);
}
