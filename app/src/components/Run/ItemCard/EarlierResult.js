import { createItemOwnerRef } from "@stringline/domain/ownerRef";
import { StyleSheet } from "react-native";
import { useInspectionValue } from "../../../hooks/useRunValue";
import { colours, radii, spacing } from "../../../styles/tokens";
import { formatDate } from "../../../utils/Date/dates";
import PhotoStrip from "../../Media/PhotoStrip";
import AppText from "../../ui/AppText";
import Column from "../../ui/Column";
import Row from "../../ui/Row";
import ItemDefects from "./ItemDefects";
import RecordedAnswer from "./RecordedAnswer";

/** In a re-inspection: what the parent inspection found for this entry. */
export default function EarlierResult({ parentInspectionId, entry }) {
  const earlier = useInspectionValue(
    parentInspectionId,
    (runState) =>
      runState && {
        ...runState.getEntryState(entry),
        completedAt: runState.inspection.completedAt,
      },
  );
  if (!earlier?.result) return null;
  return (
    <Column gap="sm" style={styles.panel}>
      <Row wrap justify="space-between">
        <AppText variant="label" weight="bold" colour="grey">
          {earlier.completedAt ? `Last visit, ${formatDate(earlier.completedAt)}` : "Last visit"}
        </AppText>
        <RecordedAnswer
          item={entry.item}
          result={earlier.result}
          measuredValue={earlier.measuredValue}
        />
      </Row>
      {earlier.note ? <AppText variant="label">{earlier.note}</AppText> : null}
      {earlier.photos.length > 0 && (
        <PhotoStrip
          ownerRef={createItemOwnerRef(parentInspectionId, entry)}
          photos={earlier.photos}
          isEditable={false}
        />
      )}
      <ItemDefects defects={earlier.defects} />
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colours.screen },
});
