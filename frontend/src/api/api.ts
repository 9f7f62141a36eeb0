// The backend, as the app sees it. The axios client and the tests' stand-in both have this shape.
import type {
  Actor,
  AuditEvent,
  Changes,
  Command,
  CommandResult,
  Facility,
  FmsStatus,
  OpenWalk,
  Page,
  Photo,
  Problem,
  Report,
  Template,
  TemplateDraft,
  Unit,
  User,
  WalkDetail,
  WalkSummary,
} from "@walkthrough/core";

export interface WalkFilter {
  /** Days in the facility's zone, both included. */
  from?: string | null;
  to?: string | null;
  walkerId?: string | null;
}

export interface UnitList {
  items: Unit[];
  etag: string | null;
}

type PhotoUpload = Pick<Photo, "id" | "walkId" | "unitId" | "itemId" | "noteId" | "takenAt">;

/** Every call goes under the one token that it was made with, and fails with an `ApiError`. */
export interface Api {
  /** Resolves if the server, its database and its file store all answer. */
  health(): Promise<void>;
  startSignIn(request: { redirectUri: string; codeChallenge: string }): Promise<{ url: string }>;
  finishSignIn(request: { code: string; state: string; codeVerifier: string }): Promise<string>;
  signOut(): Promise<void>;
  me(): Promise<User>;
  facilities(): Promise<Facility[]>;

  sync(commands: readonly Command[], sentAt: string): Promise<CommandResult[]>;
  uploadPhoto(photo: PhotoUpload, file: Blob): Promise<{ remoteKey: string }>;

  /** Null if the list is still the one that `etag` names. */
  units(facilityId: string, etag: string | null): Promise<UnitList | null>;
  fmsStatus(facilityId: string): Promise<FmsStatus>;
  refreshFms(facilityId: string): Promise<FmsStatus>;
  changes(facilityId: string, since: string | null): Promise<Changes>;
  templates(facilityId: string): Promise<Template[]>;
  saveTemplate(draft: TemplateDraft): Promise<Template>;

  openWalks(facilityId: string): Promise<OpenWalk[]>;
  walks(facilityId: string, filter: WalkFilter, cursor: string | null): Promise<Page<WalkSummary>>;
  walkers(facilityId: string): Promise<Actor[]>;
  walk(walkId: string): Promise<WalkDetail>;
  unitTrail(unitId: string, cursor: string | null): Promise<Page<AuditEvent>>;
  makeReport(walkId: string): Promise<Report>;

  /** For what the system fetches itself: a picture or a download. */
  address(path: string): { url: string; token: string };
}

/**
 * `offline`: whatever answered, if anything did, was not our server.
 * `refused`: it was, and `problem` is what it said.
 */
export type Failure = "offline" | "timeout" | "unavailable" | "too_large" | "refused";

const MESSAGES: Record<Failure, string> = {
  offline: "You're offline. Connect and try again.",
  timeout: "The server took too long to answer. Try again.",
  unavailable: "Service unavailable. Try again shortly.",
  too_large: "This is too large for the server to take.",
  refused: "The server refused this.",
};

export class ApiError extends Error {
  readonly problem: Problem;

  constructor(
    readonly failure: Failure,
    problem?: Problem,
  ) {
    super(problem?.errors[0]?.message ?? MESSAGES[failure]);
    this.problem = problem ?? { code: failure, errors: [{ field: "", message: this.message }] };
  }
}

/** A 429: the request was sound, and only came too soon. */
export class Throttled extends ApiError {
  constructor() {
    super("unavailable");
  }
}

export const failedWith = (error: unknown, ...failures: Failure[]): error is ApiError =>
  error instanceof ApiError && failures.includes(error.failure);

export const refusedWith = (error: unknown, ...codes: string[]): error is ApiError =>
  failedWith(error, "refused") && codes.includes(error.problem.code);
