import { findPinnedPage, formatPlanTitle, getLatestVersion } from "@stringline/domain/documents";
import { useCachedRecord } from "./useRecords";

/** Returns `{ page, title, isSuperseded }` for a pin. A contractor holds no plan, so gets no `page`. */
export function usePinnedPlan(planPosition) {
  const document = useCachedRecord("document", planPosition?.documentId);
  const { version, page } = planPosition ? findPinnedPage(document, planPosition) : {};
  if (!page) return { title: planPosition?.planTitle };
  return {
    page,
    title: formatPlanTitle(document, version, planPosition.page),
    isSuperseded: version !== getLatestVersion(document),
  };
}
