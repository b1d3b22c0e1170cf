import { formatLimit } from "@stringline/domain/measurement";

/** "Limit: ..." or "Guide: ...", or null if `measurement` has no limit. */
export function formatLimitLabel(measurement) {
  const limit = formatLimit(measurement);
  return limit ? `${measurement.guidanceOnly ? "Guide" : "Limit"}: ${limit}` : null;
}
