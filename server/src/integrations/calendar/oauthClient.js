import { createHash } from "node:crypto";
import { createResponseError, sendRequest } from "./providerRequests.js";

const REAUTHORISATION_ERRORS = ["invalid_grant", "interaction_required"];

/** The authorisation code flow with PKCE. A grant is `{ accessToken, refreshToken?, expiresInSeconds, scope }`. */
export function createOAuthClient({
  clientId,
  clientSecret,
  authoriseUrl,
  tokenUrl,
  scope,
  authoriseParameters,
}) {
  async function requestGrant(parameters) {
    const response = await sendRequest(tokenUrl, {
      form: { client_id: clientId, client_secret: clientSecret, ...parameters },
    });
    const { body } = response;
    if (REAUTHORISATION_ERRORS.includes(body.error))
      throw createResponseError(response, body.error, "authorisation_revoked");
    // Here 401 refuses the server's client credentials, not an access token.
    if (response.status === 401) throw createResponseError(response, body.error, "refused");
    if (!response.ok || !body.access_token) throw createResponseError(response, body.error);
    return {
      accessToken: body.access_token,
      refreshToken: body.refresh_token,
      expiresInSeconds: Number(body.expires_in) || 0,
      scope: body.scope ?? scope,
    };
  }

  return {
    createAuthoriseUrl({ redirectUri, state, codeVerifier }) {
      const parameters = new URLSearchParams({
        client_id: clientId,
        redirect_uri: redirectUri,
        response_type: "code",
        scope,
        state,
        code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
        code_challenge_method: "S256",
        ...authoriseParameters,
      });
      return `${authoriseUrl}?${parameters}`;
    },
    exchangeCode: ({ code, redirectUri, codeVerifier }) =>
      requestGrant({
        grant_type: "authorization_code",
        code,
        redirect_uri: redirectUri,
        code_verifier: codeVerifier,
      }),
    refreshGrant: (refreshToken) =>
      requestGrant({ grant_type: "refresh_token", refresh_token: refreshToken }),
  };
}
