import { withTemporaryDownload } from "../api/withTemporaryDownload";
import { useDialogs } from "../context/DialogContext";
import { useGateways } from "../context/GatewayContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { useAction } from "./useAction";

const FORMAT_OPTIONS = [
  {
    value: "xlsx",
    label: "Excel workbook",
    description: "XLSX, ready to open in Excel",
    icon: "grid-outline",
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  },
  {
    value: "csv",
    label: "CSV file",
    description: "For importing into other software",
    icon: "document-outline",
    mimeType: "text/csv",
  },
];

/**
 * Returns `[exportSpreadsheet, isExporting]`. It asks for a format under `title`, downloads
 * `getRoute(format)` and shares it as `fileName`, which has no extension.
 */
export function useSpreadsheetExport({ title, fileName, getRoute }) {
  const { client, engine, media } = useWorkspace();
  const { files, sharing } = useGateways();
  const { chooseOption } = useDialogs();
  const [shareSpreadsheet, isExporting] = useAction(
    async ({ value: format, mimeType }) => {
      const path = `${media.directory}/spreadsheet-export`;
      // The server builds the file, so it needs this phone's edits first.
      await engine.syncRecords();
      await withTemporaryDownload(client, files, { route: getRoute(format), path }, () =>
        sharing.shareFile(path, { fileName: `${fileName}.${format}`, mimeType }),
      );
    },
    { offline: "Exporting needs a connection. Try again when you have signal." },
  );

  async function exportSpreadsheet() {
    const option = await chooseOption({ title, options: FORMAT_OPTIONS });
    if (option) shareSpreadsheet(option);
  }
  return [exportSpreadsheet, isExporting];
}
