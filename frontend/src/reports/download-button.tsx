// Fetches a walk's report or spreadsheet from the server and opens the share sheet with it.
import type { WalkSummary } from "@walkthrough/core";
import type { ComponentProps } from "react";
import { Button, toast } from "@/components";
import { useDownloads } from "@/data";
import { downloadAndShare } from "@/device/share";
import { toastRefusal } from "@/forms/toast-refusal";
import { useOneAtATime } from "@/forms/use-one-at-a-time";

interface Props extends Omit<ComponentProps<typeof Button>, "label"> {
  walk: WalkSummary;
  format: "pdf" | "csv";
}

export function DownloadButton({ walk, format, ...button }: Props) {
  const downloads = useDownloads();
  const { busy, run } = useOneAtATime();
  const name = format.toUpperCase();

  async function download() {
    const found = await downloads[format](walk);
    if (!found.ok) return toastRefusal(found);
    await downloadAndShare(found.value).catch(() =>
      toast.error(`The ${name} didn't download. Check your connection and try again.`),
    );
  }

  return (
    <Button {...button} label={`Download ${name}`} busy={busy} onPress={() => run(download)} />
  );
}
