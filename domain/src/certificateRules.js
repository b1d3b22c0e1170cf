import { listCurrentResults } from "./checklist.js";
import { isAllNotApplicable, listUnresolvedFailures } from "./completion.js";

/**
 * Returns `{ reason, count? }` if a completed inspection cannot be certified, or null. `defects`
 * are those of the inspection; `reinspections` are its follow-ups at any depth.
 */
export function getCertificateBlocker({ inspection, defects, reinspections }) {
  const failureCount = listUnresolvedFailures({ inspection, defects, reinspections }).length;
  if (failureCount > 0) return { reason: "failure_unresolved", count: failureCount };
  if (isAllNotApplicable(inspection)) return { reason: "all_not_applicable" };
  const hasFailure = listCurrentResults(inspection).some(({ result }) => result === "fail");
  const isCleared = reinspections.some(
    ({ status, outcome }) => status === "completed" && outcome === "satisfactory",
  );
  return inspection.outcome === "not_satisfactory" && !hasFailure && !isCleared
    ? { reason: "not_satisfactory" }
    : null;
}

/** Applies to every defect at a certificate's sites, whichever inspection raised it. */
export function isDefectBlockingCertificate({ severity, status }) {
  return status !== "closed" && (severity === "critical" || severity === "high");
}
