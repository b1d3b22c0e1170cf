import { useRecyclingState } from "@shopify/flash-list";
import { RISK_LABELS } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import { spacing, TONE_BY_VALUE } from "../../../styles/tokens";
import AppText from "../../ui/AppText";
import Chip from "../../ui/Chip";
import Column from "../../ui/Column";
import IconButton from "../../ui/IconButton";
import Notice from "../../ui/Notice";
import Row from "../../ui/Row";
import Touchable from "../../ui/Touchable";
import ItemNumber from "./ItemNumber";

/** With `onCollapse`, tapping the text collapses the card. */
export default function ItemHeading({ entry, result, onCollapse }) {
  const { key, number, item, instance } = entry;
  const [showsGuidance, setShowsGuidance] = useRecyclingState(false, [key]);
  const text = (
    <AppText weight="medium">
      {item.text}
      {instance && (
        <AppText
          variant="label"
          weight="regular"
          colour="secondaryText"
        >{` (${instance.name})`}</AppText>
      )}
    </AppText>
  );
  return (
    <>
      <Row gap="md" align="flex-start">
        <ItemNumber number={number} result={result} />
        <Column fill gap="xs">
          {onCollapse ? (
            <Touchable aria-expanded hitSlop={spacing.lg} onPress={onCollapse}>
              {text}
            </Touchable>
          ) : (
            text
          )}
          <Row>
            <Row wrap gap="xs" style={styles.details}>
              <Chip label={RISK_LABELS[item.risk]} tone={TONE_BY_VALUE[item.risk]} />
              {item.photoRequired && <Chip label="Photo required" icon="camera" tone="blue" />}
              {item.codeRef ? (
                <AppText variant="caption" colour="secondaryText" style={styles.reference}>
                  {item.codeRef}
                </AppText>
              ) : null}
            </Row>
            {item.guidance ? (
              <IconButton
                icon={showsGuidance ? "information-circle" : "information-circle-outline"}
                label="Guidance"
                aria-expanded={showsGuidance}
                size={20}
                style={styles.guidanceButton}
                onPress={() => setShowsGuidance(!showsGuidance)}
              />
            ) : null}
          </Row>
        </Column>
      </Row>
      {showsGuidance && <Notice message={item.guidance} />}
    </>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
  reference: { flexGrow: 1, flexBasis: 80, marginLeft: spacing.xs },
  guidanceButton: {
    marginVertical: -spacing.lg,
    marginRight: -spacing.card,
    marginLeft: -spacing.md,
  },
});
