const ROUTES_BY_ENTITY = {
  conflict: () => ["SyncStatus"],
  defect: (defectId) => ["DefectDetail", { defectId }],
  defectList: () => ["DefectList"],
  document: (documentId) => ["DocumentDetail", { documentId }],
  inspection: (inspectionId) => ["InspectionDetail", { inspectionId }],
  membership: () => ["Team"],
  project: (projectId) => ["ProjectDetail", { projectId }],
  report: (reportId) => ["ReportDetail", { reportId }],
  site: (siteId) => ["SiteDetail", { siteId }],
};

const LINK_PATTERN = /\/open\/([0-9a-f-]{36})\/([a-zA-Z]+)\/([0-9a-f-]{36})(?:$|[/?#])/;

/** Opens the page of `target`, `{ entity, id }`, or the inbox if it has none. */
export function openTarget(navigation, target) {
  const hasRoute = target && Object.hasOwn(ROUTES_BY_ENTITY, target.entity);
  const [routeName, params] = hasRoute ? ROUTES_BY_ENTITY[target.entity](target.id) : ["Inbox"];
  navigation.navigate(routeName, params);
}

/** Returns `{ orgId, target }` of a link ending in /open/{orgId}/{entity}/{id}, or null. */
export function parseTargetLink(url) {
  const match = LINK_PATTERN.exec(url);
  return match && { orgId: match[1], target: { entity: match[2], id: match[3] } };
}
