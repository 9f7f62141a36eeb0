// What a browser needs before the app loads.
import { config } from "zod";
import "./browser-exits";

// Zod would compile its parsers with eval, which the content security policy forbids.
config({ jitless: true });

// The service worker lets the app open with no network. It exists only in an exported build.
if (!__DEV__ && "serviceWorker" in navigator) {
  window.addEventListener("load", () => void navigator.serviceWorker.register("/sw.js"));
}

// Asks the browser not to evict unsent work when the disk runs low.
void navigator.storage?.persist();
