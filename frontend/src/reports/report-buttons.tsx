// The two ways to pass a walk's report on.
import type { WalkSummary } from "@walkthrough/core";
import { useState } from "react";
import { Button } from "@/components";
import { ButtonPair } from "@/forms/button-pair";
import { DownloadButton } from "./download-button";
import { EmailSheet } from "./email-sheet";

export function ReportButtons({ walk }: { walk: WalkSummary }) {
  const [emailing, setEmailing] = useState(false);
  return (
    <>
      <ButtonPair>
        <DownloadButton walk={walk} format="pdf" />
        <Button kind="secondary" label="Email report" onPress={() => setEmailing(true)} />
      </ButtonPair>
      {emailing && <EmailSheet walkId={walk.id} onClose={() => setEmailing(false)} />}
    </>
  );
}
