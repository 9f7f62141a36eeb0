// A stand-in for a phone's photo, drawn in code: a roll-up door with its latch and padlock.
// Its grain gives it a real photo's size, about 300 KB at 1,600 pixels.
import sharp from "sharp";

const [WIDTH, HEIGHT] = [1600, 1200];
const PAINTS = ["#d9631e", "#1f5fa8", "#2e7d4f", "#d9631e", "#b8312b"];

function scene(seed: number): string {
  const vary = (range: number, salt: number) =>
    Math.abs(Math.sin(seed * 12.9898 + salt) * 43758) % range;
  const paint = PAINTS[seed % PAINTS.length];
  const lift = seed % 4 === 1 ? 110 : 0;
  const door = (x: number, raised: number, locked: boolean) => `
    <rect x="${x - 26}" y="174" width="952" height="836" fill="#8d9096"/>
    <rect x="${x}" y="200" width="900" height="810" fill="#15161a"/>
    <g transform="translate(${x} ${-raised})">
      <rect y="${200 + raised}" width="900" height="${800 - raised}" fill="${paint}"/>
      <rect y="${200 + raised}" width="900" height="${800 - raised}" fill="url(#ribs)"/>
      <rect y="982" width="900" height="22" fill="#aeb2b8"/>
      <rect x="390" y="950" width="120" height="16" rx="8" fill="#d5d8dc"/>
      <rect x="740" y="600" width="140" height="84" rx="8" fill="#c9cdd2" stroke="#6c7077" stroke-width="3"/>
      <rect x="770" y="630" width="140" height="22" rx="4" fill="#8f949b"/>
      ${locked ? '<circle cx="806" cy="684" r="26" fill="none" stroke="#e8eaed" stroke-width="10"/><rect x="772" y="688" width="68" height="58" rx="9" fill="#c9a227" stroke="#7a6112" stroke-width="3"/>' : ""}
    </g>
    <rect x="${x}" y="200" width="900" height="130" fill="url(#shade)"/>
    <rect x="${x + 960}" y="800" width="46" height="250" rx="22" fill="#e9bd1f"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <defs>
      <linearGradient id="rib" x2="0" y2="1"><stop stop-color="#fff" stop-opacity=".28"/>
        <stop offset=".55" stop-color="#fff" stop-opacity="0"/><stop offset="1" stop-opacity=".4"/></linearGradient>
      <linearGradient id="shade" x2="0" y2="1"><stop stop-opacity=".5"/><stop offset="1" stop-opacity="0"/></linearGradient>
      <pattern id="ribs" width="900" height="34" patternUnits="userSpaceOnUse"><rect width="900" height="34" fill="url(#rib)"/></pattern>
      <pattern id="blocks" width="160" height="80" patternUnits="userSpaceOnUse"><path d="M0 0h160M0 40h160M0 0v40M80 40v40" stroke="#b9b09d" stroke-width="3"/></pattern>
    </defs>
    <g transform="translate(800 600) scale(${1.08 + vary(0.25, 1)}) skewY(${vary(5, 2) - 2.5}) translate(${vary(200, 3) - 950} -640)">
      <rect x="-400" y="-200" width="2400" height="1600" fill="#ddd5c2"/>
      <rect x="-400" y="-200" width="2400" height="1600" fill="url(#blocks)"/>
      <rect x="-400" y="1008" width="2400" height="500" fill="#77787b"/>
      ${door(-720, 0, true)}${door(1420, 0, true)}${door(350, lift, seed % 2 === 0)}
    </g></svg>`;
}

export function doorPhoto(seed: number): Promise<Buffer> {
  const noise = { type: "gaussian", mean: 128, sigma: 9 } as const;
  const grain = {
    create: { width: 397, height: 293, channels: 3, background: "gray", noise },
  } as const;
  return sharp(Buffer.from(scene(seed)))
    .composite([{ input: grain, tile: true, blend: "overlay" }])
    .jpeg({ quality: 80 })
    .toBuffer();
}
