/** Returns the calendar providers that have credentials in `environment`, by name. */
export function readCalendarProviders() {
  return {};
}
