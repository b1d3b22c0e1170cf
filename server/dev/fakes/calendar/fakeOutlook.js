import { randomBytes, randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { FakeProvider } from "./FakeProvider.js";

const EVENTS_PATH = "/api/me/events";
const LOCAL_DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,7})?$/;
const LISTED_TIME_ZONE_PATTERN =
  /^(UTC|Australia\/(Sydney|Brisbane|Adelaide|Darwin|Perth|Hobart))$/;
const DEFAULT_CODES = {
  400: "ErrorInvalidRequest",
  401: "InvalidAuthenticationToken",
  404: "ErrorItemNotFound",
  429: "ApplicationThrottled",
  503: "ErrorServerBusy",
};

function sendError(response, status, code = DEFAULT_CODES[status], annotations = {}) {
  response.status(status).json({
    error: {
      code,
      message: code,
      innerError: { "request-id": randomUUID(), date: new Date().toISOString() },
      ...annotations,
    },
  });
}

function hasValidTimes({ start, end }) {
  return [start, end].every(
    (time) =>
      LOCAL_DATE_TIME_PATTERN.test(time?.dateTime) && LISTED_TIME_ZONE_PATTERN.test(time.timeZone),
  );
}

export function createFakeOutlook(settings) {
  const fake = new FakeProvider({
    ...settings,
    label: "Outlook",
    issuesRefreshToken: (request) => request.scope.split(" ").includes("offline_access"),
    rotatesRefreshToken: true,
    sendError,
  });
  const createsByTransactionId = new Map();

  // Stricter than Graph, where omitting the header fails only after an event has been moved.
  fake.router.use(EVENTS_PATH, (request, response, next) =>
    request.get("Prefer") === 'IdType="ImmutableId"' ? next() : sendError(response, 400),
  );

  fake.router.post(EVENTS_PATH, ({ body }, response) => {
    if (!hasValidTimes(body)) return sendError(response, 400);
    const { events } = response.locals;
    const earlier = createsByTransactionId.get(body.transactionId);
    if (earlier?.events === events) {
      if (isDeepStrictEqual(earlier.body, body))
        return response.status(201).json({ ...body, id: earlier.id });
      return sendError(response, 400, "ErrorDuplicateTransactionId", {
        "@event.existingEventId": earlier.id,
      });
    }
    const id = `AAkALg${randomBytes(25).toString("base64")}`;
    if (body.transactionId) createsByTransactionId.set(body.transactionId, { events, id, body });
    events.set(id, { ...body, id });
    return response.status(201).json(events.get(id));
  });

  fake.router.patch(`${EVENTS_PATH}/:id`, ({ params: { id }, body }, response) => {
    const { events } = response.locals;
    if (!events.has(id) || events.get(id).isPurged) return sendError(response, 404);
    const event = { ...events.get(id), ...body };
    if (!hasValidTimes(event)) return sendError(response, 400);
    events.set(id, event);
    return response.json(event);
  });

  fake.router.delete(`${EVENTS_PATH}/:id`, ({ params: { id } }, response) =>
    response.locals.events.delete(id) ? response.sendStatus(204) : sendError(response, 404),
  );
  return fake;
}
