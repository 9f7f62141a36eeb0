// Takes the tour with axe, and says what it found and which routes it never reached.
import { readdir } from "node:fs/promises";
import axe from "axe-core";
import { takeTour, type Tour } from ".";
import type { Phone } from "../phone";

/** The sign-in popup's last page closes itself at once. */
const FLEETING = ["auth/callback"];
const NOT_FOUND = "+not-found";

/** Every route file as its address, with those that have no parameter first. */
async function routes(): Promise<string[]> {
  const files = await readdir("frontend/app", { recursive: true });
  return files
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => file.replace(/\(\w+\)\//g, "").replace(/(\/?index)?\.tsx$/, ""))
    .filter((route) => !FLEETING.includes(route))
    .sort((a, b) => a.split("[").length - b.split("[").length);
}

const leadsTo = (path: string) => (route: string) =>
  new RegExp(`^/${route.replace(/\[\w+\]/g, "[^/]+")}$`).test(path);

async function seriousViolations({ page }: Phone): Promise<string[]> {
  if (!(await page.evaluate("'axe' in window"))) await page.evaluate(axe.source);
  const found = await page.evaluate<axe.Result[]>(
    "axe.run({ resultTypes: ['violations'], preload: false }).then((all) => all.violations)",
  );
  return found
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes: [first] }) => `${id}: ${first?.failureSummary} ${first?.html}`);
}

export async function auditTour(tour: Omit<Tour, "visit">) {
  const known = await routes();
  const unvisited = new Set(known);
  const violations: string[] = [];
  await takeTour({
    ...tour,
    async visit(phone, name) {
      unvisited.delete(known.find(leadsTo(new URL(phone.page.url()).pathname)) ?? NOT_FOUND);
      for (const found of await seriousViolations(phone)) violations.push(`${name}: ${found}`);
    },
  });
  return { violations, unvisited: [...unvisited] };
}
