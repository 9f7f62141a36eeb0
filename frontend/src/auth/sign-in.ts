// The single sign-on exchange, and its failures in words for the Sign-in screen.
import { ApiError, failedWith, refusedWith } from "../api/api";
import { fetchAccount } from "../sync/engine/refresh-account";
import type { Account } from "../sync/store/store";
import type { Services } from "./services";

export interface SignInError {
  code: "account_inactive" | "sso_disabled" | "offline" | "unavailable" | "failed";
  message: string;
}

/** Someone whom the server has vouched for, and who has yet to be given the phone. */
export interface Arrival extends Account {
  token: string;
}

const NOT_COMPLETED = "Sign-in did not finish. Please try again.";

export function signInErrorOf(error: unknown): SignInError {
  if (!(error instanceof ApiError)) return { code: "failed", message: NOT_COMPLETED };
  const { message } = error;
  if (refusedWith(error, "account_inactive")) return { code: "account_inactive", message };
  if (refusedWith(error, "sso_disabled")) return { code: "sso_disabled", message };
  if (failedWith(error, "offline", "timeout")) return { code: "offline", message };
  return { code: failedWith(error, "unavailable") ? "unavailable" : "failed", message };
}

/** Null if the person gave up. Nothing is awaited before the browser opens, or it is blocked. */
export async function signInThroughSso({ sso, connect }: Services): Promise<Arrival | null> {
  const api = connect(null);
  let codeVerifier = "";
  const query = await sso.open(async () => {
    const { verifier, challenge } = await sso.createPkce();
    codeVerifier = verifier;
    const request = { redirectUri: sso.redirectUri(), codeChallenge: challenge };
    return (await api.startSignIn(request)).url;
  });
  if (!query) return null;

  const [code, state] = [query.get("code"), query.get("state")];
  if (!code || !state) throw new Error(`The provider answered ${query.get("error")}.`);
  const token = await api.finishSignIn({ code, state, codeVerifier });
  return { token, ...(await fetchAccount(connect(token))) };
}
