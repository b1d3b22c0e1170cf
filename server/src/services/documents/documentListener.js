import { getMediaId } from "@stringline/domain/ownerRef";
import { listUploadedReferenceIds } from "../media/mediaReferences.js";
import { RENDER_PLAN_JOB } from "../plans/planPages.js";

/** Marks a version whose file has arrived, and queues the rendering of a plan's version once. */
function advanceVersion(batch, document, version) {
  const media = batch.get("media", getMediaId(version.fileUrl));
  if (!media.sha256) return version;
  const uploadedVersion = version.uploaded
    ? version
    : { ...version, uploaded: true, sizeBytes: media.sizeBytes };
  if (document.kind !== "plan" || version.rendering) return uploadedVersion;
  batch.enqueueJob(RENDER_PLAN_JOB, {
    orgId: batch.orgId,
    documentId: document.id,
    versionId: version.id,
  });
  return { ...uploadedVersion, rendering: { status: "pending" } };
}

async function advanceDocuments(batch, documentIds) {
  const documents = (await batch.load("document", documentIds)).filter(({ deleted }) => !deleted);
  await batch.load(
    "media",
    documents.flatMap(({ versions }) => versions.map(({ fileUrl }) => getMediaId(fileUrl))),
  );
  for (const document of documents) {
    const versions = document.versions.map((version) => advanceVersion(batch, document, version));
    if (versions.some((version, index) => version !== document.versions[index]))
      batch.update("document", document.id, { versions });
  }
}

async function deleteLinks(batch, documentIds) {
  await batch.loadBy("documentLink", "documentId", documentIds);
  for (const documentId of documentIds)
    for (const link of batch.listBy("documentLink", "documentId", documentId))
      batch.delete("documentLink", link.id);
}

/** A version and its file may arrive in either order. */
export default [
  {
    entity: "media",
    handleChanges: (batch, changes) =>
      advanceDocuments(batch, listUploadedReferenceIds(changes, "document")),
  },
  {
    entity: "document",
    async handleChanges(batch, changes) {
      const documents = changes.map(({ after }) => after);
      await advanceDocuments(
        batch,
        documents.map(({ id }) => id),
      );
      await deleteLinks(
        batch,
        documents.filter(({ deleted }) => deleted).map(({ id }) => id),
      );
    },
  },
];
