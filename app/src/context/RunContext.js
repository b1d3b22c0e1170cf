import { createContext, useContext } from "react";

export const RunContext = createContext(null);

/** Returns `{ inspectionId, isEditable, showsBlockers, dispatch, draftFlushers }` of the open run. */
export function useRun() {
  return useContext(RunContext);
}
