import { useCachedRecord } from "./useRecords";

/** A contractor receives no site records, so their defects carry the site instead. */
export function useDefectSite(defect) {
  return useCachedRecord("site", defect.siteId) ?? defect.site;
}
