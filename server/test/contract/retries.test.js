import { randomUUID } from "node:crypto";
import { beforeAll, expect, test } from "vitest";
import { createOwner } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
let owner;

beforeAll(async () => {
  owner = await createOwner(server);
});

test("keeps a template at version 1 when its creation is retried", async () => {
  const template = { id: randomUUID(), name: "Deck", inspectionType: "final", sections: [] };
  await owner.post("/templates", template).expect(201);

  const { body } = await owner.post("/templates", template).expect(201);

  expect(body.version).toBe(1);
});

test("keeps a later edit when a creation is retried", async () => {
  const project = { id: randomUUID(), name: "Wattle Rise", reference: "WR-02" };
  await owner.post("/projects", project).expect(201);
  await owner.patch(`/projects/${project.id}`, { name: "Wattle Grove" }).expect(200);

  const { body } = await owner.post("/projects", project).expect(201);

  expect(body.name).toBe("Wattle Grove");
});
