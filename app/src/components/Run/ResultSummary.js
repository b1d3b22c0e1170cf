import { needsFollowUp } from "@stringline/domain/checklist";
import { RESULTS } from "@stringline/domain/enums";
import { formatCount, RESULT_LABELS } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import { MAX_FITTED_FONT_SCALE, radii, spacing, TONE_BY_VALUE, tones } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Column from "../ui/Column";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Row from "../ui/Row";
import SectionHeader from "../ui/SectionHeader";
import StatusChip from "../ui/StatusChip";
import ItemNumber from "./ItemCard/ItemNumber";

const MAX_LISTED_FINDINGS = 30;

export function ResultTotals({ runState, entries }) {
  const counts = runState.countResults(entries);
  const totals = [
    formatCount(counts.total, "item"),
    formatCount(runState.inspection.photos.length, "photo"),
    formatCount(runState.defects.length, "defect"),
  ];
  return (
    <Card gap="md">
      <Row align="stretch">
        {RESULTS.map((result) => (
          <Column
            key={result}
            accessible
            fill
            align="center"
            style={[styles.tile, { backgroundColor: tones[TONE_BY_VALUE[result]].tint }]}
          >
            <AppText variant="title" colour={TONE_BY_VALUE[result]}>
              {counts[result]}
            </AppText>
            <AppText
              variant="caption"
              weight="medium"
              maxFontSizeMultiplier={MAX_FITTED_FONT_SCALE}
              colour={TONE_BY_VALUE[result]}
            >
              {RESULT_LABELS[result]}
            </AppText>
          </Column>
        ))}
      </Row>
      <AppText variant="label" colour="secondaryText" align="center">
        {totals.join(" · ")}
      </AppText>
    </Card>
  );
}

function describeDefects(defects, isFixed) {
  if (defects.length === 0) return null;
  return isFixed ? "Fixed" : `${formatCount(defects.length, "defect")} raised`;
}

/** The failed and monitored entries. */
export function FindingList({ runState, entries }) {
  const findings = entries.filter(({ key }) => needsFollowUp(runState.resultsByKey.get(key)));
  if (findings.length === 0) return null;
  const detail =
    findings.length > MAX_LISTED_FINDINGS
      ? `First ${MAX_LISTED_FINDINGS} of ${findings.length}`
      : null;
  return (
    <Column gap="sm">
      <SectionHeader title="Failed and monitored" detail={detail} />
      <ListCard>
        {findings.slice(0, MAX_LISTED_FINDINGS).map((entry) => {
          const { result, note, defects } = runState.getEntryState(entry);
          return (
            <ListRow
              key={entry.key}
              leading={<ItemNumber number={entry.number} result={result} />}
              title={entry.item.text}
              subtitle={[
                entry.instance?.name,
                describeDefects(defects, runState.isFixed(entry)) ?? note,
              ]
                .filter(Boolean)
                .join(" · ")}
              trailing={<StatusChip status={result} />}
            />
          );
        })}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: spacing.md, borderRadius: radii.control },
});
