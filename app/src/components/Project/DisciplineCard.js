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

const FIGURES = [
  {
    property: "doneCount",
    label: "Done",
    description: "inspections done",
    routeName: "InspectionList",
  },
  {
    property: "dueCount",
    label: "Due",
    description: "inspections due",
    routeName: "InspectionList",
  },
  {
    property: "openCount",
    label: "Defects",
    description: "open defects",
    routeName: "DefectList",
    tone: "amber",
  },
  {
    property: "overdueCount",
    label: "Overdue",
    description: "overdue defects",
    routeName: "DefectList",
    params: { overdue: true },
    tone: "red",
  },
];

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
      <Row wrap align="stretch" style={styles.figures}>
        {FIGURES.map(({ property, label, description, routeName, params, tone }) => {
          const count = summary[property];
          const activeTone = count > 0 ? tone : undefined;
          return (
            <Touchable
              key={property}
              aria-label={`${title}, ${description}: ${count}`}
              style={[styles.figure, activeTone && { backgroundColor: tones[activeTone].tint }]}
              onPress={() => navigation.navigate(routeName, { projectId, discipline, ...params })}
            >
              <AppText
                variant="title"
                colour={activeTone ?? (count > 0 ? "text" : "secondaryText")}
              >
                {formatInteger(count)}
              </AppText>
              <AppText variant="caption" colour={activeTone ?? "secondaryText"}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
      {discipline && latestInspection && <LatestInspection inspection={latestInspection} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  figures: { gap: 6 },
  figure: {
    flexGrow: 1,
    minWidth: "22%",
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
