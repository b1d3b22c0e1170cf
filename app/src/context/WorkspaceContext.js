import { NavigationContext } from "@react-navigation/native";
import { createContext, useCallback, useContext, useSyncExternalStore } from "react";

const COVERED_PAGE_DELAY_MS = 1000;
const deferredListeners = new Set();
let flushTimer = null;

export const WorkspaceContext = createContext(null);

function flushDeferredListeners() {
  clearTimeout(flushTimer);
  flushTimer = null;
  for (const listener of deferredListeners) listener();
  deferredListeners.clear();
}

/**
 * A page that is covered by another catches up shortly afterwards, or on focus, so that an edit
 * renders only the page in view within its frame.
 */
function subscribePage(workspace, navigation, listener) {
  const removeFocusListener = navigation?.addListener("focus", flushDeferredListeners);
  const unsubscribe = workspace.subscribe(() => {
    if (!navigation || navigation.isFocused()) return listener();
    deferredListeners.add(listener);
    flushTimer ??= setTimeout(flushDeferredListeners, COVERED_PAGE_DELAY_MS);
  });
  return () => {
    deferredListeners.delete(listener);
    removeFocusListener?.();
    unsubscribe();
  };
}

/** Returns the Workspace of the current organisation. */
export function useWorkspace() {
  return useContext(WorkspaceContext);
}

/** Re-renders when `select(workspace)` changes. It must return a primitive or a memoised value. */
export function useWorkspaceValue(select) {
  const workspace = useWorkspace();
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => subscribePage(workspace, navigation, listener),
    [workspace, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(workspace));
}
