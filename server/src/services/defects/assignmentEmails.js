import { formatCount } from "@stringline/domain/labels";
import { createDefectOwnerRef } from "@stringline/domain/ownerRef";
import { loadAttachments } from "../attachments/attachmentRecordType.js";
import { enqueueEmail } from "../email/emails.js";
import { createEmailAction } from "../notifications/notifyMember.js";
import { createSystemContext, runWriteBatch } from "../records/runWriteBatch.js";
import { createDefectListBlocks, formatDefectTitle, getDefectsTarget } from "./defectMessages.js";

export const PREPARE_ASSIGNMENT_EMAIL_JOB = "prepare-assignment-email";

/** Lets assignments that arrive in several requests share an email. */
const COLLECTION_DELAY_MS = 2000;
const PHOTO_CHECK_INTERVAL_MS = 5000;
const MAX_PHOTO_CHECKS = 12;
const MAX_EMAILED_PHOTOS = 10;

/** The queue runs in real time, so the delay does not use the injected clock. */
export function enqueueAssignmentEmail(batch, membershipId, checkCount = 0) {
  const delayMs = checkCount === 0 ? COLLECTION_DELAY_MS : PHOTO_CHECK_INTERVAL_MS;
  batch.enqueueJob(
    PREPARE_ASSIGNMENT_EMAIL_JOB,
    { orgId: batch.orgId, membershipId, checkCount },
    { startAfter: new Date(Date.now() + delayMs) },
  );
}

async function loadUnemailedDefects(batch, membershipId) {
  const defects = await batch
    .createQuery("defect")
    .andWhere("record.contractorMembershipId = :membershipId", { membershipId })
    .andWhere(
      "record.unemailedAssignmentAt IS NOT NULL AND record.status <> 'closed' AND NOT record.deleted",
    )
    .orderBy("record.sequenceNumber")
    .getMany();
  batch.addLoaded("defect", defects);
  return defects;
}

/** Returns `[defectId, photo]` for the first photo of each defect, up to MAX_EMAILED_PHOTOS. */
async function listLeadPhotos(batch, defects) {
  const getAttachments = await loadAttachments(batch, defects);
  return defects
    .map(({ id }) => [
      id,
      getAttachments(id).photos.find(({ ownerRef }) => ownerRef === createDefectOwnerRef(id)),
    ])
    .filter(([, photo]) => photo)
    .slice(0, MAX_EMAILED_PHOTOS);
}

function createAssignmentEmail(batch, contractor, defects, leadPhotos) {
  const isSingle = defects.length === 1;
  const assignerName = defects.at(-1).history.findLast(({ type }) => type === "assignment").byName;
  const heading = isSingle
    ? "A defect needs your attention"
    : `${formatCount(defects.length, "defect")} need your attention`;
  const imageUrls = new Map(
    leadPhotos.map(([defectId, photo]) => [defectId, photo.annotatedUrl ?? photo.originalUrl]),
  );
  return {
    to: contractor.email,
    subject: isSingle
      ? `Defect assigned: ${formatDefectTitle(defects[0])}`
      : `${formatCount(defects.length, "defect")} assigned by ${batch.context.organisation.name}`,
    heading,
    blocks: [
      `${assignerName} assigned ${isSingle ? "this defect" : "these defects"} to you. When the work is done, add a photo in the app and send it for review.`,
      ...createDefectListBlocks(batch, defects, imageUrls),
    ],
    action: createEmailAction(
      batch,
      contractor,
      getDefectsTarget(defects),
      isSingle ? "Open the defect" : "Open your defects",
    ),
  };
}

async function stageAssignmentEmail(batch, { membershipId, checkCount }) {
  const defects = await loadUnemailedDefects(batch, membershipId);
  if (defects.length === 0) return;
  const leadPhotos = await listLeadPhotos(batch, defects);
  if (checkCount < MAX_PHOTO_CHECKS && leadPhotos.some(([, photo]) => !photo.uploaded)) {
    enqueueAssignmentEmail(batch, membershipId, checkCount + 1);
    return;
  }
  const [contractor] = await batch.load("membership", [membershipId]);
  await batch.load(
    "site",
    defects.map(({ siteId }) => siteId),
  );
  for (const { id } of defects) batch.update("defect", id, { unemailedAssignmentAt: null });
  if (!contractor.removedAt)
    enqueueEmail(batch, createAssignmentEmail(batch, contractor, defects, leadPhotos));
}

/**
 * Queues one email for every assignment that a contractor has not been emailed about, waiting up to a
 * minute for photos that are still uploading. A second run finds nothing left to send.
 */
export async function prepareAssignmentEmail(dependencies, { orgId, ...request }) {
  const context = await createSystemContext(dependencies, orgId);
  if (context)
    await runWriteBatch(context, (batch) => stageAssignmentEmail(batch, request), {
      allowLapsed: true,
    });
}
