// Replays a real refresh with one reply damaged: no crash, no hang, and never a shorter list.
import fc from "fast-check";
import { expect, it } from "vitest";
import { isFmsError } from "../errors";
import { httpSender, type HttpReply, type HttpRequest } from "../http";
import { simulated, SYSTEMS, TODAY } from "./simulated";

const keyOf = ({ url, body }: HttpRequest) => `${url} ${body}`;

const SNIPPETS = [
  "<",
  ">",
  "</",
  "/>",
  "&",
  "&#0;",
  "<!--",
  "<![CDATA[",
  "<!DOCTYPE a>",
  "<?",
  "<a>",
].concat(['"', "{", "]", ",", "null", "-", "1e999", "\\u0000", "\\ud800", "<__proto__/>"]);

type Damage = (reply: HttpReply) => HttpReply;
const place = fc.nat(9_999).map((n) => n / 10_000);
const splice =
  (at: number, length: number, insert: string): Damage =>
  ({ status, body }) => {
    const start = Math.floor(at * body.length);
    return { status, body: body.slice(0, start) + insert + body.slice(start + length) };
  };

const damage: fc.Arbitrary<Damage> = fc.oneof(
  place.map((at) => splice(at, Infinity, "")),
  {
    weight: 5,
    arbitrary: fc
      .tuple(place, fc.nat(12), fc.oneof(fc.constantFrom(...SNIPPETS), fc.string({ maxLength: 4 })))
      .map((edit) => splice(...edit)),
  },
  fc
    .record({
      status: fc.constantFrom(200, 204, 400, 404, 500),
      body: fc.oneof(fc.json(), fc.string()),
    })
    .map((other) => () => other),
);

export function fuzzReplies(numRuns: number) {
  it.each(SYSTEMS)(
    "a damaged %s reply never shortens the list",
    { timeout: 900_000 },
    async (system) => {
      const { open } = await simulated(system, { units: 20 });
      const send = httpSender();
      const replies = new Map<string, HttpReply>();
      const recording = open(async (request) => {
        const reply = replies.get(keyOf(request)) ?? (await send(request));
        replies.set(keyOf(request), reply);
        return reply;
      });
      const refs = (await recording.readUnits([], TODAY)).units.map((unit) => unit.ref);
      const keys = [...replies.keys()];
      const outcomes = new Set<string>();

      const property = fc.asyncProperty(fc.constantFrom(...keys), damage, async (victim, spoil) => {
        const fms = open(async (request) => {
          const reply = replies.get(keyOf(request)) ?? (await send(request));
          return keyOf(request) === victim ? spoil(reply) : reply;
        });
        const reading = await fms.readUnits(refs, TODAY).catch((error: unknown) => {
          if (!isFmsError(error)) throw error;
        });
        outcomes.add(reading ? "read" : "failed");
        if (!reading) return;
        expect(reading.units.length + reading.unsureRefs.length).toBeGreaterThanOrEqual(
          refs.length,
        );
        expect(JSON.stringify(reading)).not.toMatch(/(?<!\\)\\u(0000|d[89a-f])/);
      });
      await fc.assert(property, { numRuns, seed: numRuns });
      expect([...outcomes].sort()).toEqual(["failed", "read"]);
    },
  );
}
