import { summariseTemplateVersion } from "@stringline/domain/templates";
import { addDocumentIds } from "../documents/documentLinks.js";
import { createVisibleQuery, omitBookkeeping, serializeRecords } from "../records/readRecords.js";
import { RecordSet } from "../records/RecordSet.js";
import { listBuiltInTemplates, listBuiltInVersions } from "./builtInTemplates.js";
import { loadTemplates, requireTemplate } from "./templateLookup.js";

export async function listTemplates(context) {
  const recordSet = new RecordSet(context);
  const ownTemplates = await createVisibleQuery(recordSet, "template")
    .orderBy("record.name")
    .getMany();
  return addDocumentIds(recordSet, [
    ...(await serializeRecords(recordSet, "template", ownTemplates)),
    ...listBuiltInTemplates(),
  ]);
}

export async function readTemplate(context, reference) {
  const recordSet = new RecordSet(context);
  await loadTemplates(recordSet, [reference]);
  const [template] = await addDocumentIds(recordSet, [
    omitBookkeeping(requireTemplate(recordSet, reference)),
  ]);
  return { builtIn: false, ...template };
}

function listSupersededSummaries(context, templateId) {
  return new RecordSet(context)
    .createQuery("templateVersion")
    .select("record.version", "version")
    .addSelect("record.name", "name")
    .addSelect("record.savedAt", "savedAt")
    .addSelect("record.savedByUserId", "savedByUserId")
    .addSelect(
      "jsonb_array_length(jsonb_path_query_array(record.sections, '$[*].items[*].id'))",
      "itemCount",
    )
    .andWhere("record.templateId = :templateId", { templateId })
    .orderBy("record.version", "DESC")
    .getRawMany();
}

/** Returns a summary of each version, the latest first. */
export async function listTemplateVersions(context, templateId) {
  const builtInVersions = listBuiltInVersions(templateId);
  if (builtInVersions) return builtInVersions.map(summariseTemplateVersion).reverse();
  const current = await readTemplate(context, { templateId });
  return [
    summariseTemplateVersion(current),
    ...(await listSupersededSummaries(context, templateId)),
  ];
}
