import { formatInteger } from "@stringline/domain/labels";
import {
  MAX_SPREADSHEET_UNZIPPED_BYTES,
  MAX_TEMPLATE_ITEMS,
  MEGABYTE,
} from "@stringline/domain/limits";
import { TOO_MUCH_TEXT_MESSAGE } from "@stringline/domain/templates";
import { ApiError } from "../../../errors.js";

const TOO_LARGE_REASONS = [
  "too_many_items",
  "too_much_text",
  "unzipped_too_large",
  "resource_limit",
];

/** The sentence that the user sees for each reason. */
const EXPLANATIONS = {
  unsupported_format: () =>
    "This isn't a CSV or Excel (.xlsx) file. If it is an older .xls workbook or has a password, save a copy as .xlsx without one.",
  damaged_workbook: () =>
    "This workbook is damaged or isn't an Excel file. Open it and save a copy as .xlsx.",
  invalid_encoding: ({ row }) =>
    `Row ${row} has characters that can't be read. Save the file as “CSV UTF-8” or as .xlsx.`,
  unclosed_quote: ({ row }) => `Row ${row} opens a quotation mark that is never closed.`,
  empty_file: () => "This file is empty.",
  missing_item_column: () =>
    "No column is headed Item, Question or Check. Add that heading above the things to check.",
  no_items: () => "The Item column has nothing under its heading.",
  cell_too_long: ({ row, column, maxLength }) =>
    `Row ${row}: ${column} is longer than ${formatInteger(maxLength)} characters. Shorten it, or move the detail to Guidance.`,
  too_many_items: () =>
    `A checklist can have up to ${formatInteger(MAX_TEMPLATE_ITEMS)} items. Split this file into smaller ones.`,
  too_much_text: () => TOO_MUCH_TEXT_MESSAGE,
  unzipped_too_large: () =>
    `This workbook holds more than ${MAX_SPREADSHEET_UNZIPPED_BYTES / MEGABYTE} MB of data. Copy the checklist into a new workbook.`,
  resource_limit: () =>
    "This file has too many rows or columns to read, counting blank ones. Copy the checklist into a new file.",
};

export function createImportError(reason, message, parameters = {}) {
  const code = TOO_LARGE_REASONS.includes(reason) ? "too_large" : "unreadable_file";
  return new ApiError(code, message, {
    reason,
    ...parameters,
    explanation: EXPLANATIONS[reason](parameters),
  });
}
