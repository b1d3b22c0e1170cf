import { MINUTE_MS } from "@stringline/domain/limits";
import { MoreThan } from "typeorm";
import { preparePrintImage } from "../integrations/imageCopies.js";

const LOOKBACK_MS = 3 * MINUTE_MS;
const MAX_PHOTOS_PER_RUN = 1000;

/**
 * Resizes newly arrived photos for print, one at a time, so that a PDF seldom waits for them. A job
 * per upload would double the cost of POST /media. A render prepares whatever this has missed.
 */
export default {
  name: "prepare-print-images",
  cron: "* * * * *",
  queueOptions: { retryLimit: 0, policy: "stately" },
  async handle({ dataSource, mediaStore, clock, logger }) {
    const photos = await dataSource.manager.find("media", {
      where: { kind: "photo", updatedAt: MoreThan(new Date(clock.now().getTime() - LOOKBACK_MS)) },
      order: { updatedAt: "DESC" },
      take: MAX_PHOTOS_PER_RUN,
    });
    for (const media of photos) {
      try {
        await preparePrintImage({ kind: media.kind, path: mediaStore.getPath(media) });
      } catch (error) {
        logger.warn({ err: error, mediaId: media.id }, "print image was not prepared");
      }
    }
  },
};
