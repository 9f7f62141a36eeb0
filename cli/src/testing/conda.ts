// Programs that the long tests need, installed from conda-forge into the checkout's cache.
import { execFileSync, spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { join, resolve } from "node:path";

export const onPath = (program: string) => !spawnSync(program, ["--help"]).error;

/** The path of `program`, from the package that `spec` names. */
export function fromCondaForge(spec: string, program: string): string {
  const prefix = resolve(".cache", spec.replace("=", "-"));
  if (!existsSync(prefix)) {
    if (!onPath("micromamba")) throw new Error(`Put micromamba on PATH, to install ${spec}.`);
    execFileSync("micromamba", ["create", "-qy", "-p", prefix, "-c", "conda-forge", spec]);
  }
  return join(prefix, "bin", program);
}
