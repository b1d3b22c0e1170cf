/** Logs the route's pattern in place of the URL, which can hold a token or search text. */
export function createRequestLogger(logger) {
  return function logRequest(request, response, next) {
    const startedAtMs = performance.now();
    request.log = logger;
    response.once("close", () => {
      const durationMs = Math.round(performance.now() - startedAtMs);
      const entry = {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs,
      };
      logger.info(entry, response.writableFinished ? "request completed" : "request aborted");
    });
    next();
  };
}
