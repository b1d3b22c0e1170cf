import { groupBy } from "@stringline/domain/collections";
import { addCalendarDays, DEADLINE_ALERT_LEAD_MS } from "@stringline/domain/defectDates";
import { formatCount, formatDefectNumber } from "@stringline/domain/labels";
import { isContractor } from "@stringline/domain/permissions";
import { isLapsed } from "@stringline/domain/plan";
import { notifyMember } from "../notifications/notifyMember.js";
import { runWriteBatch } from "../records/runWriteBatch.js";
import { sweepOrganisations } from "../scheduling/sweepOrganisations.js";
import { DUE_INSTANT_SQL } from "./defectFilters.js";
import {
  createDefectListBlocks,
  findResponsibleMember,
  formatDueDate,
  getDefectsTarget,
  loadDefectMembers,
  summariseDefects,
} from "./defectMessages.js";

/**
 * Restricts `query` to unfinished defects that fall due within the lead time and have had no alert for
 * that date. One raised inside the lead time is left out, since its due date was only just announced.
 */
function selectUnalertedDefects(query, now) {
  const today = now.toISOString().slice(0, 10);
  return (
    query
      .andWhere("record.status IN ('open', 'in_progress') AND NOT record.deleted")
      // Covers every time zone, and lets the due date index narrow the scan.
      .andWhere("record.dueDate BETWEEN :firstDate AND :lastDate", {
        firstDate: addCalendarDays(today, -1),
        lastDate: addCalendarDays(today, 3),
      })
      .andWhere("record.alertedDueDate IS DISTINCT FROM record.dueDate")
      .andWhere(
        `EXISTS (SELECT FROM sites WHERE sites.org_id = record.orgId AND sites.id = record.siteId AND ${DUE_INSTANT_SQL} > :now
        AND ${DUE_INSTANT_SQL} - make_interval(secs => :leadSeconds) BETWEEN record.createdAt AND :now)`,
        { now, leadSeconds: DEADLINE_ALERT_LEAD_MS / 1000 },
      )
  );
}

function notifyDeadline(batch, recipient, defects) {
  const isSingle = defects.length === 1;
  notifyMember(batch, recipient, {
    type: "defect_deadline",
    title: isSingle
      ? `${formatDefectNumber(defects[0].sequenceNumber)} is due ${formatDueDate(defects[0])}`
      : `${formatCount(defects.length, "defect")} are due within 2 days`,
    body: isSingle ? defects[0].title : summariseDefects(defects),
    target: getDefectsTarget(defects),
    email: isContractor(recipient) && {
      blocks: [
        "When the work is done, add a photo in the app and send it for review.",
        ...createDefectListBlocks(batch, defects),
      ],
    },
  });
}

/** Selects again under the organisation's lock, so that concurrent sweeps cannot both send. */
async function stageDeadlineAlerts(batch) {
  const defects = await selectUnalertedDefects(batch.createQuery("defect"), new Date(batch.now))
    .orderBy("record.sequenceNumber")
    .getMany();
  batch.addLoaded("defect", defects);
  await loadDefectMembers(batch, defects);
  await batch.load(
    "site",
    defects.map(({ siteId }) => siteId),
  );
  const alerts = defects.flatMap((defect) =>
    [batch.get("membership", defect.contractorMembershipId), findResponsibleMember(batch, defect)]
      .filter(Boolean)
      .map((recipient) => ({ recipient, defect })),
  );
  for (const [recipient, ownAlerts] of groupBy(alerts, (alert) => alert.recipient))
    notifyDeadline(
      batch,
      recipient,
      ownAlerts.map(({ defect }) => defect),
    );
  for (const { id, dueDate } of defects) batch.update("defect", id, { alertedDueDate: dueDate });
}

/** Alerts each defect's contractor and assigner once, 48 hours before 17:00 site time on its due date. */
export function sendDeadlineAlerts(dependencies) {
  const { dataSource, clock } = dependencies;
  const query = selectUnalertedDefects(
    dataSource.createQueryBuilder("defect", "record"),
    clock.now(),
  );
  return sweepOrganisations(dependencies, query, async (context) => {
    if (!isLapsed(context.organisation, clock.now()))
      await runWriteBatch(context, stageDeadlineAlerts);
  });
}
