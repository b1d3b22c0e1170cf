import { compareValues } from "@stringline/domain/collections";
import { useMemo } from "react";
import { getInductionRegisterRoute } from "../api/inductions";
import { withTemporaryDownload } from "../api/withTemporaryDownload";
import { useGateways } from "../context/GatewayContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { useAction } from "./useAction";
import { useRecords } from "./useRecords";

/** Returns `{ inductions, isLoading, error }`, latest first: those whose `property` equals `value`. */
export function useInductions(property, value) {
  const { records, isLoading, error } = useRecords("induction");
  const inductions = useMemo(
    () =>
      records
        .filter((induction) => induction[property] === value)
        .sort((left, right) => compareValues(right.heldAt, left.heldAt)),
    [records, property, value],
  );
  return { inductions, isLoading, error };
}

/** Returns `[exportRegister, isExporting]`, which shares the PDF of a site's register. */
export function useRegisterExport(site) {
  const { client, engine, media } = useWorkspace();
  const { files, sharing } = useGateways();
  return useAction(
    async () => {
      const path = `${media.directory}/induction-register`;
      // The server builds the file, so it needs this phone's entries and signatures first.
      await engine.sync();
      const route = getInductionRegisterRoute(site.id);
      await withTemporaryDownload(client, files, { route, path }, () =>
        sharing.shareFile(path, {
          fileName: `Induction register ${site.name}.pdf`,
          mimeType: "application/pdf",
        }),
      );
    },
    { offline: "The PDF needs a connection. Every signature is safe on this phone." },
  );
}
