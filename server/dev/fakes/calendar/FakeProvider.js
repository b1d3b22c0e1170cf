import { createHash, randomUUID } from "node:crypto";
import { html } from "@stringline/domain/html";
import express from "express";
import { sendPublicPage } from "../../../src/http/publicPage.js";

export const FAKE_CREDENTIALS = {
  clientId: "stringline-dev",
  clientSecret: "stringline-dev-secret",
};

const ACCESS_TOKEN_SECONDS = 3600;
const DEFAULT_ACCOUNT = "demo@calendar.example";

/**
 * What the two fake providers share: accounts, the OAuth endpoints and scripted failures. It keeps
 * its state in memory. `issuesRefreshToken(request)` decides on the authorise request's parameters.
 */
export class FakeProvider {
  router = express.Router().use(express.urlencoded(), express.json());
  #accounts = new Map();
  #requestsByCode = new Map();
  #accessTokens = new Map();
  #accountNamesByRefreshToken = new Map();
  #failures = [];

  constructor({ label, redirectUri, clock, issuesRefreshToken, rotatesRefreshToken, sendError }) {
    Object.assign(this, {
      label,
      redirectUri,
      clock,
      issuesRefreshToken,
      rotatesRefreshToken,
      sendError,
    });
    this.router.get("/authorise", (request, response) => this.#showConsent(request, response));
    this.router.post("/authorise", (request, response) => this.#answerConsent(request, response));
    this.router.post("/token", (request, response) => this.#issueTokens(request.body, response));
    this.router.use("/api", (request, response, next) =>
      this.#admitRequest(request, response, next),
    );
  }

  /** Returns `{ events, refreshTokens }`; `events` is a Map by id that includes deleted ones. */
  getAccount(name = DEFAULT_ACCOUNT) {
    if (!this.#accounts.has(name))
      this.#accounts.set(name, { events: new Map(), refreshTokens: [] });
    return this.#accounts.get(name);
  }

  /** Returns the events that the account's owner would see, as they were sent. */
  listEvents(accountName) {
    return [...this.getAccount(accountName).events.values()].filter(
      (event) => event.status !== "cancelled",
    );
  }

  /** Answers the next `count` event requests with `{ status, reason, retryAfter? }`, or applies them and then drops the connection with `{ losesResponse: true }`. */
  failRequests(failure, count = 1) {
    this.#failures = Array(count).fill(failure);
  }

  /** Deletes an event beyond restoring. Its id stays reserved. */
  purgeEvent(accountName, id) {
    this.getAccount(accountName).events.set(id, { id, status: "cancelled", isPurged: true });
  }

  clearFailures() {
    this.#failures = [];
  }

  expireAccessTokens(accountName) {
    for (const [token, grant] of this.#accessTokens)
      if (grant.accountName === accountName) this.#accessTokens.delete(token);
  }

  revokeAccount(accountName) {
    this.expireAccessTokens(accountName);
    for (const token of this.getAccount(accountName).refreshTokens.splice(0))
      this.#accountNamesByRefreshToken.delete(token);
  }

  findAccountName(refreshToken) {
    return this.#accountNamesByRefreshToken.get(refreshToken);
  }

  #isValidRequest(query) {
    return (
      query.client_id === FAKE_CREDENTIALS.clientId &&
      query.redirect_uri === this.redirectUri &&
      query.response_type === "code" &&
      query.code_challenge_method === "S256"
    );
  }

  #showConsent({ query }, response) {
    if (!this.#isValidRequest(query))
      return sendPublicPage(
        response.status(400),
        "Invalid request",
        html`<p>Check client_id, redirect_uri and PKCE.</p>`,
      );
    const content = html`<p>
        This is a development stand-in. Stringline asks to add and change events.
      </p>
      <form method="post">
        <label>Account <input name="account" value="${DEFAULT_ACCOUNT}" /></label>
        <button class="button" style="width: 100%; border: 0" name="scope" value="${query.scope}">
          Allow
        </button>
        <p><button name="deny" value="true">Deny</button></p>
      </form>`;
    return sendPublicPage(response, `Fake ${this.label}`, content);
  }

  #answerConsent({ query, body }, response) {
    if (!this.#isValidRequest(query)) return response.sendStatus(400);
    const code = randomUUID();
    if (!body.deny)
      this.#requestsByCode.set(code, {
        ...query,
        scope: body.scope ?? query.scope,
        accountName: body.account,
      });
    const answer = new URLSearchParams({
      state: query.state,
      ...(body.deny ? { error: "access_denied" } : { code }),
    });
    return response.redirect(`${this.redirectUri}?${answer}`);
  }

  #redeemCode({ code, code_verifier: codeVerifier = "", redirect_uri: redirectUri }) {
    const request = this.#requestsByCode.get(code);
    this.#requestsByCode.delete(code);
    const challenge = createHash("sha256").update(codeVerifier).digest("base64url");
    if (request?.code_challenge !== challenge || redirectUri !== this.redirectUri) return {};
    return {
      accountName: request.accountName,
      scope: request.scope,
      hasRefreshToken: this.issuesRefreshToken(request),
    };
  }

  #issueTokens(form, response) {
    if (
      form.client_id !== FAKE_CREDENTIALS.clientId ||
      form.client_secret !== FAKE_CREDENTIALS.clientSecret
    )
      return response.status(401).json({ error: "invalid_client" });
    const { accountName, scope, hasRefreshToken } =
      form.grant_type === "authorization_code"
        ? this.#redeemCode(form)
        : {
            accountName: this.findAccountName(form.refresh_token),
            hasRefreshToken: this.rotatesRefreshToken,
          };
    if (!accountName) return response.status(400).json({ error: "invalid_grant" });

    const accessToken = randomUUID();
    this.#accessTokens.set(accessToken, {
      accountName,
      expiresAtMs: this.clock.now().getTime() + ACCESS_TOKEN_SECONDS * 1000,
    });
    const refreshToken = hasRefreshToken ? randomUUID() : undefined;
    if (refreshToken) {
      this.#accountNamesByRefreshToken.set(refreshToken, accountName);
      this.getAccount(accountName).refreshTokens.push(refreshToken);
    }
    return response.json({
      token_type: "Bearer",
      access_token: accessToken,
      refresh_token: refreshToken,
      expires_in: ACCESS_TOKEN_SECONDS,
      scope,
    });
  }

  #admitRequest(request, response, next) {
    const grant = this.#accessTokens.get(request.get("Authorization")?.replace("Bearer ", ""));
    if (!grant || grant.expiresAtMs <= this.clock.now().getTime())
      return this.sendError(response, 401);
    const failure = this.#failures.shift();
    if (failure?.retryAfter) response.set("Retry-After", failure.retryAfter);
    if (failure?.status) return this.sendError(response, failure.status, failure.reason);
    if (failure?.losesResponse) response.end = () => request.socket.destroy();
    response.locals.events = this.getAccount(grant.accountName).events;
    return next();
  }
}
