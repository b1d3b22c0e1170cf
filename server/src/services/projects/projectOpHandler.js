import { canMaintainProjects } from "@stringline/domain/permissions";
import { createProjectSchema } from "@stringline/domain/schemas/project";
import { z } from "zod";
import { ApiError, assertAllowed } from "../../errors.js";
import { parseInput } from "../../validation.js";
import { mergeFields } from "../sync/mergeFields.js";

const projectSchema = createProjectSchema(z);

/** Projects are archived, never deleted, because reports refer to them. */
export default {
  entity: "project",
  payloadSchema: projectSchema.partial(),
  load: (batch, ops) =>
    batch.load(
      "project",
      ops.map((op) => op.recordId),
    ),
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
    if (project.holdsSelfChecks && op.payload.archived)
      throw new ApiError("immutable_field", "the self-checks project cannot be archived");
    mergeFields(batch, op, { entity: "project", values: op.payload });
  },
};
