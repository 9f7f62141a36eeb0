// What the phone's and the browser's downloads have in common.

export interface Download {
  url: string;
  token: string;
  fileName: string;
  mimeType: string;
}

export const DOWNLOAD_TIMEOUT_MS = 120_000;

/** File names hold facility and template names, which may contain anything. */
export function safeFileName(name: string): string {
  return name.replace(/[\u0000-\u001f/\\:*?"<>|#%]+/g, "-").replace(/^\.+/, "");
}
