const RECONNECT_DELAY_MS = 3000;

/**
 * A PushGateway that receives what the dev server's push fake sends. A test or the console scripts it
 * through `globalThis.stringlinePush`: set `failsRegistration`, or call `fireMessage(message)`, with
 * `wasOpened: true` for a tap on the system notification.
 */
export function createFakePush(apiUrl) {
  const handlers = new Set();
  const script = (globalThis.stringlinePush ??= {});
  let pollController;

  script.fireMessage = (message) => handlers.forEach((handler) => handler(message));

  async function pollMessages(token, signal) {
    while (!signal.aborted) {
      try {
        const response = await fetch(`${apiUrl}/dev/push/${token}`, { signal });
        (await response.json()).forEach(script.fireMessage);
      } catch {
        await new Promise((resolve) => setTimeout(resolve, RECONNECT_DELAY_MS));
      }
    }
  }

  return {
    async register(token) {
      if (token && script.failsRegistration) throw new Error("scripted push registration failure");
      pollController?.abort();
      pollController = new AbortController();
      if (token) pollMessages(token, pollController.signal);
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
