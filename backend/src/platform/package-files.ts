// Finds the files that ship beside the code, from the sources and from the bundle alike.
import { existsSync } from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

const MIGRATIONS = "backend/migrations";

function packageRoot(from: string): string {
  if (existsSync(join(from, MIGRATIONS))) return from;
  if (dirname(from) === from) throw new Error(`This installation has no ${MIGRATIONS} folder.`);
  return packageRoot(dirname(from));
}

const root = packageRoot(dirname(fileURLToPath(import.meta.url)));

export const MIGRATIONS_DIR = join(root, MIGRATIONS);
export const WEB_BUILD_DIR = join(root, "frontend/dist");
