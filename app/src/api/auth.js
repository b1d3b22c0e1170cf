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
