import { canMaintainProjects } from "@stringline/domain/permissions";
import { createProjectSchema } from "@stringline/domain/schemas/project";
import { z } from "zod";
import { ApiError, assertAllowed } from "../../errors.js";
import { parseInput } from "../../validation.js";
import { addConflict } from "../sync/conflicts.js";
import { mergeFields } from "../sync/mergeFields.js";
import { deleteUnusedRecord, loadDependents } from "./unusedRecords.js";

const projectSchema = createProjectSchema(z);

function assertNotSelfChecksProject(project, action) {
  if (project?.holdsSelfChecks)
    throw new ApiError("immutable_field", `the self-checks project cannot be ${action}`);
}

export default {
  entity: "project",
  payloadSchema: projectSchema.partial(),
  async load(batch, ops) {
    await batch.load(
      "project",
      ops.map((op) => op.recordId),
    );
    await loadDependents(batch, "project", ops);
  },
  applyUpsert(batch, op) {
    assertAllowed(canMaintainProjects(batch.membership), "change projects");
    const project = batch.get("project", op.recordId);
    if (!project) {
      batch.create("project", {
        id: op.recordId,
        approvalNumbers: [],
        archived: false,
        holdsSelfChecks: false,
        ...parseInput(projectSchema, op.payload),
      });
      return;
    }
    if (op.payload.archived) assertNotSelfChecksProject(project, "archived");
    if (project.deleted) addConflict(batch, op, { kind: "deleted" });
    else mergeFields(batch, op, { entity: "project", values: op.payload });
  },
  applyDelete(batch, op) {
    assertNotSelfChecksProject(batch.get("project", op.recordId), "deleted");
    deleteUnusedRecord(batch, "project", op.recordId);
  },
};
