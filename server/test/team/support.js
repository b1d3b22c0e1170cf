import { randomUUID } from "node:crypto";
import { parseInviteLink } from "@stringline/domain/invites";
import supertest from "supertest";
import { expect } from "vitest";

export function requestAnonymously(server, method, path) {
  return supertest(server.url)[method](path);
}

export function requestSignIn(server, { user, password }) {
  return requestAnonymously(server, "post", "/auth/login").send({ email: user.email, password });
}

/** Delivers the queued emails, and returns the latest one to `email`. */
export async function receiveEmail(server, email) {
  await server.runJobs();
  return server.inbox.listMessagesTo(email).at(-1);
}

export async function receiveInviteLink(server, email) {
  return parseInviteLink((await receiveEmail(server, email)).text);
}

export function requestInvite(client, overrides) {
  return client.post("/invites", {
    id: randomUUID(),
    email: `${randomUUID()}@example.com`,
    role: "inspector",
    ...overrides,
  });
}

/** Returns `{ invite, link }`, with the link as read from the email. */
export async function sendInvite(client, overrides) {
  const { body: invite } = await requestInvite(client, overrides).expect(201);
  return { invite, link: await receiveInviteLink(client.server, invite.email) };
}

export function requestAcceptance(client, { id, token }) {
  return client.post(`/invites/${id}/accept`, { token });
}

/** Sends `request`, and asserts the status and the error code of its response. */
export async function expectError(request, expectedStatus, expectedCode) {
  const { status, body } = await request;
  expect({ status, code: body.error?.code }).toEqual({
    status: expectedStatus,
    code: expectedCode,
  });
}
