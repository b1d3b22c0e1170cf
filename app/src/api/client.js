import { create as createAxios } from "axios";
import { AppError } from "../utils/Errors/AppError";

const REQUEST_TIMEOUT_MS = 10_000;

/** `body` is the parsed response, which a proxy's error page lacks. */
export function createHttpError(status, body) {
  const {
    code = "http_error",
    message = `request failed with status ${status}`,
    details,
  } = body?.error ?? {};
  return new AppError(code, message, { status, details });
}

function toAppError(error) {
  if (error.response) return createHttpError(error.response.status, error.response.data);
  const isTimeout = error.code === "ECONNABORTED" || error.code === "ETIMEDOUT";
  return new AppError(isTimeout ? "timeout" : "offline", error.message, { cause: error });
}

/**
 * Returns the client that each file in api/ takes first. Its methods resolve with the response body
 * and reject with an AppError. A request that times out is sent once more, unless its options hold
 * `retriesTimeout: false`.
 */
export function createApiClient({ baseUrl, token, orgId, onUnauthenticated, adapter }) {
  const headers = {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(orgId && { "X-Organisation-Id": orgId }),
  };
  const http = createAxios({
    baseURL: baseUrl,
    headers,
    timeout: REQUEST_TIMEOUT_MS,
    ...(adapter && { adapter }),
  });

  async function sendRequest({ retriesTimeout = true, ...options }) {
    try {
      return (await http.request(options)).data;
    } catch (axiosError) {
      const error = toAppError(axiosError);
      if (error.code === "timeout" && retriesTimeout)
        return sendRequest({ ...options, retriesTimeout: false });
      if (error.code === "unauthenticated") onUnauthenticated?.();
      throw error;
    }
  }

  return {
    baseUrl,
    headers,
    get: (url, params, options) => sendRequest({ method: "get", url, params, ...options }),
    post: (url, data, options) => sendRequest({ method: "post", url, data, ...options }),
    put: (url, data) => sendRequest({ method: "put", url, data }),
    patch: (url, data) => sendRequest({ method: "patch", url, data }),
    delete: (url, data) => sendRequest({ method: "delete", url, data }),
  };
}
