// A small site and one manager's phone, joined by HTTP with a signal that can be switched off.
import { createTestApp } from "@walkthrough/backend/testing/test-app";
import { jpeg } from "@walkthrough/backend/sync/testing/commands";
import { DEMO_SITES } from "@walkthrough/sandbox/fms/index";
import { AxiosError, getAdapter, type AxiosAdapter } from "axios";
import { createHttpApi } from "../../../frontend/src/api/http-api";
import { TestPhone } from "../../../frontend/src/sync/testing/test-phone";

export const FACILITY = "north";

const sites = [{ ...DEMO_SITES.find(({ id }) => id === FACILITY)!, units: 10, oddities: false }];

export async function startRig(options: Parameters<typeof createTestApp>[0] = {}) {
  const app = await createTestApp({ sites, ...options });
  const baseURL = await app.listen();
  const signal = { on: true };
  const adapter: AxiosAdapter = async (request) => {
    if (!signal.on) throw new AxiosError("No signal", "ERR_NETWORK", request);
    return getAdapter("http")(request);
  };
  const phone = await TestPhone.create({
    photoBytes: new Uint8Array(await jpeg()),
    // The provider's pages have tests of their own.
    redirectQuery: () => new URLSearchParams({ code: "code", state: "state" }),
    connect: (token) => ({
      ...createHttpApi({ baseURL, adapter, proxy: false }, token),
      startSignIn: async () => ({ url: baseURL, state: "state" }),
      finishSignIn: () => app.token("manager"),
    }),
  });

  return {
    app,
    phone,
    signal,
    /** Sends all that the phone holds, lets the server act on it, and downloads the outcome. */
    async sync() {
      await phone.engine.trySend();
      await app.runJobs();
      await phone.engine.syncNow();
    },
    async close() {
      phone.kill();
      await app.close();
    },
  };
}

export type Rig = Awaited<ReturnType<typeof startRig>>;
