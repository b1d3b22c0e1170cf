import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";

/** Returns the first URL in the latest email to `email`, as delivered by SMTP. */
export async function waitForEmailedUrl(server, email) {
  await expect.poll(() => server.inbox.listMessagesTo(email).length).toBeGreaterThan(0);
  return /http:\/\/\S+/.exec(server.inbox.listMessagesTo(email).at(-1).text)[0];
}

/** Invites through the API, and returns the emailed URL. */
export async function inviteByEmail(client, email, role = "inspector") {
  await client.post("/invites", { id: randomUUID(), email, role }).expect(201);
  return waitForEmailedUrl(client.server, email);
}

export async function pasteInviteLink(phone, url) {
  await phone.tap(/^I have an invite/);
  await phone.fill("Invite link", url);
  await phone.tap("Continue");
}

/** From Sign in: creates the invited person's account through the link emailed to them. */
export async function acceptEmailedInvite(phone, server, { name, email, password }) {
  await pasteInviteLink(phone, await waitForEmailedUrl(server, email));
  await phone.fill("Your name", name);
  await phone.fill("Choose a password", password);
  await phone.tap("Create account and join");
  await phone.expectText(/^You joined /);
}
