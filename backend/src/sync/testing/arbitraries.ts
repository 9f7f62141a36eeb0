// Values for a field: what its JSON schema allows, ids of other things, and junk.
import fc from "fast-check";
import { writeCursor } from "../../platform/paging";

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
  ...[0, -1, 1.5, 2 ** 31, 2 ** 53, null, true, [], {}, [null], [[]], { toString: {} }],
];

export const junk = fc.oneof(fc.constantFrom<unknown>(...AWKWARD), fc.jsonValue({ maxDepth: 2 }));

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
  if (schema.format === "date-time") {
    return fc
      .tuple(moments, fc.constantFrom("Z", "-07:00", "+23:59"))
      .map(([date, offset]) => date.toISOString().replace("Z", offset));
  }
  if (schema.format === "date") return moments.map((date) => date.toISOString().slice(0, 10));
  return fc.oneof(fc.constantFrom(...ids), fc.uuid(), fc.string({ unit: "binary" }));
}

export const fieldsOf = (properties: object, ids: string[]) =>
  Object.fromEntries(
    Object.entries(properties).map(([name, schema]) => [
      name,
      fc.oneof({ weight: 2, arbitrary: allowedBy(schema, ids) }, { weight: 1, arbitrary: junk }),
    ]),
  );

const HEADERS = {
  accept: ["text/html", ";;q=x"],
  "accept-encoding": ["gzip;q=x", "identity;q=0", "*;q=0", "br"],
  "content-encoding": ["gzip", "deflate", "gzip, gzip", ""],
  "content-type": [
    ...["application/json", "application/json; charset=utf-16", "text/plain", "/", ""],
    ...["multipart/form-data", "multipart/form-data; boundary=x"],
  ],
  "if-none-match": ["*", 'W/"'],
  range: ["bytes=9-1"],
};

/** What is round a request's fields: its headers, and a body that is no form of the route's. */
export const wrapping = fc.record({
  headers: fc.record(
    Object.fromEntries(
      Object.entries(HEADERS).map(([name, values]) => [name, fc.constantFrom(...values)]),
    ),
    { requiredKeys: [] },
  ),
  payload: fc.oneof(
    junk.map((value) => JSON.stringify(value)),
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    fc.string().map((text) => `--x\r\nContent-Disposition: form-data; ${text}\r\n\r\n\r\n--x--`),
  ),
});
