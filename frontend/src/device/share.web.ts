// Downloads a report or an export into the browser's downloads.
import { DOWNLOAD_TIMEOUT_MS, safeFileName } from "./download";
import type * as native from "./share";

export const downloadAndShare: typeof native.downloadAndShare = async (download) => {
  const response = await fetch(download.url, {
    headers: { Authorization: `Bearer ${download.token}` },
    cache: "no-store",
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`The download failed with status ${response.status}.`);
  const link = document.createElement("a");
  link.href = URL.createObjectURL(await response.blob());
  link.download = safeFileName(download.fileName);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_TIMEOUT_MS);
};
