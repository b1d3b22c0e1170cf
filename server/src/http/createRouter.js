import { rm } from "node:fs/promises";
import { promisify } from "node:util";
import { MAX_JSON_BYTES } from "@stringline/domain/limits";
import express from "express";
import { ApiError } from "../errors.js";
import { authenticate } from "../middleware/authenticate.js";
import { receiveFile } from "../middleware/receiveFile.js";
import { parseInput, parseStorableInput } from "../validation.js";
import { getParamsSchema } from "./paramsSchema.js";

const parseJsonBody = promisify(express.json({ limit: MAX_JSON_BYTES }));

/** express.json reads an oversized body to its end before it refuses it. */
async function receiveJsonBody(request, response) {
  const contentLength = Number(request.get("Content-Length"));
  if (contentLength > MAX_JSON_BYTES)
    throw new ApiError(
      "too_large",
      `body size ${contentLength} exceeds MAX_JSON_BYTES ${MAX_JSON_BYTES}`,
    );
  if (contentLength !== 0 && request.is("json") === false)
    throw new ApiError("unsupported_media_type", "Content-Type must be application/json");
  await parseJsonBody(request, response);
}

function createHandler(dependencies, route) {
  const paramsSchema = getParamsSchema(route);
  // A sync batch checks its text per op, so that one bad op does not stop the rest.
  const parseBody = route.validatesOwnText ? parseInput : parseStorableInput;

  return async (request, response) => {
    const context = await authenticate(dependencies, request, route.access);
    const params = parseStorableInput(paramsSchema, request.params);
    const query = route.query && parseStorableInput(route.query, request.query);
    const file =
      route.maxFileBytes && (await receiveFile(context, request, response, route.maxFileBytes));
    try {
      if (route.body && !file) await receiveJsonBody(request, response);
      const body = route.body && parseBody(route.body, request.body ?? {});
      response.status(route.status);
      const result = await route.handle({ context, params, query, body, file, request, response });
      if (route.response) response.json(result);
      else if (!route.contentType) response.end();
    } finally {
      if (file) await rm(file.path, { force: true });
    }
  };
}

export function createRouter(dependencies, routes) {
  const router = express.Router();
  for (const route of routes)
    router[route.method](
      route.path.replace(/\{(\w+)\}/g, ":$1"),
      createHandler(dependencies, route),
    );
  return router;
}
