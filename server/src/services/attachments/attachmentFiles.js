import { getMediaId } from "@stringline/domain/ownerRef";

export function listAttachmentUrls({ originalUrl, annotatedUrl, audioUrl }) {
  return [originalUrl, annotatedUrl, audioUrl].filter(Boolean);
}

/** The attachment's media rows must be loaded. */
export function areFilesUploaded(recordSet, attachment) {
  return listAttachmentUrls(attachment).every((url) =>
    Boolean(recordSet.get("media", getMediaId(url))?.sha256),
  );
}
