// Downloads a report or an export and opens the share sheet with it.
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { DOWNLOAD_TIMEOUT_MS, safeFileName, type Download } from "./download";
import { folders } from "./folders";

export async function downloadAndShare({ url, token, fileName, mimeType }: Download) {
  const folder = folders.downloads();
  folder.create({ idempotent: true });
  const file = await File.downloadFileAsync(url, new File(folder, safeFileName(fileName)), {
    headers: { Authorization: `Bearer ${token}` },
    idempotent: true,
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
