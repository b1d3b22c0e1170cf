import { getLatestVersion, listPlanPages } from "@stringline/domain/documents";
import { useEffect, useMemo } from "react";
import { useWorkspace } from "../context/WorkspaceContext";
import { sortByText } from "./useProjects";
import { useRecords } from "./useRecords";
import { useIsOnline } from "./useSyncStatus";

const RENDERING_POLL_INTERVAL_MS = 2000;

/** Returns `{ documents, isLoading, error }`, in title order. */
export function useProjectDocuments(projectId) {
  const { records, isLoading, error } = useRecords("document");
  const documents = useMemo(
    () =>
      sortByText(
        records.filter((document) => document.projectId === projectId),
        "title",
      ),
    [records, projectId],
  );
  return { documents, isLoading, error };
}

/** The plans of a project whose latest version has pages to pin. */
export function usePinnablePlans(projectId) {
  return useProjectDocuments(projectId).documents.filter(
    (document) => document.kind === "plan" && listPlanPages(getLatestVersion(document)).length > 0,
  );
}

/** Pulls the feed while the server is still working on one of `documents`. */
export function useRenderingPoll(documents) {
  const { engine } = useWorkspace();
  const isOnline = useIsOnline();
  const isPending = documents.some(({ versions }) =>
    versions.some(({ rendering }) => rendering?.status === "pending"),
  );
  useEffect(() => {
    if (!isPending || !isOnline) return undefined;
    const timer = setInterval(() => engine.syncRecords(), RENDERING_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [engine, isOnline, isPending]);
}
