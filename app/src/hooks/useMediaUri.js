import { useQuery } from "@tanstack/react-query";
import { useWorkspace } from "../context/WorkspaceContext";
import { useIsOnline } from "./useSyncStatus";

const RETRY_INTERVAL_MS = 15_000;

/** Returns `{ uri, isUnavailable }` for a media URL, downloading the file or its thumbnail once. */
export function useMediaUri(mediaUrl, { isThumbnail = false } = {}) {
  const { orgId, media } = useWorkspace();
  const isOnline = useIsOnline();
  const { data, isError } = useQuery({
    queryKey: [orgId, "media", mediaUrl, { isThumbnail }],
    queryFn: () => (isThumbnail ? media.getThumbnailUri(mediaUrl) : media.getUri(mediaUrl)),
    enabled: Boolean(mediaUrl),
    // The record can arrive before its file has been uploaded.
    refetchInterval: (query) => isOnline && !query.state.data && RETRY_INTERVAL_MS,
    staleTime: 60_000,
  });
  return { uri: data, isUnavailable: !data && isError };
}
