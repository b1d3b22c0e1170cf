import { createHash } from "node:crypto";
import { once } from "node:events";
import cors from "cors";
import express from "express";
import { createApp } from "../src/app.js";
import { closeDependencies, createDependencies } from "../src/dependencies.js";
import { importModules } from "../src/importModules.js";
import { createMovableClock } from "./movableClock.js";

const DEV_ENCRYPTION_KEY = createHash("sha256").update("stringline development").digest();

/**
 * Starts the real app with a movable clock and the fakes of dev/fakes/. Each fakes/*Fake.js module
 * default-exports `({ config, clock }) => ({ name, dependencies, router?, ...controls })`, and is
 * returned under `fakes[name]`.
 */
export async function startDevServer({
  host = "127.0.0.1",
  port = 0,
  publicHost = host,
  overrides,
  ...settings
}) {
  const devApp = express().use(cors({ maxAge: 600, exposedHeaders: ["Content-Disposition"] }));
  const httpServer = devApp.listen(port, host);
  await once(httpServer, "listening");
  const url = `http://${publicHost}:${httpServer.address().port}`;
  const config = {
    publicUrl: url,
    mailFrom: "Stringline <no-reply@stringline.example>",
    encryptionKey: DEV_ENCRYPTION_KEY,
    trustedProxyCount: 0,
    logLevel: "error",
    ...settings,
  };

  const clock = createMovableClock();
  const fakes = {};
  const fakeDependencies = { clock };
  for (const { default: createFake } of await importModules("../dev/fakes/*Fake.js")) {
    const fake = await createFake({ config, clock });
    fakes[fake.name] = fake;
    Object.assign(fakeDependencies, fake.dependencies);
    if (fake.router) devApp.use(fake.router);
  }
  const dependencies = await createDependencies(config, { ...fakeDependencies, ...overrides });
  devApp.use(createApp(dependencies));

  async function close() {
    httpServer.close();
    httpServer.closeAllConnections();
    await closeDependencies(dependencies);
  }
  return { url, dependencies, clock, fakes, close };
}
