import { compareValues } from "@stringline/domain/collections";
import { useMemo } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useRecords } from "../../hooks/useRecords";
import { spacing } from "../../styles/tokens";
import { createSearchMatcher } from "../../utils/Search/matchesSearch";
import TextField from "../Form/TextField";
import Column from "../ui/Column";
import PillBar from "../ui/PillBar";
import PillButton from "../ui/PillButton";

const MAX_SUGGESTIONS = 8;

/** Suggests the locations of the site's earlier defects, latest first. */
export default function LocationField() {
  const { setValue } = useFormContext();
  const [siteId, location] = useWatch({ name: ["siteId", "locationDescription"] });
  const { records: defects } = useRecords("defect");
  const earlierLocations = useMemo(() => {
    const siteDefects = defects
      .filter((defect) => defect.siteId === siteId && defect.locationDescription)
      .sort((left, right) => compareValues(right.createdAt, left.createdAt));
    return [...new Set(siteDefects.map((defect) => defect.locationDescription))];
  }, [defects, siteId]);
  const matchesSearch = createSearchMatcher(earlierLocations.includes(location) ? "" : location);

  return (
    <Column>
      <TextField
        name="locationDescription"
        label="Location"
        isOptional
        placeholder="Level, unit, room"
      />
      {earlierLocations.length > 0 && (
        <PillBar style={styles.suggestions}>
          {earlierLocations
            .filter((text) => matchesSearch(text))
            .slice(0, MAX_SUGGESTIONS)
            .map((text) => (
              <PillButton
                key={text}
                label={text}
                icon="location-outline"
                isSelected={text === location}
                onPress={() => setValue("locationDescription", text, { shouldDirty: true })}
              />
            ))}
        </PillBar>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -spacing.edge, marginBottom: -spacing.sm },
});
