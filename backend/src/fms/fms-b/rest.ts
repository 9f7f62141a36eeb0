// fmsB's transport: signed JSON calls under /v1/{facility}, with paged lists.
import { z } from "zod";
import type { FmsConnection } from "../../platform/config";
import { FmsOutage, FmsRefusal } from "../errors";
import type { HttpReply, HttpRequest, Send } from "../http";
import { faultyFields, text } from "../values";
import { ERROR_CODES, PAGE_SIZE } from "./assumed";
import { oauthSigner } from "./oauth";

export type RestConnection = Extract<FmsConnection, { type: "fmsB" }>;

/** The FMS itself says that there is no such record, which a proxy's 404 does not. */
export class Missing extends FmsRefusal {}

const MOST_ROWS = 200_000;

const document = z.record(z.string(), z.unknown());
const failure = z.object({ meta: z.object({ error_code: z.int(), message: text.catch("") }) });
const paging = z.object({
  meta: z.object({
    pagination: z.object({
      current_page: z.int(),
      total_entries: z.int(),
      next_page: z.int().nullish(),
    }),
  }),
});

function parse(json: string) {
  try {
    return document.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

function readReply({ status, body }: HttpReply): Record<string, unknown> {
  const reply = status === 204 ? {} : parse(body);
  const meta = failure.safeParse(reply).data?.meta;
  if (meta && status < 500 && Object.values(ERROR_CODES).includes(meta.error_code)) {
    const reason = meta.message || `The FMS refused with code ${meta.error_code}`;
    throw meta.error_code === ERROR_CODES.missing ? new Missing(reason) : new FmsRefusal(reason);
  }
  if (status >= 300 || meta?.error_code) throw new FmsOutage("down", `HTTP ${status}`);
  if (!reply) throw new FmsOutage("garbled", "not JSON");
  return reply;
}

/** For a record that the caller cannot do without. */
export function required<T>(name: string, schema: z.ZodType<T>, record: unknown): T {
  const { data, error } = schema.safeParse(record);
  if (error) throw new FmsOutage("garbled", `${name}: ${faultyFields(error)}`);
  return data;
}

export function restClient(connection: RestConnection, facility: string, send: Send) {
  const signer = oauthSigner({ key: connection.consumerKey, secret: connection.consumerSecret });

  async function call(method: HttpRequest["method"], path: string, body?: object) {
    // The signature covers the address as it is sent: lower-case host, no default port.
    const url = new URL(`${connection.url}/v1/${encodeURIComponent(facility)}${path}`).href;
    const headers = {
      ...signer.toHeader(signer.authorize({ method, url })),
      Accept: "application/json",
      "Content-Type": "application/json",
    };
    return readReply(await send({ method, url, headers, body: body && JSON.stringify(body) }));
  }

  /** `whole` is false when the pages shifted while they were read. */
  async function list(name: string, path: string) {
    const rows: unknown[] = [];
    const totals = new Set<number>();
    for (let page = 1; rows.length < MOST_ROWS; page++) {
      const reply = await call("GET", `${path}?page=${page}&per_page=${PAGE_SIZE}`);
      const { pagination } = required(name, paging, reply).meta;
      const pageRows = required(name, z.array(z.unknown()), reply[name]);
      if (pagination.current_page !== page) break;
      for (const row of pageRows) rows.push(row);
      totals.add(pagination.total_entries);
      if (!pagination.next_page || pageRows.length === 0) {
        return { rows, whole: totals.size === 1 && rows.length === pagination.total_entries };
      }
    }
    throw new FmsOutage("garbled", `the pages of ${name} do not end`);
  }

  return { call, list };
}

export type RestClient = ReturnType<typeof restClient>;
