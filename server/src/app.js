import express from "express";
import helmet from "helmet";
import { ApiError } from "./errors.js";
import { createRouter } from "./http/createRouter.js";
import { routes } from "./http/routes.js";
import { handleError } from "./middleware/handleError.js";
import { createRequestLogger } from "./middleware/logRequest.js";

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
