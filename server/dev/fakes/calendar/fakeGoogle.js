import { FakeProvider } from "./FakeProvider.js";

const EVENTS_PATH = "/api/calendars/primary/events";
const EVENT_ID_PATTERN = /^[a-v0-9]{5,1024}$/;
const DEFAULT_REASONS = {
  400: "invalid",
  401: "authError",
  404: "notFound",
  409: "duplicate",
  410: "deleted",
  429: "rateLimitExceeded",
  500: "backendError",
};

function sendError(response, code, reason = DEFAULT_REASONS[code]) {
  response.status(code).json({
    error: { code, message: reason, errors: [{ domain: "global", reason, message: reason }] },
  });
}

function hasValidTimes({ start, end }) {
  return Date.parse(start?.dateTime) < Date.parse(end?.dateTime);
}

/** A deleted event keeps its id with status "cancelled". */
export function createFakeGoogle(settings) {
  const fake = new FakeProvider({
    ...settings,
    label: "Google Calendar",
    issuesRefreshToken: (request) =>
      request.access_type === "offline" && request.prompt === "consent",
    rotatesRefreshToken: false,
    sendError,
  });

  fake.router.post("/revoke", ({ body }, response) => {
    const accountName = fake.findAccountName(body.token);
    if (!accountName) return response.status(400).json({ error: "invalid_token" });
    fake.revokeAccount(accountName);
    return response.json({});
  });

  fake.router.post(EVENTS_PATH, ({ body: event }, response) => {
    const { events } = response.locals;
    if (!EVENT_ID_PATTERN.test(event.id) || !hasValidTimes(event)) return sendError(response, 400);
    if (events.has(event.id)) return sendError(response, 409);
    events.set(event.id, event);
    return response.json(event);
  });

  fake.router.put(`${EVENTS_PATH}/:id`, ({ params: { id }, body }, response) => {
    const { events } = response.locals;
    if (!events.has(id) || events.get(id).isPurged) return sendError(response, 404);
    if (!hasValidTimes(body)) return sendError(response, 400);
    events.set(id, { status: events.get(id).status, ...body, id });
    return response.json(events.get(id));
  });

  fake.router.delete(`${EVENTS_PATH}/:id`, ({ params: { id } }, response) => {
    const event = response.locals.events.get(id);
    if (!event) return sendError(response, 404);
    if (event.status === "cancelled") return sendError(response, 410);
    event.status = "cancelled";
    return response.sendStatus(204);
  });
  return fake;
}
