import { preparePrintImage } from "../pdf/printImages.js";
import { PREPARE_PRINT_IMAGE_JOB } from "../services/reports/printImageListener.js";

export default {
  name: PREPARE_PRINT_IMAGE_JOB,
  async handle({ mediaStore, logger }, media) {
    try {
      await preparePrintImage({ kind: "photo", path: mediaStore.getPath(media) });
    } catch (error) {
      // A render prepares any image that is missing, so this job needs no retry.
      logger.warn({ err: error, mediaId: media.id }, "print image was not prepared");
    }
  },
};
