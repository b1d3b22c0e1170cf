import { fetchMemberships, postSignOut } from "../api/auth";
import { createApiClient } from "../api/client";
import { ScopedStorage } from "../database/ScopedStorage";
import { Workspace } from "./Workspace";

const SIGNED_OUT_STATE = {
  status: "signedOut",
  user: null,
  memberships: [],
  currentOrgId: null,
  workspaces: new Map(),
};

/**
 * Who is signed in, with an open Workspace for each of their organisations. `state` is replaced on
 * every change; its `status` is "restoring", "signedOut" or "signedIn".
 */
export class Session {
  state = { ...SIGNED_OUT_STATE, status: "restoring" };
  #token = null;
  #listeners = new Set();

  constructor({ gateways, apiUrl }) {
    this.gateways = gateways;
    this.apiUrl = apiUrl;
    this.storage = new ScopedStorage(gateways.storage, "device");
  }

  subscribe = (listener) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  #setState(changes) {
    this.state = { ...this.state, ...changes };
    for (const listener of this.#listeners) listener();
  }

  /** Without `orgId`, the client suits the routes that need no organisation. */
  createClient(orgId, token = this.#token) {
    const onUnauthenticated = () => token === this.#token && this.#end({ hasExpired: true });
    return createApiClient({ baseUrl: this.apiUrl, token, orgId, onUnauthenticated });
  }

  async #readDeviceId() {
    const storedId = await this.storage.read("deviceId");
    if (storedId) return storedId;
    const deviceId = this.gateways.createId();
    await this.storage.write("deviceId", deviceId);
    return deviceId;
  }

  async openWorkspace(user, orgId) {
    return new Workspace({
      user,
      orgId,
      deviceId: await this.#readDeviceId(),
      client: this.createClient(orgId),
      gateways: this.gateways,
    }).open();
  }

  async #enter({ user, memberships, currentOrgId }) {
    const previousWorkspaces = this.state.workspaces;
    const workspaces = new Map();
    for (const { orgId } of memberships)
      workspaces.set(
        orgId,
        previousWorkspaces.get(orgId) ?? (await this.openWorkspace(user, orgId)),
      );
    const soleOrgId = memberships.length === 1 ? memberships[0].orgId : null;
    const account = {
      user,
      memberships,
      currentOrgId: workspaces.has(currentOrgId) ? currentOrgId : soleOrgId,
    };
    this.#setState({ status: "signedIn", hasExpired: false, workspaces, ...account });

    for (const [orgId, { engine }] of workspaces) {
      const wasActive = engine.isActive;
      engine.isActive = orgId === account.currentOrgId;
      if (!previousWorkspaces.has(orgId)) engine.start();
      else if (engine.isActive && !wasActive) engine.sync();
    }
    await this.storage.write("account", account);
    await closeWorkspaces(
      [...previousWorkspaces.values()].filter(({ orgId }) => !workspaces.has(orgId)),
    );
  }

  /** Opens the stored session without the network. */
  async restore() {
    const [token, account] = await Promise.all([
      this.gateways.tokenStore.readToken(),
      this.storage.read("account"),
    ]);
    if (!token || !account) return this.#setState(SIGNED_OUT_STATE);
    this.#token = token;
    return this.#enter(account);
  }

  /** Takes the response of sign-in or sign-up. */
  async begin({ token, user }, currentOrgId) {
    const memberships = await fetchMemberships(this.createClient(undefined, token));
    await this.gateways.tokenStore.saveToken(token);
    this.#token = token;
    await this.#enter({ user, memberships, currentOrgId });
  }

  /** Reads the memberships again, and optionally switches to `orgId`. */
  async refreshMemberships(orgId) {
    const token = this.#token;
    const memberships = await fetchMemberships(this.createClient());
    if (token === this.#token)
      await this.#enter({
        ...this.state,
        memberships,
        currentOrgId: orgId ?? this.state.currentOrgId,
      });
  }

  selectOrganisation(currentOrgId) {
    return this.#enter({ ...this.state, currentOrgId });
  }

  listWorkspaces() {
    return [...this.state.workspaces.values()];
  }

  async #end({ hasExpired }) {
    const workspaces = this.listWorkspaces();
    this.#token = null;
    await this.gateways.tokenStore.deleteToken();
    await this.storage.remove(["account"]);
    await closeWorkspaces(workspaces);
    this.#setState({ ...SIGNED_OUT_STATE, hasExpired });
  }

  /** Unsent work stays on the phone for this user. Offline, the server's session lasts until it expires. */
  async signOut() {
    const client = this.createClient();
    await this.#end({ hasExpired: false });
    await Promise.allSettled([postSignOut(client)]);
  }
}

async function closeWorkspaces(workspaces) {
  for (const workspace of workspaces) {
    await workspace.engine.stop();
    await workspace.clearCache();
  }
}
