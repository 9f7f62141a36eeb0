// Ids inside bodies: a request that is the sender's own but for one id, which is somebody else's.
import { randomUUID } from "node:crypto";
import { COMMAND_DATA, COMMAND_TYPES } from "@walkthrough/core";
import { beforeAll, expect, test } from "vitest";
import { z } from "zod";
import { photoFormSchema } from "../photos/form";
import type { TestClient } from "../testing/test-client";
import { loadUnits } from "../units/testing/load-units";
import { saveTemplate } from "./testing/commands";
import {
  answersTo,
  makeScene,
  nameOf,
  nowhere,
  samplesFor,
  type Sample,
  type Scene,
} from "./testing/samples";
import { setUpWorld } from "./testing/world";

const w = setUpWorld();

let theirs: Record<"facility" | "organization", { scene: Scene; owner: TestClient }>;
beforeAll(async () => {
  const owner = w.t.as("other-org");
  const template = await saveTemplate(w.t, { facilityId: "elsewhere" });
  const [unit] = await loadUnits(w.t, "elsewhere");
  theirs = {
    // The sender manages this one too, which is no licence to mix the two.
    facility: {
      owner: w.manager,
      scene: await makeScene(w.manager, w.harborTemplate, w.harborUnit),
    },
    organization: { owner, scene: await makeScene(owner, template, unit!) },
  };
});

const newScene = () => makeScene(w.manager, w.template, w.nextUnit());

async function allThatIsKnownOf({ facilityId, walkId, doneId, unitId }: Scene, owner: TestClient) {
  const read = async (path: string) => (await owner.get(path)).body;
  const records = { ...(await read(`/facilities/${facilityId}/changes`)), nextCursor: null };
  const paths = [`/walks/${walkId}`, `/walks/${doneId}`, `/units/${unitId}/audit`];
  return [records, ...(await Promise.all(paths.map(read)))];
}

const mentions = ({ data = {} }: Sample, id: string) => JSON.stringify(data).includes(`"${id}"`);

const swapped = (sample: Sample, id: string, other: string): Sample => ({
  ...sample,
  data: JSON.parse(JSON.stringify(sample.data).replaceAll(`"${id}"`, `"${other}"`)),
});

test("every field that takes an id is filled in by a sample", () => {
  const forms = [
    ...COMMAND_TYPES.map((type) => [type, COMMAND_DATA[type]] as const),
    ["POST /photos", photoFormSchema.omit({ uuid: true })] as const,
  ];
  for (const [name, schema] of forms) {
    const { properties = {} } = z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });
    const idFields = Object.keys(properties).filter((field) =>
      /"format":"(uuid|guid)"/.test(JSON.stringify(properties[field])),
    );
    const filled = samplesFor(nowhere)
      .filter(({ type, route }) => name === (type ?? route))
      .flatMap(({ data = {} }) => Object.keys(data));
    expect(filled, name).toEqual(expect.arrayContaining(idFields));
    if (name === "walk.checkUnit") expect(idFields).toContain("closesFindingIds");
  }
});

test.each(["facility", "organization"] as const)(
  "an id from another %s is refused or taken for unknown, and changes nothing there",
  async (kind) => {
    const { scene: foreign, owner } = theirs[kind];
    const before = await allThatIsKnownOf(foreign, owner);
    const mine = await newScene();
    let tried = 0;

    for (const sample of samplesFor(mine)) {
      const keys = (Object.keys(mine) as (keyof Scene)[]).filter((key) =>
        mentions(sample, mine[key]),
      );
      // With one id alone, the whole request is about the other place: access.test.ts has that.
      for (const key of keys.length > 1 ? keys : []) {
        const answerWith = (id: string) => answersTo(w.manager, swapped(sample, mine[key], id));
        const answer = await answerWith(foreign[key]);
        const label = `${nameOf(sample)} with their ${key}`;
        tried++;
        const { fromWalkId, fromFindingId } = sample.data ?? {};
        // An unknown one of these is taken, since it may be on its way. A foreign one must not be.
        const mayBeToCome = [mine.photoId, fromWalkId, fromFindingId].includes(mine[key]);
        const unknown = mayBeToCome ? undefined : await answerWith(randomUUID());
        // The sender's other facility is no secret, so its ids may be refused in other words.
        if (unknown && (kind === "organization" || unknown.status === 200)) {
          expect(answer, label).toEqual(unknown);
        } else {
          expect([404, 409, 422], label).toContain(answer.status);
          expect(answer.queued?.status, label).toBe(sample.type && "rejected");
        }
      }
    }
    // Had the walk ended on the way, that alone would have refused the later requests.
    expect((await w.detail(mine.walkId)).state).toBe("in_progress");
    expect(tried).toBeGreaterThan(30);
    expect(await allThatIsKnownOf(foreign, owner)).toEqual(before);
  },
);

test("only its walker changes a walk, whatever a colleague's permissions", async () => {
  const scene = await newScene();
  await w.t.changeUser("walker", { accessProfile: "manager", permissions: ["walks"] });
  const before = await allThatIsKnownOf(scene, w.manager);
  const changes = samplesFor(scene).filter(({ data }) => data?.walkId === scene.walkId);
  expect(changes.map(nameOf)).toEqual(expect.arrayContaining(["POST /answers", "POST /photos"]));

  for (const sample of changes) {
    const { status, queued } = await answersTo(w.t.as("walker"), sample);
    expect([status, queued?.status ?? "rejected"], sample.route).toEqual([403, "rejected"]);
  }
  expect(await allThatIsKnownOf(scene, w.manager)).toEqual(before);
});
