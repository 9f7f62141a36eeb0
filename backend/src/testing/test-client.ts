// Requests through the whole HTTP stack, as one caller.
import type { InjectOptions } from "fastify";
import type { Api } from "../platform/server";

export function testClient(server: Api, token: () => Promise<string | undefined>) {
  async function request({ url, headers, ...rest }: InjectOptions & { url: string }) {
    const bearer = await token();
    const reply = await server.inject({
      ...rest,
      url: `/api${url}`,
      headers: { ...(bearer && { authorization: `Bearer ${bearer}` }), ...headers },
    });
    const isJson =
      /json/.test(String(reply.headers["content-type"])) && reply.rawPayload.length > 0;
    const body: any = isJson && !reply.headers["content-encoding"] ? reply.json() : undefined;
    return { status: reply.statusCode, headers: reply.headers, bytes: reply.rawPayload, body };
  }
  return {
    request,
    get: (url: string, headers?: InjectOptions["headers"]) => request({ url, headers }),
    post: (url: string, payload?: InjectOptions["payload"]) =>
      request({ method: "POST", url, payload }),
  };
}

export type TestClient = ReturnType<typeof testClient>;
