import { formatCount } from "@stringline/domain/labels";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../styles/tokens";
import { createPeriodRows, createVisitRows } from "../../utils/Schedule/scheduleRows";
import { formatDayHeading } from "../../utils/Schedule/weeks";
import InspectionCard from "../Inspection/InspectionCard";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Column from "../ui/Column";
import IconTile from "../ui/IconTile";
import Notice from "../ui/Notice";
import RecordList from "../ui/RecordList";
import SectionHeader from "../ui/SectionHeader";
import Skeleton from "../ui/Skeleton";
import TextButton from "../ui/TextButton";
import OverdueToggle from "./OverdueToggle";

/** The visits of `dates`, under the overdue ones. `visits` is the result of useScheduleVisits. */
export default function VisitList({ visits, dates, today, onClearFilters, onStartSelfCheck }) {
  const { visitsByDate, hiddenByDate, overdueVisits, olderWeek } = visits;
  const [showsOverdue, setShowsOverdue] = useState(false);
  const hiddenCount = dates.flatMap((date) => hiddenByDate.get(date) ?? []).length;
  const emptyMessage = dates.length > 1 ? "Nothing booked for this week" : "Nothing booked";

  const rows = createPeriodRows({ visitsByDate, dates, today });
  if (overdueVisits.length > 0 && dates.at(-1) >= today) {
    const overdueRows = showsOverdue
      ? [
          ...createVisitRows(overdueVisits, { showsDate: true, idPrefix: "overdue:" }),
          ...(rows[0].type === "visit"
            ? [{ type: "heading", id: "booked", title: formatDayHeading(dates[0], today) }]
            : []),
        ]
      : [];
    rows.unshift({ type: "overdue", id: "overdue" }, ...overdueRows);
  }

  function renderRow({ item: row }) {
    if (row.type === "visit")
      return <InspectionCard inspection={row.inspection} showsDate={row.showsDate} />;
    if (row.type === "heading") return <SectionHeader title={row.title} detail={row.detail} />;
    if (row.type === "overdue")
      return (
        <OverdueToggle
          visitCount={overdueVisits.length}
          isExpanded={showsOverdue}
          onPress={() => setShowsOverdue(!showsOverdue)}
        />
      );
    if (olderWeek.isError) return null;
    return (
      <Card style={styles.empty}>
        <IconTile icon={hiddenCount > 0 ? "funnel-outline" : "calendar-clear-outline"} size={48} />
        <AppText weight="medium" align="center">
          {hiddenCount > 0 ? "No visits match your filters" : emptyMessage}
        </AppText>
      </Card>
    );
  }

  if (olderWeek.isLoading && !dates.some((date) => visitsByDate.has(date))) return <Skeleton />;
  return (
    <RecordList
      key={dates.join()}
      data={rows}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        <Column style={styles.footer}>
          {olderWeek.isError && (
            <Notice
              tone="amber"
              icon="cloud-offline-outline"
              message="Finished visits from this week couldn't be loaded. Check your connection."
              action={{ label: "Try again", onPress: olderWeek.refetch }}
            />
          )}
          {hiddenCount > 0 && (
            <TextButton
              icon="funnel-outline"
              label={`Show ${formatCount(hiddenCount, "visit")} hidden by filters`}
              onPress={onClearFilters}
            />
          )}
          {onStartSelfCheck && (
            <TextButton
              icon="checkbox-outline"
              label="Start a self-check"
              onPress={onStartSelfCheck}
            />
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  empty: { alignItems: "center", paddingVertical: spacing.xl },
  footer: { paddingTop: spacing.sm },
});
