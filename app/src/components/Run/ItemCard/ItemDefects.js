import { useNavigation } from "@react-navigation/native";
import { formatDefectNumber } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import { colours, MIN_TOUCH_SIZE, radii, spacing, TONE_BY_VALUE } from "../../../styles/tokens";
import AppText from "../../ui/AppText";
import Icon from "../../ui/Icon";
import StatusChip from "../../ui/StatusChip";
import Touchable from "../../ui/Touchable";

/** A link to each defect raised on an entry. */
export default function ItemDefects({ defects }) {
  const navigation = useNavigation();
  return defects.map(({ id, sequenceNumber, title, status }) => (
    <Touchable
      key={id}
      style={styles.row}
      onPress={() => navigation.navigate("DefectDetail", { defectId: id })}
    >
      <Icon
        name={status === "closed" ? "checkmark-circle" : "warning"}
        size={18}
        colour={TONE_BY_VALUE[status]}
      />
      <AppText variant="label" weight="medium" numberOfLines={2} style={styles.title}>
        {sequenceNumber ? `${formatDefectNumber(sequenceNumber)} ${title}` : title}
      </AppText>
      <StatusChip status={status} />
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colours.divider,
    borderRadius: radii.control,
    backgroundColor: colours.surface,
  },
  title: { flex: 1 },
});
