import { downloadDefectRegister } from "../api/defects";
import { useDialogs } from "../components/Modal/DialogProvider";
import { useGateways } from "../context/GatewayContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { getCalendarDate } from "../utils/Date/dates";
import { createDefectQuery } from "../utils/Defects/selectDefects";
import { useAction } from "./useAction";

const EXPORT_PATH = "exports/defect-register";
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
  const { client, engine } = useWorkspace();
  const { clock, files, sharing } = useGateways();
  const { chooseOption } = useDialogs();
  const [shareRegister, isExporting] = useAction(
    async ({ value: format, mimeType }) => {
      // The server builds the file, so it needs this phone's edits first.
      await engine.syncRecords();
      await downloadDefectRegister(client, files, EXPORT_PATH, {
        ...createDefectQuery(filters),
        format,
      });
      await sharing.shareFile(EXPORT_PATH, {
        fileName: `Defect register ${getCalendarDate(clock.now())}.${format}`,
        mimeType,
      });
      await files.deleteFile(EXPORT_PATH);
    },
    { offline: "Exporting needs a connection. Try again when you have signal." },
  );

  async function exportRegister() {
    const option = await chooseOption({ title: "Export these defects", options: FORMAT_OPTIONS });
    if (option) shareRegister(option);
  }
  return [exportRegister, isExporting];
}
