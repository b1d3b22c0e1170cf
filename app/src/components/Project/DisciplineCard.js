import { useNavigation } from "@react-navigation/native";
import { DISCIPLINE_LABELS, formatInteger } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import { useCachedRecord } from "../../hooks/useRecords";
import { DISCIPLINE_ICONS } from "../../styles/icons";
import { colours, MIN_TOUCH_SIZE, radii, spacing, tones } from "../../styles/tokens";
import { formatDate } from "../../utils/Date/dates";
import OutcomeLabel from "../Inspection/OutcomeLabel";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import Touchable from "../ui/Touchable";

const FIGURE_GROUPS = [
  {
    caption: "Inspections",
    routeName: "InspectionList",
    figures: [
      { property: "doneCount", label: "Done", description: "inspections done" },
      { property: "dueCount", label: "Due", description: "inspections due" },
    ],
  },
  {
    caption: "Defects",
    routeName: "DefectList",
    figures: [
      { property: "openCount", label: "Open", description: "open defects", tone: "amber" },
      {
        property: "overdueCount",
        label: "Overdue",
        description: "overdue defects",
        tone: "red",
        params: { overdue: true },
      },
    ],
  },
];

/** `tone` applies only to a `count` above 0. */
function Figure({ count, label, tone, ...props }) {
  const activeTone = count > 0 ? tone : undefined;
  return (
    <Touchable
      style={[styles.figure, activeTone && { backgroundColor: tones[activeTone].tint }]}
      {...props}
    >
      <AppText variant="title" colour={activeTone ?? (count > 0 ? "text" : "secondaryText")}>
        {formatInteger(count)}
      </AppText>
      <AppText variant="caption" colour={activeTone ?? "secondaryText"}>
        {label}
      </AppText>
    </Touchable>
  );
}

function LatestInspection({ inspection }) {
  const navigation = useNavigation();
  const site = useCachedRecord("site", inspection.siteId);
  return (
    <Touchable
      style={styles.latest}
      onPress={() => navigation.navigate("InspectionDetail", { inspectionId: inspection.id })}
    >
      <Column fill>
        {inspection.outcome && <OutcomeLabel outcome={inspection.outcome} />}
        <AppText variant="label" colour="secondaryText">
          Latest: {inspection.templateName} · {formatDate(inspection.completedAt, site?.timeZone)}
        </AppText>
      </Column>
      <Icon name="chevron-forward" size={18} colour="inputBorder" />
    </Touchable>
  );
}

/** The figures of `summary.discipline`, or of the whole project without one. Each opens its list. */
export default function DisciplineCard({ projectId, summary }) {
  const navigation = useNavigation();
  const { discipline, latestInspection } = summary;
  const title = DISCIPLINE_LABELS[discipline] ?? "All disciplines";
  return (
    <Card gap="md">
      <Row>
        <IconTile icon={DISCIPLINE_ICONS[discipline] ?? "layers-outline"} size={32} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </Row>
      <Row wrap gap="md">
        {FIGURE_GROUPS.map(({ caption, routeName, figures }) => (
          <Column key={caption} gap="xs" style={styles.group}>
            <AppText variant="caption" weight="medium" colour="secondaryText">
              {caption}
            </AppText>
            <Row gap="xs" align="stretch">
              {figures.map(({ property, label, description, tone, params }) => (
                <Figure
                  key={property}
                  count={summary[property]}
                  label={label}
                  tone={tone}
                  aria-label={`${title}, ${description}: ${summary[property]}`}
                  onPress={() =>
                    navigation.navigate(routeName, { projectId, discipline, ...params })
                  }
                />
              ))}
            </Row>
          </Column>
        ))}
      </Row>
      {discipline && latestInspection && <LatestInspection inspection={latestInspection} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  group: { flexGrow: 1, minWidth: "46%" },
  figure: {
    flexGrow: 1,
    minWidth: "46%",
    paddingLeft: spacing.sm,
    paddingRight: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colours.screen,
  },
  latest: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
