import { groupBy } from "@stringline/domain/collections";
import { formatCount, STATUS_LABELS } from "@stringline/domain/labels";
import { parseOwnerRef } from "@stringline/domain/ownerRef";
import { getItemFlag } from "../../sync/UnsentWork";
import { capitalise, describeSubject, findChecklistEntry, getEntityNoun } from "./describeSubject";
import { findAttachedFile } from "./describeValues";

const ICONS_BY_ENTITY = {
  audio: "mic-outline",
  conflict: "close-circle-outline",
  defect: "warning-outline",
  defectComment: "chatbubble-outline",
  defectTransition: "arrow-forward-circle-outline",
  induction: "people-outline",
  inspection: "clipboard-outline",
  itemResult: "checkbox-outline",
  logo: "color-palette-outline",
  organisation: "color-palette-outline",
  photo: "image-outline",
  project: "business-outline",
  signature: "create-outline",
  site: "location-outline",
  template: "list-outline",
  voiceNote: "mic-outline",
};
const INSPECTION_TITLES = {
  in_progress: "Inspection started",
  completed: "Inspection completed",
  cancelled: "Inspection cancelled",
};
const UPLOAD_NOUNS = { audio: "voice note" };

/** Returns the item's edits as one payload. */
export function mergeItemPayloads({ ops }) {
  return Object.assign({}, ...ops.map((op) => op.payload));
}

function getOwner(item) {
  const ownerRef = mergeItemPayloads(item).ownerRef ?? item.uploads[0]?.ownerRef;
  return ownerRef && parseOwnerRef(ownerRef);
}

function getTarget(item) {
  if (item.ops.length > 0) return item.ops[0].target;
  const owner = getOwner(item);
  return owner && { entity: owner.parentEntity, id: owner.parentId };
}

function getEntity({ ops, uploads }) {
  return ops[0]?.entity ?? uploads[0].kind;
}

function createAttachmentTitle(view, noun, owner) {
  if (owner.ownerType === "evidence") return `Evidence ${noun}`;
  if (owner.ownerType === "defect") return `${capitalise(noun)} for a defect`;
  const entry = findChecklistEntry(view, owner.parentId, owner);
  return `${capitalise(noun)} for ${entry ? `item ${entry.number}` : "a checklist item"}`;
}

function createTitle(view, item) {
  const entity = getEntity(item);
  const noun = UPLOAD_NOUNS[entity] ?? getEntityNoun(entity);
  const payload = mergeItemPayloads(item);
  const owner = getOwner(item);
  if (entity === "conflict") return "Conflict dismissed";
  if (item.ops.some((op) => op.op === "delete")) return `${capitalise(noun)} deleted`;
  if (owner) return createAttachmentTitle(view, noun, owner);
  if (item.ops.length === 0) return item.uploads[0].label ?? capitalise(noun);
  if (entity === "itemResult") {
    const entry = findChecklistEntry(view, item.ops[0].recordId, payload);
    return entry ? `Result for item ${entry.number}` : "Checklist result";
  }
  if (entity === "defectComment") return "Comment on a defect";
  if (entity === "defectTransition")
    return `Defect moved to ${STATUS_LABELS[payload.to].toLowerCase()}`;
  if (entity === "inspection" && INSPECTION_TITLES[payload.status])
    return payload.status === "in_progress" && !payload.startedAt
      ? "Inspection reopened"
      : INSPECTION_TITLES[payload.status];
  return item.ops.some((op) => op.isCreate)
    ? `New ${noun}`
    : `Changes to ${entity === "organisation" ? "" : "the "}${noun}`;
}

/**
 * Returns `{ title, subject, icon, photoUrl, target, itemIdentity }` for `items` of UnsentWork: one
 * item, or several results of one inspection.
 */
export function describeItems(view, items) {
  const [item] = items;
  const target = getTarget(item);
  const payload = mergeItemPayloads(item);
  const imageUpload = item.uploads.find(({ kind }) => kind === "photo" || kind === "logo");
  return {
    title:
      items.length > 1 ? formatCount(items.length, "checklist result") : createTitle(view, item),
    subject: (target && describeSubject(view, target)) || (payload.title ?? payload.name ?? ""),
    icon: ICONS_BY_ENTITY[getEntity(item)] ?? "document-outline",
    photoUrl: findAttachedFile(payload).photoUrl ?? imageUpload?.url,
    target,
    itemIdentity: getEntity(item) === "itemResult" ? payload : getOwner(item),
  };
}

function getGroupKey(item) {
  const [firstEntry] = [...item.ops, ...item.uploads];
  return firstEntry.entity === "itemResult"
    ? `${firstEntry.recordId}/${getItemFlag(item)?.error.code}`
    : firstEntry.id;
}

/** Returns `{ key, items, flag }` per row of Sync status. An inspection's results share a row. */
export function groupItems(items) {
  return [...groupBy(items, getGroupKey)].map(([key, groupedItems]) => ({
    key,
    items: groupedItems,
    flag: getItemFlag(groupedItems[0]),
  }));
}
