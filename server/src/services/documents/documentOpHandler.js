import { appendVersions } from "@stringline/domain/documents";
import { canMaintainProjects } from "@stringline/domain/permissions";
import { createDocumentSchema, MAX_DOCUMENT_VERSIONS } from "@stringline/domain/schemas/document";
import { z } from "zod";
import { ApiError, assertAllowed, createNotFoundError } from "../../errors.js";
import { parseInput } from "../../validation.js";
import { loadMedia, referenceMedia } from "../media/mediaReferences.js";
import { addConflict } from "../sync/conflicts.js";
import { assertFieldsUnchanged } from "../sync/immutableFields.js";
import { mergeFields } from "../sync/mergeFields.js";

const documentSchema = createDocumentSchema(z);

function addVersions(batch, op, newVersions) {
  const { id, title, versions: existingVersions } = batch.get("document", op.recordId);
  const namedVersions = newVersions.map((version) => ({ fileName: title, ...version }));
  const versions = appendVersions(existingVersions, namedVersions, {
    uploadedBy: batch.userId,
    at: op.updatedAt,
  });
  if (versions.length > MAX_DOCUMENT_VERSIONS)
    throw new ApiError(
      "too_large",
      `version count ${versions.length} exceeds MAX_DOCUMENT_VERSIONS ${MAX_DOCUMENT_VERSIONS}`,
    );
  for (const { fileUrl } of versions.slice(existingVersions.length))
    referenceMedia(batch, fileUrl, { entity: "document", id });
  batch.update("document", id, { versions });
}

export default {
  entity: "document",
  payloadSchema: documentSchema.partial(),
  async load(batch, ops) {
    await Promise.all([
      batch.load(
        "document",
        ops.map((op) => op.recordId),
      ),
      batch.load(
        "project",
        ops.map((op) => op.payload.projectId),
      ),
      loadMedia(
        batch,
        ops.flatMap((op) => op.payload.versions ?? []).map(({ fileUrl }) => fileUrl),
      ),
    ]);
  },
  applyUpsert(batch, op) {
    assertAllowed(canMaintainProjects(batch.membership), "change documents");
    const { versions, ...values } = op.payload;
    const document = batch.get("document", op.recordId);
    if (document?.deleted) {
      const { id } = addConflict(batch, op, { kind: "deleted" });
      for (const { fileUrl } of versions ?? [])
        referenceMedia(batch, fileUrl, { entity: "conflict", id });
      return;
    }
    if (document) {
      assertFieldsUnchanged(document, values, ["projectId"]);
      mergeFields(batch, op, { entity: "document", values });
    } else {
      batch.require("project", parseInput(documentSchema, op.payload).projectId);
      batch.create("document", { id: op.recordId, ...values, versions: [] });
    }
    if (versions) addVersions(batch, op, versions);
  },
  applyDelete(batch, op) {
    assertAllowed(canMaintainProjects(batch.membership), "delete documents");
    if (!batch.get("document", op.recordId)) throw createNotFoundError("document", op.recordId);
    batch.delete("document", op.recordId);
  },
};
