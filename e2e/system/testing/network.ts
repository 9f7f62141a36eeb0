// The network between phones and server. Each request waits here until the schedule decides its
// fate, so the same schedule always plays out in the same order.
import { gunzipSync } from "node:zlib";
import type { Command, CommandResult } from "@walkthrough/core";
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";
import type { Api } from "@/api/api";
import { createHttpApi } from "@/api/http-api";
import { idle } from "@/sync/testing/manual-clock";
import type { Company } from "./company";

export const FATES = [
  "delivered",
  "request lost",
  "reply lost",
  "reply late",
  "request late",
  "repeated",
  "login page",
  "bad gateway",
  "too large",
  "server stumbles",
] as const;
export type Fate = (typeof FATES)[number];

interface Reply {
  status: number;
  headers: object;
  data: string;
}

interface Packet {
  request: InternalAxiosRequestConfig;
  /** Set once the server has answered. */
  reply?: Reply;
  /** Does nothing for a copy that nobody is waiting for. */
  end(outcome: Reply | "ERR_NETWORK" | "ETIMEDOUT"): void;
}

const page = (status: number): Reply => ({ status, headers: {}, data: "<h1>Hello</h1>" });

function commandsIn({ url, data }: InternalAxiosRequestConfig): Command[] {
  if (url !== "/sync") return [];
  return JSON.parse(typeof data === "string" ? data : `${gunzipSync(data)}`).commands;
}

export class Network {
  /** Every command that the server has ever refused. */
  readonly refused = new Set<string>();
  readonly serverErrors: string[] = [];
  private readonly packets: Packet[] = [];
  /** Copies that are still on their way after the phone has stopped waiting. */
  private readonly strays: Packet["request"][] = [];
  /** Batches that a phone has begun to send, and is still compressing on another thread. */
  private packing = 0;

  constructor(
    private readonly company: Company,
    /** Answers the calls that need the provider's pages, or leaves a call to the server. */
    private readonly shortcut: (request: Packet["request"]) => Promise<object> | undefined,
  ) {}

  readonly connect = (token: string | null): Api => {
    const api = createHttpApi({ adapter: this.adapter }, token);
    const sync: Api["sync"] = (...batch) => {
      this.packing++;
      return api.sync(...batch);
    };
    return { ...api, sync };
  };

  /** Waits until the phones can do no more without a reply or a timer. */
  async rest(): Promise<void> {
    do await idle();
    while (this.packing > 0);
  }

  private readonly adapter: AxiosAdapter = (request) =>
    new Promise((resolve, reject) => {
      const end: Packet["end"] = (outcome) => {
        if (typeof outcome === "string") return reject(new AxiosError(outcome, outcome, request));
        const response = { ...outcome, statusText: "", config: request };
        if (request.validateStatus?.(outcome.status)) resolve(response);
        else reject(new AxiosError("Refused", "ERR_BAD_RESPONSE", request, null, response));
      };
      if (request.url === "/sync") this.packing--;
      this.packets.push({ request, end });
    });

  /** Faults go for writes first, since those are where they can do harm. */
  async decide(pick: number, fate: Fate): Promise<void> {
    await this.rest();
    const writes = this.packets.filter(({ request }) => request.method === "post");
    const choices = writes.length > 0 && pick % 4 > 0 ? writes : this.packets;
    const packet = choices[pick % choices.length];
    if (!packet) return;
    this.packets.splice(this.packets.indexOf(packet), 1);
    await this.carry(packet, fate, pick);
    await this.rest();
  }

  /** Delivers what is waiting, and what that leads to, up to `most` requests. */
  async flow(most = 1_000): Promise<void> {
    await this.rest();
    for (let packet; most-- > 0 && (packet = this.packets.shift()); await this.rest()) {
      await this.carry(packet, "delivered", 0);
    }
  }

  async deliverStrays(): Promise<void> {
    for (const request of this.strays.splice(0).reverse()) await this.serve(request);
  }

  private async carry(packet: Packet, fate: Fate, pick: number): Promise<void> {
    const { request, end } = packet;
    const answer = async () => (packet.reply ??= await this.serve(request));
    switch (fate) {
      case "delivered":
        return end(await answer());
      case "request lost":
        return end("ERR_NETWORK");
      case "reply lost":
        await answer();
        return end(pick % 2 ? "ERR_NETWORK" : "ETIMEDOUT");
      case "reply late":
        await answer();
        return void this.packets.push(packet);
      case "request late":
        this.strays.push(request);
        return end("ETIMEDOUT");
      case "repeated":
        this.strays.push(request);
        return end((await Promise.all([answer(), this.serve(request)]))[0]);
      case "login page":
        return end(page(200));
      case "bad gateway":
        return end(page(502));
      case "too large":
        return end(commandsIn(request).length > 1 ? page(413) : await answer());
      case "server stumbles": {
        const commands = commandsIn(request);
        const victim = commands[pick % commands.length];
        if (victim) await this.company.query(`insert into stumbles values ('${victim.id}')`);
        end(await answer());
        return void (await this.company.query("delete from stumbles"));
      }
    }
  }

  private async serve(request: Packet["request"]): Promise<Reply> {
    const own = this.shortcut(request);
    if (own) return { status: 200, headers: {}, data: JSON.stringify(await own) };

    const { method, url, params = {}, data } = request;
    const form = data instanceof FormData ? new Response(data) : null;
    const { statusCode, headers, body } = await this.company.server().inject({
      method: method as "get" | "post",
      url: `/api${url}`,
      query: Object.fromEntries(Object.entries<string>(params).filter(([, value]) => value)),
      headers: {
        ...request.headers.toJSON(true),
        ...(form && { "Content-Type": form.headers.get("content-type")! }),
      },
      payload: data && Buffer.from(form ? await form.arrayBuffer() : data),
    });
    if (statusCode >= 500) this.serverErrors.push(`${url}: ${body}`);
    const results: CommandResult[] = url === "/sync" ? (JSON.parse(body).results ?? []) : [];
    for (const { id, status } of results) if (status === "rejected") this.refused.add(id);
    return { status: statusCode, headers, data: body };
  }
}
