// The tour's two ends: signing in to a facility that holds nothing yet, and signing out.
import type { Phone } from "../phone";
import { peeker, type Stop } from "./stop";

export async function entranceLeg(phone: Phone, stop: Stop) {
  await stop("Sign-in", "Sign in with SSO");
  await phone.signIn("inactive");
  await stop("Sign-in, refused", "Account inactive");
  await phone.signIn("manager");
  await stop("Facilities", "Sample Storage Harbor");
  await phone.openFacility("north");
  await stop("Home, empty", /^\d+ units/);
  await phone.tap(/Open findings/i);
  await stop("Findings, empty", "No open findings");
  await phone.tap("Back");
  await phone.tap(/Templates/);
  await stop("Templates, empty", /^No templates/);
  await phone.tap("Tasks", "tab");
  await stop("Tasks, empty", /^No (open )?tasks/);
  await phone.tap("Walks", "tab");
  await stop("Walks, empty", /^No (completed )?walks/);
}

/** Starts offline, with work unsent. */
export async function exitLeg(phone: Phone, stop: Stop) {
  await phone.tap("More", "tab");
  await peeker(phone, stop)("Sign out", "Unsent work will be lost");
  await phone.kill("/nowhere");
  await stop("Not found", "nothing at this address");
}
