import { afterAll, afterEach, beforeAll } from "vitest";
import { startTestServer } from "./startTestServer.js";

/** Returns an object that holds the test file's server from beforeAll onwards. */
export function setUpTestServer(settings) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startTestServer(settings)));
  afterEach(() => server.clock.reset());
  afterAll(() => server.close());
  return server;
}
