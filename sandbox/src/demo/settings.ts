// The configuration that an operator would write for the sandbox's servers, with its secrets
// in an environment of their own.
import type { startFmsSimulators } from "../fms";
import { SSO_CLIENT } from "../sso/client";

type Simulators = Pick<Awaited<ReturnType<typeof startFmsSimulators>>, "connections" | "sites">;

const ORGANIZATIONS = [
  { id: "sample", name: "Sample Storage", ssoEnabled: true },
  { id: "example", name: "Example Lockers", ssoEnabled: true },
  { id: "placeholder", name: "Placeholder Storage", ssoEnabled: false },
];

const ownerOf = (connectionId: string) => (connectionId === "other-b" ? "example" : "sample");

export function demoSettings(servers: {
  publicUrl: string;
  issuer: string;
  smtpPort: number;
  fms: Simulators;
}) {
  const env: Record<string, string> = {};
  function secret(name: string, value: string) {
    const variable = name.toUpperCase().replace(/\W/g, "_");
    env[variable] = value;
    return `\${${variable}}`;
  }

  const connections = Object.entries(servers.fms.connections).map(([id, logon]) =>
    logon.type === "fmsA"
      ? {
          id,
          ...logon,
          apiKey: secret(`${id} api key`, logon.apiKey),
          password: secret(`${id} password`, logon.password),
        }
      : {
          id,
          ...logon,
          consumerKey: secret(`${id} consumer key`, logon.consumerKey),
          consumerSecret: secret(`${id} consumer secret`, logon.consumerSecret),
        },
  );
  const facilities = servers.fms.sites.map(({ id, name, connection, ref, timezone }) => ({
    id,
    name,
    connection,
    fmsFacilityRef: ref,
    timezone,
    switchedOff: id === "mesa" ? ["tasks" as const, "delinquency" as const] : [],
  }));

  const settings = {
    publicUrl: servers.publicUrl,
    allowUnencrypted: true,
    sso: {
      issuer: servers.issuer,
      clientId: SSO_CLIENT.id,
      clientSecret: secret("sso client secret", SSO_CLIENT.secret),
    },
    smtp: {
      host: "127.0.0.1",
      port: servers.smtpPort,
      security: "none" as const,
      from: "Facility Walkthrough <reports@sample-storage.example>",
    },
    organizations: ORGANIZATIONS.map((organization) => ({
      ...organization,
      connections: connections.filter(({ id }) => ownerOf(id) === organization.id),
      facilities: facilities.filter(({ connection }) => ownerOf(connection) === organization.id),
    })),
  };
  return { settings, env };
}
