import { isInReview, isIssuing } from "@stringline/domain/reportRules";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { fetchReadiness } from "../api/reports";
import { useWorkspace, useWorkspaceValue } from "../context/WorkspaceContext";
import { countUnsentInScope } from "../sync/reportRequests";
import { useEntityLoad } from "./useRecords";
import { useIsOnline } from "./useSyncStatus";

const ISSUE_POLL_INTERVAL_MS = 700;

/** Refreshes `report`, which may be undefined, until its PDF is stored. */
export function useIssuePolling(report) {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  useQuery({
    queryKey: [workspace.orgId, "reportIssue", report?.id],
    queryFn: () => workspace.fetchRecord("report", report.id),
    enabled: Boolean(report) && isIssuing(report) && isOnline,
    refetchInterval: ISSUE_POLL_INTERVAL_MS,
    gcTime: 0,
  });
}

/**
 * Returns `{ summary, requiredSigners, blockers, warnings, unsentCount }`. A draft follows its
 * records, so the server is asked again whenever the feed moves. Offline, it is as last stored.
 */
export function useReportReadiness(report) {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const cursor = useWorkspaceValue(({ syncState }) => syncState.cursor);
  const areLoaded = [useEntityLoad("inspection"), useEntityLoad("defect")].every(Boolean);
  const unsentCount = useWorkspaceValue(() =>
    areLoaded && report.state === "draft" ? countUnsentInScope(workspace, report) : 0,
  );
  const { data } = useQuery({
    queryKey: [workspace.orgId, "reportReadiness", report.id, report.state, cursor],
    queryFn: async () => ({
      state: report.state,
      ...(await fetchReadiness(workspace.client, report.id)),
    }),
    enabled: isOnline && (report.state === "draft" || isInReview(report)),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const stored = {
    summary: report.summary,
    requiredSigners: report.requiredSigners,
    blockers: [],
    warnings: [],
  };
  return { ...(data?.state === report.state ? data : stored), unsentCount };
}
