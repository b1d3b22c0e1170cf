import { randomUUID } from "node:crypto";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { getDefaultPerms } from "@stringline/domain/permissions";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { render } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import DialogProvider from "../src/components/Modal/DialogProvider";
import { GatewayContext } from "../src/context/GatewayContext";
import { SessionContext } from "../src/context/SessionContext";
import { WorkspaceContext } from "../src/context/WorkspaceContext";
import { Workspace } from "../src/sync/Workspace";
import { AppError } from "../src/utils/Errors/AppError";
import { createMemoryGateways } from "./memoryGateways";

const Stack = createNativeStackNavigator();

export const TEST_USER = {
  id: "00000000-0000-4000-8000-000000000001",
  name: "Mei Chen",
  email: "mei@example.com",
};

function EmptyPage() {
  return null;
}

function createOfflineClient() {
  const rejectRequest = () => Promise.reject(new AppError("offline", "no network in this test"));
  return {
    get: rejectRequest,
    post: rejectRequest,
    put: rejectRequest,
    patch: rejectRequest,
    delete: rejectRequest,
  };
}

/**
 * Renders `Page` over a real Workspace on memory storage, whose engine is not started. `records`
 * maps an entity to its cached records. Returns `{ workspace, gateways, session }`.
 */
export async function renderPage(
  Page,
  {
    params,
    role = "owner",
    membership: membershipOverrides,
    organisation: organisationOverrides,
    records = {},
    gateways: gatewayOverrides,
    client,
  } = {},
) {
  const organisation = {
    id: randomUUID(),
    name: "Harbourline Certifiers",
    plan: "professional",
    colour: "#0F5E66",
    footer: "",
    ...organisationOverrides,
  };
  const membership = {
    id: randomUUID(),
    orgId: organisation.id,
    userId: TEST_USER.id,
    name: TEST_USER.name,
    email: TEST_USER.email,
    role,
    perms: getDefaultPerms(role),
    disciplines: [],
    licences: [],
    ...membershipOverrides,
  };
  const haptics = { playSelection: jest.fn(), playSuccess: jest.fn(), playWarning: jest.fn() };
  const gateways = createMemoryGateways({
    haptics,
    localNotifications: { isPermissionDenied: async () => false },
    SheetTextInput: TextInput,
    ...gatewayOverrides,
  });
  const workspace = await new Workspace({
    user: TEST_USER,
    orgId: organisation.id,
    deviceId: "test",
    client: { ...createOfflineClient(), ...client },
    gateways,
  }).open();
  const allRecords = {
    ...records,
    organisation: [organisation],
    membership: [membership, ...(records.membership ?? [])],
  };
  await workspace.cache.store(
    Object.entries(allRecords).flatMap(([entity, list]) =>
      list.map((data) => ({ entity, id: data.id, data })),
    ),
  );
  await workspace.saveSyncState({ lastSyncedAt: gateways.clock.now().toISOString() });

  const state = {
    status: "signedIn",
    user: TEST_USER,
    memberships: [{ ...membership, organisation }],
    currentOrgId: organisation.id,
    workspaces: new Map([[organisation.id, workspace]]),
  };
  const session = {
    state,
    subscribe: () => () => {},
    createClient: () => workspace.client,
    listWorkspaces: () => [workspace],
  };
  const queryOptions = { networkMode: "always", retry: false, gcTime: Infinity };
  await render(
    <GestureHandlerRootView>
      <GatewayContext value={gateways}>
        <QueryClientProvider
          client={
            new QueryClient({ defaultOptions: { queries: queryOptions, mutations: queryOptions } })
          }
        >
          <SessionContext value={session}>
            <WorkspaceContext value={workspace}>
              <NavigationContainer
                initialState={{ routes: [{ name: "Home" }, { name: "Page", params }] }}
                onUnhandledAction={() => {}}
              >
                <DialogProvider>
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Home" component={EmptyPage} />
                    <Stack.Screen name="Page" component={Page} />
                  </Stack.Navigator>
                </DialogProvider>
              </NavigationContainer>
            </WorkspaceContext>
          </SessionContext>
        </QueryClientProvider>
      </GatewayContext>
    </GestureHandlerRootView>,
  );
  return { workspace, gateways, session };
}
