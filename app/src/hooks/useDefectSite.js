import { useWorkspaceValue } from "../context/WorkspaceContext";

/** A contractor receives no site records, so their defects carry the site instead. */
export function useDefectSite(defect) {
  return useWorkspaceValue(({ view }) => view.getRecord("site", defect.siteId)) ?? defect.site;
}
