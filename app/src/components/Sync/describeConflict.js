import { omitProperties } from "@stringline/domain/collections";
import { parseOwnerRef } from "@stringline/domain/ownerRef";
import { PARENT_ENTITIES } from "../../sync/createOp";
import { formatSiteLine } from "../../utils/Sites/formatSiteLine";
import {
  capitalise,
  createSubjectLink,
  describeSubject,
  findChecklistEntry,
  getEntityNoun,
} from "./describeSubject";
import { describeValues, findAttachedFile, findUserName } from "./describeValues";

/** An attachment's notice names either the attachment or its parent. */
function findAttachmentParent(view, recordId) {
  const hasAttachment = ({ id, photos, voiceNotes }) =>
    id === recordId || [...photos, ...voiceNotes].some((attachment) => attachment.id === recordId);
  for (const entity of ["inspection", "defect"]) {
    const parent = view.listRecords(entity).find(hasAttachment);
    if (parent) return { entity, id: parent.id };
  }
  return null;
}

function getTarget(view, { entity, recordId, replaced }) {
  if (replaced.values.ownerRef) {
    const { parentEntity, parentId } = parseOwnerRef(replaced.values.ownerRef);
    return { entity: parentEntity, id: parentId };
  }
  const attachmentParent =
    ["photo", "voiceNote"].includes(entity) && findAttachmentParent(view, recordId);
  return attachmentParent || { entity: PARENT_ENTITIES[entity] ?? entity, id: recordId };
}

/** Each returns `{ title, explanation?, keptText?, replacedLabel?, hasCopies? }`. `keptText` stands for the kept copy. */
const WORDING_BY_KIND = {
  itemResult: ({ itemName, isOneAuthor }) => ({
    title: isOneAuthor ? `Two phones answered ${itemName}` : `Two people answered ${itemName}`,
  }),
  field: ({ noun, isOneAuthor }) => ({
    title: `Two ${isOneAuthor ? "phones" : "people"} changed this ${noun}`,
  }),
  transition: () => ({ title: "This defect had already moved on", replacedLabel: "Not applied" }),
  template: () => ({
    title: "Two people edited this template",
    explanation: "The later save is the current version. The other is kept as an earlier version.",
    replacedLabel: "Earlier",
  }),
  completed: ({ itemName, hasItem }) => ({
    title: hasItem
      ? `A change to ${itemName} came after completion`
      : "A change came after completion",
    explanation: "A manager can reopen the inspection to add it.",
    keptText: "The inspection as it was completed",
    replacedLabel: "Not added",
  }),
  deleted: ({ targetNoun, target, view }) => ({
    title: view.getRecord(target.entity, target.id)
      ? "What was changed had been deleted"
      : `This ${targetNoun} had been deleted`,
    keptText: "The deletion",
    replacedLabel: "Not added",
  }),
  cancelled: ({ whose }) => ({
    title: "This inspection was cancelled",
    explanation: `Work had already begun on site. ${whose} results and photos are saved with it.`,
    hasCopies: false,
  }),
  reassigned: ({ target, whose, conflict, view }) =>
    target.entity === "inspection"
      ? {
          title: `This inspection was reassigned to ${findUserName(view, conflict.kept?.values.inspectorId) ?? "someone else"}`,
          explanation: `Work had already begun on site. ${whose} results and photos are saved with it, for the new inspector to complete.`,
          hasCopies: false,
        }
      : {
          title: "This defect went to another contractor",
          keptText: "The new assignment",
          replacedLabel: "Not added",
        },
};

/** Returns `{ caption, status, lines, photoUrl, audioUrl }`. A result or status shows as a chip. */
function describeCopy(view, caption, values, { showsBlanks }) {
  const status = values.result ?? values.to ?? values.status;
  const lines = describeValues(view, omitProperties(values, ["result", "to", "status"]))
    .filter(({ text }) => text || showsBlanks)
    .map((line) => ({ ...line, text: line.text || "Left blank" }));
  const file = findAttachedFile(values);
  const isEmpty = !status && lines.length === 0 && !file.photoUrl && !file.audioUrl;
  return {
    caption,
    status,
    lines,
    ...file,
    text: isEmpty && ("result" in values ? "No answer" : "A deletion"),
  };
}

/** Returns `{ title, subject, explanation, copies, link }` for a conflict notice shown to `userId`. */
export function describeConflict(view, conflict, userId) {
  const { kind, entity, kept, replaced } = conflict;
  const target = getTarget(view, conflict);
  const record = view.getRecord(target.entity, target.id);
  const itemIdentity = replaced.values.ownerRef
    ? parseOwnerRef(replaced.values.ownerRef)
    : replaced.values;
  const hasItem = target.entity === "inspection" && Boolean(itemIdentity.itemId);
  const entry = hasItem && findChecklistEntry(view, target.id, itemIdentity);

  function getPossessive(copy) {
    if (copy?.userId === userId) return "yours";
    const name = findUserName(view, copy?.userId);
    return name ? `${name}’s` : "someone else’s";
  }

  const wording = (WORDING_BY_KIND[kind] ?? WORDING_BY_KIND.field)({
    view,
    conflict,
    target,
    hasItem,
    itemName: entry ? `item ${entry.number}` : "an item",
    noun: getEntityNoun(entity),
    targetNoun: getEntityNoun(target.entity),
    isOneAuthor: kept?.userId === replaced.userId,
    whose: replaced.userId === userId ? "Your" : capitalise(getPossessive(replaced)),
  });
  const { title, explanation, keptText, replacedLabel = "Replaced", hasCopies = true } = wording;
  const options = { showsBlanks: kind === "field" };
  const isFieldCopy = kind === "itemResult" && kept.userId === record?.inspectorId;
  const keptCopy =
    keptText || !kept
      ? { caption: "Kept", lines: [], text: keptText ?? "The current version" }
      : describeCopy(
          view,
          `Kept: ${getPossessive(kept)}${isFieldCopy ? ", on site" : ""}`,
          kept.values,
          options,
        );
  return {
    title,
    subject: describeSubject(view, target, formatSiteLine) || replaced.recordTitle,
    explanation,
    copies: hasCopies
      ? [
          keptCopy,
          describeCopy(
            view,
            `${replacedLabel}: ${getPossessive(replaced)}`,
            replaced.values,
            options,
          ),
        ]
      : [],
    link: createSubjectLink(view, target, itemIdentity),
  };
}
