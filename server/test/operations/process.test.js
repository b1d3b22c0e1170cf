import { once } from "node:events";
import { request as sendHttpRequest } from "node:http";
import supertest from "supertest";
import { describe, expect, test, vi } from "vitest";
import { startServerProcess } from "../../dev/benchmarks/processes.js";
import { readConfig } from "../../src/config.js";
import { createLogger } from "../../src/integrations/logger.js";
import { createAccount, createOwner } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const ENVIRONMENT = {
  DATABASE_URL: "postgres://localhost/stringline",
  HOST: "127.0.0.1",
  PORT: "3000",
  PUBLIC_URL: "https://api.stringline.example",
  SMTP_URL: "smtp://localhost:1025",
  MAIL_FROM: "no-reply@stringline.example",
  MEDIA_DIRECTORY: "media",
  ENCRYPTION_KEY: "ab".repeat(32),
};

const logLines = [];
const server = setUpTestServer({
  overrides: { logger: createLogger("info", { write: (line) => logLines.push(line) }) },
});

describe("configuration", () => {
  test.each(Object.keys(ENVIRONMENT))("names %s when it is missing", (name) => {
    expect(() => readConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(`${name} is required`);
  });

  test("refuses a PUBLIC_URL that is neither https nor loopback", () => {
    expect(() =>
      readConfig({ ...ENVIRONMENT, PUBLIC_URL: "http://api.stringline.example" }),
    ).toThrow("PUBLIC_URL must be an https URL");
  });
});

test("logs the route pattern and no token or personal data", async () => {
  const owner = await createOwner(server);
  await owner.get("/defects?search=Wattle").expect(200);
  await vi.waitFor(() =>
    expect(logLines.map((line) => JSON.parse(line).route)).toContain("/defects"),
  );

  for (const secret of [owner.token, owner.password, owner.user.email, owner.user.name, "Wattle"])
    expect(logLines.join("")).not.toContain(secret);
});

test("finishes an open request after SIGTERM, then exits with 0", async () => {
  await using serverProcess = await startServerProcess(server.dependencies.config);
  await supertest(serverProcess.url).get("/health").expect(200);
  const request = sendHttpRequest(`${serverProcess.url}/auth/signup`, {
    method: "POST",
    headers: { "Content-Type": "application/json", Expect: "100-continue" },
  });
  await once(request, "continue");

  serverProcess.child.kill("SIGTERM");
  await vi.waitFor(() => expect(fetch(`${serverProcess.url}/health`)).rejects.toThrow(), {
    timeout: 10_000,
  });
  const [response] = await once(request.end(JSON.stringify(createAccount())), "response");
  response.resume();

  expect(response.statusCode).toBe(201);
  expect(await serverProcess.exited).toEqual([0, null]);
});
