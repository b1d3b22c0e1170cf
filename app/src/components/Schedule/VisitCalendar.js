import { useIsFocused, useNavigation } from "@react-navigation/native";
import { canChangeBooking, isAssignedInspector } from "@stringline/domain/permissions";
import { CALENDAR_PROVIDER_LABELS } from "@stringline/domain/scheduling";
import { useEffect } from "react";
import { retryCalendarSync } from "../../api/calendar";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import { useCalendarEvent } from "../../hooks/useCalendarEvent";
import { useCalendarActions, useCalendarSettings } from "../../hooks/useCalendarSettings";
import { useIsReadOnly, useMembership, useMembershipOfUser } from "../../hooks/useMembership";
import { useIsOnline } from "../../hooks/useSyncStatus";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";
import TextButton from "../ui/TextButton";

const PENDING_POLL_INTERVAL_MS = 2000;

/** The server writes to the calendar moments after a change, long before the next regular pull. */
function usePollingWhile(isPending) {
  const { engine } = useWorkspace();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isPending || !isFocused || !isOnline) return undefined;
    const intervalId = setInterval(() => engine.syncRecords(), PENDING_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [engine, isPending, isFocused, isOnline]);
}

function FailedEventRow({ inspection, calendarEvent: { userId, provider, errorCode } }) {
  const { client, engine } = useWorkspace();
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const ownerName = useMembershipOfUser(userId)?.name;
  const { connect, isBusy } = useCalendarActions();
  const [retry, isRetrying] = useAction(async () => {
    await retryCalendarSync(client, inspection.id);
    await engine.syncRecords();
  });
  const isOwn = userId === membership.userId;
  const providerLabel = CALENDAR_PROVIDER_LABELS[provider];
  const rowProps = {
    icon: "warning-outline",
    tone: "amber",
    title: "Not synced",
    titleColour: "amber",
  };

  if (errorCode === "authorisation_revoked") {
    return (
      <ListRow
        {...rowProps}
        subtitle={
          isOwn
            ? `Stringline has lost access to your ${providerLabel}.`
            : `${ownerName} needs to reconnect ${providerLabel}.`
        }
        trailing={
          isOwn ? (
            <TextButton label="Reconnect" disabled={isBusy} onPress={() => connect(provider)} />
          ) : null
        }
      />
    );
  }
  const canRetry = !isReadOnly && (isOwn || canChangeBooking(membership, inspection));
  return (
    <ListRow
      {...rowProps}
      subtitle={`${isOwn ? "Your" : `${ownerName}'s`} ${providerLabel} couldn't be updated. The booking is safe.`}
      trailing={
        canRetry ? (
          <TextButton
            label={isRetrying ? "Retrying" : "Retry"}
            disabled={isRetrying}
            onPress={retry}
          />
        ) : null
      }
    />
  );
}

function EventRow({ inspection, calendarEvent }) {
  const providerLabel = CALENDAR_PROVIDER_LABELS[calendarEvent.provider];
  if (calendarEvent.status === "failed")
    return <FailedEventRow inspection={inspection} calendarEvent={calendarEvent} />;
  const rowPropsByStatus = {
    pending: { icon: "sync-outline", title: `Updating ${providerLabel}` },
    synced: {
      icon: "calendar-outline",
      tone: "green",
      title: `In ${providerLabel}`,
      subtitle: "The event follows this booking.",
    },
    removed: {
      icon: "calendar-clear-outline",
      tone: "grey",
      title: `Removed from ${providerLabel}`,
    },
  };
  return <ListRow {...rowPropsByStatus[calendarEvent.status]} />;
}

/** The state of the inspector's calendar event, or an offer to connect a calendar. */
export default function VisitCalendar({ inspection }) {
  const navigation = useNavigation();
  const membership = useMembership();
  const calendarEvent = useCalendarEvent(inspection);
  const couldConnect =
    !calendarEvent &&
    inspection.status === "scheduled" &&
    isAssignedInspector(membership, inspection);
  const { data: settings } = useCalendarSettings({ enabled: couldConnect });
  usePollingWhile(calendarEvent?.status === "pending");

  const offersConnection = couldConnect && settings?.providers.length > 0 && !settings.connection;
  if (!calendarEvent && !offersConnection) return null;
  return (
    <>
      <SectionHeader title="Calendar" />
      <ListCard>
        {calendarEvent ? (
          <EventRow inspection={inspection} calendarEvent={calendarEvent} />
        ) : (
          <ListRow
            icon="calendar-outline"
            title="Connect your calendar"
            subtitle="Keep your visits in it."
            onPress={() => navigation.navigate("Calendar")}
          />
        )}
      </ListCard>
    </>
  );
}
