import { registerRootComponent } from "expo";
import App from "./src/App";
import { deviceGateways } from "./src/gateways/deviceGateways";
import { readApiUrl } from "./src/utils/Config/readApiUrl";

const apiUrl = readApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ });

registerRootComponent(() => <App gateways={deviceGateways} apiUrl={apiUrl} />);
