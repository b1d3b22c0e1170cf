import { useQuery } from "@tanstack/react-query";
import { useSession, useSessionState } from "../context/SessionContext";

/**
 * Reads the user's memberships on mount, because only the open organisation pulls its changes.
 * Offline, the stored memberships stay in use.
 */
export function useMembershipRefresh() {
  const session = useSession();
  const { user } = useSessionState();
  useQuery({
    queryKey: ["memberships", user?.id],
    queryFn: () => session.refreshMemberships().then(() => true),
    enabled: Boolean(user),
  });
}
