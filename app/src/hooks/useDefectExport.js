import { downloadDefectRegister } from "../api/defects";
import { useDialogs } from "../components/Modal/DialogProvider";
import { useGateways } from "../context/GatewayContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { getCalendarDate } from "../utils/Date/dates";
import { toDefectQuery } from "../utils/Defects/selectDefects";
import { useAction } from "./useAction";

const FORMAT_OPTIONS = [
  {
    value: "xlsx",
    label: "Excel workbook",
    description: "XLSX, with dates and column widths set",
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

/** Returns `[exportRegister, isExporting]`, which shares the defects that match `filters`. */
export function useDefectExport(filters) {
  const { client, engine, media } = useWorkspace();
  const { clock, files, sharing } = useGateways();
  const { chooseOption } = useDialogs();
  const [shareRegister, isExporting] = useAction(
    async ({ value: format, mimeType }) => {
      const path = `${media.directory}/defect-register`;
      // The server builds the file, so it needs this phone's edits first.
      await engine.syncRecords();
      await downloadDefectRegister(client, files, path, { ...toDefectQuery(filters), format });
      await sharing.shareFile(path, {
        fileName: `Defect register ${getCalendarDate(clock.now())}.${format}`,
        mimeType,
      });
      await files.deleteFile(path);
    },
    { offline: "Exporting needs a connection. Try again when you have signal." },
  );

  async function exportRegister() {
    const option = await chooseOption({ title: "Export these defects", options: FORMAT_OPTIONS });
    if (option) shareRegister(option);
  }
  return [exportRegister, isExporting];
}
