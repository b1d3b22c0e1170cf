import { formatCount } from "@stringline/domain/labels";
import { StyleSheet, View } from "react-native";
import { colours, radii, spacing, tones } from "../../styles/tokens";
import { formatCalendarDate } from "../../utils/Date/dates";
import { countVisits } from "../../utils/Schedule/scheduleRows";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";
import SwipeArea from "./SwipeArea";

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 5;
const MAX_FONT_SCALE = 1.3;

function DayButton({ date, visitCount, isSelected, isToday, onPress }) {
  const accentColour = isSelected ? "inverseText" : isToday ? "blue" : null;
  return (
    <Touchable
      aria-label={`${formatCalendarDate(date, "EEEE d MMMM")}, ${formatCount(visitCount, "visit")}`}
      aria-selected={isSelected}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
      onPress={onPress}
    >
      <AppText
        variant="caption"
        colour={accentColour ?? "secondaryText"}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatCalendarDate(date, "EEE")}
      </AppText>
      <AppText
        variant="heading"
        colour={accentColour ?? "text"}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatCalendarDate(date, "d")}
      </AppText>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(visitCount, MAX_DOT_COUNT) }, (value, index) => (
          <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
        ))}
      </View>
    </Touchable>
  );
}

/** `selectedDate` is null in the week view. `onChangeWeek` receives 1 or -1. */
export default function WeekStrip({
  weekDates,
  selectedDate,
  today,
  visitsByDate,
  onSelectDate,
  onChangeWeek,
}) {
  return (
    <SwipeArea style={styles.strip} onSwipe={onChangeWeek}>
      {weekDates.map((date) => (
        <DayButton
          key={date}
          date={date}
          visitCount={countVisits(visitsByDate.get(date))}
          isSelected={date === selectedDate}
          isToday={date === today}
          onPress={() => onSelectDate(date)}
        />
      ))}
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row" },
  day: { flex: 1, alignItems: "center", paddingVertical: spacing.xs + 2, borderRadius: radii.card },
  today: { backgroundColor: tones.blue.tint },
  selected: { backgroundColor: colours.primary },
  dots: { height: DOT_SIZE, flexDirection: "row", gap: 2, marginTop: 2 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.round,
    backgroundColor: colours.primary,
  },
  selectedDot: { backgroundColor: colours.inverseText },
});
