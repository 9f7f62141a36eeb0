// The two ways to pass a walk's report on.
import { useState } from "react";
import { Button } from "@/components";
import { ButtonPair } from "@/forms/button-pair";
import { DownloadButton } from "./download-button";
import { EmailSheet } from "./email-sheet";

export function ReportButtons({ walkId }: { walkId: string }) {
  const [emailing, setEmailing] = useState(false);
  return (
    <>
      <ButtonPair>
        <DownloadButton walkId={walkId} format="pdf" />
        <Button kind="secondary" label="Email report" onPress={() => setEmailing(true)} />
      </ButtonPair>
      {emailing && <EmailSheet walkId={walkId} onClose={() => setEmailing(false)} />}
    </>
  );
}
