import { useEffect } from "react";
import { useWorkspaceValue } from "../../context/WorkspaceContext";
import { useOfflineReadiness } from "./useOfflineReadiness";

/** Lets the first page draw before the preparation reads the cache. */
const PREPARATION_DELAY_MS = 3000;

/** Prepares for offline use after launch and after each pull. */
export default function OfflinePreparation() {
  const lastSyncedAt = useWorkspaceValue(({ syncState }) => syncState.lastSyncedAt);
  const { refetch } = useOfflineReadiness({ enabled: false });
  useEffect(() => {
    if (!lastSyncedAt) return undefined;
    const timer = setTimeout(() => refetch({ cancelRefetch: false }), PREPARATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [lastSyncedAt, refetch]);
  return null;
}
