import CalendarProviderCard from "../../components/Schedule/CalendarProviderCard";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import Screen from "../../components/Screen/Screen";
import ScrollBody from "../../components/Screen/ScrollBody";
import StackHeader from "../../components/Screen/StackHeader";
import AppText from "../../components/ui/AppText";
import EmptyState from "../../components/ui/EmptyState";
import ListCard from "../../components/ui/ListCard";
import ListRow from "../../components/ui/ListRow";
import Notice from "../../components/ui/Notice";
import SectionHeader from "../../components/ui/SectionHeader";
import { useCalendarActions, useCalendarSettings } from "../../hooks/useCalendarSettings";
import { useIsOnline } from "../../hooks/useSyncStatus";

export default function Calendar() {
  const query = useCalendarSettings();
  const actions = useCalendarActions();
  const isOnline = useIsOnline();
  if (!query.data) return <RecordPlaceholder title="Calendar" query={query} />;

  const { providers, connection } = query.data;
  const header = <StackHeader title="Calendar" />;
  if (!connection && providers.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="calendar-outline"
          title="Calendar sync isn't set up"
          message="Whoever runs your Stringline server can turn on Google Calendar and Outlook. Your reminders work without them."
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <ScrollBody>
        <AppText colour="secondaryText">
          Visits assigned to you appear in your own calendar, and follow when they are moved or
          cancelled.
        </AppText>
        {!isOnline && (
          <Notice
            tone="grey"
            icon="cloud-offline-outline"
            message="You need a connection to change this."
          />
        )}
        {(connection ? [connection.provider] : providers).map((provider) => (
          <CalendarProviderCard
            key={provider}
            provider={provider}
            connection={connection}
            actions={actions}
            disabled={!isOnline || actions.isBusy}
          />
        ))}
        <SectionHeader title="What leaves Australia" />
        <ListCard>
          <ListRow
            icon="airplane-outline"
            tone="amber"
            title="Inspection type, address and time"
            subtitle="Each event holds these and a link back to Stringline. Google and Microsoft may store them overseas."
          />
          <ListRow
            icon="shield-checkmark-outline"
            tone="green"
            title="Nothing else"
            subtitle="Client details, access notes, results and photos are never sent."
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
