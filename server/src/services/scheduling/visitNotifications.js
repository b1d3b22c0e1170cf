import { formatDuration } from "@stringline/domain/labels";
import { formatVisitName } from "@stringline/domain/scheduling";
import { formatDateTime, formatInZone } from "../../dates.js";
import { notifyMember } from "../notifications/notifyMember.js";
import { findMembershipOfUser } from "../team/memberships.js";

/** Loads the sites and inspectors that notifyOfVisit reads. */
export async function loadVisitReferences(batch, inspections) {
  await batch.load(
    "site",
    inspections.map(({ siteId }) => siteId),
  );
  await batch.loadBy(
    "membership",
    "userId",
    inspections.map(({ inspectorId }) => inspectorId),
  );
}

/** "Tue 12 Jan 2027, 9:15 am AEDT", in the site's zone. */
export function formatVisitTime(batch, { siteId, scheduledStart }) {
  const { timeZone } = batch.get("site", siteId);
  return `${formatInZone(scheduledStart, timeZone, "EEE")} ${formatDateTime(scheduledStart, timeZone)}`;
}

/** Tells the inspector of `inspection` by inbox, push and email. `note` is a further sentence. */
export function notifyOfVisit(batch, inspection, { type, heading, note }) {
  const inspector = findMembershipOfUser(batch, inspection.inspectorId);
  if (!inspector) return;
  const site = batch.get("site", inspection.siteId);
  const visitTime = formatVisitTime(batch, inspection);
  const details = [
    ["When", visitTime],
    ["Duration", formatDuration(inspection.durationMin)],
    ["Site", site.name],
    ["Address", site.address],
    ["Getting in", site.accessNotes],
  ].filter(([, value]) => value);
  const title = `${heading}: ${formatVisitName(inspection)}`;
  notifyMember(batch, inspector, {
    type,
    title,
    body: [`${visitTime} at ${site.address}.`, note].filter(Boolean).join(" "),
    target: { entity: "inspection", id: inspection.id },
    email: { subject: `${title}, ${visitTime}`, blocks: [note, { details }].filter(Boolean) },
  });
}
