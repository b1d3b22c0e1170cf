const REQUEST_TIMEOUT_MS = 15_000;

/**
 * `code` is one of:
 *   unavailable            a timeout, rate limit or server error; worth retrying, after `retryAfterSeconds` if set
 *   token_expired          the access token was refused
 *   authorisation_revoked  only the user's renewed consent helps
 *   refused                any other refusal
 */
export class CalendarError extends Error {
  constructor(code, message, { retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Returns `{ ok, status, headers, body }` whatever the status. `body` is empty unless the response is JSON. */
export async function sendRequest(url, { method = "POST", accessToken, headers, json, form }) {
  try {
    const response = await fetch(url, {
      method,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(json && { "Content-Type": "application/json" }),
        ...headers,
      },
      body: form ? new URLSearchParams(form) : json && JSON.stringify(json),
      redirect: "error",
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const text = await response.text();
    const isJson = text && response.headers.get("Content-Type")?.includes("json");
    return {
      ok: response.ok,
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : {},
    };
  } catch (cause) {
    throw new CalendarError(
      "unavailable",
      `${method} to ${new URL(url).host} failed: ${cause.message}`,
      { cause },
    );
  }
}

function getErrorCode(status) {
  if (status === 401) return "token_expired";
  return status === 408 || status === 429 || status >= 500 ? "unavailable" : "refused";
}

/** Returns the error for an unsuccessful `response`. `reason` is the provider's own error code. */
export function createResponseError(response, reason, code = getErrorCode(response.status)) {
  const retryAfterSeconds = Number(response.headers.get("Retry-After")) || undefined;
  return new CalendarError(
    code,
    `provider answered status ${response.status} with reason ${reason}`,
    { retryAfterSeconds },
  );
}
