/** @typedef {import("./schema").components["schemas"]["Report"]} Report */

/** @returns {Promise<Report>} */
export function createReport(client, values) {
  return client.post("/reports", values);
}

/** @returns {Promise<Report>} */
export function updateReport(client, reportId, changes) {
  return client.patch(`/reports/${reportId}`, changes);
}

export function deleteReport(client, reportId) {
  return client.delete(`/reports/${reportId}`);
}

/**
 * `step` is submit, signatures, approve, reject, revise or issue.
 * @returns {Promise<Report>}
 */
export function postReportStep(client, reportId, step, body = {}) {
  return client.post(`/reports/${reportId}/${step}`, body);
}

/** Returns `{ summary, requiredSigners, blockers, warnings }`. */
export function fetchReadiness(client, reportId) {
  return client.get(`/reports/${reportId}/readiness`);
}

export function getPreviewRoute(reportId) {
  return `/reports/${reportId}/preview`;
}
