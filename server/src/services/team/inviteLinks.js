import { randomUUID } from "node:crypto";
import { createInvitePath } from "@stringline/domain/invites";
import { DAY_MS, INVITE_EXPIRY_DAYS } from "@stringline/domain/limits";
import { createToken } from "../auth/tokens.js";

/** Returns a new link for invite `id`, and the properties to store for it. */
export function issueInviteLink(batch, id) {
  const { token, tokenHash } = createToken();
  const expiresAt = new Date(Date.parse(batch.now) + INVITE_EXPIRY_DAYS * DAY_MS).toISOString();
  return {
    url: `${batch.context.config.publicUrl}/${createInvitePath({ id, token })}`,
    linkProperties: { tokenHash, expiresAt },
  };
}

/**
 * Returns the action of an email to a contractor who has no account yet. It stages a further invite,
 * because the earlier ones may have expired and only their hashes are stored.
 */
export function createJoinAction(batch, membership) {
  const id = randomUUID();
  const { url, linkProperties } = issueInviteLink(batch, id);
  batch.create("invite", {
    id,
    email: membership.email,
    role: membership.role,
    membershipId: membership.id,
    membershipProperties: {},
    ...linkProperties,
  });
  return { label: "Set up your free account", url };
}
