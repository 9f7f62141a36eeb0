// Signs in as the app and a browser would between them, for scripts and tests.
import { createHash, randomBytes } from "node:crypto";

export function newPkce() {
  const codeVerifier = randomBytes(32).toString("base64url");
  const codeChallenge = createHash("sha256").update(codeVerifier).digest("base64url");
  return { codeVerifier, codeChallenge };
}

/** Opens the provider's URL, presses the login's button, and returns what the app is sent. */
export async function passLoginPage(signInUrl: string, login: string) {
  const cookies = new Map<string, string>();
  async function visit(url: URL, body?: URLSearchParams) {
    const response = await fetch(url, {
      method: body ? "POST" : "GET",
      body,
      redirect: "manual",
      headers: { cookie: [...cookies.values()].join("; ") },
    });
    await response.arrayBuffer();
    for (const [pair = ""] of response.headers.getSetCookie().map((line) => line.split(";"))) {
      cookies.set(pair.slice(0, pair.indexOf("=")), pair);
    }
    const location = response.headers.get("location");
    if (!location) throw new Error(`The sign-in provider answered ${response.status}.`);
    return new URL(location, url);
  }

  const form = await visit(new URL(signInUrl));
  const { searchParams } = await visit(await visit(form, new URLSearchParams({ login })));
  return { code: searchParams.get("code") ?? "", state: searchParams.get("state") ?? "" };
}

/** Resolves to a Bearer token, or throws with the server's reason. */
export async function signIn(apiUrl: string, login: string): Promise<string> {
  async function post<Reply>(path: string, body: object): Promise<Reply> {
    const response = await fetch(apiUrl + path, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(body),
    });
    const reply = (await response.json()) as Reply & { errors: { message: string }[] };
    if (!response.ok) throw new Error(reply.errors[0]?.message);
    return reply;
  }

  const { codeVerifier, codeChallenge } = newPkce();
  const redirectUri = "walkthrough://auth/callback";
  const { url } = await post<{ url: string }>("/auth/sso/start", { redirectUri, codeChallenge });
  const returned = await passLoginPage(url, login);
  return (await post<{ token: string }>("/auth/sso/callback", { ...returned, codeVerifier })).token;
}
