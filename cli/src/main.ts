#!/usr/bin/env node
// The `walkthrough` command. Each subcommand loads its own code, so `serve` holds no sandbox.
import { Command, InvalidArgumentError, Option } from "commander";
import { description, version } from "../../package.json";
import { explainFailure } from "./failure";

function portNumber(text: string) {
  if (/^\d+$/.test(text.trim()) && Number(text) <= 65_520) return Number(text);
  throw new InvalidArgumentError("Give a port number up to 65520.");
}

const portOption = (about: string) =>
  new Option("--port <number>", about).env("PORT").argParser(portNumber);

const program = new Command("walkthrough").description(description).version(version);

program
  .command("demo")
  .description("run the app with made-up data, and stand-ins for SSO, mail and both FMSs")
  .addOption(portOption("the app's port; the stand-ins take six from ten above it").default(8080))
  .addOption(
    new Option("--data-dir <folder>", "where data is kept").env("DATA_DIR").default(".data"),
  )
  .option(
    "--host <address>",
    "the address to listen on; 0.0.0.0 opens it to your network",
    "127.0.0.1",
  )
  .option("--redirect-uri <uri...>", "more addresses that sign-in may return to")
  .option("--no-seed", "start with no templates, walks or tasks")
  .action(async (options) => (await import("./demo/command")).demo(options));

const siteCommand = (usage: string, about: string) =>
  program
    .command(usage)
    .description(about)
    .addOption(
      new Option("-c, --config <file>", "the configuration file")
        .env("WALKTHROUGH_CONFIG")
        .default("walkthrough.yaml"),
    );

siteCommand("serve", "run the server on your own provider, FMSs, database and mail")
  .addOption(
    new Option("--role <role>", "answer requests, run jobs, or both")
      .choices(["all", "api", "worker"])
      .default("all"),
  )
  .addOption(portOption("in place of the configured port"))
  .action(async (options) => (await import("./serve")).serve(options));

siteCommand("check", "try the database, storage, mail, sign-in and each facility's FMS").action(
  async (options) => (await import("./check")).check(options),
);

siteCommand("backup <file>", "write the database, photos and reports to one file").action(
  async (file, options) => (await import("./backup")).backup(file, options),
);

siteCommand("restore <file>", "load a backup into the configured database and storage")
  .option("--overwrite", "replace the data that is there")
  .action(async (file, options) => (await import("./backup")).restore(file, options));

try {
  await program.parseAsync();
} catch (error) {
  console.error(explainFailure(error));
  process.exit(1);
}
