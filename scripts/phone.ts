// Starts the demo and Expo's dev server where a phone on the same network can reach them.
import { spawn } from "node:child_process";
import { resolve } from "node:path";
import { demoAddresses, LOOPBACK } from "@walkthrough/cli/demo/addresses";
import { expo } from "../frontend/scripts/expo";

const port = Number(process.env.PORT || 8080);
const expoPort = port + 1;
const host = process.env.PHONE_HOST || demoAddresses("0.0.0.0", port).host.name;
const expoGoRedirect = `exp://${host}:${expoPort}/--/auth/callback`;

const demo = spawn(
  process.execPath,
  [resolve("dist/walkthrough.js"), "demo", "--host", host, "--redirect-uri", expoGoRedirect],
  { stdio: ["ignore", "pipe", "inherit"] },
);
process.on("exit", () => demo.kill());
demo.on("exit", (code) => process.exit(code ?? 1));
demo.stdout.pipe(process.stdout);

// Expo's QR code should come last, and not at all if the demo can't start.
await new Promise<void>((ready) =>
  demo.stdout.on("data", (text) => String(text).includes("is running") && ready()),
);

await expo(
  ["start", "--go", "--port", String(expoPort), host === LOOPBACK ? "--localhost" : "--lan"],
  {
    WALKTHROUGH_SERVER: `http://${host}:${port}`,
    WALKTHROUGH_DEVELOPMENT: "1",
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  },
);
demo.kill();
