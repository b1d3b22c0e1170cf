import { canMaintainProjects } from "@stringline/domain/permissions";
import { createDocumentLinkSchema } from "@stringline/domain/schemas/document";
import { z } from "zod";
import { ApiError, assertAllowed, createNotFoundError } from "../../errors.js";
import { addConflict } from "../sync/conflicts.js";
import { assertFieldsUnchanged } from "../sync/immutableFields.js";
import { loadTemplates, requireTemplate } from "../templates/templateLookup.js";

function createLink(batch, op) {
  const { documentId, templateId, itemId } = op.payload;
  if (batch.get("document", documentId)?.deleted) {
    addConflict(batch, op, { kind: "deleted" });
    return;
  }
  batch.require("document", documentId);
  const { sections } = requireTemplate(batch, { templateId });
  if (!sections.some(({ items }) => items.some(({ id }) => id === itemId)))
    throw new ApiError("unknown_item", `item ${itemId} is not in template ${templateId}`);
  batch.create("documentLink", { id: op.recordId, ...op.payload });
}

/** A link is created or deleted, never changed. */
export default {
  entity: "documentLink",
  payloadSchema: createDocumentLinkSchema(z),
  async load(batch, ops) {
    const payloads = ops.map((op) => op.payload);
    await Promise.all([
      batch.load(
        "documentLink",
        ops.map((op) => op.recordId),
      ),
      batch.load(
        "document",
        payloads.map(({ documentId }) => documentId),
      ),
      loadTemplates(batch, payloads),
    ]);
  },
  applyUpsert(batch, op) {
    assertAllowed(canMaintainProjects(batch.membership), "link documents");
    const link = batch.get("documentLink", op.recordId);
    if (link?.deleted) addConflict(batch, op, { kind: "deleted" });
    else if (link) assertFieldsUnchanged(link, op.payload, Object.keys(op.payload));
    else createLink(batch, op);
  },
  applyDelete(batch, op) {
    assertAllowed(canMaintainProjects(batch.membership), "unlink documents");
    if (!batch.get("documentLink", op.recordId))
      throw createNotFoundError("documentLink", op.recordId);
    batch.delete("documentLink", op.recordId);
  },
};
