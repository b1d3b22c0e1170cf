import { useEffect, useEffectEvent } from "react";
import { useGateways } from "../../context/GatewayContext";
import { useSession } from "../../context/SessionContext";
import { useDeferredTarget, useOpenTarget } from "../../hooks/useOpenTarget";
import { usePushAvailability } from "../../hooks/usePushAvailability";
import { parseTargetLink } from "../../utils/Navigation/openTarget";
import { showToast } from "../ui/toasts";

/** Registers for push, and opens the record behind a push notification or an emailed link. */
export default function NotificationEffects() {
  const { push, links } = useGateways();
  const session = useSession();
  const openRequest = useOpenTarget();
  usePushAvailability();
  useDeferredTarget();

  const handleMessage = useEffectEvent((message) => {
    if (message.wasOpened) {
      openRequest(message);
      return;
    }
    session.state.workspaces.get(message.orgId)?.engine.syncRecords();
    showToast(message.title, { label: "Open", onPress: () => openRequest(message) });
  });

  const handleLink = useEffectEvent(openRequest);

  useEffect(() => push?.onMessage((message) => handleMessage(message)), [push]);
  useEffect(() => links.subscribe(parseTargetLink, (request) => handleLink(request)), [links]);

  // After an offline sign-out the server still holds the token, so the device stops listening too.
  useEffect(
    () => () => {
      if (session.state.status === "signedOut") push?.register(null).catch(console.warn);
    },
    [push, session],
  );

  return null;
}
