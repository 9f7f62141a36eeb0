// Code rules, and the direction in which folders may import each other (docs/architecture.md).
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**"];

const banned = (files, group, message) => ({
  files,
  ignores: TESTS,
  rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
});

/** Files in `folders` may import from `root` only the folders in `allowed` and their own kind. */
const layer = (root, folders, allowed = []) => ({
  target: folders.map((folder) => `${root}/${folder}`),
  from: root,
  except: [...folders, ...allowed].map((folder) => `./${folder}`),
  message: "Plumbing imports no domain. Hand it what it needs instead.",
});

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/.cache", ".data", "frontend/expo-env.d.ts"]),
  expo,
  { files: ["**/*.{ts,tsx}"], extends: [typescript.configs.recommended] },
  {
    settings: {
      react: { version: "19.2" },
      "import/ignore": ["node_modules"],
      "import/resolver": {
        typescript: {
          project: ["tsconfig.json", "frontend/tsconfig.json"],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      eqeqeq: "error",
      // tsc checks these, and faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            layer("backend/src", ["platform"]),
            layer("backend/src", ["sync"], ["platform", "audit"]),
            layer("backend/src", ["fms"], ["platform"]),
            layer("frontend/src", ["theme", "utils"]),
            layer("frontend/src", ["components", "hooks", "device"], ["theme", "utils"]),
            layer("frontend/src", ["db", "api", "sync"], ["utils"]),
          ],
        },
      ],
    },
  },
  { files: TESTS, rules: { "@typescript-eslint/no-explicit-any": "off" } },
  banned(["core/**"], ["@walkthrough/*", "node:*", "react*"], "core is pure rules."),
  banned(
    ["backend/**", "frontend/**", "sandbox/**"],
    ["@walkthrough/*", "!@walkthrough/core"],
    "The phone, the server and the sandbox share only core.",
  ),
);
