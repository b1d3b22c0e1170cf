import { createFieldSchemas } from "@stringline/domain/schemas/fields";
import { z } from "zod";
import { ApiError } from "./errors.js";

export const fieldSchemas = createFieldSchemas(z);

const MAX_REPORTED_ISSUES = 20;
/** Several times the value count of a template with MAX_TEMPLATE_ITEMS items. */
const MAX_INPUT_VALUES = 200_000;

/** Returns `input` as parsed by `schema`, or throws invalid_input with `details.issues`. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const issues = error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => ({ path: path.join("."), message }));
  const summary = issues.map(({ path, message }) => `${path || "input"}: ${message}`).join("; ");
  throw new ApiError("invalid_input", summary, { issues });
}

/** PostgreSQL refuses U+0000 in text and a lone surrogate in jsonb; zod accepts both. */
function assertStorableText(value) {
  if (typeof value === "string") {
    if (value.includes("\0") || !value.isWellFormed())
      throw new ApiError("invalid_input", "text contains U+0000 or an unpaired surrogate");
  } else if (value !== null && typeof value === "object") {
    for (const key in value) assertStorableText(value[key]);
  }
}

/** zod builds an issue for every invalid element before it checks the length of an array. */
function assertValueCount(input) {
  const values = [input];
  for (const value of values) {
    if (value === null || typeof value !== "object") continue;
    const children = Array.isArray(value) ? value : Object.values(value);
    if (values.length + children.length > MAX_INPUT_VALUES)
      throw new ApiError("too_large", `value count exceeds MAX_INPUT_VALUES ${MAX_INPUT_VALUES}`);
    for (const child of children) values.push(child);
  }
}

export function parseStorableInput(schema, input) {
  assertValueCount(input);
  const parsed = parseInput(schema, input);
  assertStorableText(parsed);
  return parsed;
}

/** Opaque cursors are base64url JSON. */
export function encodeCursor(value) {
  return Buffer.from(JSON.stringify(value)).toString("base64url");
}

export function decodeCursor(schema, cursor) {
  try {
    return parseStorableInput(schema, JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new ApiError("invalid_input", "cursor was not issued by this server");
  }
}
