import { pickProperties } from "@stringline/domain/collections";
import { getContractorName } from "@stringline/domain/defectRules";
import { DISCIPLINE_LABELS } from "@stringline/domain/labels";
import { getMediaId } from "@stringline/domain/ownerRef";
import { loadAttachments } from "../attachments/attachmentRecordType.js";
import { loadTemplates } from "../templates/templateLookup.js";
import { describeDefect, describePerson, describeSite } from "./contentParts.js";
import { describeInspection } from "./inspectionContent.js";
import { getBranding } from "./renderPdfFile.js";

/** These print neither photos nor whole checklists. */
const SUMMARY_TYPES = ["certificate", "compliance"];
/** For a project that has no site yet. */
const DEFAULT_TIME_ZONE = "Australia/Sydney";

async function loadPhotos(recordSet, report, parents) {
  if (SUMMARY_TYPES.includes(report.type)) return () => [];
  const getAttachments = await loadAttachments(recordSet, parents);
  return (parent) => getAttachments(parent.id).photos;
}

/** Leaves out a logo whose file has not arrived, so that the content cannot change later. */
async function loadBranding(recordSet) {
  const [organisation] = await recordSet.load("organisation", [recordSet.orgId]);
  const [logo] = await recordSet.load(
    "media",
    organisation.logoUrl ? [getMediaId(organisation.logoUrl)] : [],
  );
  return { ...getBranding(organisation), logoUrl: logo?.sha256 ? organisation.logoUrl : null };
}

/**
 * Returns everything that a report prints, apart from its sign-off, as plain JSON. Submission
 * freezes this value. `scope` comes from loadScope.
 */
export async function buildContent(recordSet, report, scope) {
  const { project, site, sites, inspections, defects } = scope;
  recordSet.addLoaded("membership", await recordSet.createQuery("membership").getMany());
  await loadTemplates(recordSet, inspections);
  const listPhotos = await loadPhotos(recordSet, report, [...inspections, ...defects]);
  const [supersededReport] = await recordSet.load("report", [report.supersededReportId]);
  return {
    ...pickProperties(report, ["type", "sequenceNumber", "statutoryReference"]),
    supersededSequenceNumber: supersededReport?.sequenceNumber ?? null,
    capturedAt: recordSet.context.clock.now().toISOString(),
    timeZone: sites[0]?.timeZone ?? DEFAULT_TIME_ZONE,
    branding: await loadBranding(recordSet),
    author: describePerson(recordSet, report.createdByUserId),
    project: pickProperties(project, [
      "name",
      "reference",
      "client",
      "approvalNumbers",
      "nccEdition",
      "holdsSelfChecks",
    ]),
    site: site && describeSite(site),
    filters: [
      scope.inspection?.templateName,
      scope.contractor && getContractorName(scope.contractor),
      DISCIPLINE_LABELS[report.scope.discipline],
    ].filter(Boolean),
    inspections: inspections.map((inspection) =>
      describeInspection(recordSet, scope.getRuleInput(inspection), {
        photos: listPhotos(inspection),
        isSummary: SUMMARY_TYPES.includes(report.type),
      }),
    ),
    upcomingInspections: scope.upcomingInspections.map((inspection) => ({
      ...pickProperties(inspection, ["templateName", "discipline", "scheduledStart"]),
      site: describeSite(recordSet.get("site", inspection.siteId)),
    })),
    defects: defects.map((defect) => describeDefect(recordSet, defect, listPhotos(defect))),
  };
}

export function listContentPhotos({ inspections, defects }) {
  return [
    ...inspections.flatMap(({ sections }) =>
      sections.flatMap(({ entries }) => entries.flatMap(({ photos = [] }) => photos)),
    ),
    ...defects.flatMap(({ foundPhotos, evidencePhotos }) => [...foundPhotos, ...evidencePhotos]),
  ];
}

/** The media URL of every file that the content prints. */
export function listContentUrls(content) {
  return [
    content.branding.logoUrl,
    ...(SUMMARY_TYPES.includes(content.type)
      ? []
      : content.defects.map(({ planPosition }) => planPosition?.cropUrl)),
    ...content.inspections.map(({ declaration }) => declaration?.signatureUrl),
    ...listContentPhotos(content).map(({ url }) => url),
  ].filter(Boolean);
}

/** What the app shows of a report without opening its PDF. */
export function summariseContent(content) {
  const { inspections, defects, site } = content;
  const sumResults = (result) =>
    inspections.reduce((total, { counts }) => total + counts[result], 0);
  return {
    issuerName: content.branding.name,
    projectName: content.project.name,
    site,
    filters: content.filters,
    timeZone: content.timeZone,
    outcome: inspections.length === 1 ? inspections[0].outcome : null,
    inspectionCount: inspections.length,
    resultCounts: Object.fromEntries(
      ["pass", "fail", "monitor", "na"].map((result) => [result, sumResults(result)]),
    ),
    defectCount: defects.length,
    openDefectCount: defects.filter(({ status }) => status !== "closed").length,
    photoCount: listContentPhotos(content).length,
  };
}
