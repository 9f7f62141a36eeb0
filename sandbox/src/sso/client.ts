// The one client that the sandbox's provider knows: the backend.

export const SSO_CLIENT = { id: "walkthrough", secret: "sandbox-only-secret" };
