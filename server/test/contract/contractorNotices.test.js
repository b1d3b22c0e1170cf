import { beforeAll, expect, test } from "vitest";
import { addMembership } from "../../dev/apiClient.js";
import { createDefect, createMember, createOwner } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
let owner;

beforeAll(async () => {
  owner = await createOwner(server);
});

test("withholds a deleted defect's later title from its former contractor", async () => {
  const contractor = await createMember(owner, "contractor");
  const defectId = await createDefect(owner, { contractorMembershipId: contractor.membership.id });
  await owner
    .patch(`/defects/${defectId}`, { contractorMembershipId: null, title: "Back-charge Apex" })
    .expect(200);
  await owner.delete(`/defects/${defectId}`).expect(204);

  await contractor.sendOp("defectComment", defectId, { comment: "Done" });

  const conflicts = await contractor.pullRecords("conflict");
  expect(conflicts).toMatchObject([{ replaced: { values: { comment: "Done" } } }]);
  expect(JSON.stringify(conflicts)).not.toContain("Back-charge");
});

test("withholds a former inspector's notices once they rejoin as a contractor", async () => {
  const inspector = await createMember(owner, "inspector");
  const defectId = await createDefect(owner);
  await owner.delete(`/defects/${defectId}`).expect(204);
  await inspector.sendOp("defect", defectId, { description: "Internal note" });
  expect(await inspector.pullRecords("conflict")).toHaveLength(1);
  await owner.delete(`/memberships/${inspector.membership.id}`).expect(204);

  const contractor = await addMembership(server, owner.orgId, inspector, { role: "contractor" });

  expect(await contractor.pullRecords("conflict")).toEqual([]);
});
