import { randomUUID } from "node:crypto";
import { indexBy } from "@stringline/domain/collections";
import { DAY_MS } from "@stringline/domain/limits";
import { canChangeBooking, isAssignedInspector } from "@stringline/domain/permissions";
import { In } from "typeorm";
import { deriveUuid } from "../../deriveUuid.js";
import { assertAllowed } from "../../errors.js";
import { runWriteBatch } from "../records/runWriteBatch.js";

export const SYNC_CALENDAR_EVENT_JOB = "sync-calendar-event";
export const CALENDAR_EVENT_STATUSES = ["pending", "synced", "failed", "removed", "disconnected"];

export function belongsInCalendar(inspection, userId) {
  return inspection.inspectorId === userId && inspection.status !== "cancelled";
}

export function enqueueEventSync(batch, { id, revision }, { attemptCount = 0, startAfter } = {}) {
  batch.enqueueJob(
    SYNC_CALENDAR_EVENT_JOB,
    { orgId: batch.orgId, calendarEventId: id, revision, attemptCount },
    { startAfter },
  );
}

/** Returns the visits from the last day onwards that are or were assigned to a user. */
export async function listCurrentVisits(batch, userId) {
  const inspections = await batch
    .createQuery("inspection")
    .andWhere("record.scheduledStart > :since", {
      since: new Date(Date.parse(batch.now) - DAY_MS).toISOString(),
    })
    .andWhere("(record.inspectorId = :userId OR record.formerInspectorIds @> :userIds)", {
      userId,
      userIds: JSON.stringify([userId]),
    })
    .getMany();
  batch.addLoaded("inspection", inspections);
  return inspections;
}

function createMissingEvent(batch, inspection, connection) {
  if (!connection || inspection.status !== "scheduled") return null;
  const { userId, provider } = connection;
  const id = deriveUuid("calendarEvent", inspection.id, userId, provider);
  if (batch.get("calendarEvent", id)) return null;
  return batch.create("calendarEvent", {
    id,
    inspectionId: inspection.id,
    userId,
    provider,
    status: "pending",
    idempotencyKey: randomUUID(),
    revision: 0,
  });
}

function requestEventSync(batch, inspection, calendarEvent, connection) {
  const { id, userId, provider, status, revision } = calendarEvent;
  if (status === "removed" && !belongsInCalendar(inspection, userId)) return;
  if (connection?.provider === provider)
    enqueueEventSync(
      batch,
      batch.update("calendarEvent", id, {
        status: "pending",
        errorCode: null,
        revision: revision + 1,
      }),
    );
  else if (status !== "removed" && status !== "disconnected")
    batch.update("calendarEvent", id, { status: "disconnected", errorCode: null });
}

/** Queues a job for each calendar that holds, or should hold, one of `inspections`. `userId` limits it to that user's. */
export async function stageCalendarSync(batch, inspections, { userId } = {}) {
  if (inspections.length === 0) return;
  await batch.loadBy(
    "calendarEvent",
    "inspectionId",
    inspections.map(({ id }) => id),
  );
  const userIds = userId
    ? [userId]
    : inspections.flatMap((inspection) => [
        inspection.inspectorId,
        ...inspection.formerInspectorIds,
      ]);
  const connections = await batch.manager.findBy("calendarConnection", {
    userId: In([...new Set(userIds)]),
  });
  const connectionsByUserId = indexBy(connections, (connection) => connection.userId);

  for (const inspection of inspections)
    createMissingEvent(batch, inspection, connectionsByUserId.get(inspection.inspectorId));
  const eventsByInspectionId = batch.groupBy("calendarEvent", "inspectionId");
  for (const inspection of inspections) {
    for (const calendarEvent of eventsByInspectionId.get(inspection.id) ?? []) {
      if (!userId || calendarEvent.userId === userId)
        requestEventSync(
          batch,
          inspection,
          calendarEvent,
          connectionsByUserId.get(calendarEvent.userId),
        );
    }
  }
}

export function retryCalendarSync(context, inspectionId) {
  return runWriteBatch(context, async (batch) => {
    await batch.load("inspection", [inspectionId]);
    const inspection = batch.require("inspection", inspectionId);
    const { membership } = batch;
    const managesVisit =
      isAssignedInspector(membership, inspection) || canChangeBooking(membership, inspection);
    assertAllowed(
      managesVisit || inspection.formerInspectorIds.includes(batch.userId),
      "retry this calendar sync",
    );
    await stageCalendarSync(batch, [inspection]);
  });
}
