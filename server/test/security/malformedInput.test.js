import { randomUUID } from "node:crypto";
import * as fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { ApiClient } from "../../dev/apiClient.js";
import { seedDemoData } from "../../dev/seed/seedDemoData.js";
import { createSession } from "../../src/services/auth/sessions.js";
import { listOpEntities } from "../../src/services/records/registry.js";
import {
  createSampleInput,
  createSamplePayload,
  digestOrganisation,
  loadIdLookup,
  OPERATIONS,
  sendOperation,
} from "../support/apiWalker.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const SEED = Number(process.env.PROPERTY_SEED ?? 20270110);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 12);
const EDGE_VALUES = [
  null,
  "",
  " ",
  "\0",
  "\ud800",
  "__proto__",
  "x".repeat(10_001),
  -1,
  0.5,
  2 ** 31,
  1e308,
  true,
  [],
  {},
  [null],
  { "\0": 1 },
  "0000-00-00",
  "2027-02-30T00:00:00Z",
  "00000000-0000-0000-0000-000000000000",
];

const server = setUpTestServer();
let owner, findId;

beforeAll(async () => {
  ({ owner } = (await seedDemoData(server)).members);
  await server.runJobs();
  findId = await loadIdLookup(server, owner.orgId);
});

const valueArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_VALUES), weight: 3 },
  { arbitrary: fc.jsonValue({ maxDepth: 2 }), weight: 1 },
);

function listPaths(value, path = []) {
  const childPaths =
    value !== null && typeof value === "object"
      ? Object.keys(value).flatMap((key) => listPaths(value[key], [...path, key]))
      : [];
  return [path, ...childPaths];
}

function replaceAtPath(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), {
    [key]: replaceAtPath(value[key], rest, replacement),
  });
}

/** Yields `sample` with the value at one of `paths` replaced by an arbitrary one. */
function createMutationArbitrary(sample, paths) {
  return fc
    .tuple(fc.constantFrom(...paths), valueArbitrary)
    .map(([path, value]) => replaceAtPath(sample, path, value));
}

function listMutablePaths(input) {
  // The query and the path hold text, so their containers are not replaced.
  return listPaths(input).filter(
    (path) => path.length > 1 || (path[0] === "body" && input.body !== undefined),
  );
}

function stringifyValues(values) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      (typeof value === "string" ? value : JSON.stringify(value)).toWellFormed(),
    ]),
  );
}

const digestRecords = () => digestOrganisation(server, owner.orgId, ["sync_counters"]);
const OPERATIONS_WITH_INPUT = OPERATIONS.filter(
  (operation) =>
    listMutablePaths(createSampleInput(operation, { findId: () => randomUUID(), isComplete: true }))
      .length > 0,
);

test.each(OPERATIONS_WITH_INPUT)(
  "$title answers malformed input with no 500 and no partial write",
  async (operation) => {
    const { dependencies } = server;
    const client = new ApiClient(server, {
      ...owner,
      token: await createSession(dependencies, dependencies.dataSource.manager, owner.user.id),
    });
    const sample = createSampleInput(operation, { findId, isComplete: true });

    const property = fc.asyncProperty(
      createMutationArbitrary(sample, listMutablePaths(sample)),
      async ({ params, query, body }) => {
        const digestsBefore = operation.method !== "get" && (await digestRecords());
        const response = await sendOperation(client, operation, {
          params: stringifyValues(params),
          query: stringifyValues(query),
          body,
        });

        expect(response.status).toBeLessThan(500);
        if (digestsBefore && response.status >= 400)
          expect(await digestRecords()).toEqual(digestsBefore);
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
);

test("every sync entity answers a malformed op with no 500 and no partial write", async () => {
  for (const entity of listOpEntities()) {
    const payload = createSamplePayload(entity, { findId });
    const samples = [findId(entity), randomUUID()].map((recordId) =>
      owner.createOp(entity, recordId, payload, { baseVersion: 0, dependsOn: [] }),
    );
    // One field alone gets past the rules that a whole sample would meet first.
    const singleFieldSamples = Object.entries(payload).map(([name, value]) => ({
      ...samples[0],
      payload: { [name]: value },
    }));
    const opArbitrary = fc.oneof(
      ...[...samples, ...samples, ...singleFieldSamples].map((sample) =>
        createMutationArbitrary(
          sample,
          listPaths(sample).filter((path) => path[0] !== "id"),
        ),
      ),
    );

    const property = fc.asyncProperty(opArbitrary, async (op) => {
      const digestsBefore = await digestRecords();
      const { results } = await owner.sendOps([op?.id ? { ...op, id: randomUUID() } : op]);

      if (results[0].status === "rejected") expect(await digestRecords()).toEqual(digestsBefore);
    });
    await fc.assert(property, { seed: SEED, numRuns: 2 * RUN_COUNT, endOnFailure: true });
  }
}, 300_000);
