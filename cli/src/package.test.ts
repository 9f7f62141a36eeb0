// The root package.json names the libraries that stay outside the bundle. They are the backend's.
import { expect, it } from "vitest";
import backend from "../../backend/package.json";
import root from "../../package.json";

it("installs beside the bundle only the backend's libraries, at the versions that it is tested on", () => {
  expect(backend.dependencies).toMatchObject(root.dependencies);
});
