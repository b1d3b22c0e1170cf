import { randomUUID } from "node:crypto";
import {
  CALENDAR_PROVIDER_LABELS,
  formatVisitName,
  getScheduledEnd,
} from "@stringline/domain/scheduling";
import { deriveUuid } from "../../deriveUuid.js";
import { CalendarError } from "../../integrations/calendar/providerRequests.js";
import { createRecordLink, notifyMember } from "../notifications/notifyMember.js";
import { RecordSet } from "../records/RecordSet.js";
import { createSystemContext, runWriteBatch } from "../records/runWriteBatch.js";
import { findMembershipOfUser } from "../team/memberships.js";
import { belongsInCalendar, enqueueEventSync } from "./calendarEvents.js";
import { replaceTokens, runWithAccessToken } from "./calendarTokens.js";

/** The delays add up to about two hours; after that only Retry or a further change sends the event. */
const MAX_RETRIES = 8;
const FIRST_RETRY_DELAY_SECONDS = 30;
const MAX_RETRY_DELAY_SECONDS = 3600;

/** All that leaves the server. It names no client, project or person, and holds no access notes. */
function createProviderEvent(context, inspection, site) {
  const name = formatVisitName(inspection);
  return {
    title: /inspection/i.test(name) ? name : `${name} inspection`,
    location: site.address,
    description: `Open in Stringline: ${createRecordLink(context, { entity: "inspection", id: inspection.id })}`,
    start: inspection.scheduledStart,
    end: getScheduledEnd(inspection),
    timeZone: site.timeZone,
  };
}

async function saveProviderEvent(provider, accessToken, { externalId, idempotencyKey }, event) {
  if (!externalId) return provider.createEvent(accessToken, idempotencyKey, event);
  if (await provider.updateEvent(accessToken, externalId, event)) return externalId;
  return provider.createEvent(accessToken, deriveUuid(idempotencyKey, externalId), event);
}

/** Returns the changes that record the provider's new state. */
async function writeToProvider(context, connection, { calendarEvent, event, shouldExist }) {
  const provider = context.calendarProviders[connection.provider];
  if (!provider)
    throw new CalendarError(
      "refused",
      `provider ${connection.provider} has no credentials on this server`,
    );
  return runWithAccessToken(context, connection, async (accessToken) => {
    if (shouldExist)
      return {
        status: "synced",
        externalId: await saveProviderEvent(provider, accessToken, calendarEvent, event),
      };
    // A create may have succeeded although its response was lost; repeating it reveals the id.
    const externalId =
      calendarEvent.externalId ??
      (await provider.createEvent(accessToken, calendarEvent.idempotencyKey, event));
    await provider.deleteEvent(accessToken, externalId);
    return { status: "removed", externalId: null, idempotencyKey: randomUUID() };
  });
}

/** The job queue runs on real time, not on the injected clock. */
function getRetryTime({ retryAfterSeconds = 0 }, attemptCount) {
  const backoffSeconds = FIRST_RETRY_DELAY_SECONDS * 2 ** attemptCount * (0.75 + Math.random() / 2);
  return new Date(
    Date.now() +
      1000 * Math.max(retryAfterSeconds, Math.min(backoffSeconds, MAX_RETRY_DELAY_SECONDS)),
  );
}

async function requestReconnection(batch, { userId, provider, inspectionId }) {
  await batch.loadBy("membership", "userId", [userId]);
  const membership = findMembershipOfUser(batch, userId);
  if (!membership) return;
  notifyMember(batch, membership, {
    type: "calendar_revoked",
    title: `Reconnect ${CALENDAR_PROVIDER_LABELS[provider]}`,
    body: "Stringline no longer has access, so your visits aren't reaching your calendar.",
    target: { entity: "inspection", id: inspectionId },
  });
}

async function stageOutcome(
  batch,
  { calendarEventId, revision, attemptCount },
  { changes, error, isNewlyRevoked },
) {
  const [calendarEvent] = await batch.load("calendarEvent", [calendarEventId]);
  const [inspection] = await batch.load("inspection", [calendarEvent.inspectionId]);
  // After a later request or a disconnection, status is stale, but externalId must still be stored.
  const isCurrent = calendarEvent.revision === revision && calendarEvent.status !== "disconnected";
  const { status, ...identity } = changes;
  batch.update("calendarEvent", calendarEventId, {
    ...identity,
    ...(isCurrent && { status, errorCode: error?.code ?? null }),
  });

  const isLinkedEvent =
    inspection.inspectorId === calendarEvent.userId ||
    inspection.calendarEventId === calendarEvent.externalId;
  if (
    isLinkedEvent &&
    identity.externalId !== undefined &&
    identity.externalId !== inspection.calendarEventId
  )
    batch.update("inspection", inspection.id, { calendarEventId: identity.externalId });
  if (isNewlyRevoked) await requestReconnection(batch, calendarEvent);
  if (isCurrent && error?.code === "unavailable" && attemptCount < MAX_RETRIES)
    enqueueEventSync(batch, calendarEvent, {
      attemptCount: attemptCount + 1,
      startAfter: getRetryTime(error, attemptCount),
    });
}

async function attemptSync(context, calendarEvent) {
  const { inspectionId, userId } = calendarEvent;
  const connection = await context.dataSource.manager.findOneBy("calendarConnection", {
    userId,
    provider: calendarEvent.provider,
  });
  if (!connection) return { changes: { status: "disconnected" } };
  const records = new RecordSet(context);
  const [inspection] = await records.load("inspection", [inspectionId]);
  const [site] = await records.load("site", [inspection.siteId]);
  await records.loadBy("membership", "userId", [userId]);
  const shouldExist =
    belongsInCalendar(inspection, userId) && Boolean(findMembershipOfUser(records, userId));
  try {
    return {
      changes: await writeToProvider(context, connection, {
        calendarEvent,
        event: createProviderEvent(context, inspection, site),
        shouldExist,
      }),
    };
  } catch (error) {
    if (!(error instanceof CalendarError)) throw error;
    context.logger.warn(
      { err: error, calendarEventId: calendarEvent.id },
      "calendar event is not synced",
    );
    const isNewlyRevoked =
      error.code === "authorisation_revoked" &&
      connection.encryptedTokens &&
      (await replaceTokens(context, connection, null));
    return { changes: { status: "failed" }, error, isNewlyRevoked };
  }
}

/** Makes the provider's event match the inspection as it is now. `job` comes from enqueueEventSync. */
export async function syncCalendarEvent(dependencies, job) {
  const { dataSource } = dependencies;
  const context = await createSystemContext(dependencies, job.orgId);
  const findEvent = () =>
    dataSource.manager.findOneBy("calendarEvent", { orgId: job.orgId, id: job.calendarEventId });
  const queuedEvent = context && (await findEvent());
  if (!queuedEvent) return;
  // One user's jobs run one at a time across processes, which orders their writes and token refreshes.
  await dataSource.transaction(async (lockManager) => {
    await lockManager.query("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [
      `calendar:${queuedEvent.userId}`,
    ]);
    const calendarEvent = await findEvent();
    if (
      calendarEvent?.revision !== job.revision ||
      !["pending", "failed"].includes(calendarEvent.status)
    )
      return;
    const outcome = await attemptSync(context, calendarEvent);
    await runWriteBatch(context, (batch) => stageOutcome(batch, job, outcome), {
      allowLapsed: true,
    });
  });
}
