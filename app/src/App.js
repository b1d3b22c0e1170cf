import "./utils/Date/intlPolyfills";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ErrorBoundary from "./components/ui/ErrorBoundary";
import ToastHost from "./components/ui/ToastHost";
import { GatewayContext } from "./context/GatewayContext";
import { SessionContext } from "./context/SessionContext";
import SessionGate from "./navigation/SessionGate";
import { colours } from "./styles/tokens";
import { Session } from "./sync/Session";

/** Queries read local storage too, so they run offline; the API client does its own retrying. */
function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
}

/** `gateways` holds every device capability; see gateways/deviceGateways.js. */
export default function App({ gateways, apiUrl }) {
  const [queryClient] = useState(createQueryClient);
  const [session] = useState(() => new Session({ gateways, apiUrl }));

  useEffect(
    () => session.subscribe(() => session.state.status === "signedOut" && queryClient.clear()),
    [session, queryClient],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <GatewayContext value={gateways}>
            <QueryClientProvider client={queryClient}>
              <SessionContext value={session}>
                <StatusBar style="dark" />
                <ErrorBoundary>
                  <SessionGate />
                </ErrorBoundary>
                <ToastHost />
              </SessionContext>
            </QueryClientProvider>
          </GatewayContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colours.screen },
});
