// Hints that the browser's connection has come or gone. NetInfo is no help here: in Chromium it
// listens to the connection's speed and misses these two events.
import type * as native from "./network";

export const onNetworkHint: typeof native.onNetworkHint = (listener) => {
  const report = () => listener(navigator.onLine);
  window.addEventListener("online", report);
  window.addEventListener("offline", report);
  report();
  return () => {
    window.removeEventListener("online", report);
    window.removeEventListener("offline", report);
  };
};
