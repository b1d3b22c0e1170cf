import { useEffect, useEffectEvent } from "react";
import { useGateways } from "../../context/GatewayContext";
import { useSessionState } from "../../context/SessionContext";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { useOpenTarget } from "../../hooks/useOpenTarget";
import { usePushAvailability } from "../../hooks/usePushAvailability";
import { listLocalReminders } from "../../utils/Schedule/localReminders";

const REFRESH_DELAY_MS = 1000;

/** Outlives the component, so that clearing on unmount and scheduling on the next mount stay in order. */
let lastUpdate = Promise.resolve();

function queueUpdate(update) {
  lastUpdate = lastUpdate
    .then(update)
    .catch((error) => console.warn("local reminders were not scheduled", error));
}

/** Keeps the phone's notifications equal to the reminders of `workspaces`. The returned function stops and clears them. */
function startLocalReminders({ localNotifications, clock }, workspaces, onScheduled) {
  let scheduledJson;
  let timeoutId = null;

  async function replaceIfChanged() {
    const reminders = await listLocalReminders(workspaces, clock.now());
    const remindersJson = JSON.stringify(reminders);
    if (remindersJson === scheduledJson) return;
    await localNotifications.replaceScheduled(reminders);
    scheduledJson = remindersJson;
    onScheduled();
  }

  function refreshReminders() {
    timeoutId = null;
    queueUpdate(replaceIfChanged);
  }

  const unsubscribers = workspaces.map((workspace) =>
    workspace.subscribe(() => {
      timeoutId ??= setTimeout(refreshReminders, REFRESH_DELAY_MS);
    }),
  );
  refreshReminders();
  return () => {
    clearTimeout(timeoutId);
    for (const unsubscribe of unsubscribers) unsubscribe();
    queueUpdate(() => localNotifications.replaceScheduled([]));
  };
}

/** Where push is unavailable, the phone itself reminds the user of their visits in every organisation. */
export default function LocalReminders() {
  const gateways = useGateways();
  const { workspaces } = useSessionState();
  const pushAvailability = usePushAvailability();
  const { isDenied, refetch: refetchPermission } = useNotificationPermission();
  const openRequest = useEffectEvent(useOpenTarget());

  // `isDenied` is a dependency so that allowing notifications in Settings schedules them.
  useEffect(() => {
    if (pushAvailability === "pending") return undefined;
    return startLocalReminders(
      gateways,
      pushAvailability === "unavailable" ? [...workspaces.values()] : [],
      refetchPermission,
    );
  }, [gateways, workspaces, pushAvailability, isDenied, refetchPermission]);

  useEffect(
    () =>
      gateways.localNotifications.subscribeToTaps(
        (request) => request?.orgId && openRequest(request),
      ),
    [gateways],
  );
  return null;
}
