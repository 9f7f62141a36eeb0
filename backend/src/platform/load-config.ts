// Reads and checks the configuration file, with one line for each entry that is wrong.
import { readFile } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import { parse as parseYaml } from "yaml";
import type { z } from "zod";
import { configSchema, type Config, type Environment } from "./config";
import { configFaults, type ConfigFault } from "./config-rules";
import { SetupError } from "./setup-error";

/** A bare / or # would end the password early, and part of it would be taken for the host. */
const DATABASE_URL = /^postgres(ql)?:\/\/[^/?#]*(\/[^@?#]*)?(\?[^#]*)?$/;

const plainWords: z.core.$ZodErrorMap = (issue) => {
  if (issue.code === "unrecognized_keys") {
    return `There is no setting "${issue.keys.join('" or "')}". Check the spelling.`;
  }
  if (issue.code !== "invalid_type") return undefined;
  if (issue.input === undefined || issue.input === null) return "Missing. Add it.";
  if (issue.expected === "boolean") return "Write true or false.";
  if (issue.expected === "number") return "Write a number, with no quotes or commas.";
  // Unquoted, YAML reads a reference such as 007 as the number 7.
  return issue.expected === "string" ? "Must be text. Put it in quotes." : undefined;
};

/** Names list entries by their id where they have one: `organizations[acme].facilities[north]`. */
function entryName(settings: unknown, path: PropertyKey[]): string {
  let entry = settings;
  let name = "";
  for (const step of path) {
    entry = (entry as Record<PropertyKey, unknown> | undefined)?.[step];
    const id = (entry as { id?: unknown } | undefined)?.id;
    if (typeof step === "number") name += `[${typeof id === "string" ? id : step + 1}]`;
    else name += `.${String(step)}`;
  }
  return name.slice(1) || "top level";
}

export function parseConfig(settings: unknown, env: Environment, source = "settings"): Config {
  const parsed = configSchema(env).safeParse(settings, { error: plainWords });
  const faults: ConfigFault[] = parsed.success
    ? [...configFaults(parsed.data)]
    : parsed.error.issues;
  if (!parsed.success || faults.length > 0) {
    const lines = faults.map((f) => `${source}: ${entryName(settings, f.path)}: ${f.message}`);
    throw new SetupError(lines.join("\n"));
  }

  const databaseUrl = env.DATABASE_URL || undefined;
  if (databaseUrl && !DATABASE_URL.test(databaseUrl)) {
    throw new SetupError(
      "DATABASE_URL: Write it as postgres://user:password@host/database, with the password percent-encoded.",
    );
  }
  return { ...parsed.data, databaseUrl };
}

/** A relative `dataDir` is taken from the file's own folder. */
export async function loadConfig(path: string, env: Environment): Promise<Config> {
  let settings: unknown;
  try {
    settings = parseYaml(await readFile(path, "utf8"));
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    // Only the first line: the rest of a YAML error quotes the file.
    const [reason] = message.split(/:?\n/);
    if (code === "ENOENT") throw new SetupError(`${path}: No such file. Name yours with --config.`);
    throw new SetupError(`${path}: Can't be read as YAML: ${reason}.`);
  }
  if (settings === null) throw new SetupError(`${path}: The file is empty.`);
  const config = parseConfig(settings, env, path);
  return { ...config, dataDir: resolve(dirname(path), config.dataDir) };
}
