// The catalogue of refusals. Clients may rely on the codes; the messages are for people.
import type { FieldError } from "@walkthrough/core";

const CATALOGUE = {
  malformed: [400, "The request could not be read."],
  sign_in_failed: [400, "That sign-in is no longer valid. Please sign in again."],
  unauthenticated: [401, "Please sign in again."],
  account_inactive: [403, "Account inactive"],
  sso_disabled: [403, "SSO not enabled for your organization"],
  forbidden: [403, "You don't have permission to do that."],
  not_found: [404, "That could not be found."],
  conflict: [409, "That conflicts with what is already saved."],
  template_changed: [409, "Someone else has saved this template since you opened it."],
  unsupported: [409, "This facility doesn't support that."],
  too_large: [413, "The request is too large."],
  unsupported_type: [415, "That type of content is not accepted here."],
  invalid: [422, "The request is not valid."],
  too_many_requests: [429, "Too many requests. Try again in a minute."],
  internal: [500, "Something went wrong on the server. It has been logged."],
  unavailable: [503, "Service unavailable. Try again shortly."],
} as const;

export type ErrorCode = keyof typeof CATALOGUE;

export class Refusal extends Error {
  readonly status: number;
  readonly errors: FieldError[];

  constructor(
    readonly code: ErrorCode,
    problems: FieldError[],
  ) {
    const [status, message] = CATALOGUE[code];
    super(problems[0]?.message ?? message);
    this.status = status;
    this.errors = problems.length > 0 ? problems : [{ field: "", message }];
  }
}

/** With no problems given, the code's own message stands. */
export const refuse = (code: ErrorCode, ...problems: FieldError[]) => new Refusal(code, problems);
