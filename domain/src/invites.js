const INVITE_LINK_PATTERN = /\/invites\/([0-9a-f-]{36})\/?\?token=([\w-]+)/i;

/** The path of an invite under PUBLIC_URL and under the app's scheme. */
export function createInvitePath({ id, token }) {
  return `invites/${id}?token=${token}`;
}

/** Returns `{ id, token }` of the first invite link in `text`, or null. */
export function parseInviteLink(text) {
  const match = INVITE_LINK_PATTERN.exec(text);
  return match && { id: match[1].toLowerCase(), token: match[2] };
}

export function getInviteStatus({ acceptedAt, expiresAt }, now) {
  if (acceptedAt) return "accepted";
  return Date.parse(expiresAt) <= now.getTime() ? "expired" : "pending";
}
