import { formatReportNumber, REPORT_TYPE_LABELS } from "@stringline/domain/labels";
import { getPreviewRoute } from "../api/reports";
import { withTemporaryDownload } from "../api/withTemporaryDownload";
import { useGateways } from "../context/GatewayContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { useAction } from "./useAction";

const PDF_ERROR_MESSAGES = {
  offline: "This PDF isn’t on your phone yet. Open it once you have a connection.",
};
const MAX_SCOPE_NAME_LENGTH = 60;

function describeFile({ type, sequenceNumber, summary, pdfUrl }) {
  const scopeName = Array.from(summary.site?.name ?? summary.projectName)
    .slice(0, MAX_SCOPE_NAME_LENGTH)
    .join("");
  return {
    fileName: `${formatReportNumber(sequenceNumber)} ${REPORT_TYPE_LABELS[type]} - ${scopeName}${pdfUrl ? "" : " DRAFT"}.pdf`,
    mimeType: "application/pdf",
  };
}

/**
 * Returns `{ openPdf, isOpening, sharePdf, isSharing }`. Each action takes a report, or a promise of
 * one. An issued PDF stays on the phone; any other state is rendered afresh as a draft.
 */
export function useReportPdf() {
  const { client, media, createId } = useWorkspace();
  const { files, sharing } = useGateways();

  async function exportPdf(report, consumeFile) {
    if (report.pdfUrl) {
      await media.getUri(report.pdfUrl);
      return consumeFile(media.getPath(report.pdfUrl), describeFile(report));
    }
    const path = `${media.directory}/${createId()}`;
    return withTemporaryDownload(client, files, { route: getPreviewRoute(report.id), path }, () =>
      consumeFile(path, describeFile(report)),
    );
  }

  const [openPdf, isOpening] = useAction(
    async (report) => exportPdf(await report, sharing.openFile),
    PDF_ERROR_MESSAGES,
  );
  const [sharePdf, isSharing] = useAction(
    async (report) => exportPdf(await report, sharing.shareFile),
    PDF_ERROR_MESSAGES,
  );
  return { openPdf, isOpening, sharePdf, isSharing };
}
