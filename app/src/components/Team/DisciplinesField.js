import { DISCIPLINES } from "@stringline/domain/enums";
import { DISCIPLINE_LABELS } from "@stringline/domain/labels";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { DISCIPLINE_ICONS } from "../../styles/icons";
import { spacing } from "../../styles/tokens";
import FieldFrame from "../Form/FieldFrame";
import PillButton from "../ui/PillButton";
import Row from "../ui/Row";

/** Holds an array in the order chosen, because the first discipline is the member's default. */
export default function DisciplinesField() {
  const { field } = useController({ name: "disciplines" });
  return (
    <FieldFrame label="Disciplines" isOptional hint="Lists open on these disciplines.">
      <Row wrap gap={null} style={styles.pills}>
        {DISCIPLINES.map((discipline) => {
          const isSelected = field.value.includes(discipline);
          return (
            <PillButton
              key={discipline}
              label={DISCIPLINE_LABELS[discipline]}
              icon={isSelected ? "checkmark" : DISCIPLINE_ICONS[discipline]}
              isSelected={isSelected}
              onPress={() =>
                field.onChange(
                  isSelected
                    ? field.value.filter((value) => value !== discipline)
                    : [...field.value, discipline],
                )
              }
            />
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pills: { columnGap: spacing.sm },
});
