import { beforeAll, expect, test } from "vitest";
import { createOwner } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
let owner;

beforeAll(async () => {
  owner = await createOwner(server);
});

test("removes path, control and direction characters from Content-Disposition", async () => {
  const templateId = await owner.createRecord("template", {
    name: '../a"b\r\nc\u202Eexe',
    inspectionType: "Frame",
    sections: [],
  });

  const { headers } = await owner.get(`/templates/${templateId}/export?format=csv`).expect(200);

  expect(headers["content-disposition"]).toMatch(/^attachment; filename="?-\.-a-b--c-exe\.csv"?$/);
});

test.each([
  [416, "Range", "bytes=1000-"],
  [412, "If-Match", '"other"'],
])("answers %i to a media request with an unsatisfiable %s", async (status, header, value) => {
  const url = await owner.upload(Buffer.from("Form 16"), { kind: "document" });

  const response = await owner.get(url).set(header, value);

  expect(response.status).toBe(status);
});
