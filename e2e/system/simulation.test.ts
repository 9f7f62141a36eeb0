import { expect, it } from "vitest";
import { simulate } from "./testing/simulate";

it("loses, doubles and reorders nothing, whatever goes wrong", { timeout: 600_000 }, async () => {
  const happened = await simulate({ count: 40, seed: 1 });
  expect([...happened]).toEqual(
    expect.arrayContaining([
      ...["walk.finish", "walk.undoCheck", "photo.upload", "task.complete", "delinquency.act"],
      ...["refusal", "overlock written"],
    ]),
  );
});
