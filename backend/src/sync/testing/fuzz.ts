// Sends each route good requests with some fields replaced: by what its schema in the API's own
// description allows, by ids of other things, and by junk.
import fc from "fast-check";
import { expect, test } from "vitest";
import { writeCursor } from "../../platform/paging";
import { command, send } from "./commands";
import { call, makeScene, samplesFor } from "./samples";
import { setUpWorld } from "./world";

const AWKWARD = [
  ...[
    "",
    " ",
    "\0",
    "a\0b",
    "\ud83d",
    "'",
    '"',
    "\\",
    "{",
    "%",
    "NULL",
    "__proto__",
    "x".repeat(5_000),
  ],
  ...["0000-01-01", "2027-02-30", "1900-01-01", "2999-12-31", "1000-01-01T00:00:00+23:59"],
  ...["9998-12-31T23:59:59.999999999-23:59", writeCursor(1e300), writeCursor(["x", "y"])],
  ...[0, -1, 1.5, 2 ** 31, 2 ** 53, null, true, [], {}, [null], [[]]],
];

const junk = fc.oneof(fc.constantFrom<unknown>(...AWKWARD), fc.jsonValue({ maxDepth: 2 }));

function allowedBy(schema: any, ids: string[]): fc.Arbitrary<unknown> {
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return fc.oneof(...options.map((option: unknown) => allowedBy(option, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.properties)
    return fc.record(fieldsOf(schema.properties, ids), { requiredKeys: schema.required ?? [] });
  if (schema.items) return fc.array(allowedBy(schema.items, ids), { maxLength: 3 });
  if (schema.type === "boolean") return fc.boolean();
  if (schema.type === "integer") return fc.integer({ min: schema.minimum, max: schema.maximum });
  if (schema.type !== "string") return junk;

  const moments = fc.date({
    min: new Date("1000-01-01"),
    max: new Date("9998-12-31"),
    noInvalidDate: true,
  });
  if (schema.format === "date-time") return moments.map((date) => date.toISOString());
  if (schema.format === "date") return moments.map((date) => date.toISOString().slice(0, 10));
  return fc.oneof(fc.constantFrom(...ids), fc.uuid(), fc.string({ unit: "binary" }));
}

const fieldsOf = (properties: object, ids: string[]) =>
  Object.fromEntries(
    Object.entries(properties).map(([name, schema]) => [
      name,
      fc.oneof({ weight: 2, arbitrary: allowedBy(schema, ids) }, { weight: 1, arbitrary: junk }),
    ]),
  );

export function fuzzEveryRoute(numRuns: number, timeout?: number) {
  const w = setUpWorld();

  test(
    "no request gets a server error, and no bad command is told to retry",
    { timeout },
    async () => {
      const { paths } = (await w.t.anonymous.get("/openapi.json")).body;
      const scene = await makeScene(w.manager, w.template, w.nextUnit());
      const ids = [...Object.values(scene), w.harborUnit.id, "gate"];
      const endsWalk = ({ route }: { route: string }) => Number(/finishes|discards/.test(route));

      for (const sample of samplesFor(scene).sort((a, b) => endsWalk(a) - endsWalk(b))) {
        const [method, path] = sample.route.replace(":id", "{id}").split(" ") as [string, string];
        const { parameters = [], requestBody } = paths[path][method.toLowerCase()];
        const [body]: any[] = Object.values(requestBody?.content ?? {});
        const named = parameters.map(({ name, schema }: any) => [name, schema]);
        const fields = Object.entries(
          fieldsOf({ ...Object.fromEntries(named), ...body?.schema.properties }, ids),
        );
        const change = fc.oneof(
          ...fields.map(([name, value]) => fc.tuple(fc.constant(name), value)),
        );

        const holds = fc.asyncProperty(
          fc.array(change, { minLength: 1, maxLength: 3 }),
          async (changes) => {
            const data = { ...sample.data, ...Object.fromEntries(changes) };
            const id =
              typeof data.id === "string" ? data.id.replace(/\p{Surrogate}/gu, "") : sample.id;
            expect(
              (await call(w.manager, { ...sample, id, data })).status,
              sample.route,
            ).toBeLessThan(500);
            if (!sample.type) return;
            const [result] = await send(w.manager, [command(sample.type, data as never)]);
            expect(result?.status, sample.type).not.toBe("retry");
          },
        );
        await fc.assert(holds, { numRuns });
      }
    },
  );
}
