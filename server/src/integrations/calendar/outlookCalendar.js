import { createOAuthClient } from "./oauthClient.js";
import { createResponseError, sendRequest } from "./providerRequests.js";

const ENDPOINTS = {
  authoriseUrl: "https://login.microsoftonline.com/common/oauth2/v2.0/authorize",
  tokenUrl: "https://login.microsoftonline.com/common/oauth2/v2.0/token",
  apiUrl: "https://graph.microsoft.com/v1.0",
};
const SCOPE = "offline_access Calendars.ReadWrite";
/** Otherwise an event's id changes when the user moves it. */
const IMMUTABLE_ID_HEADERS = { Prefer: 'IdType="ImmutableId"' };

function assertSucceeded(response) {
  if (!response.ok) throw createResponseError(response, response.body.error?.code);
}

/** Sent in UTC, because Graph does not list every Australian zone. */
function createDateTime(instant) {
  return { dateTime: instant.slice(0, 19), timeZone: "UTC" };
}

function createEventResource({ title, location, description, start, end }) {
  return {
    subject: title,
    body: { contentType: "text", content: description },
    location: { displayName: location },
    start: createDateTime(start),
    end: createDateTime(end),
  };
}

/** See calendarProviders.js for the interface. Microsoft has no endpoint that revokes one token. */
export function createOutlookCalendar({ clientId, clientSecret, endpoints = ENDPOINTS }) {
  function sendEventRequest(method, accessToken, { eventId, json }) {
    const path = eventId ? `/me/events/${encodeURIComponent(eventId)}` : "/me/events";
    return sendRequest(endpoints.apiUrl + path, {
      method,
      accessToken,
      json,
      headers: IMMUTABLE_ID_HEADERS,
    });
  }

  async function updateEvent(accessToken, eventId, event) {
    const response = await sendEventRequest("PATCH", accessToken, {
      eventId,
      json: createEventResource(event),
    });
    if (response.status === 404) return false;
    assertSucceeded(response);
    return true;
  }

  async function createEvent(accessToken, transactionId, event) {
    const response = await sendEventRequest("POST", accessToken, {
      json: { transactionId, ...createEventResource(event) },
    });
    // Set when an earlier attempt with another body succeeded but its response was lost.
    const existingId = response.body.error?.["@event.existingEventId"];
    if (!existingId) {
      assertSucceeded(response);
      return response.body.id;
    }
    return (await updateEvent(accessToken, existingId, event))
      ? existingId
      : createEvent(accessToken, `${transactionId}+`, event);
  }

  return {
    ...createOAuthClient({
      clientId,
      clientSecret,
      ...endpoints,
      scope: SCOPE,
      authoriseParameters: { prompt: "select_account" },
    }),
    allowsEventWrites: (scope) => /(^|[ /])Calendars\.ReadWrite( |$)/i.test(scope),
    createEvent,
    updateEvent,
    async deleteEvent(accessToken, eventId) {
      const response = await sendEventRequest("DELETE", accessToken, { eventId });
      if (response.status !== 404) assertSucceeded(response);
    },
  };
}
