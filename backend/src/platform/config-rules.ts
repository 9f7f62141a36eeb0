// The configuration's rules that span entries: unique ids, known connections, encryption.
import type { Config } from "./config";

export interface ConfigFault {
  path: PropertyKey[];
  message: string;
}

type Entry<T> = { path: PropertyKey[]; value: T };

function entriesOf<Key extends "connections" | "facilities">(config: Config, key: Key) {
  return config.organizations.flatMap((organization, o) =>
    organization[key].map((value, index) => ({
      path: ["organizations", o, key, index],
      value: value as (typeof organization)[Key][number],
      organization,
    })),
  );
}

function* repeatedIds(entries: Entry<{ id: string }>[]): Iterable<ConfigFault> {
  const seen = new Set<string>();
  for (const { path, value } of entries) {
    if (seen.has(value.id))
      yield { path: [...path, "id"], message: "Already in use. Pick another." };
    seen.add(value.id);
  }
}

function* unencrypted(config: Config): Iterable<ConfigFault> {
  const urls: Entry<string | undefined>[] = [
    { path: ["publicUrl"], value: config.publicUrl },
    { path: ["sso", "issuer"], value: config.sso.issuer },
    { path: ["s3", "url"], value: config.s3?.url },
    ...entriesOf(config, "connections").map(({ path, value }) => ({
      path: [...path, "url"],
      value: value.url,
    })),
  ];
  const orTrial = "(or, for a trial only, set allowUnencrypted: true).";
  for (const { path, value } of urls) {
    if (value && new URL(value).protocol !== "https:")
      yield { path, message: `Use https ${orTrial}` };
  }
  if (config.smtp.security === "none") {
    yield { path: ["smtp", "security"], message: `Use starttls or tls ${orTrial}` };
  }
}

export function* configFaults(config: Config): Iterable<ConfigFault> {
  yield* repeatedIds(
    config.organizations.map((value, index) => ({ path: ["organizations", index], value })),
  );
  yield* repeatedIds(entriesOf(config, "connections"));
  yield* repeatedIds(entriesOf(config, "facilities"));

  for (const { path, value, organization } of entriesOf(config, "facilities")) {
    const known = organization.connections.map(({ id }) => id);
    if (known.includes(value.connection)) continue;
    const message = `Name one of this organization's connections: ${known.join(", ") || "it has none"}.`;
    yield { path: [...path, "connection"], message };
  }
  if (new URL(config.publicUrl).pathname !== "/") {
    yield { path: ["publicUrl"], message: "Give the address of a whole site, with no path." };
  }
  if ((config.smtp.user === undefined) !== (config.smtp.password === undefined)) {
    yield { path: ["smtp"], message: "Give both user and password, or neither." };
  }
  if (!config.allowUnencrypted) yield* unencrypted(config);
}
