// Exports the iOS and Android bundles, which shows that every import resolves on a phone.
import { expo } from "./expo";

// React Native ships no Hermes compiler for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

await expo(["export", "-p", "ios", "-p", "android", "--output-dir", ".cache/native", ...bytecode]);
