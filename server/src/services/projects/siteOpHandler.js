import { canMaintainProjects } from "@stringline/domain/permissions";
import { createSiteSchema } from "@stringline/domain/schemas/project";
import { canChangeSite } from "@stringline/domain/siteRules";
import { z } from "zod";
import { ApiError, assertAllowed } from "../../errors.js";
import { parseInput } from "../../validation.js";
import { addConflict } from "../sync/conflicts.js";
import { assertFieldsUnchanged } from "../sync/immutableFields.js";
import { mergeFields } from "../sync/mergeFields.js";
import { deleteUnusedRecord, loadDependents } from "./unusedRecords.js";

const siteSchema = createSiteSchema(z);
const FIELD_GROUPS = { lat: "coordinates", lng: "coordinates" };

function assertCoordinatesPaired({ lat, lng }) {
  if (typeof lat !== typeof lng)
    throw new ApiError("invalid_input", `lat ${lat} and lng ${lng} must be sent together`);
}

function createSite(batch, op) {
  const values = parseInput(siteSchema, op.payload);
  const project = batch.require("project", values.projectId);
  assertAllowed(
    canMaintainProjects(batch.membership) || project.holdsSelfChecks,
    "add a site to this project",
  );
  batch.create("site", { id: op.recordId, archived: false, ...values });
}

function updateSite(batch, op, site) {
  assertAllowed(
    canChangeSite(batch.membership, site, batch.get("project", site.projectId)),
    "change this site",
  );
  assertFieldsUnchanged(site, op.payload, ["projectId"]);
  if (site.deleted) addConflict(batch, op, { kind: "deleted" });
  else mergeFields(batch, op, { entity: "site", values: op.payload, fieldGroups: FIELD_GROUPS });
}

export default {
  entity: "site",
  payloadSchema: siteSchema.partial(),
  async load(batch, ops) {
    const sites = await batch.load(
      "site",
      ops.map((op) => op.recordId),
    );
    await batch.load(
      "project",
      [...sites, ...ops.map((op) => op.payload)].map(({ projectId }) => projectId),
    );
    await loadDependents(batch, "site", ops);
  },
  applyUpsert(batch, op) {
    assertCoordinatesPaired(op.payload);
    const site = batch.get("site", op.recordId);
    if (site) updateSite(batch, op, site);
    else createSite(batch, op);
  },
  applyDelete: (batch, op) => deleteUnusedRecord(batch, "site", op.recordId),
};
