// Signing in and out.
import { z } from "zod";
import { defineJob } from "../platform/jobs";
import type { Platform } from "../platform/platform";
import type { Api } from "../platform/server";
import { Authenticator } from "./authenticator";
import { Provider } from "./provider";
import { finishSignIn, forgetExpired, startSignIn } from "./sign-in";

const forgetExpiredJob = defineJob("auth.forget-expired", { policy: "exclusive", attempts: 1 });

const text = z.string().min(1).max(4096);

const start = {
  summary: "Begin signing in",
  body: z.object({
    redirectUri: text,
    codeChallenge: z.string().regex(/^[\w-]{43}$/, "Code challenge must be PKCE's S256 challenge"),
  }),
  response: { 200: z.object({ url: z.string(), state: z.string() }) },
};

const callback = {
  summary: "Trade the provider's code for a Bearer token",
  body: z.object({ code: text, state: text, codeVerifier: text }),
  response: { 200: z.object({ token: z.string() }) },
};

export function setUpAuth(platform: Platform) {
  const provider = new Provider(platform.config);
  const authenticator = new Authenticator(platform, provider);
  platform.jobs.handle(forgetExpiredJob, () => forgetExpired(platform));
  platform.jobs.schedule(forgetExpiredJob, "17 * * * *");

  function addRoutes(api: Api) {
    const config = { public: true };
    api.post("/auth/sso/start", { config, schema: start }, ({ body }) =>
      startSignIn(platform, provider, body),
    );
    api.post("/auth/sso/callback", { config, schema: callback }, async ({ body }) => ({
      token: await finishSignIn(platform, provider, body),
    }));
    // Public, so that a token can be revoked while its account is inactive or the provider down.
    api.post(
      "/auth/sign-out",
      { config, schema: { summary: "Revoke the token" } },
      async (request) => {
        await authenticator.signOut(request.headers.authorization);
        return { signedOut: true };
      },
    );
  }

  return { addRoutes, authenticate: (header?: string) => authenticator.authenticate(header) };
}
