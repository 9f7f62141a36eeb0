// axios, with the token on every request and every way of failing sorted into an `ApiError`.
import { problemSchema } from "@walkthrough/core";
import { create, isAxiosError, type AxiosInstance, type CreateAxiosDefaults } from "axios";
import { ApiError, Throttled } from "./api";

const TIMEOUT_MS = 30_000;

function sorted(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (error.code === "ETIMEDOUT") return new ApiError("timeout");
  const { status = 0, data } = error.response ?? {};
  if (status === 429) return new Throttled();
  // 511 is a Wi-Fi login page that admits to being one.
  if (status >= 500 && status !== 511) return new ApiError("unavailable");
  const problem = problemSchema.safeParse(data).data;
  if (status === 413) return new ApiError("too_large", problem);
  // A 401 that is not in our own words comes from something in between, and signs nobody out.
  return status >= 400 && problem ? new ApiError("refused", problem) : new ApiError("offline");
}

/** There is no default content type: one would turn a photo's form into JSON. */
export function createHttpClient(settings: CreateAxiosDefaults, token: string | null) {
  const client: AxiosInstance = create({
    timeout: TIMEOUT_MS,
    maxRedirects: 0,
    transitional: { clarifyTimeoutError: true },
    ...settings,
  });
  client.interceptors.request.use((request) => {
    if (token) request.headers.Authorization = `Bearer ${token}`;
    return request;
  });
  client.interceptors.response.use(undefined, (error) => Promise.reject(sorted(error)));
  return client;
}
