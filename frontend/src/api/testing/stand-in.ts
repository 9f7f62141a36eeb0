// A stand-in for the backend, behind the same interface as the axios client. It answers from
// fixtures, and has switches for offline, 401, 422 and 503. Only tests import it.
import { createHash } from "node:crypto";
import * as core from "@walkthrough/core";
import type { Command, CommandResult, FmsStatus, User } from "@walkthrough/core";
import { ApiError, type Api } from "../api";
import { applyCommand, authorize } from "./apply-command";
import { found, refuse, World } from "./world";

export type Login = keyof World["users"] | "inactive" | "no-sso";

export interface Switches {
  offline: boolean;
  /** 401 to any call that needs a token. */
  unauthorized: boolean;
  /** 422 to any write. */
  invalid: boolean;
  /** 503 to everything. */
  unavailable: boolean;
}

export interface Call {
  name: keyof Api;
  args: any[];
  /** Does the server's side of the call. */
  answer(): any;
}

const WRITES = ["sync", "uploadPhoto", "saveTemplate"];
const PUBLIC = ["health", "startSignIn", "finishSignIn", "signOut"];
const PAGE_SIZE = 20;

function pageOf<Item>(items: Item[], cursor: string | null) {
  const end = Number(cursor) + PAGE_SIZE;
  return {
    items: items.slice(Number(cursor), end),
    nextCursor: end < items.length ? `${end}` : null,
  };
}

export class StandIn extends World {
  /** Who is at the keyboard when the browser next opens. */
  nextLogin: Login = "manager";
  fmsStatus: FmsStatus = { state: "ok", refreshedAt: new Date().toISOString(), reason: null };
  /** Gives a command this result instead of applying it. */
  verdict: (command: Command) => Omit<CommandResult, "id"> | undefined = () => undefined;
  /** Stands between the app and each call, to delay, lose or replace it. */
  intercept: (call: Call) => unknown = ({ answer }) => answer();
  readonly calls: Call[] = [];
  readonly tokens = new Map<string, User["id"]>();
  private switches: Partial<Switches> = {};
  private signIns = 0;

  set(switches: Partial<Switches>): void {
    Object.assign(this.switches, switches);
  }

  /** Plays the provider's page: the query that it would redirect with. */
  readonly redirectQuery = () => new URLSearchParams({ code: this.nextLogin, state: "state" });

  readonly connect = (token: string | null): Api => {
    const calls = Object.entries(this.routes(token)).map(([key, route]) => {
      const name = key as keyof Api;
      const request = async (...args: any[]) => {
        const answer = () => {
          this.checkSwitches(name);
          // Through JSON, so that the app never holds the server's own objects.
          return JSON.parse(JSON.stringify(Reflect.apply(route, undefined, args) ?? null));
        };
        this.calls.push({ name, args, answer });
        return this.intercept({ name, args, answer });
      };
      return [name, request];
    });
    const address = (path: string) => ({ url: `https://walkthrough.test/api${path}`, token });
    return { ...Object.fromEntries(calls), address };
  };

  /** What `POST /sync` does. Tests call it to act as another phone. */
  apply(commands: readonly Command[], user: User): CommandResult[] {
    const held = new Set<string>();
    return commands.map((command) => {
      const key = core.orderingKey(command);
      const result = held.has(key) ? { status: "retry" as const } : this.applyOne(command, user);
      if (core.holdsBack(command, result.status)) held.add(key);
      return { id: command.id, ...result };
    });
  }

  private applyOne(sent: Command, user: User): Omit<CommandResult, "id"> {
    if (this.commands.some(({ id }) => id === sent.id)) return { status: "applied" };
    const verdict = this.verdict(sent);
    if (verdict) return verdict;
    const checked = core.checkCommand(sent);
    if (!checked.ok) return { status: "rejected", code: "invalid", errors: checked.errors };
    const { id, type, at, data } = checked.value;
    try {
      applyCommand(this, checked.value, user);
    } catch (error) {
      if (error instanceof ApiError) return { status: "rejected", ...error.problem };
      throw error;
    }
    this.commands.push(checked.value);
    this.audit.push({
      ...{ id, action: type, at, receivedAt: at, detail: data, flags: [] },
      ...{ entityType: type, entityId: core.orderingKey(sent) },
      ...{ actorId: user.id, actorName: user.displayName },
    });
    return { status: "applied" };
  }

  private checkSwitches(name: keyof Api): void {
    const { offline, unavailable, unauthorized, invalid } = this.switches;
    if (offline) throw new ApiError("offline");
    if (unavailable) throw new ApiError("unavailable");
    if (unauthorized && !PUBLIC.includes(name)) this.userOf(null);
    if (invalid && WRITES.includes(name)) throw refuse("invalid", "Title is required", "title");
  }

  private userOf(token: string | null): User {
    const user = Object.values(this.users).find(({ id }) => id === this.tokens.get(token ?? ""));
    if (!user) throw refuse("unauthenticated", "Please sign in again.");
    return user;
  }

  private routes(token: string | null): Routes {
    const me = () => this.userOf(token);
    const at = (id: string, action: core.Action = "view") => authorize(this, me(), id, action);
    const finished = (id: string) =>
      this.all("walk").filter(({ facilityId }) => facilityId === at(id, "reviewWalks").id);
    const latestTemplates = () => [...new Map(this.templates.map((t) => [t.id, t])).values()];

    return {
      health: () => undefined,
      startSignIn: () => ({ url: "https://sso.test/authorize" }),
      finishSignIn: ({ code }) => {
        if (code === "inactive") throw refuse("account_inactive", "Account inactive");
        if (code === "no-sso")
          throw refuse("sso_disabled", "SSO not enabled for your organization");
        const issued = `token-${code}-${++this.signIns}`;
        this.tokens.set(issued, code);
        return issued;
      },
      signOut: () => void this.tokens.delete(token ?? ""),
      me,
      facilities: () =>
        this.facilities
          .filter(({ id }) => me().facilityIds.includes(id))
          .map((facility) => {
            const tasks = this.all("task").filter(({ facilityId }) => facilityId === facility.id);
            return { ...facility, openTaskCount: tasks.filter((t) => t.state === "open").length };
          }),

      sync: (commands) => this.apply(commands, me()),
      uploadPhoto: ({ id, walkId, unitId, itemId, noteId, takenAt }) => {
        const owner = this.walks.get(walkId ?? "")?.walk ?? this.units.find((u) => u.id === unitId);
        const { id: facilityId } = at(found(owner).facilityId);
        const remoteKey = `photos/${id}.jpg`;
        const subject = { id, facilityId, walkId, unitId, itemId, noteId, takenAt };
        if (!this.get("photo", id)) this.put("photo", { ...subject, state: "stored", remoteKey });
        if (walkId && this.get("walk", walkId)) this.put("walk", this.summary(walkId));
        return { remoteKey };
      },

      units: (id, known) => {
        const seesPhones = core.can(me(), at(id), "seePhones");
        const items = this.units
          .filter(({ facilityId }) => facilityId === id)
          .map((unit) => (seesPhones ? unit : { ...unit, tenantPhone: null }));
        const etag = createHash("sha1").update(JSON.stringify(items)).digest("hex");
        return etag === known ? null : { items, etag };
      },
      fmsStatus: (id) => at(id) && this.fmsStatus,
      refreshFms: (id) => at(id) && this.fmsStatus,
      changes: (id, since) => {
        const { id: facilityId } = at(id);
        const items = this.feed
          .slice(Number(since))
          .filter((c) => c.record.facilityId === facilityId);
        return { items, nextCursor: `${this.feed.length}`, hasMore: false, reset: since === null };
      },
      templates: (id) => latestTemplates().filter(({ facilityId }) => facilityId === at(id).id),
      saveTemplate: ({ baseVersion, ...draft }) => {
        at(draft.facilityId, "manageTemplates");
        const { version = 0 } = latestTemplates().find(({ id }) => id === draft.id) ?? {};
        if (version !== (baseVersion ?? 0)) {
          throw refuse("template_changed", "Someone else has changed this template", "baseVersion");
        }
        const by = { createdBy: me().id, savedByName: me().displayName };
        const saved = { ...draft, ...by, version: version + 1, savedAt: new Date().toISOString() };
        this.templates.push(saved);
        return saved;
      },

      openWalks: (id) =>
        [...this.walks.values()]
          .filter(({ walk }) => walk.facilityId === at(id).id && walk.walkerId === me().id)
          .filter(({ walk }) => core.isUnfinished(walk))
          .map(({ walk, template }) => ({
            template,
            commands: this.commands.filter((command) => core.orderingKey(command) === walk.id),
          })),
      walks: (id, { from, to, walkerId }, cursor) => {
        const matching = finished(id).filter((walk) => {
          const day = core.dayInZone(walk.finishedAt ?? walk.startedAt, at(id).timezone);
          const isTheirs = walk.walkerId === (walkerId ?? walk.walkerId);
          return isTheirs && day >= (from ?? day) && day <= (to ?? day);
        });
        return pageOf(matching.reverse(), cursor);
      },
      walkers: (id) => finished(id).map((w) => ({ id: w.walkerId, displayName: w.walkerName })),
      walk: (id) => at(this.summary(id).facilityId, "reviewWalks") && this.detail(id),
      unitTrail: (id, cursor) =>
        me() && pageOf(this.audit.filter(({ detail }) => detail.unitId === id).reverse(), cursor),
      makeReport: (id) => me() && this.report(id),
    };
  }
}

/** The interface, answered at once. */
type Routes = {
  [Name in Exclude<keyof Api, "address">]: (
    ...args: Parameters<Api[Name]>
  ) => Awaited<ReturnType<Api[Name]>>;
};
