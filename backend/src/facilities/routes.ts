// Who is signed in, and the facilities that they may work at.
import { facilitySchema, page, userSchema, type User } from "@walkthrough/core";
import { z } from "zod";
import type { Db } from "../platform/database";
import type { Site } from "../platform/facilities";
import type { Platform } from "../platform/platform";
import type { Api } from "../platform/server";
import type { Settings } from "../settings/settings";

/** What other domains know about a facility. */
export interface FacilityFacts {
  openTaskCounts(db: Db, facilityIds: string[]): Promise<Map<string, number>>;
  settings(db: Db, sites: Site[]): Promise<Map<string, Settings>>;
}

const meSchema = userSchema.extend({ facilities: z.array(facilitySchema) });

export function facilityRoutes(api: Api, { db, facilities }: Platform, facts: FacilityFacts) {
  async function facilitiesOf(user: User) {
    const sites = user.facilityIds.map((id) => facilities.authorize(user, id));
    if (sites.length === 0) return [];
    const counts = await facts.openTaskCounts(db, user.facilityIds);
    const settings = await facts.settings(db, sites);
    // Parsing drops every field that the schema doesn't name, the FMS's secrets among them.
    return sites.map((site) =>
      facilitySchema.parse({
        ...site,
        ...settings.get(site.id),
        openTaskCount: site.capabilities.tasks ? (counts.get(site.id) ?? 0) : 0,
      }),
    );
  }

  api.get(
    "/me",
    { schema: { summary: "The signed-in user", response: { 200: meSchema } } },
    async ({ user }) => ({ ...userSchema.parse(user), facilities: await facilitiesOf(user) }),
  );

  api.get(
    "/facilities",
    { schema: { summary: "The user's facilities", response: { 200: page(facilitySchema) } } },
    async ({ user }) => ({ items: await facilitiesOf(user), nextCursor: null }),
  );
}
