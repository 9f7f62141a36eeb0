// Opens the sign-in popup, empty, while the tap still counts. The provider's page loads into it
// by name once the server has given its address.
import type * as native from "./sso-window";

export const reserveSsoWindow: typeof native.reserveSsoWindow = () => {
  const name = "walkthrough-sign-in";
  const popup = window.open("about:blank", name, "width=500,height=650");
  return { name, release: () => popup?.close() };
};

export const isSsoWindow: typeof native.isSsoWindow = () => location.pathname === "/auth/callback";
