// The facilities in the configuration, and the guard that every route about one goes through.
import {
  denial,
  type Action,
  type Capabilities,
  type Facility,
  type User,
} from "@walkthrough/core";
import type { Config, FmsConnection } from "./config";
import { refuse } from "./errors";

/** Holds the FMS's secrets, so it must never be sent to a client. */
export interface Site extends Pick<
  Facility,
  "id" | "orgId" | "name" | "fmsType" | "fmsFacilityRef" | "timezone" | "capabilities"
> {
  connection: FmsConnection;
  buildingPattern?: RegExp;
}

const FMS_CAPABILITIES: Record<Facility["fmsType"], Capabilities> = {
  // fmsA shows overlocks, but has no public operation that sets one.
  fmsA: { delinquency: true, overlock: false, tasks: true },
  fmsB: { delinquency: true, overlock: true, tasks: true },
};

export class FacilityDirectory {
  readonly all: Site[];
  private readonly byId: Map<string, Site>;

  constructor({ organizations }: Pick<Config, "organizations">) {
    this.all = organizations.flatMap(({ id: orgId, connections, facilities }) =>
      facilities.map(({ switchedOff, ...facility }) => {
        const connection = connections.find(({ id }) => id === facility.connection)!;
        const capabilities = { ...FMS_CAPABILITIES[connection.type] };
        for (const capability of switchedOff) capabilities[capability] = false;
        return { ...facility, orgId, connection, capabilities, fmsType: connection.type };
      }),
    );
    this.byId = new Map(this.all.map((site) => [site.id, site]));
  }

  get(id: string): Site | undefined {
    return this.byId.get(id);
  }

  ofOrganization(orgId: string): Site[] {
    return this.all.filter((site) => site.orgId === orgId);
  }

  /** A facility that isn't the user's answers exactly as one that doesn't exist. */
  authorize(user: User, facilityId: string, action: Action = "view"): Site {
    const site = this.get(facilityId);
    const denied = site && denial(user, site, action);
    if (!site || denied?.code === "not_found") throw refuse("not_found");
    if (denied) throw refuse(denied.code, { field: "", message: denied.reason });
    return site;
  }
}
