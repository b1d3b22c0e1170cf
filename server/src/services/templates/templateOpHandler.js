import { pickProperties } from "@stringline/domain/collections";
import { hasPermission } from "@stringline/domain/permissions";
import { createTemplateSchema } from "@stringline/domain/schemas/template";
import {
  hasTemplateContent,
  TEMPLATE_CONTENT_FIELDS,
  TEMPLATE_DEFAULTS,
} from "@stringline/domain/templates";
import { z } from "zod";
import { deriveUuid } from "../../deriveUuid.js";
import { TEMPLATE_CONTENT_COLUMNS } from "../../entities/Template.js";
import { assertAllowed } from "../../errors.js";
import { parseInput } from "../../validation.js";
import { addConflict } from "../sync/conflicts.js";
import { mergeFields } from "../sync/mergeFields.js";
import { findBuiltInTemplate } from "./builtInTemplates.js";
import { getTemplateVersionId } from "./templateLookup.js";

const templateSchema = createTemplateSchema(z);

function getVersionFields(batch, op, version) {
  const content = pickProperties(op.payload, TEMPLATE_CONTENT_FIELDS);
  content.sections &&= content.sections.map((section, index) => ({
    ...section,
    id: section.id ?? deriveUuid(op.id, index),
  }));
  return {
    ...content,
    version,
    saveOpId: op.id,
    savedAt: op.updatedAt,
    savedByUserId: batch.userId,
  };
}

/** A device's consecutive offline saves are not stale, whichever versions the server gave them. */
function isStaleSave(op, template) {
  return (
    Boolean(op.baseVersion) &&
    op.baseVersion !== template.version &&
    !op.dependsOn?.includes(template.saveOpId)
  );
}

function describeVersion({ savedByUserId, name, version }) {
  return { userId: savedByUserId, values: { name, version } };
}

function saveNextVersion(batch, op, template) {
  batch.create("templateVersion", {
    ...pickProperties(template, Object.keys(TEMPLATE_CONTENT_COLUMNS)),
    id: getTemplateVersionId(template.id, template.version),
    templateId: template.id,
  });
  const saved = batch.update(
    "template",
    template.id,
    getVersionFields(batch, op, template.version + 1),
  );
  if (isStaleSave(op, template)) {
    addConflict(batch, op, {
      kind: "template",
      kept: describeVersion(saved),
      replaced: describeVersion(template),
    });
  }
}

/** Templates are archived, never deleted, because inspections refer to their versions. */
export default {
  entity: "template",
  payloadSchema: templateSchema.partial(),
  load: (batch, ops) =>
    batch.load(
      "template",
      ops.map((op) => op.recordId),
    ),
  applyUpsert(batch, op) {
    assertAllowed(hasPermission(batch.membership, "editTemplates"), "edit templates");
    assertAllowed(!findBuiltInTemplate(op.recordId), "change a built-in template");
    const template = batch.get("template", op.recordId);
    if (!template) {
      parseInput(templateSchema, op.payload);
      batch.create("template", {
        id: op.recordId,
        ...TEMPLATE_DEFAULTS,
        ...getVersionFields(batch, op, 1),
      });
    } else if (hasTemplateContent(op.payload)) {
      saveNextVersion(batch, op, template);
    }
    mergeFields(batch, op, {
      entity: "template",
      values: pickProperties(op.payload, ["archived"]),
    });
    return { version: batch.get("template", op.recordId).version };
  },
};
