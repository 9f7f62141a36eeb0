// The backend over HTTP.
import { syncReplySchema, type Page, type Unit } from "@walkthrough/core";
import type { AxiosRequestConfig, AxiosResponse, CreateAxiosDefaults } from "axios";
import { ApiError, type Api } from "./api";
import { gzipBody } from "./gzip-body";
import { createHttpClient } from "./http-client";

/** For a photo on one bar of signal, and for what waits on an FMS or a PDF. */
const SLOW = { timeout: 120_000 };

/** Anything shorter fits in a packet or two as it is. */
const GZIP_FROM_LENGTH = 2_000;

/** A Wi-Fi login page answers 200 to anything, so a reply counts only if it has our `field`. */
function ours<Reply>({ data }: AxiosResponse, field: string): Reply {
  if (typeof data !== "object" || data === null || !(field in data)) throw new ApiError("offline");
  return data as Reply;
}

async function compressed(body: object): Promise<AxiosRequestConfig> {
  const json = JSON.stringify(body);
  if (json.length < GZIP_FROM_LENGTH) return { data: body };
  return {
    data: await gzipBody(json),
    headers: { "Content-Type": "application/json", "Content-Encoding": "gzip" },
  };
}

const atFacility = (id: string, path: string) => `/facilities/${encodeURIComponent(id)}/${path}`;
const atWalk = (id: string) => `/walks/${encodeURIComponent(id)}`;

/** `settings` must have the `baseURL`, which ends in `/api`. */
export function createHttpApi(settings: CreateAxiosDefaults, token: string | null): Api {
  const client = createHttpClient(settings, token);

  const get = async <Reply>(path: string, field: keyof Reply & string, params?: object) =>
    ours<Reply>(await client.get(path, { params }), field);

  const post = async <Reply>(url: string, field: keyof Reply & string, rest: AxiosRequestConfig) =>
    ours<Reply>(await client.request({ method: "POST", url, data: {}, ...rest }), field);

  async function everyPage<Item>(path: string, params?: object): Promise<Item[]> {
    const pages = [await get<Page<Item>>(path, "items", params)];
    for (let cursor; (cursor = pages.at(-1)?.nextCursor);) {
      pages.push(await get(path, "items", { ...params, cursor }));
    }
    return pages.flatMap(({ items }) => items);
  }

  return {
    health: async () => void (await get<{ status: string }>("/ready", "status")),
    startSignIn: (data) => post("/auth/sso/start", "url", { data }),
    finishSignIn: async (data) =>
      (await post<{ token: string }>("/auth/sso/callback", "token", { data })).token,
    signOut: async () => void (await client.post("/auth/sign-out", {})),
    me: () => get("/me", "facilityIds"),
    facilities: () => everyPage("/facilities"),

    async sync(commands, sentAt) {
      const { data } = await client.request({
        method: "POST",
        url: "/sync",
        ...(await compressed({ commands, sentAt })),
      });
      const reply = syncReplySchema.safeParse(data);
      if (!reply.success) throw new ApiError("offline");
      return reply.data.results;
    },

    uploadPhoto({ id, walkId, unitId, itemId, noteId, takenAt }, file) {
      const data = new FormData();
      const fields = { uuid: id, walkId, unitId, itemId, noteId, takenAt };
      for (const [name, value] of Object.entries(fields)) if (value) data.append(name, value);
      data.append("file", file, `${id}.jpg`);
      return post("/photos", "remoteKey", { data, ...SLOW });
    },

    async units(facilityId, etag) {
      const reply = await client.get(atFacility(facilityId, "units"), {
        headers: etag ? { "If-None-Match": etag } : {},
        validateStatus: (status) => status === 200 || (status === 304 && etag !== null),
        ...SLOW,
      });
      if (reply.status === 304) return null;
      return { items: ours<Page<Unit>>(reply, "items").items, etag: reply.headers.etag ?? null };
    },

    fmsStatus: (id) => get(atFacility(id, "fms-status"), "refreshedAt"),
    refreshFms: (id) => post(atFacility(id, "refresh"), "refreshedAt", {}),
    changes: (id, since) => get(atFacility(id, "changes"), "hasMore", { since }),
    templates: (facilityId) => everyPage("/templates", { facilityId }),
    saveTemplate: (data) => post("/templates", "version", { data }),

    openWalks: (id) => everyPage(atFacility(id, "open-walks")),
    walks: (facilityId, filter, cursor) =>
      get("/walks", "items", { facilityId, ...filter, cursor }),
    walkers: (id) => everyPage(atFacility(id, "walkers")),
    walk: (id) => get(atWalk(id), "audit"),
    unitTrail: (id, cursor) => get(`/units/${encodeURIComponent(id)}/audit`, "items", { cursor }),
    makeReport: (id) => post(`${atWalk(id)}/report`, "pdfKey", SLOW),

    address: (path) => ({ url: `${settings.baseURL}${path}`, token: token ?? "" }),
  };
}
