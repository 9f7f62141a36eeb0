// The simulators themselves, with no adapter in between.
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { DEMO_SITES, startFmsSimulators } from ".";

async function start(options: Parameters<typeof startFmsSimulators>[0] = {}) {
  const fms = await startFmsSimulators(options);
  onTestFinished(fms.close);
  const post = (path: string, body: object) =>
    fetch(fms.controlUrl + path, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(body),
    });
  return { fms, post };
}

it("opens with sites of the right size, about 5% late, and some of every status", async () => {
  const { fms } = await start();
  for (const { id, units: count } of DEMO_SITES) {
    const units = fms.units(id);
    expect(new Set(units.map((unit) => unit.number)).size).toBe(count);
    expect(new Set(units.map((unit) => unit.status)).size).toBe(5);
    expect(units.some((unit) => unit.overlocked && unit.daysLate === 0)).toBe(true);
  }
  expect(fms.units("north").filter((unit) => unit.daysLate > 0).length / 1200).toBeCloseTo(0.05);
});

it("lets arrears grow by the day, yet still looks sensible years later", async () => {
  let now = Date.parse("2027-01-06T15:00Z");
  const { fms } = await start({ now: () => new Date(now) });
  const daysLate = () => fms.units("harbor").flatMap((unit) => unit.daysLate || []);
  const first = daysLate();
  now += 86_400_000;
  expect(daysLate()).toEqual(first.map((days) => days + 1));
  now += 1000 * 86_400_000;
  expect(daysLate()).toHaveLength(first.length);
  expect(Math.max(...daysLate())).toBeLessThanOrEqual(90);
});

it("remembers a payment and a task across a restart", async () => {
  const dataDir = await mkdtemp(join(tmpdir(), "walkthrough-fms-"));
  onTestFinished(() => rm(dataDir, { recursive: true }));
  const { fms, post } = await start({ dataDir });
  const { number } = fms.units("mesa").find((unit) => unit.status === "delinquent")!;
  await post(`/api/sites/mesa/units/${number}`, { type: "pay" });
  await post("/api/sites/mesa/tasks", { title: "Sweep" });
  await fms.close();

  const again = (await start({ dataDir })).fms;
  expect(again.units("mesa").find((unit) => unit.number === number)?.status).toBe("occupied");
  expect(again.tasks("mesa")).toMatchObject([{ title: "Sweep" }]);
});

it("changes only the switch that was named, and explains a mistake", async () => {
  const { post } = await start();
  await post("/api/connections/demo-a", { delayMs: "500" });
  const faults = await post("/api/connections/demo-a", { mode: "down" });
  expect(await faults.json()).toMatchObject({ mode: "down", delayMs: 500 });

  expect((await post("/api/connections/demo-a", { mode: "sideways" })).status).toBe(400);
  const missing = await post("/api/sites/mesa/units/Z9", { type: "pay" });
  expect(await missing.json()).toMatchObject({ statusCode: 404, message: "There is no unit Z9" });
});

it("shows typed text as text on its page", async () => {
  const { fms } = await start();
  fms.addTask("mesa", "<img src=x>");
  const page = await (await fetch(`${fms.controlUrl}/?site=mesa&find="><img`)).text();
  expect(page).toContain("&#60;img src=x");
  expect(page).not.toContain("<img");
});

it("answers a wrong SOAP action with a Fault, and an unsigned REST call with 401", async () => {
  const { connections, sites } = (await start()).fms;
  const soap = await fetch(`${connections["demo-a"]!.url}/CallCenterWs.asmx`, {
    method: "POST",
    headers: { "content-type": "text/xml", soapaction: "RentRoll" },
    body: "<x/>",
  });
  expect(await soap.text()).toContain("<soap:Fault>");
  const rest = await fetch(`${connections["demo-b"]!.url}/v1/${sites[0]!.ref}/units`);
  expect([rest.status, await rest.json()]).toMatchObject([401, { meta: { error_code: 2 } }]);
});
