import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, test } from "vitest";
import { ApiClient } from "../../dev/apiClient.js";
import { seedDemoData } from "../../dev/seed/seedDemoData.js";
import { listOpEntities } from "../../src/services/records/registry.js";
import {
  createSampleInput,
  createSamplePayload,
  digestOrganisation,
  listOrganisationTables,
  loadIdLookup,
  OPERATIONS,
  sendOperation,
} from "../support/apiWalker.js";
import { createOwner } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const DEMO_TEXT_PATTERN = /Harbourline|Wattle|Northgate|Mei Chen/;

const server = setUpTestServer();
let demoOrgId, demoIds, findDemoId, initialDigests;

async function listRecordIds(orgId) {
  const { dataSource } = server.dependencies;
  const tables = listOrganisationTables(dataSource).filter((metadata) =>
    metadata.findColumnWithPropertyName("id"),
  );
  const rows = await dataSource.query(
    tables.map(({ tableName }) => `SELECT id FROM ${tableName} WHERE org_id = $1`).join(" UNION "),
    [orgId],
  );
  return new Set([orgId, ...rows.map(({ id }) => id)]);
}

beforeAll(async () => {
  demoOrgId = (await seedDemoData(server)).members.owner.orgId;
  await server.runJobs();
  demoIds = await listRecordIds(demoOrgId);
  findDemoId = await loadIdLookup(server, demoOrgId);
  initialDigests = await digestOrganisation(server, demoOrgId);
});

const createOutsider = () =>
  createOwner(server, { name: "Other Owner", organisationName: "Other Firm" });

/** A response may repeat an id that the request sent, and nothing else of the demo organisation. */
function expectNoDemoData(responseText, sentValue) {
  const sentText = JSON.stringify(sentValue);
  expect(responseText).not.toMatch(DEMO_TEXT_PATTERN);
  expect(
    (responseText.match(UUID_PATTERN) ?? []).filter(
      (id) => demoIds.has(id) && !sentText.includes(id),
    ),
  ).toEqual([]);
}

describe.each(OPERATIONS.filter(({ access }) => access !== "public"))("$title", (operation) => {
  test("answers 401 without a session", async () => {
    const stranger = new ApiClient(server, { token: "unknown", membership: { orgId: demoOrgId } });

    const response = await sendOperation(
      stranger,
      operation,
      createSampleInput(operation, { findId: findDemoId }),
    );

    expect(response.status).toBe(401);
  });

  test("neither reads nor changes another organisation's records by id or reference", async () => {
    const outsider = await createOutsider();
    for (const isComplete of [false, true]) {
      const input = createSampleInput(operation, { findId: findDemoId, isComplete });

      const response = await sendOperation(outsider, operation, input);

      expect(response.status).toBeLessThan(500);
      expectNoDemoData(response.text ?? String(response.body), input);
      if (operation.method === "get" && "id" in input.params) expect(response.status).toBe(404);
    }
    expect(await digestOrganisation(server, demoOrgId)).toEqual(initialDigests);
  });
});

test("every organisation route answers 404 to a non-member who names the organisation", async () => {
  const outsider = new ApiClient(server, {
    ...(await createOutsider()),
    membership: { orgId: demoOrgId },
  });
  for (const operation of OPERATIONS.filter(
    ({ access }) => access === "member" || access === "anyMember",
  )) {
    const response = await sendOperation(
      outsider,
      operation,
      createSampleInput(operation, { findId: findDemoId }),
    );

    expect(response.body.error?.code, operation.title).toBe("membership_not_found");
  }
});

test("no public route reveals a record to someone who knows only its id", async () => {
  const stranger = new ApiClient(server, { token: "unknown" });
  for (const operation of OPERATIONS.filter(({ access }) => access === "public")) {
    const input = createSampleInput(operation, { findId: findDemoId, isComplete: true });

    expectNoDemoData((await sendOperation(stranger, operation, input)).text ?? "", input);
  }
});

test("no sync op reads or changes another organisation's records", async () => {
  const outsider = await createOutsider();
  const ops = listOpEntities().flatMap((entity) => {
    const payload = createSamplePayload(entity, { findId: findDemoId });
    return [
      outsider.createOp(entity, findDemoId(entity), {}, { op: "delete" }),
      outsider.createOp(entity, findDemoId(entity), payload),
      outsider.createOp(entity, randomUUID(), payload),
    ];
  });

  const response = await outsider.sendOps(ops);

  expectNoDemoData(JSON.stringify([response, await outsider.pull()]), ops);
  expect(await digestOrganisation(server, demoOrgId)).toEqual(initialDigests);
});

test("referencing another organisation's media id gives no access to its file", async () => {
  const outsider = await createOutsider();
  const logoUrl = `/media/${findDemoId("media")}`;
  await outsider.patch("/organisation", { logoUrl }).expect(200);

  await outsider.get(logoUrl).expect(404);
});
