import { deriveUuid } from "../../deriveUuid.js";
import { createNotFoundError } from "../../errors.js";
import { findBuiltInTemplate } from "./builtInTemplates.js";

export function getTemplateVersionId(templateId, version) {
  return deriveUuid(templateId, version);
}

/** Loads what requireTemplate needs for `references`, each `{ templateId, templateVersion? }`. */
export async function loadTemplates(recordSet, references) {
  const ownReferences = references.filter(
    ({ templateId }) => templateId && !findBuiltInTemplate(templateId),
  );
  await recordSet.load(
    "template",
    ownReferences.map(({ templateId }) => templateId),
  );
  const supersededIds = ownReferences
    .filter(
      ({ templateId, templateVersion }) =>
        templateVersion && templateVersion < recordSet.get("template", templateId)?.version,
    )
    .map(({ templateId, templateVersion }) => getTemplateVersionId(templateId, templateVersion));
  await recordSet.load("templateVersion", supersededIds);
}

/** Returns a built-in or loaded template; its latest version when `templateVersion` is omitted. */
export function requireTemplate(recordSet, { templateId, templateVersion }) {
  const builtInTemplate = findBuiltInTemplate(templateId, templateVersion);
  if (builtInTemplate) return builtInTemplate;
  const current = recordSet.require("template", templateId);
  if (!templateVersion || templateVersion === current.version) return current;
  const superseded = recordSet.get(
    "templateVersion",
    getTemplateVersionId(templateId, templateVersion),
  );
  if (!superseded)
    throw createNotFoundError("templateVersion", `${templateVersion} of ${templateId}`);
  return { ...superseded, id: templateId };
}
