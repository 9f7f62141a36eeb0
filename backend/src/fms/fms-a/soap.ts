// fmsA's transport: a SOAP 1.1 call, answered by a .NET DataSet of named tables.
import { XMLBuilder, XMLParser, XMLValidator } from "fast-xml-parser";
import { z } from "zod";
import type { FmsConnection } from "../../platform/config";
import { FmsOutage, FmsRefusal } from "../errors";
import type { HttpReply, Send } from "../http";
import { integer, text } from "../values";
import { ASSUMED } from "./assumed";

export type SoapConnection = Extract<FmsConnection, { type: "fmsA" }>;
type Tables = Record<string, unknown[] | undefined>;

const REPORTS = ["RentRoll"];
const NO_ROWS = -1;
const NOT_IN_XML = /[^\P{Cc}\t\n\r]|[\p{Cs}\uFFFE\uFFFF]/gu;

const builder = new XMLBuilder({ ignoreAttributes: false });

const parser = new XMLParser({
  removeNSPrefix: true,
  // Unit 007 is not unit 7.
  parseTagValue: false,
  // Without this, numeric references such as &#233; are left as they are.
  htmlEntities: true,
  jPath: false,
});

/** An element with no children parses as "". */
const element = <T>(schema: z.ZodType<T>) => z.preprocess((value) => value || {}, schema);
/** A table of one row parses as that row. */
const table = z.unknown().transform((rows) => (Array.isArray(rows) ? rows : [rows]));

const envelope = z.object({ Envelope: z.object({ Body: z.record(z.string(), z.unknown()) }) });
const fault = z.object({ faultstring: text });
const dataSet = z.object({
  diffgram: z.union([
    z.literal("").transform(() => ({})),
    z.object({ NewDataSet: element(z.record(z.string(), table)) }).transform((it) => it.NewDataSet),
  ]),
});
const returnCode = z.object({ Ret_Code: integer, Ret_Msg: text.catch("") });

function bodyOf(xml: string) {
  // Unchecked, a reply that was cut short would parse as fewer rows. SOAP forbids a DOCTYPE.
  if (xml.includes("<!DOCTYPE") || XMLValidator.validate(xml) !== true) return undefined;
  try {
    return envelope.parse(parser.parse(xml)).Envelope.Body;
  } catch {
    return undefined;
  }
}

function failureOf(operation: string, row: unknown) {
  const { data } = returnCode.safeParse(row);
  if (!data) return new FmsOutage("garbled", `${operation} has no return code`);
  const { Ret_Code: code, Ret_Msg: message } = data;
  if (code >= 0 || (code === NO_ROWS && REPORTS.includes(operation))) return undefined;
  if (ASSUMED.logonCodes.includes(code)) return new FmsOutage("logon", `code ${code}`);
  if (ASSUMED.busyCodes.includes(code)) return new FmsOutage("down", `code ${code}`);
  return new FmsRefusal(message || `The FMS refused with code ${code}`);
}

function readDataSet(operation: string, { status, body: xml }: HttpReply): Tables {
  const body = bodyOf(xml);
  if (body?.Fault) throw new FmsOutage("down", fault.safeParse(body.Fault).data?.faultstring);
  if (status !== 200) throw new FmsOutage("down", `HTTP ${status}`);

  const response = body?.[`${operation}Response`] as Record<string, unknown> | undefined;
  const tables: Tables | undefined = dataSet.safeParse(response?.[`${operation}Result`]).data
    ?.diffgram;
  if (!tables) throw new FmsOutage("garbled", operation);
  const failure = tables.RT && failureOf(operation, tables.RT[0]);
  if (failure) throw failure;
  return tables;
}

export type SoapCall = (
  operation: string,
  parameters?: Record<string, string | number | boolean>,
) => Promise<Tables>;

export function soapCaller(connection: SoapConnection, location: string, send: Send): SoapCall {
  return async (operation, parameters) => {
    const service = REPORTS.includes(operation) ? "ReportingWs" : "CallCenterWs";
    const namespace = `http://tempuri.org/CallCenterWs/${service}`;
    const xml = builder.build({
      "?xml": { "@_version": "1.0", "@_encoding": "utf-8" },
      "soap:Envelope": {
        "@_xmlns:soap": "http://schemas.xmlsoap.org/soap/envelope/",
        "soap:Body": {
          [operation]: {
            "@_xmlns": namespace,
            sCorpCode: connection.corpCode,
            sLocationCode: location,
            sCorpUserName: `${connection.user}:::${connection.apiKey}`,
            sCorpPassword: connection.password,
            ...parameters,
          },
        },
      },
    });
    const reply = await send({
      method: "POST",
      url: `${connection.url}/${service}.asmx`,
      headers: {
        "Content-Type": "text/xml; charset=utf-8",
        SOAPAction: `"${namespace}/${operation}"`,
      },
      body: xml.replace(NOT_IN_XML, ""),
    });
    return readDataSet(operation, reply);
  };
}
