import { MAX_JSON_BYTES } from "@stringline/domain/limits";
import { ApiError } from "../errors.js";

/** Errors of the body parser and of sendFile that the request caused. */
const CODES_BY_STATUS = {
  412: "precondition_failed",
  415: "unsupported_media_type",
  416: "range_not_satisfiable",
};

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === "entity.too.large")
    return new ApiError("too_large", `request body exceeds MAX_JSON_BYTES ${MAX_JSON_BYTES}`);
  if (error.status in CODES_BY_STATUS)
    return new ApiError(CODES_BY_STATUS[error.status], error.message);
  if (error.status === 400)
    return new ApiError("invalid_input", `request is malformed: ${error.type ?? error.name}`);
  return new ApiError("internal_error", "request failed; the server log has the cause");
}

export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);
  const apiError = toApiError(error);
  if (apiError.status >= 500)
    request.log.error({ err: error, route: request.route?.path }, "request failed");
  if (apiError.details?.retryAfterSeconds)
    response.set("Retry-After", apiError.details.retryAfterSeconds);
  response.removeHeader("Content-Disposition");
  return response.status(apiError.status).type("json").json({ error: apiError });
}
