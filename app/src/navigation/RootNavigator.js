import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import DialogProvider from "../components/Modal/DialogProvider";
import { useSessionState } from "../context/SessionContext";
import { WorkspaceContext } from "../context/WorkspaceContext";
import { useMembershipRefresh } from "../hooks/useMembershipRefresh";
import { colours } from "../styles/tokens";
import Home from "./Home";
import InviteLinkHandler from "./InviteLinkHandler";
import { accountScreens, noWorkspaceScreens, signedOutScreens } from "./screens/accountScreens";
import { defectScreens } from "./screens/defectScreens";
import { mediaScreens } from "./screens/mediaScreens";
import { projectScreens } from "./screens/projectScreens";
import { reportScreens } from "./screens/reportScreens";
import { runScreens } from "./screens/runScreens";
import { scheduleScreens } from "./screens/scheduleScreens";
import { syncScreens } from "./screens/syncScreens";
import { templateScreens } from "./screens/templateScreens";

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colours.primary,
    background: colours.screen,
    card: colours.surface,
    text: colours.text,
    border: colours.divider,
  },
};

// From iOS 26 a rightward drag anywhere pops the page by default, also on a signature pad or a plan.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Each value is a page. The first is the root. */
const WORKSPACE_SCREENS = {
  Home,
  ...accountScreens,
  ...defectScreens,
  ...mediaScreens,
  ...projectScreens,
  ...reportScreens,
  ...runScreens,
  ...scheduleScreens,
  ...syncScreens,
  ...templateScreens,
};

function selectScreens(status, workspace) {
  if (workspace) return WORKSPACE_SCREENS;
  return status === "signedIn" ? noWorkspaceScreens : signedOutScreens;
}

export default function RootNavigator() {
  const { status, workspaces, currentOrgId } = useSessionState();
  const workspace = workspaces.get(currentOrgId) ?? null;
  useMembershipRefresh();
  // The key discards every page when the user or the organisation changes.
  return (
    <WorkspaceContext key={`${status}/${currentOrgId}`} value={workspace}>
      <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
        <DialogProvider>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            {Object.entries(selectScreens(status, workspace)).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
          <InviteLinkHandler />
        </DialogProvider>
      </NavigationContainer>
    </WorkspaceContext>
  );
}
