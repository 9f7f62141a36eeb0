// The fmsA simulator: SOAP at two URLs, with the logon in every body.
import Fastify from "fastify";
import { answer, REFUSAL, type Answer } from "./faults";
import { locationCode, returnCode, SERVICES } from "./soap-operations";
import { dataSet, parameter, soapFault, type Tables } from "./soap-xml";
import type { Connection, World } from "./world";

export const soapLogon = ({ id }: Connection) => ({
  corpCode: id.toUpperCase(),
  user: "walkthrough",
  apiKey: `sandbox-key-${id}`,
  // The marks prove that a client escapes its XML.
  password: `sandbox<&>${id}`,
});

export function soapServer(world: World) {
  const app = Fastify({ forceCloseConnections: true });
  const busy = new Set<Connection>();
  app.addContentTypeParser("text/xml", { parseAs: "string" }, (_, body, done) => done(null, body));

  for (const [service, operations] of Object.entries(SERVICES)) {
    const namespace = `http://tempuri.org/CallCenterWs/${service}`;

    app.post<{ Body: string }>(`/${service}.asmx`, async ({ body, headers }, reply) => {
      const send = ({ status, body }: Answer) => reply.code(status).type("text/xml").send(body);
      const action = String(headers.soapaction).replaceAll('"', "");
      const [name, operation] =
        Object.entries(operations).find(([name]) => action === `${namespace}/${name}`) ?? [];
      if (!operation || !name || !String(body).includes(`<${name} xmlns="${namespace}">`)) {
        return send({ status: 500, body: soapFault(`Unrecognized SOAPAction: ${action}`) });
      }

      const tables = (data: Tables) => ({ status: 200, body: dataSet(namespace, name, data) });
      const badLogon = tables(returnCode(-98, "Invalid logon credentials."));
      const connection = world.connections.find(
        (it) => it.system === "fmsA" && soapLogon(it).corpCode === parameter(body, "sCorpCode"),
      );
      if (!connection) return send(badLogon);
      connection.calls++;
      if (busy.has(connection)) return send(tables(returnCode(-89, "Server is busy.")));

      const serve = () => {
        const { user, apiKey, password } = soapLogon(connection);
        const { mode } = connection.faults;
        const site = connection.sites.find(
          (it) => locationCode(it) === parameter(body, "sLocationCode"),
        );
        const known =
          parameter(body, "sCorpUserName") === `${user}:::${apiKey}` &&
          parameter(body, "sCorpPassword") === password;
        if (!site || !known || mode === "refuse-logon") return badLogon;
        return tables(
          operation({
            site: mode === "no-units" ? { ...site, units: [] } : site,
            today: world.today(site),
            parameter: (name) => parameter(body, name),
            save: () => world.save(site),
          }),
        );
      };

      busy.add(connection);
      reply.raw.once("close", () => busy.delete(connection));
      return answer(reply, connection.faults, world.backlog, {
        contentType: "text/xml; charset=utf-8",
        isWrite: name === "TenantNoteInsert_v2",
        serve,
        refusal: () => tables(returnCode(-4, REFUSAL)),
        failure: (status, message) => ({ status, body: soapFault(message) }),
      });
    });
  }
  return app;
}
