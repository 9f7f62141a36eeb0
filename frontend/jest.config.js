// Screens and the native side of src/device, once as iOS and once as Android. Files that end in
// .test.ts need no React Native, and run under vitest.
const { availableParallelism } = require("node:os");

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/src/**/*.test.tsx"],
  testPathIgnorePatterns: platform === "ios" ? ["\\.android\\.test\\.tsx$"] : [],
  roots: ["<rootDir>/src", "<rootDir>/app"],
  setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
});

module.exports = {
  projects: [project("ios"), project("android")],
  testTimeout: 60_000,
  // The default on two cores is one.
  maxWorkers: Math.max(2, availableParallelism() - 1),
};
