import { getSeverityDefaults } from "@stringline/domain/defectDates";
import { omitDeviceZone } from "../Date/dates";

const TRADES_BY_DISCIPLINE = {
  plumbing: "Plumber",
  electrical: "Electrician",
  fire: "Fire services",
  pool: "Fencer",
};
const EMPTY_VALUES = {
  siteId: "",
  title: "",
  description: "",
  locationDescription: "",
  codeRef: "",
  severity: "medium",
  priority: null,
  trade: "",
  discipline: "building",
  contractorMembershipId: null,
  dueDate: null,
  planPosition: null,
};

/** Returns the form's values for `source`, a defect or part of one; what it lacks is empty. */
export function createFormValues(source) {
  return Object.fromEntries(
    Object.entries(EMPTY_VALUES).map(([name, emptyValue]) => [name, source[name] ?? emptyValue]),
  );
}

function findOnlySiteId(view, projectId) {
  const sites = view
    .listRecords("site")
    .filter(
      (site) =>
        !site.archived &&
        !view.getRecord("project", site.projectId)?.archived &&
        (!projectId || site.projectId === projectId),
    );
  return sites.length === 1 ? sites[0].id : undefined;
}

/** Fills everything but the site and title, so that a defect from a failed item saves as it opens. */
export function createInitialValues(defaults, { view, membership, now }) {
  const { inspectionId, itemId, instanceId } = defaults;
  const inspection = view.getRecord("inspection", inspectionId);
  const values = createFormValues({
    ...defaults,
    siteId: defaults.siteId ?? inspection?.siteId ?? findOnlySiteId(view, defaults.projectId),
    discipline: defaults.discipline ?? inspection?.discipline ?? membership.disciplines[0],
  });
  const severityDefaults = getSeverityDefaults(
    values.severity,
    now,
    omitDeviceZone(view.getRecord("site", values.siteId)?.timeZone),
  );
  return {
    ...values,
    inspectionId,
    itemId,
    instanceId,
    trade: values.trade || (TRADES_BY_DISCIPLINE[values.discipline] ?? "Builder"),
    priority: values.priority ?? severityDefaults.priority,
    dueDate: values.dueDate ?? severityDefaults.dueDate,
  };
}

/** The next defect of a walk keeps where it is and who fixes it. */
export function createNextValues(values) {
  return { ...values, title: "", description: "", codeRef: "", planPosition: null };
}
