import { promisify } from "node:util";
import { html } from "@stringline/domain/html";
import express from "express";
import { ApiError } from "../../errors.js";
import { parseStorableInput } from "../../validation.js";

const parseFormBody = promisify(express.urlencoded({ limit: "10kb" }));

const FORM_STYLES = html`<style>
  label {
    display: block;
    margin-top: 16px;
    font-size: 14px;
    font-weight: 600;
  }
  input {
    box-sizing: border-box;
    width: 100%;
    margin-top: 6px;
    padding: 13px 12px;
    border: 1px solid #8795a5;
    border-radius: 10px;
    font: inherit;
    font-size: 16px;
    font-weight: 400;
  }
  button.button {
    width: 100%;
    border: 0;
    font: inherit;
    font-weight: 700;
    cursor: pointer;
  }
  button.destructive {
    background: #dc2626;
  }
  [role="alert"] {
    padding: 12px;
    border-radius: 10px;
    background: #ffebee;
    color: #b71c1c;
  }
</style>`;

/** A form that posts to the page's own URL. `fields` are `{ name, label, type, autocomplete, value? }`. */
export function renderForm({ fields, submitLabel, isDestructive = false, errorMessage }) {
  const inputs = fields.map(
    ({ name, label, type, autocomplete, value }) =>
      html`<label
        >${label}<input
          name="${name}"
          type="${type}"
          autocomplete="${autocomplete}"
          value="${value}"
          required
      /></label>`,
  );
  return html`${FORM_STYLES}
    <form method="post">
      ${errorMessage ? html`<p role="alert">${errorMessage}</p>` : ""} ${inputs}
      <button class="button ${isDestructive ? "destructive" : ""}">${submitLabel}</button>
    </form>`;
}

/**
 * Calls `saveValues` with the form's body as parsed by `schema`. Returns null on success; on a refusal
 * it sets the response status and returns a sentence for the user, from `describeRefusal(error)`.
 */
export async function submitForm({ request, response }, { schema, saveValues, describeRefusal }) {
  await parseFormBody(request, response);
  try {
    await saveValues(parseStorableInput(schema, request.body ?? {}));
    return null;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    response.status(error.status);
    if (error.code === "rate_limited")
      return "Too many attempts. Wait a few minutes and try again.";
    return error.details?.issues?.[0].message ?? describeRefusal(error);
  }
}
