import { downloadFile } from "../api/transfers";
import { useGateways } from "../context/GatewayContext";
import { useSession } from "../context/SessionContext";
import { useAction } from "./useAction";

/** Returns `[exportData, isExporting]`, which downloads the ZIP at `route` and shares it. */
export function useDataExport({ route, orgId, fileName }) {
  const session = useSession();
  const { files, sharing } = useGateways();
  return useAction(async () => {
    const path = `exports/${orgId ?? "account"}.zip`;
    await downloadFile(session.createClient(orgId), files, { route, path });
    await sharing
      .shareFile(path, { fileName, mimeType: "application/zip" })
      .finally(() => files.deleteFile(path));
  });
}
