/** @typedef {import("./schema").components["schemas"]["Session"]} Session */

/** @returns {Promise<Session>} */
export function postSignUp(client, account) {
  return client.post("/auth/signup", account);
}

/** @returns {Promise<Session>} */
export function postSignIn(client, credentials) {
  return client.post("/auth/login", credentials);
}

export function postSignOut(client) {
  return client.post("/auth/logout", undefined, { retriesTimeout: false });
}

/** @returns {Promise<import("./schema").components["schemas"]["Membership"][]>} */
export async function fetchMemberships(client) {
  return (await client.get("/me/memberships")).items;
}

/** @returns {Promise<import("./schema").components["schemas"]["User"]>} */
export function patchUser(client, changes) {
  return client.patch("/me", changes);
}

export function postPasswordChange(client, passwords) {
  return client.post("/me/password", passwords);
}

export function postPasswordResetRequest(client, email) {
  return client.post("/auth/password-reset", { email });
}

export function postAccountDeletion(client, password) {
  return client.post("/me/deletion", { password });
}
