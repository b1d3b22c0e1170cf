import { hasPermission } from "@stringline/domain/permissions";
import { useState } from "react";
import { StyleSheet } from "react-native";
import EmptySchedule from "../../components/Schedule/EmptySchedule";
import PeriodBar from "../../components/Schedule/PeriodBar";
import SwipeArea from "../../components/Schedule/SwipeArea";
import VisitList from "../../components/Schedule/VisitList";
import WeekStrip from "../../components/Schedule/WeekStrip";
import Screen from "../../components/Screen/Screen";
import TabHeader from "../../components/Screen/TabHeader";
import Button from "../../components/ui/Button";
import Fab from "../../components/ui/Fab";
import FilterPill from "../../components/ui/FilterPill";
import PillBar from "../../components/ui/PillBar";
import RecordList from "../../components/ui/RecordList";
import SegmentedControl from "../../components/ui/SegmentedControl";
import { useCurrentMinute } from "../../hooks/useCurrentMinute";
import { useIsReadOnly, useMembership } from "../../hooks/useMembership";
import { usePreference } from "../../hooks/usePreference";
import { useScheduleFilters } from "../../hooks/useScheduleFilters";
import { useScheduleVisits } from "../../hooks/useScheduleVisits";
import { radii, shadows, spacing } from "../../styles/tokens";
import { getCalendarDate } from "../../utils/Date/dates";
import { createOptions } from "../../utils/Options/createOptions";
import { countVisits } from "../../utils/Schedule/scheduleRows";
import { addCalendarDays, DAYS_PER_WEEK, listWeekDates } from "../../utils/Schedule/weeks";

const VIEW_OPTIONS = createOptions({ day: "Day", week: "Week" });

export default function Schedule({ navigation }) {
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const now = useCurrentMinute();
  const today = getCalendarDate(now);
  const [view, saveView] = usePreference("schedule.view", "day");
  // Null follows today past midnight.
  const [chosenDate, setChosenDate] = useState(null);
  const selectedDate = chosenDate ?? today;
  const weekDates = listWeekDates(selectedDate);
  const dates = view === "week" ? weekDates : [selectedDate];
  const { matchesFilters, clearFilters, pills } = useScheduleFilters();
  const visits = useScheduleVisits({ weekDates, now, matchesFilters });

  const canSchedule = hasPermission(membership, "schedule") && !isReadOnly;
  const handleSchedule = canSchedule
    ? () => navigation.navigate("InspectionForm", { date: selectedDate })
    : null;
  const handleStartSelfCheck = isReadOnly ? null : () => navigation.navigate("SelfCheckStart");
  const handleSelectDate = (date) => setChosenDate(date === today ? null : date);
  const moveByDays = (dayCount) => handleSelectDate(addCalendarDays(selectedDate, dayCount));
  const handleChangeWeek = (direction) => moveByDays(direction * DAYS_PER_WEEK);

  function handleOpenDay(date) {
    handleSelectDate(date);
    saveView("day");
  }

  if (!visits.hasInspections) {
    return (
      <Screen header={<TabHeader title="Schedule" />}>
        <RecordList
          data={[]}
          isLoading={visits.isLoading}
          error={visits.error}
          emptyState={
            <EmptySchedule onSchedule={handleSchedule} onStartSelfCheck={handleStartSelfCheck} />
          }
        />
      </Screen>
    );
  }

  const header = (
    <TabHeader
      title="Schedule"
      actions={
        <SegmentedControl
          isCompact
          label="View"
          options={VIEW_OPTIONS}
          value={view}
          onChange={saveView}
        />
      }
    >
      <WeekStrip
        weekDates={weekDates}
        selectedDate={view === "day" ? selectedDate : null}
        today={today}
        visitsByDate={visits.visitsByDate}
        onSelectDate={handleOpenDay}
        onChangeWeek={handleChangeWeek}
      />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <PillBar>
        {pills.map((pill) => (
          <FilterPill key={pill.label} {...pill} />
        ))}
      </PillBar>
      <PeriodBar
        dates={dates}
        today={today}
        visitCount={countVisits(dates.flatMap((date) => visits.visitsByDate.get(date) ?? []))}
        onSelectDate={handleSelectDate}
        onChangeWeek={handleChangeWeek}
      />
      <SwipeArea style={styles.list} onSwipe={(direction) => moveByDays(direction * dates.length)}>
        <VisitList
          visits={visits}
          dates={dates}
          today={today}
          onClearFilters={clearFilters}
          onStartSelfCheck={canSchedule ? handleStartSelfCheck : null}
        />
      </SwipeArea>
      {canSchedule && <Fab label="Schedule an inspection" onPress={handleSchedule} />}
      {!canSchedule && !isReadOnly && (
        <Button
          icon="checkbox-outline"
          label="Start a self-check"
          style={styles.selfCheck}
          onPress={handleStartSelfCheck}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  selfCheck: {
    position: "absolute",
    right: spacing.edge,
    bottom: spacing.edge,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.round,
    boxShadow: shadows.floating,
  },
});
