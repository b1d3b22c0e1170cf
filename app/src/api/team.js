/** @typedef {import("./schema").components["schemas"]["Invite"]} Invite */
/** @typedef {import("./schema").components["schemas"]["Membership"]} Membership */

/** @returns {Promise<Invite[]>} */
export async function fetchInvites(client) {
  return (await client.get("/invites")).items;
}

/** @returns {Promise<Invite>} */
export function postInvite(client, invite) {
  return client.post("/invites", invite);
}

export function postInviteResend(client, inviteId) {
  return client.post(`/invites/${inviteId}/resend`);
}

export function deleteInvite(client, inviteId) {
  return client.delete(`/invites/${inviteId}`);
}

/** @returns {Promise<import("./schema").components["schemas"]["InvitePreview"]>} */
export function fetchInvitePreview(client, { id, token }) {
  return client.post(`/invites/${id}/preview`, { token });
}

/** @returns {Promise<Membership>} */
export function postInviteAcceptance(client, { id, token }) {
  return client.post(`/invites/${id}/accept`, { token });
}

/** @returns {Promise<Membership>} */
export function patchMembership(client, membershipId, changes) {
  return client.patch(`/memberships/${membershipId}`, changes);
}

export function deleteMembership(client, membershipId) {
  return client.delete(`/memberships/${membershipId}`);
}

export function postOwnership(client, membershipId) {
  return client.post(`/memberships/${membershipId}/ownership`);
}

/** @returns {Promise<Membership>} */
export function postOrganisation(client, organisation) {
  return client.post("/organisations", organisation);
}

/** @returns {Promise<import("./schema").components["schemas"]["Organisation"]>} */
export function postPurchase(client, purchaseToken) {
  return client.post("/organisation/purchases", { purchaseToken });
}
