import { getMediaId, parseOwnerRef } from "@stringline/domain/ownerRef";
import { listUploadedReferenceIds } from "../media/mediaReferences.js";
import { areFilesUploaded, listAttachmentUrls } from "./attachmentFiles.js";

/** Marks an attachment as uploaded when its last file arrives. */
const uploadListener = {
  entity: "media",
  async handleChanges(batch, changes) {
    const attachments = await batch.load(
      "attachment",
      listUploadedReferenceIds(changes, "attachment"),
    );
    await batch.load("media", attachments.flatMap(listAttachmentUrls).map(getMediaId));
    for (const attachment of attachments) {
      if (!attachment.uploaded && areFilesUploaded(batch, attachment))
        batch.update("attachment", attachment.id, { uploaded: true });
    }
  },
};

/** Sends the parent through the feed again, since it carries its attachments. */
const parentListener = {
  entity: "attachment",
  handleChanges(batch, changes) {
    const owners = changes.map(({ after }) => parseOwnerRef(after.ownerRef));
    for (const entity of ["inspection", "defect"]) {
      const parentIds = owners
        .filter(({ parentEntity }) => parentEntity === entity)
        .map(({ parentId }) => parentId);
      batch.touch(entity, parentIds);
    }
  },
};

export default [uploadListener, parentListener];
