import { CALENDAR_PROVIDER_LABELS } from "@stringline/domain/scheduling";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import {
  createCalendarConnection,
  deleteCalendarConnection,
  fetchCalendarSettings,
  startCalendarAuthorisation,
} from "../api/calendar";
import { showErrorMessage, showToast } from "../components/ui/toasts";
import { useDialogs } from "../context/DialogContext";
import { useGateways } from "../context/GatewayContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { useAction } from "./useAction";

const QUERY_KEY = ["calendarSettings"];
const CONNECTION_MESSAGES = {
  calendar_unavailable: "The calendar service isn't answering. Try again in a few minutes.",
  invalid_token: "That took too long. Try connecting again.",
  forbidden:
    "Stringline needs permission to add events. Connect again and leave that permission ticked.",
};

/** Returns react-query's result for `{ providers, connection }`. */
export function useCalendarSettings({ enabled = true } = {}) {
  const { client } = useWorkspace();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => fetchCalendarSettings(client), enabled });
}

/** Returns `{ connect(provider), disconnect(provider), isBusy }`. */
export function useCalendarActions() {
  const { client, engine } = useWorkspace();
  const { browser } = useGateways();
  const { confirm } = useDialogs();
  const queryClient = useQueryClient();

  const [connect, isConnecting] = useAction(async (provider) => {
    const returnUrl = browser.createReturnUrl("calendar");
    const { url } = await startCalendarAuthorisation(client, { provider, returnUrl });
    const resultUrl = await browser.openAuthSession(url, returnUrl);
    if (!resultUrl) return;
    const { searchParams } = new URL(resultUrl);
    if (!searchParams.has("code")) {
      showErrorMessage(
        `${CALENDAR_PROVIDER_LABELS[provider]} wasn't connected, because access wasn't allowed.`,
      );
      return;
    }
    queryClient.setQueryData(
      QUERY_KEY,
      await createCalendarConnection(client, {
        state: searchParams.get("state"),
        code: searchParams.get("code"),
      }),
    );
    showToast("Connected. Your booked visits are being added.");
    engine.syncRecords();
  }, CONNECTION_MESSAGES);

  const [disconnect, isDisconnecting] = useAction(async (provider) => {
    const isConfirmed = await confirm({
      title: `Disconnect ${CALENDAR_PROVIDER_LABELS[provider]}?`,
      message:
        "Events already in your calendar stay there, but won't change when a visit is moved or cancelled.",
      confirmLabel: "Disconnect",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteCalendarConnection(client);
    queryClient.setQueryData(QUERY_KEY, (settings) => ({ ...settings, connection: null }));
    showToast("Calendar disconnected");
    engine.syncRecords();
  });

  return { connect, disconnect, isBusy: isConnecting || isDisconnecting };
}
