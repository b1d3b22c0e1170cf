import { formatReportNumber } from "@stringline/domain/labels";
import { formatLongDate } from "../../dates.js";
import { createBrandedDocument } from "../brandedDocument.js";
import { countDocumentPages } from "../pdfDocument.js";
import { layOutCertificate } from "../reports/certificate.js";
import { layOutComplianceReport } from "../reports/complianceReport.js";
import { layOutOpenDefects, layOutResolvedDefects } from "../reports/defectReports.js";
import { formatScope } from "../reports/formats.js";
import { layOutInspectionReport } from "../reports/inspectionReport.js";

/**
 * Each takes `{ content, signOff, blockers, images, countPages }` and returns a layout,
 * `{ title, content, runningTitle?, hasTitle? }`. `countPages(layout)` lays one out on trial.
 */
const LAYOUTS = {
  inspection: layOutInspectionReport,
  open_defects: layOutOpenDefects,
  resolved_defects: layOutResolvedDefects,
  certificate: layOutCertificate,
  compliance: layOutComplianceReport,
};

export default async function createReportDefinition(data, images) {
  const { content, signOff } = data;
  const number = formatReportNumber(content.sequenceNumber);
  const createdAt = signOff.issuedAt ?? content.capturedAt;
  const date = formatLongDate(createdAt, content.timeZone);
  const createDefinition = (layout) =>
    createBrandedDocument({
      branding: content.branding,
      images,
      subtitle: formatScope(content),
      reference: `Report ${number}`,
      dateLine: signOff.issuedAt ? `Issued ${date}` : `DRAFT · ${date}`,
      pageLabel: number,
      isDraft: !signOff.issuedAt,
      createdAt,
      ...layout,
    });
  const countPages = (layout) => countDocumentPages(createDefinition(layout));
  return createDefinition(await LAYOUTS[content.type]({ ...data, images, countPages }));
}
