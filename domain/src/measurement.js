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
