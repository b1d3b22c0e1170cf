import { useQuery } from "@tanstack/react-query";
import { putPushToken } from "../api/notifications";
import { useGateways } from "../context/GatewayContext";
import { useSession } from "../context/SessionContext";
import { useWorkspace } from "../context/WorkspaceContext";

// PushGateway, the optional `push` gateway:
//   register(token)     makes this device receive what the server sends to `token`, or nothing if it
//                       is null; rejects if it cannot
//   onMessage(handler)  calls `handler` with each `{ notificationId, orgId, type, title, body, target }`,
//                       with `wasOpened` if the user tapped it; returns a function that unsubscribes

/** Random and per user, so that a shared phone never receives the previous user's messages. */
async function readPushToken({ storage, gateways }, userId) {
  const key = `pushToken/${userId}`;
  const storedToken = await storage.read(key);
  if (storedToken) return storedToken;
  const token = gateways.createId();
  await storage.write(key, token);
  return token;
}

/**
 * Registers for push once per launch and sign-in, so a failure is retried at the next one.
 * Returns "pending", "available" or "unavailable".
 */
export function usePushAvailability() {
  const { push } = useGateways();
  const session = useSession();
  const { user, client } = useWorkspace();
  const { status } = useQuery({
    queryKey: ["pushRegistration", user.id],
    async queryFn() {
      const token = await readPushToken(session, user.id);
      await push.register(token);
      await putPushToken(client, token);
      return token;
    },
    enabled: Boolean(push),
    staleTime: Infinity,
    gcTime: Infinity,
    retryOnMount: false,
  });
  if (!push || status === "error") return "unavailable";
  return status === "success" ? "available" : "pending";
}
