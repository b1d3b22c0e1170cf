export const PREPARE_PRINT_IMAGE_JOB = "prepare-print-image";

/** Lets the rest of a phone's uploads through before any of them is resized. */
const START_DELAY_MS = 5000;

/** Resizes a photo for print when it arrives, so that a PDF does not have to wait for it. */
export default {
  entity: "media",
  handleChanges(batch, changes) {
    for (const { before, after } of changes) {
      if (after.kind !== "photo" || before?.sha256) continue;
      const { orgId, id, sha256 } = after;
      batch.enqueueJob(
        PREPARE_PRINT_IMAGE_JOB,
        { orgId, id, sha256 },
        { startAfter: new Date(Date.now() + START_DELAY_MS) },
      );
    }
  },
};
