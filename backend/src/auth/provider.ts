// The adapter for the vendor's OpenID Connect provider.
import * as oidc from "openid-client";
import type { Config } from "../platform/config";
import { during } from "../platform/outage";
import type { Claims } from "./claims";

const TIMEOUT_SECONDS = 4;

export interface Attempt {
  redirectUri: string;
  codeChallenge: string;
  state: string;
  nonce: string;
}

type Tokens = oidc.TokenEndpointResponse & oidc.TokenEndpointResponseHelpers;

/** The provider has answered, and says that this code or refresh token is no good. */
function nullIfInvalidGrant(error: unknown) {
  if (error instanceof oidc.ResponseBodyError && error.error === "invalid_grant") return null;
  throw error;
}

/** Each call throws an Outage when the provider gives no usable answer. */
export class Provider {
  private discovered?: oidc.Configuration;

  constructor(private readonly config: Config) {}

  /** Done on first use, so that the server starts, and serves its sessions, with the provider down. */
  async discover() {
    const { sso, allowUnencrypted } = this.config;
    this.discovered ??= await during("sign-in provider", () =>
      oidc.discovery(new URL(sso.issuer), sso.clientId, sso.clientSecret, undefined, {
        timeout: TIMEOUT_SECONDS,
        execute: allowUnencrypted ? [oidc.allowInsecureRequests] : [],
      }),
    );
    return this.discovered;
  }

  /** Tries our client's logon. A provider that accepts it goes on to refuse the made-up token. */
  async check() {
    await oidc.refreshTokenGrant(await this.discover(), "check").catch((error: unknown) => {
      const refused = error instanceof oidc.ResponseBodyError ? error.error : undefined;
      if (refused === "invalid_grant") return;
      throw refused ? new Error(`The provider answered ${refused}`) : error;
    });
  }

  async signInUrl({ redirectUri, codeChallenge, state, nonce }: Attempt): Promise<string> {
    return oidc.buildAuthorizationUrl(await this.discover(), {
      redirect_uri: redirectUri,
      scope: this.config.sso.scopes.join(" "),
      code_challenge: codeChallenge,
      code_challenge_method: "S256",
      state,
      nonce,
      // A shared phone's browser remembers the last person, and some providers give no
      // refresh token without consent.
      prompt: "login consent",
    }).href;
  }

  exchange(code: string, verifier: string, attempt: Pick<Attempt, "redirectUri" | "nonce">) {
    return this.ask((client) => {
      const response = new URL(attempt.redirectUri);
      // With a single provider there is no other issuer that the code could have come from.
      response.search = String(new URLSearchParams({ code, iss: client.serverMetadata().issuer }));
      const checks = { pkceCodeVerifier: verifier, expectedNonce: attempt.nonce };
      return oidc.authorizationCodeGrant(client, response, checks).catch(nullIfInvalidGrant);
    });
  }

  refresh(refreshToken: string) {
    return this.ask((client) =>
      oidc.refreshTokenGrant(client, refreshToken).catch(nullIfInvalidGrant),
    );
  }

  /** Providers put claims in the ID token, at the userinfo endpoint, or some in each. */
  claims(tokens: Tokens, subject = tokens.claims()?.sub): Promise<Claims> {
    return this.ask(async (client) => {
      const userInfo =
        subject && client.serverMetadata().userinfo_endpoint
          ? await oidc.fetchUserInfo(client, tokens.access_token, subject)
          : undefined;
      const claims = { ...tokens.claims(), ...userInfo };
      if (!subject || claims.sub !== subject) throw new Error("No claims came for this subject");
      return { ...claims, sub: subject };
    });
  }

  private async ask<T>(call: (client: oidc.Configuration) => Promise<T>): Promise<T> {
    const client = await this.discover();
    return during("sign-in provider", () => call(client));
  }
}
