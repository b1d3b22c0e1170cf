import { createApiClient } from "./client";
import { downloadFile, uploadFile } from "./transfers";

const TIMEOUT_ERROR = Object.assign(new Error("timeout"), { code: "ECONNABORTED" });

function createResponseError(status, data) {
  return Object.assign(new Error(`status ${status}`), { response: { status, data, headers: {} } });
}

/** Each of `outcomes` answers one request: an Error rejects, anything else is the body. */
function createClient(...outcomes) {
  const adapter = jest.fn(async () => {
    const outcome = outcomes.shift();
    if (outcome instanceof Error) throw outcome;
    return { status: 200, data: outcome, headers: {} };
  });
  const onUnauthenticated = jest.fn();
  const client = createApiClient({
    baseUrl: "https://api.example",
    token: "secret",
    orgId: "org",
    onUnauthenticated,
    adapter,
  });
  return { client, adapter, onUnauthenticated };
}

afterEach(() => jest.useRealTimers());

test("sends the bearer token and the organisation id", async () => {
  const { client, adapter } = createClient({});
  await client.get("/projects");
  expect(adapter.mock.calls[0][0].headers.toJSON()).toMatchObject({
    Authorization: "Bearer secret",
    "X-Organisation-Id": "org",
  });
});

test("sends a request again after a timeout of 10 s", async () => {
  const { client, adapter } = createClient(TIMEOUT_ERROR, { id: 1 });
  await expect(client.get("/projects")).resolves.toEqual({ id: 1 });
  expect(adapter.mock.calls.map(([config]) => config.timeout)).toEqual([10_000, 10_000]);
});

test("rejects with timeout when the one retry times out too", async () => {
  const { client } = createClient(TIMEOUT_ERROR, TIMEOUT_ERROR, {});
  await expect(client.get("/projects")).rejects.toMatchObject({ code: "timeout" });
});

test("rejects with offline when no response arrives", async () => {
  await expect(
    createClient(new Error("Network Error")).client.get("/projects"),
  ).rejects.toMatchObject({ code: "offline" });
});

test.each([
  [401, "unauthenticated", 1],
  [401, "invalid_credentials", 0],
  [402, "plan_lapsed", 0],
  [403, "forbidden", 0],
])(
  "status %i with code %s rejects without a retry and ends the session %i times",
  async (status, code, expectedCount) => {
    const { client, adapter, onUnauthenticated } = createClient(
      createResponseError(status, { error: { code, message: "refused" } }),
    );
    await expect(client.post("/projects", {})).rejects.toMatchObject({ status, code });
    expect(adapter).toHaveBeenCalledTimes(1);
    expect(onUnauthenticated).toHaveBeenCalledTimes(expectedCount);
  },
);

test("a proxy's HTML error page becomes http_error", async () => {
  await expect(
    createClient(createResponseError(502, "<html>")).client.get("/projects"),
  ).rejects.toMatchObject({ status: 502, code: "http_error" });
});

test.each(["<html>Log in to the Wi-Fi</html>", '{"url": "/med'])(
  "an upload answered 200 with %s is not taken as sent",
  async (body) => {
    const files = { uploadFile: async () => ({ status: 200, body }) };
    await expect(
      uploadFile(createClient().client, files, { route: "/media", path: "a" }),
    ).rejects.toMatchObject({ code: "http_error" });
  },
);

test("a transfer is aborted after 60 s without progress", async () => {
  jest.useFakeTimers();
  const files = {
    downloadFile: (path, { signal }) =>
      new Promise((resolve, reject) =>
        signal.addEventListener("abort", () => reject(new Error("aborted"))),
      ),
  };
  const download = downloadFile(createClient().client, files, { route: "/media/a", path: "a" });
  jest.advanceTimersByTime(60_000);
  await expect(download).rejects.toMatchObject({ code: "timeout" });
});
