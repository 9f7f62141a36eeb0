// The tour's bad day: a slow server, a refused record, a failed photo, and then no signal.
import type { Route } from "playwright-core";
import { corruptPasses } from "../corrupt";
import type { Phone } from "../phone";
import * as walk from "../walk-steps";
import { peeker, type Stop } from "./stop";

export async function troubleLeg(phone: Phone, stop: Stop) {
  const held: Route[] = [];
  await phone.context.route(/\/api\/walks\/[\w-]{36}$/, (route) => void held.push(route));
  await phone.tap("Walks", "tab");
  await phone.tap(/Weekly site check/);
  await stop("Completed walk, loading", "Loading the walk…");
  await phone.goOffline();
  await Promise.all(held.map((route) => route.abort()));
  await phone.context.unrouteAll();
  await stop("Completed walk, not on the phone", "isn't on this phone");
  await phone.goOnline();

  await phone.context.route("**/api/photos**", (route) => route.fulfill({ status: 413 }));
  await phone.tap("Home", "tab");
  await walk.startWalk(phone, "Closing");
  await walk.takePhotos(phone);
  await phone.see(/^Failed/);
  await peeker(phone, stop)(/^Photo 1, /, "The upload failed");
  await phone.context.clearPermissions();
  await peeker(phone, stop)("Photo", "Camera access is off");
  await corruptPasses(phone);
  await walk.answer(phone, "Pass");
  // Its toast slides over Back, and would take a tap that was meant for that.
  const refusal = phone.text(/^Result must be/);
  await refusal.waitFor();
  await refusal.waitFor({ state: "detached" });
  await phone.tap("Back");
  await stop("Home, with trouble", /^Needs attention$/i);
  await phone.tap("Review");
  await stop("Sync status, with trouble", /^Failed photos$/i);
  await peeker(phone, stop)(/^Discard: /, "Discard this?");

  await phone.context.unrouteAll();
  await phone.goOffline();
  await phone.tap("Units", "tab");
  await phone.tap("Refresh");
  await stop("Units, offline", /^No connection/);
  await phone.tap("Walks", "tab");
  await stop("Walks, offline", "Weekly site check");
}
