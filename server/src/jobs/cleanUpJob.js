import { removeExpiredCredentials } from "../services/auth/expiredCredentials.js";
import { removeUnreferencedMedia } from "../services/media/mediaCleanUp.js";

export default {
  name: "clean-up",
  // 16:30 UTC is the early morning in every Australian zone.
  cron: "30 16 * * *",
  queueOptions: { expireInSeconds: 3600 },
  async handle(dependencies) {
    await removeExpiredCredentials(dependencies);
    await removeUnreferencedMedia(dependencies);
  },
};
