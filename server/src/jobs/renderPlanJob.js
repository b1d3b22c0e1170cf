import { RENDER_PLAN_JOB, renderPlanVersion } from "../services/plans/planPages.js";

const RETRY_LIMIT = 3;

export default {
  name: RENDER_PLAN_JOB,
  queueOptions: { retryLimit: RETRY_LIMIT },
  workOptions: { includeMetadata: true },
  handle: (dependencies, data, job) =>
    renderPlanVersion(dependencies, data, { isLastAttempt: job.retryCount >= RETRY_LIMIT }),
};
