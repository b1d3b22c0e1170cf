import { formatCount } from "@stringline/domain/labels";
import { parseISO } from "date-fns/parseISO";
import { StyleSheet } from "react-native";
import { useDialogs } from "../../context/DialogContext";
import { MIN_TOUCH_SIZE, spacing } from "../../styles/tokens";
import { getCalendarDate } from "../../utils/Date/dates";
import { formatDayHeading, formatWeekHeading } from "../../utils/Schedule/weeks";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import TextButton from "../ui/TextButton";
import Touchable from "../ui/Touchable";

/** Names the day or week that `dates` holds, and moves to another. */
export default function PeriodBar({ dates, today, visitCount, onSelectDate, onChangeWeek }) {
  const { pickDate } = useDialogs();
  const isWeek = dates.length > 1;
  const showsToday = dates.includes(today);
  const title = isWeek ? formatWeekHeading(dates, today) : formatDayHeading(dates[0], today);

  async function handleJump() {
    const pickedDate = await pickDate({
      title: "Go to date",
      mode: "date",
      value: parseISO(dates[0]),
    });
    if (pickedDate) onSelectDate(getCalendarDate(pickedDate));
  }

  return (
    <Row style={styles.bar}>
      <Touchable aria-label={`Go to date: ${title}`} style={styles.jump} onPress={handleJump}>
        <AppText variant="label" weight="bold" colour="grey" style={styles.title}>
          {title}
        </AppText>
        <Icon name="chevron-down" size={14} colour="primary" />
      </Touchable>
      {!showsToday && (
        <TextButton label="Today" style={styles.today} onPress={() => onSelectDate(today)} />
      )}
      {showsToday && visitCount > 0 && (
        <AppText variant="label" colour="secondaryText">
          {formatCount(visitCount, "visit")}
        </AppText>
      )}
      {isWeek && (
        <Row style={styles.arrows}>
          <IconButton
            icon="chevron-back"
            size={20}
            label="Previous week"
            onPress={() => onChangeWeek(-1)}
          />
          <IconButton
            icon="chevron-forward"
            size={20}
            label="Next week"
            onPress={() => onChangeWeek(1)}
          />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: spacing.edge + 2 },
  jump: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
  today: { flexShrink: 0, justifyContent: "flex-end" },
  arrows: { gap: 0, marginRight: -spacing.edge },
});
