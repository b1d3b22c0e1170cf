/** @typedef {import("./schema").components["schemas"]["CalendarSettings"]} CalendarSettings */

/** An authorisation code can be redeemed once, so this request is not repeated after a timeout. */
const CODE_EXCHANGE_OPTIONS = { retriesTimeout: false, timeout: 30_000 };

/** @returns {Promise<CalendarSettings>} */
export function fetchCalendarSettings(client) {
  return client.get("/me/calendar");
}

/** Returns `{ url }` of the provider's consent page. */
export function startCalendarAuthorisation(client, { provider, returnUrl }) {
  return client.post("/me/calendar/authorisations", { provider, returnUrl });
}

/** @returns {Promise<CalendarSettings>} */
export function createCalendarConnection(client, { state, code }) {
  return client.post("/me/calendar", { state, code }, CODE_EXCHANGE_OPTIONS);
}

export function deleteCalendarConnection(client) {
  return client.delete("/me/calendar");
}

export function retryCalendarSync(client, inspectionId) {
  return client.post(`/inspections/${inspectionId}/calendar-sync`);
}
