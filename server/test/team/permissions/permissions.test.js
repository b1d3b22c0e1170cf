import { randomUUID } from "node:crypto";
import { beforeAll, expect, test } from "vitest";
import { getOpHandler, listOpEntities } from "../../../src/services/records/registry.js";
import { OPERATIONS } from "../../support/apiWalker.js";
import { setUpTestServer } from "../../support/setUpTestServer.js";
import { FIELD_WORK_CASES } from "./fieldWorkCases.js";
import { REPORT_CASES } from "./reportCases.js";
import { RESOURCE_CASES } from "./resourceCases.js";
import { ROLELESS_ROUTES, TEAM_CASES } from "./teamCases.js";
import { createWorld } from "./world.js";

// A case is an object with:
//   target         a route, "PATCH /sites/{id}", or an op, "upsert site"
//   variant        tells the cases of one target apart
//   rule           which actors it allows; see rules.js
//   prepare        (world, client) => { id, body, query, file }
//   allowedStatus  for an allowed request that a business rule then refuses
//   isSlow         renders a PDF, so only the last of the allowed actors is tried
//   restore        (world, client) undoes an allowed request
const CASES = [...TEAM_CASES, ...RESOURCE_CASES, ...FIELD_WORK_CASES, ...REPORT_CASES];
const TARGETS = [...new Set(CASES.map(({ target }) => target))].sort();

const server = setUpTestServer();
let world;
beforeAll(async () => {
  world = await createWorld(server);
});

const isOpTarget = (target) => /^(upsert|delete) /.test(target);

function listRouteTitles(accessLevels) {
  return OPERATIONS.filter(({ access }) => accessLevels.includes(access))
    .map(({ title }) => title)
    .sort();
}

async function sendOp(client, [op, entity], { id, body: { id: newId, ...payload } = {} }) {
  const { status, error } = await client.sendOp(entity, id ?? newId ?? randomUUID(), payload, {
    op,
  });
  if (status === "applied") return "allowed";
  return ["forbidden", "not_found"].includes(error?.code)
    ? "denied"
    : `${status} ${error?.message}`;
}

async function sendRequest(client, [method, path], { id, body, query, file }, allowedStatus) {
  const request = client
    .request(method.toLowerCase(), path.replace("{id}", id))
    .query(query ?? {})
    .buffer(true);
  const response = await (file
    ? request.field(body).attach("file", file, "upload.csv")
    : request.send(body));
  if (allowedStatus ? response.status === allowedStatus : response.ok) return "allowed";
  return ["forbidden", "not_found"].includes(response.body.error?.code)
    ? "denied"
    : `${response.status} ${response.text}`;
}

test("the table covers exactly the organisation routes", () => {
  expect(TARGETS.filter((target) => !isOpTarget(target))).toEqual(
    listRouteTitles(["member", "anyMember"]),
  );
});

test.each(Object.entries(ROLELESS_ROUTES))(
  "the table lists exactly the routes with access %s",
  (access, titles) => {
    expect(titles.toSorted()).toEqual(listRouteTitles([access]));
  },
);

test("the table covers exactly the ops of every sync entity", () => {
  const opTargets = listOpEntities().flatMap((entity) => {
    const { applyUpsert, applyDelete } = getOpHandler(entity);
    return [applyUpsert && `upsert ${entity}`, applyDelete && `delete ${entity}`].filter(Boolean);
  });

  expect(TARGETS.filter(isOpTarget)).toEqual(opTargets.sort());
});

test("no sync op changes a membership", async () => {
  const { client } = world.actors.find(({ role }) => role === "admin");

  expect((await client.sendOp("membership", client.membership.id, { role: "owner" })).status).toBe(
    "rejected",
  );
});

for (const { target, variant, rule, prepare, allowedStatus, restore, isSlow } of CASES) {
  test([target, variant].filter(Boolean).join(": "), async () => {
    const send = isOpTarget(target) ? sendOp : sendRequest;
    const actors = world.actors.filter(
      (actor) => !isSlow || !rule(actor) || actor === world.actors.findLast(rule),
    );
    const outcomes = {};
    // The input is reused until a write succeeds, unless `prepare` takes the client.
    let input;
    for (const { name, client } of actors) {
      if (!input || prepare?.length === 2) input = (await prepare?.(world, client)) ?? {};
      outcomes[name] = await send(client, target.split(" "), input, allowedStatus);
      if (outcomes[name] !== "allowed" || allowedStatus || target.startsWith("GET")) continue;
      input = null;
      await restore?.(world, client);
    }

    expect(outcomes).toEqual(
      Object.fromEntries(actors.map((actor) => [actor.name, rule(actor) ? "allowed" : "denied"])),
    );
  });
}
