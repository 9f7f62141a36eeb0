// Fuzzes every route in the server's table: a good request, with some of the fields that the API's
// own description gives it replaced, and then with its headers and body spoiled.
import { startSso, type Sso } from "@walkthrough/sandbox/sso/index";
import { newPkce } from "@walkthrough/sandbox/sso/sign-in";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import type { RouteInfo } from "../../platform/server";
import { fieldsOf, junk, wrapping } from "./arbitraries";
import { command } from "./commands";
import { call, makeScene, nameOf, samplesFor, type Sample, type Scene } from "./samples";
import { setUpWorld } from "./world";

const redirectUri = "walkthrough://auth/callback";

/** Far longer than any request takes, on however busy a machine. */
const HANG_MS = 60_000;

const changesOf = (fields: Record<string, fc.Arbitrary<unknown>>) =>
  fc
    .subarray(Object.keys(fields), {
      minLength: 1,
      maxLength: Math.min(3, Object.keys(fields).length),
    })
    .chain((names) => fc.record(Object.fromEntries(names.map((name) => [name, fields[name]!]))));

const endsWalk = ({ route }: Sample) => Number(/finishes|discards/.test(route));

export function fuzzEveryRoute(runs: { numRuns: number; seed?: number }) {
  let sso: Sso;
  beforeAll(async () => void (sso = await startSso({ redirectUris: [redirectUri] })));
  afterAll(() => sso.close());
  const w = setUpWorld(() => sso.issuer);

  let paths: any;
  let scene: Scene;
  let ids: string[];
  beforeAll(async () => {
    ({ paths } = (await w.t.anonymous.get("/openapi.json")).body);
    scene = await makeScene(w.manager, w.template, w.nextUnit());
    ids = [...Object.values(scene), w.harborUnit.id, "gate"];
  });

  const holds = <Value>(values: fc.Arbitrary<Value>, check: (value: Value) => Promise<void>) =>
    fc.assert(fc.asyncProperty(values, check), { ...runs, timeout: HANG_MS });

  /** A route that has no sample starts from an empty request, so none is left out. */
  function everySample(): Sample[] {
    const samples = samplesFor(scene);
    const of = ({ method, url }: RouteInfo) => {
      const route = `${method} ${url}`;
      const own = samples.filter((sample) => sample.route === route);
      return own.length > 0 ? own : [{ route, needs: [] }];
    };
    return w.t.routes.flatMap(of).sort((a, b) => endsWalk(a) - endsWalk(b));
  }

  /** A sign-in's values can be used only once. */
  async function goodData({ route, data }: Sample) {
    if (!route.includes("/auth/sso/")) return data;
    const start = { redirectUri, ...newPkce() };
    const { state } = (await w.t.anonymous.post("/auth/sso/start", start)).body;
    return { ...start, state, code: "code" };
  }

  const senderOf = ({ route }: Sample) =>
    route.endsWith("/sign-out") ? w.t.withToken("spent") : w.manager;

  function describedFields({ route }: Sample) {
    const [method, path] = route.replace(/:(\w+)/g, "{$1}").split(" ") as [string, string];
    const { parameters = [], requestBody } = paths[path]?.[method.toLowerCase()] ?? {};
    const [body]: any[] = Object.values(requestBody?.content ?? {});
    const { properties } = body?.schema.anyOf?.[0] ?? body?.schema ?? {};
    const named = Object.fromEntries(parameters.map(({ name, schema }: any) => [name, schema]));
    return { ...fieldsOf({ ...named, ...properties }, ids), unheardOf: junk };
  }

  function expectProperAnswer({ status, body }: { status: number; body: any }, sample: Sample) {
    expect(status, nameOf(sample)).toBeLessThan(500);
    if (status >= 400) expect(body.errors[0].message, nameOf(sample)).toBeTruthy();
  }

  const timeout = 1_800_000;

  test("a queue of spoiled commands gets one verdict for each", { timeout }, async () => {
    const good = samplesFor(scene).filter((sample) => sample.type && !endsWalk(sample));
    const spoiled = fc
      .tuple(
        fc.constantFrom(...good),
        changesOf({
          id: fc.oneof(fc.constantFrom(...ids), fc.string({ unit: "binary" })),
          type: fc.oneof(junk, fc.constantFrom(...good.map(({ type }) => type))),
          at: junk,
          data: junk,
          unheardOf: junk,
        }),
      )
      .map(([{ type, data }, changes]) => ({ ...command(type!, data as never), ...changes }));

    await holds(fc.array(spoiled, { maxLength: 8 }), async (commands) => {
      const reply = await w.manager.post("/sync", { commands });
      expectProperAnswer(reply, { route: "POST /sync", needs: [] });
      if (reply.status === 200) expect(reply.body.results).toHaveLength(commands.length);
    });
    // A command that makes its handler throw is answered with `retry`, so only the log shows it.
    expect(w.t.logLines.filter((line) => line.includes('"level":"error"'))).toEqual([]);
  });

  test("no headers or body get a server error", { timeout }, async () => {
    for (const sample of everySample()) {
      const [method, path] = sample.route.split(" ") as ["POST", string];
      const url = `${path.replace(":id", sample.id ?? "")}?wait=0&facilityId=${scene.facilityId}`;
      await holds(wrapping, async (parts) => {
        expectProperAnswer(await senderOf(sample).request({ method, url, ...parts }), sample);
      });
    }
  });

  test(
    "no field gets a server error, and no bad command is told to retry",
    { timeout },
    async () => {
      for (const sample of everySample()) {
        await holds(changesOf(describedFields(sample)), async (changes) => {
          const data: Record<string, unknown> = { ...(await goodData(sample)), ...changes };
          const id =
            typeof data.id === "string" ? data.id.replace(/\p{Surrogate}/gu, "") : sample.id;
          expectProperAnswer(await call(senderOf(sample), { ...sample, id, data }), sample);
          if (!sample.type) return;
          // A key such as __proto__ has the whole request refused, with no verdicts.
          const commands = [command(sample.type, data as never)];
          const reply = await w.manager.post("/sync", { commands });
          expectProperAnswer(reply, sample);
          if (reply.status === 400)
            expect(reply.body.errors[0].message).toMatch(/name is not allowed/);
          else expect(reply.body.results[0].status, sample.type).not.toBe("retry");
        });
      }
    },
  );
}
