import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { pickProperties } from "@stringline/domain/collections";
import { createMediaUrl, getMediaId } from "@stringline/domain/ownerRef";
import { renderPool } from "../../pdf/renderPool.js";
import { RecordSet } from "../records/RecordSet.js";

export function getBranding(organisation) {
  return pickProperties(organisation, ["name", "abn", "colour", "footer", "logoUrl"]);
}

/**
 * Renders pdf/layouts/<layout>.js in a child process, and returns a temporary file of the media
 * store, `{ path, sizeBytes }`. The layout receives `data`, and an image for each of
 * `imageUrls` whose file has arrived.
 */
export async function renderPdfFile(context, { layout, data, imageUrls }) {
  const { mediaStore, organisation } = context;
  const mediaIds = imageUrls.filter(Boolean).map(getMediaId);
  // Three raw columns: hydrating thousands of rows would hold up the event loop.
  const mediaRows = await new RecordSet(context)
    .createQuery("media")
    .select("record.id", "id")
    .addSelect("record.kind", "kind")
    .addSelect("record.sha256", "sha256")
    .andWhere("record.id = ANY(:mediaIds) AND record.sha256 IS NOT NULL", { mediaIds })
    .getRawMany();
  const imageSources = mediaRows.map((media) => ({
    key: createMediaUrl(media.id),
    kind: media.kind,
    path: mediaStore.getPath({ ...media, orgId: organisation.id }),
  }));
  const path = join(mediaStore.temporaryDirectory, randomUUID());
  const sizeBytes = await renderPool.runTask({ layout, data, imageSources, outputPath: path });
  return { path, sizeBytes };
}
