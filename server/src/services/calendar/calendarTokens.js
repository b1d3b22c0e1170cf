import { MINUTE_MS } from "@stringline/domain/limits";
import { CalendarError } from "../../integrations/calendar/providerRequests.js";
import { decryptJson, encryptJson } from "./encryption.js";

const EXPIRY_MARGIN_MS = MINUTE_MS;

export function encryptGrant(
  { config, clock },
  userId,
  { accessToken, refreshToken, expiresInSeconds },
) {
  const expiresAtMs = clock.now().getTime() + expiresInSeconds * 1000;
  return encryptJson(config.encryptionKey, userId, { accessToken, refreshToken, expiresAtMs });
}

/** Returns null when the user must reconnect. */
export function readTokens({ config }, { userId, encryptedTokens }) {
  return encryptedTokens && decryptJson(config.encryptionKey, userId, encryptedTokens);
}

/** Replaces the tokens of `connection`, unless the user has reconnected since it was read. Returns true if it did. */
export async function replaceTokens({ dataSource }, { userId, connectedAt }, encryptedTokens) {
  const { affected } = await dataSource.manager.update(
    "calendarConnection",
    { userId, connectedAt },
    { encryptedTokens },
  );
  return affected === 1;
}

/** Runs `request(accessToken)`, refreshing the token when it has expired or the provider refuses it. */
export async function runWithAccessToken(dependencies, connection, request) {
  const tokens = readTokens(dependencies, connection);
  if (!tokens)
    throw new CalendarError(
      "authorisation_revoked",
      `user ${connection.userId} has no usable refresh token`,
    );
  if (tokens.expiresAtMs - EXPIRY_MARGIN_MS > dependencies.clock.now().getTime()) {
    try {
      return await request(tokens.accessToken);
    } catch (error) {
      if (error.code !== "token_expired") throw error;
    }
  }
  const grant = await dependencies.calendarProviders[connection.provider].refreshGrant(
    tokens.refreshToken,
  );
  // Microsoft issues a new refresh token each time; Google omits it.
  const refreshToken = grant.refreshToken ?? tokens.refreshToken;
  await replaceTokens(
    dependencies,
    connection,
    encryptGrant(dependencies, connection.userId, { ...grant, refreshToken }),
  );
  return request(grant.accessToken);
}
