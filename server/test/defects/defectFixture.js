import { createEvidenceOwnerRef } from "@stringline/domain/ownerRef";
import { beforeEach } from "vitest";
import {
  attachPhoto,
  createDefect,
  createMember,
  createOwner,
  createSite,
} from "../support/factories.js";

/** Returns an object that holds a new organisation's clients and site in each test. */
export function setUpDefectFixture(server) {
  const fixture = {};
  beforeEach(async () => {
    const owner = await createOwner(server);
    const [inspector, contractor, site] = await Promise.all([
      createMember(owner, "inspector", { name: "Mei Chen" }),
      createMember(owner, "contractor", { name: "Dan Ruiz", company: "Apex Carpentry" }),
      createSite(owner, { accessNotes: "Gate code 4412" }),
    ]);
    /** Raises a defect as the inspector, assigned to the contractor. Returns its id. */
    const raiseDefect = (overrides) =>
      createDefect(inspector, {
        siteId: site.siteId,
        contractorMembershipId: contractor.membership.id,
        ...overrides,
      });
    Object.assign(fixture, { owner, inspector, contractor, ...site, raiseDefect });
  });
  return fixture;
}

export function sendTransition(client, defectId, from, to, comment) {
  return client.sendOp("defectTransition", defectId, { from, to, comment });
}

/** Takes an open defect to pending_review. */
export async function submitForReview(client, defectId) {
  await attachPhoto(client, createEvidenceOwnerRef(defectId));
  await client.applyOps([
    client.createOp("defectTransition", defectId, { from: "open", to: "in_progress" }),
    client.createOp("defectTransition", defectId, { from: "in_progress", to: "pending_review" }),
  ]);
}
