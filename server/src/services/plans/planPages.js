import { createReadStream } from "node:fs";
import { mkdtempDisposable } from "node:fs/promises";
import { join } from "node:path";
import { upsertBy } from "@stringline/domain/collections";
import { getMediaId } from "@stringline/domain/ownerRef";
import { runPlanRenderer } from "../../integrations/planRenderer/runPlanRenderer.js";
import { createGeneratedMedia } from "../media/generatedMedia.js";
import { RecordSet } from "../records/RecordSet.js";
import { createSystemContext, runWriteBatch } from "../records/runWriteBatch.js";
import { enqueueMissingCrops } from "./planCrops.js";
import { storeImage } from "./planImages.js";

export const RENDER_PLAN_JOB = "render-plan";

async function findPendingVersion(recordSet, { documentId, versionId }) {
  const [document] = await recordSet.load("document", [documentId]);
  return document?.versions.find(
    ({ id, rendering }) => id === versionId && rendering?.status === "pending",
  );
}

function createFailure(errorCode) {
  return { rendering: { status: "failed", errorCode }, images: [] };
}

/** Returns `{ rendering, images }`. */
async function renderMedia(context, media) {
  const { mediaStore, logger } = context;
  await using outputDirectory = await mkdtempDisposable(
    join(mediaStore.temporaryDirectory, "plan-"),
  );
  const result = await runPlanRenderer({
    inputPath: mediaStore.getPath(media),
    contentType: media.contentType,
    outputDirectory: outputDirectory.path,
  });
  if (result.errorCode) {
    logger.warn({ mediaId: media.id, ...result }, "plan rendering failed");
    return createFailure(result.errorCode);
  }
  const images = [];
  const pages = [];
  for (const { path, thumbnailPath, width, height } of result.pages) {
    const image = await storeImage(context, createReadStream(path));
    const thumbnail = await storeImage(context, createReadStream(thumbnailPath));
    images.push(image, thumbnail);
    pages.push({ url: image.url, thumbnailUrl: thumbnail.url, width, height });
  }
  return { rendering: { status: "ready", pageCount: result.pageCount, pages }, images };
}

/** Renders one version of a plan, and records its page images or why it has none. */
export async function renderPlanVersion(
  dependencies,
  { orgId, documentId, versionId },
  { isLastAttempt },
) {
  const context = await createSystemContext(dependencies, orgId);
  if (!context) return;
  const recordSet = new RecordSet(context);
  const version = await findPendingVersion(recordSet, { documentId, versionId });
  if (!version) return;
  const [media] = await recordSet.load("media", [getMediaId(version.fileUrl)]);
  const { rendering, images } = await renderMedia(context, media).catch((error) => {
    if (!isLastAttempt) throw error;
    context.logger.error(
      { err: error, mediaId: media.id },
      "plan rendering failed on its last attempt",
    );
    return createFailure("internal_error");
  });

  async function saveRendering(batch) {
    if (!(await findPendingVersion(batch, { documentId, versionId }))) return;
    const document = batch.get("document", documentId);
    for (const image of images)
      createGeneratedMedia(batch, image.media, { entity: "document", id: documentId });
    batch.update("document", documentId, {
      versions: upsertBy(document.versions, { id: versionId, rendering }),
    });
    await enqueueMissingCrops(batch, document);
  }
  await runWriteBatch(context, saveRendering, { allowLapsed: true });
}
