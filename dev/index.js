import "@expo/metro-runtime";
import App from "@stringline/app/src/App";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { createFakeBilling } from "./fakes/fakeBilling";
import { createFakePush } from "./fakes/fakePush";

// Required lazily, because several device modules throw when a browser imports them.
const platformGateways =
  Platform.OS === "web"
    ? require("./browser/browserGateways").browserGateways
    : require("@stringline/app/src/gateways/deviceGateways").deviceGateways;

// The API runs on the computer that serves this bundle. A browser test sets the global instead.
const devHost =
  Platform.OS === "web" ? location.hostname : Constants.expoConfig.hostUri.split(":")[0];
const apiUrl =
  globalThis.stringlineApiUrl ?? `http://${devHost}:${process.env.EXPO_PUBLIC_API_PORT}`;
const gateways = {
  ...platformGateways,
  push: createFakePush(apiUrl),
  billing: createFakeBilling(apiUrl),
};

registerRootComponent(() => <App gateways={gateways} apiUrl={apiUrl} />);
