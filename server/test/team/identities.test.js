import { expect, test } from "vitest";
import { findSession } from "../../src/services/auth/sessions.js";
import { createOwner } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();

test("requests that share a query each get their own identity", async () => {
  const [first, second] = [await createOwner(server), await createOwner(server)];
  const requests = [
    [first.token, first.orgId],
    ["unknown", first.orgId],
    [second.token, first.orgId],
    [second.token, second.orgId],
    [first.token, null],
  ];
  const identities = await Promise.all(
    requests.map(([token, orgId]) => findSession(server.dependencies, token, orgId)),
  );
  expect(
    identities.map((identity) => identity && [identity.user.id, identity.membership?.id]),
  ).toEqual([
    [first.user.id, first.membership.id],
    null,
    [second.user.id, undefined],
    [second.user.id, second.membership.id],
    [first.user.id, undefined],
  ]);
});
