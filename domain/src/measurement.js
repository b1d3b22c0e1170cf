const READING_PATTERN = /^(>=|<=|[<>≥≤])?\s*([+-]?(?:\d+\.?\d*|\.\d+))$/;
const THOUSANDS_PATTERN = /(^|[^\d.,])[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/**
 * Parses "0.5", "0,5", "1,500" or ">200" into the closed range of values that it allows.
 * Returns null for text that is not a reading.
 */
export function parseReading(text) {
  const trimmed = text.trim().replace("−", "-");
  const normalised = THOUSANDS_PATTERN.test(trimmed)
    ? trimmed.replace(/,/g, "")
    : trimmed.replace(",", ".");
  const match = READING_PATTERN.exec(normalised);
  if (!match) return null;
  const [, comparator = "", digits] = match;
  const value = Number(digits);
  return {
    lowerBound: /[<≤]/.test(comparator) ? -Infinity : value,
    upperBound: /[>≥]/.test(comparator) ? Infinity : value,
  };
}

/**
 * Returns `{ status, limit? }`. `status` is "empty", "invalid", "within" or "outside"; `limit` is
 * "min" or "max" when outside. A reading such as ">200" is within only if every value that it
 * allows is.
 */
export function evaluateMeasurement({ min, max }, readingText) {
  if (!String(readingText ?? "").trim()) return { status: "empty" };
  const reading = parseReading(String(readingText));
  if (!reading) return { status: "invalid" };
  if (reading.lowerBound < (min ?? -Infinity)) return { status: "outside", limit: "min" };
  if (reading.upperBound > (max ?? Infinity)) return { status: "outside", limit: "max" };
  return { status: "within" };
}

/** "0.31 Ω" */
export function formatReading({ unit }, reading) {
  return `${reading} ${unit ?? ""}`.trim();
}

/** "300 ms or less", "1 MΩ or more" or "45 to 50 °C"; null without a limit. */
export function formatLimit(measurement) {
  const { min = null, max = null } = measurement;
  if (min === null) return max === null ? null : `${formatReading(measurement, max)} or less`;
  if (max === null) return `${formatReading(measurement, min)} or more`;
  return min === max
    ? formatReading(measurement, max)
    : `${min} to ${formatReading(measurement, max)}`;
}

/** True for a reading outside a limit that is not guidance only. */
export function isLimitBreached(measurement, readingText) {
  return (
    !measurement.guidanceOnly && evaluateMeasurement(measurement, readingText).status === "outside"
  );
}

/** Sets the leading `comparator`, ">" or "<", of `readingText`, or removes it when already set. */
export function toggleComparator(readingText, comparator) {
  const digits = readingText.replace(/^[\s<>≤≥=]+/, "");
  return readingText.trim().startsWith(comparator) ? digits : comparator + digits;
}
