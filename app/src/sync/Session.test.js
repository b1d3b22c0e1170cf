import { createMemoryGateways } from "../../test/memoryGateways";
import { AppError } from "../utils/Errors/AppError";
import { Session } from "./Session";

const USER = { id: "user-1", name: "Mei Chen", email: "mei@example.com" };
const PROJECT = { name: "Wattle Rise", reference: "" };

let gateways;
let memberOrgIds;
let sessions;

/** Serves memberships and a feed of one project. A push never arrives, so queues stay as they are. */
function createClient({ orgId }) {
  function assertMember() {
    if (orgId && !memberOrgIds.includes(orgId))
      throw new AppError("membership_not_found", "user is not a member", { status: 404 });
  }
  return {
    async get(path) {
      assertMember();
      if (path === "/me/memberships")
        return {
          items: memberOrgIds.map((id) => ({
            id: `membership-${id}`,
            orgId: id,
            organisation: { id, name: id },
          })),
        };
      return {
        cursor: "1",
        hasMore: false,
        records: [{ entity: "project", id: "cached", data: { id: "cached" } }],
      };
    },
    async post() {
      assertMember();
      throw new AppError("offline", "no push in this test");
    },
  };
}

function createSession() {
  const session = new Session({ gateways, apiUrl: "https://api.example.com", createClient });
  sessions.push(session);
  return session;
}

async function signIn() {
  const session = createSession();
  await session.begin({ token: "token", user: USER });
  await Promise.all(session.listWorkspaces().map(({ engine }) => engine.sync()));
  return session;
}

beforeEach(() => {
  let token = null;
  const tokenStore = {
    readToken: async () => token,
    saveToken: async (value) => void (token = value),
    deleteToken: async () => void (token = null),
  };
  gateways = createMemoryGateways({ tokenStore });
  memberOrgIds = ["first"];
  sessions = [];
});

afterEach(() => Promise.all(sessions.map((session) => session.signOut())));

test("opens no organisation at sign-in when the user has two", async () => {
  memberOrgIds = ["first", "second"];

  expect((await signIn()).state).toMatchObject({ status: "signedIn", currentOrgId: null });
});

test("restores the selected organisation", async () => {
  memberOrgIds = ["first", "second"];
  await (await signIn()).selectOrganisation("second");

  const restoredSession = createSession();
  await restoredSession.restore();

  expect(restoredSession.state.currentOrgId).toBe("second");
});

test("reads an organisation's records only once it is selected", async () => {
  memberOrgIds = ["first", "second"];
  const session = await signIn();
  const listLoaded = () =>
    session.listWorkspaces().map(({ cache }) => cache.isLoaded("inspection"));
  expect(listLoaded()).toEqual([false, false]);

  await session.selectOrganisation("second");

  expect(listLoaded()).toEqual([false, true]);
});

test("membership_not_found clears the cache and keeps the queue", async () => {
  const session = await signIn();
  const [workspace] = session.listWorkspaces();
  expect(await workspace.cache.listReferences()).toHaveLength(1);
  await workspace.createRecord("project", PROJECT);
  memberOrgIds = [];

  await workspace.engine.sync();
  await session.saveUser(USER);

  expect(session.state).toMatchObject({
    currentOrgId: null,
    memberships: [],
    formerOrganisations: [{ id: "first", unsentCount: 1 }],
  });
  expect(await workspace.cache.listReferences()).toEqual([]);
});

test("finds the queue of an organisation that removed the user while signed out", async () => {
  const session = await signIn();
  await session.listWorkspaces()[0].createRecord("project", PROJECT);
  await session.signOut();
  memberOrgIds = [];

  expect((await signIn()).state.formerOrganisations).toEqual([
    { id: "first", name: "first", unsentCount: 1 },
  ]);
});

test("dismissing a former organisation deletes its queue", async () => {
  const session = await signIn();
  await session.listWorkspaces()[0].createRecord("project", PROJECT);
  await session.closeOrganisation("first");

  await session.dismissFormerOrganisation("first");

  expect(session.state.formerOrganisations).toEqual([]);
  expect((await session.openWorkspace(USER, "first")).countUnsentWork()).toBe(0);
});

test("a membership refresh that ends after sign-out does not sign in again", async () => {
  const session = await signIn();

  await Promise.all([session.signOut(), session.refreshMemberships()]);

  expect(session.state.status).toBe("signedOut");
});
