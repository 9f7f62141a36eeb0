// Every colour of text stays readable on everything that it is drawn over (WCAG's 4.5:1).
import { describe, expect, test } from "vitest";
import { glows, palettes, textStyles } from "./tokens";

type Rgb = number[];

const channels = (hex: string) => hex.match(/\w\w/g)!.map((pair) => parseInt(pair, 16) / 255);

function over(hex: string, under: Rgb = [0, 0, 0]): Rgb {
  const [red, green, blue, alpha = 1] = channels(hex);
  return [red!, green!, blue!].map((value, index) => value * alpha + under[index]! * (1 - alpha));
}

function luminance(color: Rgb): number {
  const [r, g, b] = color.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r! + 0.7152 * g! + 0.0722 * b!;
}

function contrast(ink: string, under: Rgb): number {
  const pair = [luminance(over(ink, under)), luminance(under)];
  return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
}

test("the measure agrees with WCAG's own figures", () => {
  expect(contrast("#000000", over("#FFFFFF"))).toBeCloseTo(21);
  expect(contrast("#777777", over("#FFFFFF"))).toBeCloseTo(4.48);
});

describe.each(Object.entries(palettes))("%s", (_name, palette) => {
  const tones = Object.values(palette.tones);
  const grounds = [palette.ground, ...(palette.dark ? glows.map(({ color }) => color) : [])];
  const surfaces = [
    ...[...grounds, palette.raised, palette.bar].map((color) => over(color)),
    ...grounds.map((ground) => over(palette.card, over(ground))),
  ];
  const worst = (inks: string[], under: Rgb[]) =>
    Math.min(...inks.flatMap((ink) => under.map((surface) => contrast(ink, surface))));

  test("text is readable on the ground, its glows, cards, sheets and the bar", () => {
    const inks = [palette.text, palette.muted, ...tones.map(({ ink }) => ink)];
    expect(worst(inks, surfaces)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(palette.tones))("%s is readable tinted and solid", (_tone, tone) => {
    expect(
      worst([tone.ink, palette.text, palette.muted], [over(tone.fill)]),
    ).toBeGreaterThanOrEqual(4.5);
    expect(contrast(palette.onInk, over(tone.ink))).toBeGreaterThanOrEqual(4.5);
  });

  test("a text field's edge can be seen", () => {
    expect(worst([palette.fieldBorder], surfaces)).toBeGreaterThanOrEqual(3);
  });
});

test("no text is under 13 pt", () => {
  expect(Math.min(...Object.values(textStyles).map(({ fontSize }) => fontSize))).toBe(13);
});
