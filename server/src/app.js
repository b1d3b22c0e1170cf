import express from "express";
import helmet from "helmet";
import { pinoHttp } from "pino-http";
import { ApiError } from "./errors.js";
import { createRouter } from "./http/createRouter.js";
import { routes } from "./http/routes.js";
import { handleError } from "./middleware/handleError.js";

// The route's pattern is logged in place of the URL, which can hold a token or search text.
function createRequestLogger(logger) {
  const describeRequest = (request, response, { responseTime }) => ({
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    responseTime,
  });
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    serializers: { err: logger[Symbol.for("pino.serializers")].err },
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, error, values) =>
      describeRequest(request, response, values),
  });
}

/**
 * `dependencies` holds config, logger, dataSource, jobQueue, clock, mailer, mediaStore and
 * calendarProviders, and optionally pushSender and purchaseVerifier.
 */
export function createApp(dependencies) {
  const app = express();
  app.set("trust proxy", dependencies.config.trustedProxyCount);
  app.set("etag", false);
  app.use(helmet(), createRequestLogger(dependencies.logger), (request, response, next) => {
    response.set("Cache-Control", "no-store");
    next();
  });
  app.use(createRouter(dependencies, routes));
  app.use((request) => {
    throw new ApiError("not_found", `no route matches method ${request.method} and this path`);
  });
  app.use(handleError);
  return app;
}
