import { withTemporaryDownload } from "../api/withTemporaryDownload";
import { useGateways } from "../context/GatewayContext";
import { useSession } from "../context/SessionContext";
import { useAction } from "./useAction";

/** Returns `[exportData, isExporting]`, which downloads the ZIP at `route` and shares it. */
export function useDataExport({ route, orgId, fileName }) {
  const session = useSession();
  const { files, sharing } = useGateways();
  return useAction(async () => {
    const path = `exports/${orgId ?? "account"}.zip`;
    await withTemporaryDownload(session.createClient(orgId), files, { route, path }, () =>
      sharing.shareFile(path, { fileName, mimeType: "application/zip" }),
    );
  });
}
