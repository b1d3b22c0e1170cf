import { once } from "node:events";
import { createApp } from "./app.js";
import { readConfig } from "./config.js";
import { closeDependencies, createDependencies } from "./dependencies.js";

/** Longer than the usual 60 s of a proxy, which would otherwise reuse a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startServer() {
  const config = readConfig(process.env);
  const dependencies = await createDependencies(config);
  const server = createApp(dependencies).listen(config.port, config.host);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, "listening");
  await dependencies.jobQueue.startWorkers(dependencies);
  dependencies.logger.info({ port: server.address().port }, "server is listening");

  await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  dependencies.logger.info("server is finishing open requests and jobs");
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  // close() ends only the connections that are idle now; the rest become idle as they finish.
  setInterval(() => server.closeIdleConnections(), 100).unref();
  await once(server.close(), "close");
  await closeDependencies(dependencies);
}

try {
  await startServer();
} catch (error) {
  console.error(`Stringline server stopped: ${error.message || error.code}`);
  process.exit(1);
}
