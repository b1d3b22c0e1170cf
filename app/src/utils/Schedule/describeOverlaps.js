import { formatVisitName, getScheduledEnd } from "@stringline/domain/scheduling";
import { formatTime } from "../Date/dates";
import { formatSiteLine } from "../Sites/formatSiteLine";
import { sortByStart } from "./scheduleRows";

/** One line per visit. `view` is the workspace's RecordView. */
export function describeOverlaps(view, visits) {
  return sortByStart(visits)
    .map((visit) => {
      const site = view.getRecord("site", visit.siteId);
      const [start, end] = [visit.scheduledStart, getScheduledEnd(visit)].map((instant) =>
        formatTime(instant, site?.timeZone),
      );
      return `${start} to ${end}: ${formatVisitName(visit)} at ${formatSiteLine(site)}`;
    })
    .join("\n");
}
