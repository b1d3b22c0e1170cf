import { addNetworkStateListener } from "expo-network";

export const network = {
  /** Calls `listener(isConnected)` on each change. Returns a function that unsubscribes. */
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(Boolean(isConnected)),
    );
    return () => subscription.remove();
  },
};
