// From a finished walk to its PDF and the email that carries it.
import { isDeepStrictEqual } from "node:util";
import { fileStem } from "@walkthrough/core";
import { letterOf } from "./letter";
import { outlineOf, type ReportInput } from "./outline";
import { drawInThread } from "./pdf/pool";
import { preparePictures, type ReadFile } from "./pictures";

/** Base64 makes this 9.6 MB, which with the bodies stays under the 10 MB that servers accept. */
const ATTACHMENT_BYTES = 7_000_000;

async function draw(input: ReportInput, read: ReadFile) {
  const { pictures, reduction, shrunk } = await preparePictures(input.walk.photos, read);
  const drawWith = async (known: typeof pictures) => {
    const outline = outlineOf(input, { pictures: known, reduction });
    return {
      outline,
      pdf: await drawInThread(
        outline,
        shrunk.then(({ jpegs }) => jpegs),
      ),
    };
  };
  const drawn = await drawWith(pictures);
  const proven = (await shrunk).pictures;
  return isDeepStrictEqual(proven, pictures) ? drawn : drawWith(proven);
}

export async function renderReport(input: ReportInput, read: ReadFile) {
  const { outline, pdf } = await draw(input, read);
  return {
    pdf,
    fileName: `${fileStem(input.facility, input.walk)}_r${input.revision}.pdf`,
    letter: letterOf(outline, pdf.length <= ATTACHMENT_BYTES),
  };
}
