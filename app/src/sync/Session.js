import { indexBy } from "@stringline/domain/collections";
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
  /** `{ id, name, unsentCount }` of each organisation that the user left, until it is dismissed. */
  formerOrganisations: [],
};

/**
 * Who is signed in, with an open Workspace for each of their organisations. `state` is replaced on
 * every change; its `status` is "restoring", "signedOut" or "signedIn".
 */
export class Session {
  state = { ...SIGNED_OUT_STATE, status: "restoring" };
  #token = null;
  #deviceId = null;
  #listeners = new Set();
  #transitionTail = Promise.resolve();

  constructor({ gateways, apiUrl, createClient = createApiClient }) {
    this.gateways = gateways;
    this.apiUrl = apiUrl;
    this.createApiClient = createClient;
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

  /** Runs one transition at a time, and skips it if the session has ended or changed meanwhile. */
  #runTransition(transition, token = this.#token) {
    const result = this.#transitionTail.then(() => token === this.#token && transition());
    this.#transitionTail = Promise.allSettled([result]);
    return result;
  }

  /** Without `orgId`, the client suits the routes that need no organisation. */
  createClient(orgId, token = this.#token) {
    const onUnauthenticated = () =>
      this.#runTransition(() => this.#end({ hasExpired: true }), token);
    return this.createApiClient({ baseUrl: this.apiUrl, token, orgId, onUnauthenticated });
  }

  async #readDeviceId() {
    const storedId = await this.storage.read("deviceId");
    if (storedId) return storedId;
    const deviceId = this.gateways.createId();
    await this.storage.write("deviceId", deviceId);
    return deviceId;
  }

  #createWorkspace(user, orgId) {
    return new Workspace({
      user,
      orgId,
      deviceId: this.#deviceId,
      client: this.createClient(orgId),
      gateways: this.gateways,
    });
  }

  openWorkspace(user, orgId) {
    return this.#createWorkspace(user, orgId).open();
  }

  /** Reads no record of an organisation that is not on screen. */
  async #prepareWorkspace(user, orgId, isCurrent = false) {
    const existing = this.state.workspaces.get(orgId);
    const workspace = existing ?? this.#createWorkspace(user, orgId);
    await Promise.all([
      !existing && workspace.loadQueues(),
      isCurrent && workspace.loadLaunchRecords(),
    ]);
    return workspace;
  }

  /** The server's refusal is enough to close a workspace, so that it needs no further request. */
  #startWorkspace(workspace) {
    const unsubscribe = workspace.subscribe(() => {
      if (workspace.engine.status.error?.code !== "membership_not_found") return;
      unsubscribe();
      this.closeOrganisation(workspace.orgId);
    });
    workspace.engine.start();
  }

  /** Every organisation that has had a workspace on this phone, so that no queue is orphaned. */
  async #readKnownOrganisations(user) {
    return (await this.storage.read(`organisations/${user.id}`)) ?? [];
  }

  async #listFormerOrganisations(user, memberships) {
    const current = memberships.map(({ organisation: { id, name } }) => ({ id, name }));
    const currentById = indexBy(current);
    const known = await this.#readKnownOrganisations(user);
    const former = known.filter(({ id }) => !currentById.has(id));
    const updated = [...current, ...former];
    if (JSON.stringify(updated) !== JSON.stringify(known))
      await this.storage.write(`organisations/${user.id}`, updated);
    const formerOrganisations = [];
    for (const organisation of former) {
      const workspace = await this.#prepareWorkspace(user, organisation.id);
      formerOrganisations.push({ ...organisation, unsentCount: workspace.countUnsentWork() });
    }
    return formerOrganisations;
  }

  async #enter({ user, memberships, currentOrgId }) {
    const previousWorkspaces = this.state.workspaces;
    const [formerOrganisations, ...currentWorkspaces] = await Promise.all([
      this.#listFormerOrganisations(user, memberships),
      ...memberships.map(({ orgId }) =>
        this.#prepareWorkspace(user, orgId, orgId === currentOrgId),
      ),
    ]);
    const workspaces = indexBy(currentWorkspaces, (workspace) => workspace.orgId);
    const account = {
      user,
      memberships,
      currentOrgId: workspaces.has(currentOrgId) ? currentOrgId : null,
    };
    this.#setState({
      status: "signedIn",
      hasExpired: false,
      workspaces,
      formerOrganisations,
      ...account,
    });

    for (const [orgId, workspace] of workspaces) {
      const { engine } = workspace;
      const wasActive = engine.isActive;
      engine.isActive = orgId === account.currentOrgId;
      if (!previousWorkspaces.has(orgId)) this.#startWorkspace(workspace);
      else if (engine.isActive && !wasActive) engine.sync();
    }
    await closeWorkspaces(
      [...previousWorkspaces.values()].filter(({ orgId }) => !workspaces.has(orgId)),
    );
    await this.storage.write("account", account);
  }

  /** `getChanges(state)` returns any of user, memberships and currentOrgId. */
  #update(getChanges, token) {
    return this.#runTransition(
      () => this.#enter({ ...this.state, ...getChanges(this.state) }),
      token,
    );
  }

  /** Opens the stored session without the network. */
  async restore() {
    const [token, account, deviceId] = await Promise.all([
      this.gateways.tokenStore.readToken(),
      this.storage.read("account"),
      this.#readDeviceId(),
    ]);
    this.#deviceId = deviceId;
    if (!token || !account) return this.#setState(SIGNED_OUT_STATE);
    this.#token = token;
    return this.#update(() => account);
  }

  /** Takes the response of sign-in or sign-up. Opens `orgId`, or the user's only organisation. */
  async begin({ token, user }, orgId) {
    const memberships = await fetchMemberships(this.createClient(undefined, token));
    await this.gateways.tokenStore.saveToken(token);
    this.#deviceId ??= await this.#readDeviceId();
    this.#token = token;
    const soleOrgId = memberships.length === 1 ? memberships[0].orgId : null;
    await this.#update(() => ({ user, memberships, currentOrgId: orgId ?? soleOrgId }));
  }

  /** Reads the memberships again, and optionally switches to `orgId`. */
  async refreshMemberships(orgId) {
    const token = this.#token;
    const memberships = await fetchMemberships(this.createClient());
    await this.#update(
      ({ currentOrgId }) => ({ memberships, currentOrgId: orgId ?? currentOrgId }),
      token,
    );
  }

  selectOrganisation(currentOrgId) {
    return this.#update(() => ({ currentOrgId }));
  }

  saveUser(user) {
    return this.#update(() => ({ user }));
  }

  /** For an organisation that the user no longer belongs to. Its unsent work stays on the phone. */
  closeOrganisation(closedOrgId) {
    return this.#update(({ memberships }) => ({
      memberships: memberships.filter(({ orgId }) => orgId !== closedOrgId),
    }));
  }

  async #discardWorkspace(user, orgId) {
    const workspace = await this.openWorkspace(user, orgId);
    await workspace.discardUnsentWork();
    await workspace.clearCache();
  }

  /** Deletes what the phone holds of a former organisation, unsent work included. */
  dismissFormerOrganisation(orgId) {
    return this.#runTransition(async () => {
      const { user } = this.state;
      await this.#discardWorkspace(user, orgId);
      const known = await this.#readKnownOrganisations(user);
      await this.storage.write(
        `organisations/${user.id}`,
        known.filter(({ id }) => id !== orgId),
      );
      await this.#enter(this.state);
    });
  }

  listWorkspaces() {
    return [...this.state.workspaces.values()];
  }

  countUnsentWork() {
    return this.listWorkspaces().reduce(
      (count, workspace) => count + workspace.countUnsentWork(),
      0,
    );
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
    await this.#runTransition(() => this.#end({ hasExpired: false }));
    await Promise.allSettled([postSignOut(client)]);
  }

  /** Follows account deletion, when no queue of `user` can ever be sent. */
  async eraseUser(user) {
    await this.#runTransition(() => this.#end({ hasExpired: false }));
    for (const { id } of await this.#readKnownOrganisations(user))
      await this.#discardWorkspace(user, id);
    await this.storage.remove([`organisations/${user.id}`]);
  }
}

async function closeWorkspaces(workspaces) {
  for (const workspace of workspaces) {
    await workspace.engine.stop();
    await workspace.clearCache();
  }
}
