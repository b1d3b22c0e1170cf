import { MINUTE_MS } from "@stringline/domain/limits";
import { MoreThan } from "typeorm";
import { ApiError } from "../../errors.js";
import { CalendarError } from "../../integrations/calendar/providerRequests.js";
import { createToken, hashToken } from "../auth/tokens.js";
import { saveConnection } from "./calendarConnections.js";
import { decryptJson, encryptJson } from "./encryption.js";

// The provider redirects the browser to the callback route, which only forwards the code to the app.
// The app then redeems it with the session that began the flow, so a link that someone else sent
// cannot attach a calendar to the sender's account.

const APP_RETURN_URL = "stringline://calendar";
const AUTHORISATION_TIMEOUT_MS = 15 * MINUTE_MS;

function getRedirectUri({ config }, providerName) {
  return `${config.publicUrl}/calendar/callback/${providerName}`;
}

function requireProvider({ calendarProviders }, providerName) {
  if (!calendarProviders[providerName])
    throw new ApiError(
      "calendar_unavailable",
      `provider ${providerName} has no credentials on this server`,
    );
  return calendarProviders[providerName];
}

function findAuthorisation({ dataSource, clock }, state, conditions) {
  return dataSource.manager.findOneBy("calendarAuthorisation", {
    stateHash: hashToken(state),
    expiresAt: MoreThan(clock.now().toISOString()),
    ...conditions,
  });
}

/** The dependency `isCalendarReturnUrl` replaces the default check, for a build with another URL scheme. */
export async function startAuthorisation(
  context,
  { provider: providerName, returnUrl = APP_RETURN_URL },
) {
  const {
    config,
    clock,
    dataSource,
    session,
    user,
    isCalendarReturnUrl = (url) => url === APP_RETURN_URL,
  } = context;
  const provider = requireProvider(context, providerName);
  if (!isCalendarReturnUrl(returnUrl))
    throw new ApiError("invalid_input", `returnUrl must be ${APP_RETURN_URL}`);
  const { token: state, tokenHash: stateHash } = createToken();
  const { token: codeVerifier } = createToken();
  const authorisation = {
    sessionTokenHash: session.tokenHash,
    stateHash,
    provider: providerName,
    encryptedCodeVerifier: encryptJson(config.encryptionKey, user.id, codeVerifier),
    returnUrl,
    expiresAt: new Date(clock.now().getTime() + AUTHORISATION_TIMEOUT_MS).toISOString(),
  };
  await dataSource.manager.upsert("calendarAuthorisation", authorisation, ["sessionTokenHash"]);
  return {
    url: provider.createAuthoriseUrl({
      redirectUri: getRedirectUri(context, providerName),
      state,
      codeVerifier,
    }),
  };
}

/** Returns the app URL that receives the provider's answer, or null if `state` was not issued for that provider. */
export async function createAppRedirectUrl(
  context,
  providerName,
  { state, code, error = "access_denied" },
) {
  const authorisation =
    state && (await findAuthorisation(context, state, { provider: providerName }));
  return authorisation
    ? `${authorisation.returnUrl}?${new URLSearchParams(code ? { state, code } : { error })}`
    : null;
}

async function exchangeCode(context, { provider: providerName, encryptedCodeVerifier }, code) {
  try {
    return await requireProvider(context, providerName).exchangeCode({
      code,
      redirectUri: getRedirectUri(context, providerName),
      codeVerifier: decryptJson(
        context.config.encryptionKey,
        context.user.id,
        encryptedCodeVerifier,
      ),
    });
  } catch (error) {
    if (!(error instanceof CalendarError)) throw error;
    context.logger.warn({ err: error, providerName }, "authorisation code exchange failed");
    throw new ApiError(
      error.code === "authorisation_revoked" ? "invalid_token" : "calendar_unavailable",
      error.message,
    );
  }
}

export async function finishAuthorisation(context, { state, code }) {
  const authorisation = await findAuthorisation(context, state, {
    sessionTokenHash: context.session.tokenHash,
  });
  const deletion =
    authorisation &&
    (await context.dataSource.manager.delete("calendarAuthorisation", {
      stateHash: authorisation.stateHash,
    }));
  if (!deletion?.affected)
    throw new ApiError("invalid_token", "state is unknown, used, expired or of another session");
  const grant = await exchangeCode(context, authorisation, code);
  if (
    !grant.refreshToken ||
    !requireProvider(context, authorisation.provider).allowsEventWrites(grant.scope)
  )
    throw new ApiError(
      "forbidden",
      `granted scope "${grant.scope}" does not allow offline event writes`,
    );
  await saveConnection(context, authorisation.provider, grant);
}
