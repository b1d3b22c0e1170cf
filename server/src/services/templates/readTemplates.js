import { createVisibleQuery, omitBookkeeping, serializeRecords } from "../records/readRecords.js";
import { RecordSet } from "../records/RecordSet.js";
import { listBuiltInTemplates } from "./builtInTemplates.js";
import { loadTemplates, requireTemplate } from "./templateLookup.js";

export async function listTemplates(context) {
  const recordSet = new RecordSet(context);
  const ownTemplates = await createVisibleQuery(recordSet, "template")
    .orderBy("record.name")
    .getMany();
  return [
    ...(await serializeRecords(recordSet, "template", ownTemplates)),
    ...listBuiltInTemplates(),
  ];
}

export async function readTemplate(context, reference) {
  const recordSet = new RecordSet(context);
  await loadTemplates(recordSet, [reference]);
  return { builtIn: false, ...omitBookkeeping(requireTemplate(recordSet, reference)) };
}
