// A request is `{ method, url, headers, body }` and a response `{ status, bytes }`. A transport is
// `(request) => Promise<response>`, and rejects when no response arrives.

export async function sendOverHttp({ url, ...options }) {
  const response = await fetch(url, options);
  return { status: response.status, bytes: Buffer.from(await response.arrayBuffer()) };
}

export function createErrorResponse(status) {
  return { status, bytes: Buffer.from(`<html>${status}</html>`) };
}

export function createConnectionError() {
  return new Error("simulated connection failure");
}

export function createTimeoutError() {
  return Object.assign(new Error("simulated timeout"), { code: "ECONNABORTED" });
}

/** Returns an axios adapter, so that the app's own API client runs over `transport`. */
export function createAdapter(transport) {
  return async (config) => {
    const url = new URL(config.url, config.baseURL);
    for (const [name, value] of Object.entries(config.params ?? {}))
      if (value !== undefined) url.searchParams.set(name, value);
    const { status, bytes } = await transport({
      method: config.method.toUpperCase(),
      url: url.href,
      headers: config.headers.toJSON(),
      body: config.data,
    });
    const response = { status, data: bytes.toString(), headers: {}, config };
    if (status >= 300) throw Object.assign(new Error(`response status is ${status}`), { response });
    return response;
  };
}

/** Returns the transfer methods of the files gateway `files` over `transport`. */
export function createTransfers(files, transport) {
  return {
    async uploadFile(path, { url, headers, fields }) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) body.append(name, value);
      body.append("file", new Blob([await files.readFile(path)]), "upload");
      const { status, bytes } = await transport({ method: "POST", url, headers, body });
      return { status, body: bytes.toString() };
    },
    async downloadFile(path, { url, headers }) {
      const { status, bytes } = await transport({ method: "GET", url, headers });
      if (status < 300) await files.writeFile(path, bytes);
      return { status };
    },
  };
}
