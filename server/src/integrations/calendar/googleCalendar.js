import { createOAuthClient } from "./oauthClient.js";
import { CalendarError, createResponseError, sendRequest } from "./providerRequests.js";

const ENDPOINTS = {
  authoriseUrl: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenUrl: "https://oauth2.googleapis.com/token",
  revokeUrl: "https://oauth2.googleapis.com/revoke",
  apiUrl: "https://www.googleapis.com/calendar/v3",
};
const SCOPE = "https://www.googleapis.com/auth/calendar.events.owned";
const RATE_LIMIT_REASONS = ["userRateLimitExceeded", "rateLimitExceeded"];
const MAX_ID_ATTEMPTS = 3;

const isGone = ({ status }) => status === 404 || status === 410;

function assertSucceeded(response) {
  if (response.ok) return;
  const reason = response.body.error?.errors?.[0]?.reason;
  throw createResponseError(
    response,
    reason,
    RATE_LIMIT_REASONS.includes(reason) ? "unavailable" : undefined,
  );
}

/** Status "confirmed" also restores an event that was deleted. */
function createEventResource({ title, location, description, start, end, timeZone }) {
  return {
    summary: title,
    location,
    description,
    status: "confirmed",
    start: { dateTime: start, timeZone },
    end: { dateTime: end, timeZone },
  };
}

/** See calendarProviders.js for the interface. */
export function createGoogleCalendar({ clientId, clientSecret, endpoints = ENDPOINTS }) {
  const eventsUrl = `${endpoints.apiUrl}/calendars/primary/events`;
  const getEventUrl = (eventId) => `${eventsUrl}/${encodeURIComponent(eventId)}`;

  async function updateEvent(accessToken, eventId, event) {
    const response = await sendRequest(getEventUrl(eventId), {
      method: "PUT",
      accessToken,
      json: createEventResource(event),
    });
    if (isGone(response)) return false;
    assertSucceeded(response);
    return true;
  }

  async function createEvent(accessToken, idempotencyKey, event) {
    // The id of a purged event can be neither inserted nor updated, so the next candidate is tried.
    for (let attemptIndex = 0; attemptIndex < MAX_ID_ATTEMPTS; attemptIndex += 1) {
      const id = `${idempotencyKey.replaceAll("-", "")}${attemptIndex}`;
      const response = await sendRequest(eventsUrl, {
        accessToken,
        json: { id, ...createEventResource(event) },
      });
      if (response.status !== 409) assertSucceeded(response);
      if (response.ok || (await updateEvent(accessToken, id, event))) return id;
    }
    throw new CalendarError(
      "refused",
      `${MAX_ID_ATTEMPTS} event ids of idempotencyKey ${idempotencyKey} are unusable`,
    );
  }

  return {
    // Without prompt=consent, only a user's first authorisation returns a refresh token.
    ...createOAuthClient({
      clientId,
      clientSecret,
      ...endpoints,
      scope: SCOPE,
      authoriseParameters: { access_type: "offline", prompt: "consent" },
    }),
    allowsEventWrites: (scope) => scope.split(" ").includes(SCOPE),
    createEvent,
    updateEvent,
    async deleteEvent(accessToken, eventId) {
      const response = await sendRequest(getEventUrl(eventId), { method: "DELETE", accessToken });
      if (!isGone(response)) assertSucceeded(response);
    },
    async revokeGrant(refreshToken) {
      assertSucceeded(await sendRequest(endpoints.revokeUrl, { form: { token: refreshToken } }));
    },
  };
}
