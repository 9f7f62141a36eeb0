// From a request's Bearer token to its user.
import { DAY_MS } from "../platform/clock";
import { refuse } from "../platform/errors";
import type { Platform } from "../platform/platform";
import type { SignedInUser } from "../platform/signed-in-user";
import { requireAdmission } from "./claims";
import type { Provider } from "./provider";
import { currentSession } from "./refresh";
import { hashOf } from "./secrets";
import { endSession } from "./sessions";

const FORMER_FOR_MS = 7 * DAY_MS;
/** A burst of requests shares one look-up. Other processes see a sign-out this much later. */
const REMEMBER_MS = 1000;

function tokenHashOf(authorization = "") {
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (!token) throw refuse("unauthenticated");
  return hashOf(token);
}

export class Authenticator {
  private readonly recent = new Map<string, Promise<SignedInUser>>();
  private recentSince = 0;

  constructor(
    private readonly platform: Platform,
    private readonly provider: Provider,
  ) {}

  async authenticate(authorization: string | undefined): Promise<SignedInUser> {
    const tokenHash = tokenHashOf(authorization);
    const now = this.platform.clock.now().getTime();
    if (Math.abs(now - this.recentSince) > REMEMBER_MS) {
      this.recent.clear();
      this.recentSince = now;
    }
    let user = this.recent.get(tokenHash);
    if (!user) {
      user = this.lookUp(tokenHash);
      this.recent.set(tokenHash, user);
      user.catch(() => this.recent.delete(tokenHash));
    }
    return user;
  }

  async signOut(authorization: string | undefined) {
    const tokenHash = tokenHashOf(authorization);
    await endSession(this.platform, tokenHash);
    this.recent.delete(tokenHash);
  }

  private async lookUp(tokenHash: string): Promise<SignedInUser> {
    const { config, clock, facilities } = this.platform;
    const { access, user } = await currentSession(this.platform, this.provider, tokenHash);
    requireAdmission(access, config);

    // Starting from our own list means that no claim can reach into another organization.
    const ids = facilities.ofOrganization(access.orgId).map(({ id }) => id);
    const heldLately = (id: string) =>
      clock.now().getTime() - Date.parse(user.facilitiesLastHeld[id] ?? "") <= FORMER_FOR_MS;
    return {
      id: user.id,
      ssoSubject: user.ssoSubject,
      displayName: access.displayName,
      orgId: access.orgId,
      accessProfile: access.accessProfile,
      permissions: access.permissions,
      facilityIds: ids.filter((id) => access.facilityIds.includes(id)),
      managesOrganization:
        access.accessProfile === "manager" &&
        ids.length > 0 &&
        ids.every((id) => access.facilityIds.includes(id)),
      formerFacilityIds: ids.filter((id) => !access.facilityIds.includes(id) && heldLately(id)),
    };
  }
}
