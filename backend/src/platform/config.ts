// The shape of the operator's configuration file. Each message says how to fix its entry.
import { z } from "zod";

export type Environment = Record<string, string | undefined>;

const name = z.string().trim().min(1, "Can't be empty.");
const id = z.string().regex(/^[\w.-]{1,64}$/, "Use up to 64 letters, digits, dots and dashes.");
const port = z.int().min(0).max(65_535);

const webUrl = z
  .url({ protocol: /^https?$/, error: "Give a full address, such as https://example.com." })
  .transform((url) => url.replace(/\/+$/, ""));

function canonicalZone(timeZone: string) {
  try {
    return new Intl.DateTimeFormat("en-US", { timeZone }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

const timezone = z
  .string()
  .refine(
    (zone) => /\/|^UTC$/.test(zone) && canonicalZone(zone),
    "Give an IANA time zone, such as America/Chicago.",
  );

const pattern = z.string().transform((source, context) => {
  try {
    return new RegExp(source);
  } catch {
    context.addIssue("Give a regular expression, such as ^([A-Z]+).");
    return z.NEVER;
  }
});

const facility = z.strictObject({
  id,
  name,
  connection: id,
  fmsFacilityRef: name,
  timezone,
  buildingPattern: pattern.optional(),
  switchedOff: z.array(z.enum(["overlock", "delinquency", "tasks"])).default([]),
});

const claimNames = z.strictObject({
  name: name.default("name"),
  organization: name.default("org_id"),
  active: name.default("active"),
  profile: name.default("access_profile"),
  permissions: name.default("permissions"),
  facilities: name.default("facility_ids"),
});

const SECRET_HELP = "Keep secrets out of this file: write ${NAME} and set NAME in the environment.";

export function configSchema(env: Environment) {
  const secret = z
    .string(SECRET_HELP)
    .regex(/^\$\{\w+\}$/, SECRET_HELP)
    .transform((reference, context) => {
      const variable = reference.slice(2, -1);
      if (!env[variable]) context.addIssue(`Set the environment variable ${variable}.`);
      return env[variable] ?? "";
    });

  const connection = z.discriminatedUnion("type", [
    z.strictObject({
      id,
      type: z.literal("fmsA"),
      url: webUrl,
      corpCode: name,
      user: name,
      apiKey: secret,
      password: secret,
    }),
    z.strictObject({
      id,
      type: z.literal("fmsB"),
      url: webUrl,
      consumerKey: secret,
      consumerSecret: secret,
    }),
  ]);

  return z.strictObject({
    publicUrl: webUrl,
    host: name.default("127.0.0.1"),
    port: port.default(8080),
    trustedProxies: z
      .array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "Give an IP address or range."))
      .default([]),
    dataDir: name.regex(/^(?!~)/, "Write the folder in full, with no ~.").default("data"),
    logLevel: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
    allowUnencrypted: z.boolean().default(false),
    rateLimits: z
      .strictObject({
        perUser: z.int().positive().default(600_000),
        perAddress: z.int().positive().default(6000),
      })
      .prefault({}),
    sso: z.strictObject({
      // Compared with the provider's own spelling, so a final slash must stay.
      issuer: webUrl.in,
      clientId: name,
      clientSecret: secret,
      scopes: z.array(name).default(["openid", "profile", "offline_access"]),
      claims: claimNames.prefault({}),
      redirectUris: z.array(z.url("Give a full address.")).min(1).optional(),
    }),
    smtp: z.strictObject({
      host: name,
      port: port.default(587),
      security: z.enum(["starttls", "tls", "none"]).default("starttls"),
      user: name.optional(),
      password: secret.optional(),
      from: name.includes("@", "Give an email address."),
    }),
    s3: z
      .strictObject({
        url: webUrl,
        region: name.default("us-east-1"),
        accessKeyId: secret,
        secretAccessKey: secret,
      })
      .optional(),
    organizations: z
      .array(
        z.strictObject({
          id,
          name,
          ssoEnabled: z.boolean(),
          connections: z.array(connection).default([]),
          facilities: z.array(facility).default([]),
        }),
      )
      .min(1, "List at least one organization."),
  });
}

/** The file's content, as written. */
export type Settings = z.input<ReturnType<typeof configSchema>>;
export type Config = z.output<ReturnType<typeof configSchema>> & { databaseUrl?: string };
export type FmsConnection = Config["organizations"][number]["connections"][number];
export type SmtpSettings = Config["smtp"];
export type S3Settings = NonNullable<Config["s3"]>;
