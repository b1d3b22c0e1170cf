import { getEntryKey, listChecklistEntries } from "@stringline/domain/checklist";
import { formatDefectNumber } from "@stringline/domain/labels";
import { findTemplateVersion } from "../../hooks/useTemplateVersion";

const ENTITY_NOUNS = {
  defectComment: "comment",
  defectTransition: "status change",
  documentLink: "document link",
  itemResult: "checklist result",
  organisation: "branding",
  template: "checklist template",
};

/** "voiceNote" is "voice note". */
export function splitCamelCase(name) {
  return name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

export function capitalise(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getEntityNoun(entity) {
  return ENTITY_NOUNS[entity] ?? splitCamelCase(entity);
}

/** Names the record `{ entity, id }`: "Frame · Lot 14". Returns "" if it is not on this phone. */
export function describeSubject(view, { entity, id }, formatSite = (site) => site?.name) {
  const record = view.getRecord(entity, id);
  if (!record) return "";
  const siteName = formatSite(view.getRecord("site", record.siteId));
  if (entity === "inspection") return [record.templateName, siteName].filter(Boolean).join(" · ");
  const name = record.title ?? record.name ?? siteName ?? "";
  return entity === "defect" && record.sequenceNumber
    ? `${formatDefectNumber(record.sequenceNumber)} · ${name}`
    : name;
}

/** Returns the checklist entry of `{ itemId, instanceId }`, if its checklist is on this phone. */
export function findChecklistEntry(view, inspectionId, identity) {
  const inspection = view.getRecord("inspection", inspectionId);
  const template = inspection && findTemplateVersion(view, inspection);
  const entryKey = getEntryKey(identity);
  return template && listChecklistEntries(template, inspection).find(({ key }) => key === entryKey);
}

const DETAIL_ROUTES = {
  defect: (defectId) => ["DefectDetail", { defectId }],
  document: (documentId) => ["DocumentDetail", { documentId }],
  inspection: (inspectionId) => ["InspectionDetail", { inspectionId }],
  project: (projectId) => ["ProjectDetail", { projectId }],
  site: (siteId) => ["SiteDetail", { siteId }],
  template: (templateId) => ["TemplateDetail", { templateId }],
};

/**
 * Returns `{ label, route }` to open the record `{ entity, id }`, or null if it is gone. `route` is
 * the arguments of navigate. With `itemIdentity`, it opens the checklist at that item.
 */
export function createSubjectLink(view, { entity, id }, itemIdentity) {
  if (!DETAIL_ROUTES[entity] || !view.getRecord(entity, id)) return null;
  if (entity === "inspection" && itemIdentity?.itemId)
    return {
      label: "Open the item",
      route: ["InspectionRun", { inspectionId: id, entryKey: getEntryKey(itemIdentity) }],
    };
  return { label: `Open the ${entity}`, route: DETAIL_ROUTES[entity](id) };
}
