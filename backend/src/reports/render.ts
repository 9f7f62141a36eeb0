// From a finished walk to its PDF and the email that carries it.
import { fileStem } from "@walkthrough/core";
import { letterOf } from "./letter";
import { outlineOf, type ReportInput } from "./outline";
import { drawInThread } from "./pdf/pool";
import { preparePictures, type ReadFile } from "./pictures";

/** Base64 makes this 9.6 MB, which with the bodies stays under the 10 MB that servers accept. */
const ATTACHMENT_BYTES = 7_000_000;

export async function renderReport(input: ReportInput, read: ReadFile) {
  const outline = outlineOf(input, await preparePictures(input.walk.photos, read));
  const pdf = await drawInThread(outline);
  return {
    pdf,
    fileName: `${fileStem(input.facility, input.walk)}_r${input.revision}.pdf`,
    letter: letterOf(outline, pdf.length <= ATTACHMENT_BYTES),
  };
}
