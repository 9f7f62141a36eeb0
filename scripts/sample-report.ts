// Makes docs/sample-report.pdf from a fictional walk, and a picture of its first two pages.
// Needs pdftoppm, from Poppler.
import { execFileSync } from "node:child_process";
import { mkdir, writeFile } from "node:fs/promises";
import { renderReport } from "@walkthrough/backend/reports/render";
import { doorPhoto } from "@walkthrough/backend/reports/testing/door-photo";
import {
  sampleInput,
  sampleWalk,
  sampleWalkBefore,
} from "@walkthrough/backend/reports/testing/sample-walk";
import sharp from "sharp";

const PDF = "docs/sample-report.pdf";
const PAGE = { width: 850, height: 1100 };
const MARGIN = 24;

const input = sampleInput(sampleWalk({ doors: 1200, photos: 9 }), sampleWalkBefore(1200));
const { pdf } = await renderReport(input, (key) => doorPhoto(Number(key)));
await mkdir("docs/images", { recursive: true });
await writeFile(PDF, pdf);

const pages = ["1", "2"].map((page, index) => ({
  input: execFileSync("pdftoppm", ["-png", "-r", "100", "-f", page, "-l", page, PDF]),
  left: MARGIN + index * (PAGE.width + MARGIN),
  top: MARGIN,
}));
const size = { width: 2 * PAGE.width + 3 * MARGIN, height: PAGE.height + 2 * MARGIN };
await sharp({ create: { ...size, channels: 3, background: "#D9DDE3" } })
  .composite(pages)
  .png({ palette: true })
  .toFile("docs/images/report.png");
