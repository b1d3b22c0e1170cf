import { ISSUE_REPORT_JOB, issueReport } from "../services/reports/reportIssue.js";

const RETRY_LIMIT = 3;

export default {
  name: ISSUE_REPORT_JOB,
  queueOptions: { retryLimit: RETRY_LIMIT, retryDelay: 2 },
  workOptions: { localConcurrency: 2, includeMetadata: true },
  handle: (dependencies, data, job) =>
    issueReport(dependencies, data, { isLastAttempt: job.retryCount >= RETRY_LIMIT }),
};
