import "@expo/metro-runtime";
import App from "@stringline/app/src/App";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createFakeBilling } from "./fakes/fakeBilling";
import { createFakePush } from "./fakes/fakePush";

// Required lazily, because several device modules throw when a browser imports them.
const platformGateways =
  Platform.OS === "web"
    ? require("./browser/browserGateways").browserGateways
    : require("@stringline/app/src/gateways/deviceGateways").deviceGateways;

// A browser test sets the global to reach its own server.
const apiUrl = globalThis.stringlineApiUrl ?? process.env.EXPO_PUBLIC_API_URL;
const gateways = {
  ...platformGateways,
  push: createFakePush(apiUrl),
  billing: createFakeBilling(apiUrl),
};

registerRootComponent(() => <App gateways={gateways} apiUrl={apiUrl} />);
