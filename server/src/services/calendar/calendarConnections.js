import { IsNull } from "typeorm";
import { CalendarError } from "../../integrations/calendar/providerRequests.js";
import { createSystemContext, runWriteBatch } from "../records/runWriteBatch.js";
import { listCurrentVisits, stageCalendarSync } from "./calendarEvents.js";
import { encryptGrant, readTokens } from "./calendarTokens.js";

function findConnection({ dataSource, user }) {
  return dataSource.manager.findOneBy("calendarConnection", { userId: user.id });
}

/** Brings the user's events in every organisation into line with their connection, or its absence. */
async function resyncUser(context) {
  const userId = context.user.id;
  for (const { orgId } of await context.dataSource.manager.findBy("membership", {
    userId,
    removedAt: IsNull(),
  })) {
    await runWriteBatch(
      await createSystemContext(context, orgId),
      async (batch) => stageCalendarSync(batch, await listCurrentVisits(batch, userId), { userId }),
      { allowLapsed: true },
    );
  }
}

/** The connection is forgotten even when the provider cannot be told. */
async function revokeConnection(context, connection) {
  const tokens = readTokens(context, connection);
  try {
    if (tokens)
      await context.calendarProviders[connection.provider]?.revokeGrant?.(tokens.refreshToken);
  } catch (error) {
    if (!(error instanceof CalendarError)) throw error;
    context.logger.warn(
      { err: error, userId: connection.userId },
      "calendar grant was not revoked",
    );
  }
}

export async function readCalendarSettings(context) {
  const connection = await findConnection(context);
  return {
    providers: Object.keys(context.calendarProviders),
    connection: connection && {
      provider: connection.provider,
      status: readTokens(context, connection) ? "connected" : "revoked",
      connectedAt: connection.connectedAt,
    },
  };
}

/** A user has one connection; this replaces any other. */
export async function saveConnection(context, provider, grant) {
  const { dataSource, clock, user } = context;
  const previous = await findConnection(context);
  const connection = {
    userId: user.id,
    provider,
    encryptedTokens: encryptGrant(context, user.id, grant),
    connectedAt: clock.now().toISOString(),
  };
  await dataSource.manager.upsert("calendarConnection", connection, ["userId"]);
  await resyncUser(context);
  // Revoking at the same provider would also remove the new grant.
  if (previous && previous.provider !== provider) await revokeConnection(context, previous);
}

/** Forgets the tokens of `context.user`. Events stay in the calendar, and are updated again after reconnecting. */
export async function disconnectCalendar(context) {
  const connection = await findConnection(context);
  if (!connection) return;
  await context.dataSource.manager.delete("calendarConnection", { userId: connection.userId });
  await resyncUser(context);
  await revokeConnection(context, connection);
}
