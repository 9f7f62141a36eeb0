// npm runs `prepare` to pack the package or install it from git, where it must be built,
// and also after a plain install in a checkout, where a minute's build would be unwelcome.
import { execSync } from "node:child_process";
import { relative } from "node:path";

const command = process.env.npm_command;
const inCheckout = !relative(".", process.env.INIT_CWD ?? ".").startsWith("..");

if (command === "pack" || command === "publish" || !inCheckout) {
  execSync("npm run -s build", { stdio: ["ignore", 2, 2] });
}
