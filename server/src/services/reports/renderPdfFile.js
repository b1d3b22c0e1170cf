import { pickProperties } from "@stringline/domain/collections";
import { createMediaUrl, getMediaId } from "@stringline/domain/ownerRef";
import { renderPool } from "../../pdf/renderPool.js";
import { RecordSet } from "../records/RecordSet.js";

export function getBranding(organisation) {
  return pickProperties(organisation, ["name", "abn", "colour", "footer", "logoUrl"]);
}

/**
 * Renders pdf/layouts/<layout>.js in a child process, and returns a temporary file of the media
 * store, `{ path, sha256, sizeBytes }`. The layout receives `data`, and an image for each of
 * `imageUrls` whose file has arrived.
 */
export async function renderPdfFile(context, { layout, data, imageUrls }) {
  const { mediaStore } = context;
  const mediaRows = await new RecordSet(context).load(
    "media",
    imageUrls.filter(Boolean).map(getMediaId),
  );
  const imageSources = mediaRows
    .filter(({ sha256 }) => sha256)
    .map((media) => ({
      key: createMediaUrl(media.id),
      kind: media.kind,
      path: mediaStore.getPath(media),
    }));
  return renderPool.runTask({
    layout,
    data,
    imageSources,
    mediaDirectory: mediaStore.rootDirectory,
  });
}
