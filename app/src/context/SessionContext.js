import { createContext, useContext, useSyncExternalStore } from "react";

export const SessionContext = createContext(null);

/** Returns the Session, for its actions. */
export function useSession() {
  return useContext(SessionContext);
}

/** Returns `{ status, user, memberships, currentOrgId, workspaces, hasExpired }`. */
export function useSessionState() {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, () => session.state);
}
