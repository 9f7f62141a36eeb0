// The PDF and its email, read back as a recipient would read them.
import { randomBytes } from "node:crypto";
import MailComposer from "nodemailer/lib/mail-composer";
import sharp from "sharp";
import { describe, expect, it, vi } from "vitest";
import type { FinishedWalk } from "./outline/source";
import { threads } from "./pdf/pool";
import { renderReport } from "./render";
import { doorPhoto } from "./testing/door-photo";
import { readPdf } from "./testing/read-pdf";
import { sampleInput, sampleWalk, sampleWalkBefore } from "./testing/sample-walk";

const door = await doorPhoto(0);

async function report(
  walk: FinishedWalk,
  photo: (n: number) => Buffer | null = () => door,
  previous?: FinishedWalk,
) {
  const made = await renderReport(sampleInput(walk, previous), async (key) => photo(Number(key)));
  return { ...made, ...(await readPdf(made.pdf)) };
}
const withNote = (text: string) => sampleWalk({ doors: 0, items: 1, fails: { 0: text } });

describe("the PDF", () => {
  it("says on page one what is wrong and what has changed, and gives the evidence after", async () => {
    const { pages, text, images, letter, fileName, pdf } = await report(
      sampleWalk({ doors: 600, photos: 20 }),
      undefined,
      sampleWalkBefore(600),
    );
    for (const words of [
      "Sample Storage North",
      "Sam Sample",
      "Jan 6, 2027, 8:02 AM",
      "43 min",
      "600 of 600",
      "Possible break-in",
      "Perimeter fence is intact",
      "5 new, 2 seen again, 2 resolved",
    ]) {
      expect(pages[0]).toContain(words);
    }
    for (const words of [
      "fresh pry marks",
      "Repair the fence",
      "A132 · Overlocked",
      "Made 600 door checks",
    ])
      expect(text).toContain(words);
    pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pages.length}`));
    expect(await images()).toHaveLength(20);
    expect(pdf.length).toBeLessThan(1_500_000);
    expect(fileName).toBe("Sample-Storage-North_2027-01-06_0845_Morning-lock-check_r1.pdf");
    expect(letter.subject).toBe(
      "Sample Storage North: 2 urgent, 3 failed, 2 other findings (Jan 6)",
    );
  });

  it("keeps page one to one page with every kind of finding on it, and lists every finding and unchecked door later", async () => {
    const open = { expected: "tenant_lock", seen: "no_lock" } as const;
    const faults = Object.fromEntries(Array.from({ length: 80 }, (_, index) => [index, open]));
    const tampered = { expected: "tenant_lock", seen: "tampered" } as const;
    const fails = Object.fromEntries(Array.from({ length: 30 }, (_, index) => [index, "Broken"]));
    const walk = sampleWalk({
      doors: 1200,
      unchecked: 560,
      faults: { ...faults, 600: tampered },
      fails,
    });
    walk.findings[0]!.recheck = true;
    const { pages, text, strays, letter } = await report({ ...walk, cameraDenied: true });
    for (const words of ["79 doors", "Secure the door", "D701", "Possible break-in"]) {
      expect(pages[0]).toContain(words);
      expect(letter.text).toContain(words);
    }
    for (const words of [
      "640 of 1,200",
      "roof work",
      "no photo could be taken",
      "FMS changed: recheck",
      "more on the following pages",
    ]) {
      expect(pages[0]).toContain(words);
    }
    expect(pages[1]).toMatch(/^Findings in detail/);
    expect(text.match(/ · Rented unit is open/g)).toHaveLength(80);
    expect(text).toMatch(/D899,\s+D900\s+E\s+Every door\s+F\s+Every door/);
    expect(strays).toEqual([]);
  });

  it("leaves out the FMS's own words, which may name a tenant or a balance", async () => {
    const walk = sampleWalk();
    Object.assign(walk.actions[0]!, { fmsResult: "rejected", fmsReason: "Jo Tenant paid $120" });
    const { text, letter } = await report(walk);
    expect(text).toContain("Refused by the FMS");
    expect(text + JSON.stringify(letter)).not.toMatch(/Jo Tenant|\$120/);
  });

  it.each([
    "Éé ž ñ ç į",
    "Cửa cuốn bị hỏng",
    "Замок сломан",
    "门锁坏了",
    "🔒",
    "👍🏽",
    "E z n c a o",
    "(a) \\ <b>",
  ])("prints %s", async (words) => {
    expect((await report(withNote(`x ${words} x`))).text).toContain(`x ${words} x`);
  });

  it("marks a character that no font has, and survives any mix of marks and controls", async () => {
    const { text } = await report(
      withNote("a\u0645b \u0007\u202e q\u0323\u0301\u0328 \u0301 👨‍👩‍👧 1️⃣ end"),
    );
    expect(text).toContain("a\ufffdb");
    expect(text).toContain("end");
  });

  it("wraps a 2,000-character word, and carries a long note over pages", async () => {
    const word = await report(withNote("Ж".repeat(2000)));
    expect(word.text.match(/Ж/g)).toHaveLength(2000);
    const lines = await report(withNote("Ж\n".repeat(200)));
    expect(lines.text.match(/Ж/g)).toHaveLength(200);
    expect([...word.strays, ...lines.strays]).toEqual([]);
  });

  it("shows a photo upright in each of the 8 EXIF orientations", async () => {
    // Where the top left corner of the upright picture is stored, for each orientation.
    const corners = [
      "northwest",
      "northeast",
      "southeast",
      "southwest",
      "northwest",
      "southwest",
      "southeast",
      "northeast",
    ];
    const blank = (width: number, height: number, background: string) => ({
      create: { width, height, channels: 3 as const, background },
    });
    const photos = await Promise.all(
      corners.map((gravity, index) =>
        sharp(index < 4 ? blank(120, 80, "black") : blank(80, 120, "black"))
          .composite([{ input: blank(20 + index, 20, "white"), gravity }])
          .withMetadata({ orientation: index + 1 })
          .jpeg()
          .toBuffer(),
      ),
    );
    const images = await (await report(sampleWalk({ photos: 8 }), (n) => photos[n]!)).images();
    expect(
      images.map(({ width, height, colorAt }) => [width, height, colorAt(0.1, 0.1)[0]! > 200]),
    ).toEqual(Array(8).fill([120, 80, true]));
  });

  it("names photos that are missing, corrupt or lost, and shows the rest", async () => {
    const walk = sampleWalk({ photos: 4 });
    walk.photos[2]!.state = "lost";
    const { pages, letter, images } = await report(
      walk,
      (n) => [null, door.subarray(0, 300), door, door][n]!,
    );
    for (const words of [
      "Photo 1 is missing from storage (Door A105)",
      "Photo 2 is corrupt",
      "Photo 3 was lost on the phone",
    ]) {
      expect(pages[0]).toContain(words);
      expect(letter.text).toContain(words);
    }
    expect(await images()).toHaveLength(1);
  });

  it("names a photo that is empty, or corrupt only past its header", async () => {
    const photos = [Buffer.alloc(0), door.subarray(0, door.length / 2), door];
    const { pages, images } = await report(sampleWalk({ photos: 3 }), (n) => photos[n]!);
    expect(pages[0]).toMatch(/Photo 1 is corrupt.*Photo 2 is corrupt/s);
    expect(await images()).toHaveLength(1);
  });

  it("is made again after its thread has died", async () => {
    await Promise.all(threads.threads.map((thread) => thread.terminate()));
    await vi.waitFor(
      async () => expect((await report(withNote("Still here"))).text).toContain("Still here"),
      30_000,
    );
  });
});

describe("the email", () => {
  it("keeps users' text as text", async () => {
    const input = sampleInput(sampleWalk());
    input.facility.name = '<img src=x> "North"\r\nBcc: x@example.com/../';
    const { letter, fileName } = await renderReport(input, async () => null);
    expect(letter.html).toContain("&lt;img src=x&gt;");
    expect(letter.html).not.toContain("<img");
    expect(letter.subject).not.toMatch(/[\r\n]/);
    expect(fileName).toMatch(/^[\w-]+\.pdf$/);
  });

  it("stays under 10 MB with 500 photos that hardly compress, and says they were reduced", async () => {
    const noise = await sharp(randomBytes(400 * 300 * 3), {
      raw: { width: 400, height: 300, channels: 3 },
    })
      .jpeg()
      .toBuffer();
    const { pdf, letter } = await renderReport(
      sampleInput(sampleWalk({ photos: 500 })),
      async () => noise,
    );
    const message = await new MailComposer({ ...letter, attachments: [{ content: pdf }] })
      .compile()
      .build();
    expect(letter.attachesPdf).toBe(true);
    expect(message.length).toBeLessThan(10_000_000);
    expect(letter.text).toContain("The 500 photos were reduced");
  });
});
