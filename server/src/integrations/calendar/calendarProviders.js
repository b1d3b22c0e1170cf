import { createGoogleCalendar } from "./googleCalendar.js";
import { createOutlookCalendar } from "./outlookCalendar.js";

const PROVIDERS = {
  google: { variablePrefix: "GOOGLE_CALENDAR", createProvider: createGoogleCalendar },
  outlook: { variablePrefix: "OUTLOOK_CALENDAR", createProvider: createOutlookCalendar },
};

/**
 * Returns the calendar providers that have credentials in `environment`, by name. A provider has
 * the methods of createOAuthClient and those below; each rejects with a CalendarError.
 *
 *   allowsEventWrites(scope)                         whether a granted scope suffices
 *   createEvent(accessToken, idempotencyKey, event)  resolves with the event id, the same on a repeat
 *   updateEvent(accessToken, eventId, event)         resolves with false if the event is gone
 *   deleteEvent(accessToken, eventId)                succeeds if the event is already gone
 *   revokeGrant(refreshToken)                        optional
 *
 * `event` is `{ title, location, description, start, end, timeZone }`, with UTC instants.
 */
export function readCalendarProviders(environment) {
  const providers = {};
  for (const [name, { variablePrefix, createProvider }] of Object.entries(PROVIDERS)) {
    const variableNames = [`${variablePrefix}_CLIENT_ID`, `${variablePrefix}_CLIENT_SECRET`];
    const [clientId, clientSecret] = variableNames.map((variableName) => environment[variableName]);
    if (clientId && clientSecret) providers[name] = createProvider({ clientId, clientSecret });
    else if (clientId || clientSecret)
      throw new Error(`${variableNames.join(" and ")} must be set together`);
  }
  return providers;
}
