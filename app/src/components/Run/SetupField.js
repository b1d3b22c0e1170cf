import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../styles/tokens";
import DateField from "../Form/DateField";
import TextField from "../Form/TextField";
import PillBar from "../ui/PillBar";
import PillButton from "../ui/PillButton";

function Suggestions({ name, suggestions }) {
  const { field } = useController({ name });
  return (
    <PillBar style={styles.suggestions}>
      {suggestions.map((suggestion) => (
        <PillButton
          key={suggestion}
          label={suggestion}
          isSelected={suggestion === field.value}
          onPress={() => field.onChange(suggestion)}
        />
      ))}
    </PillBar>
  );
}

/** The form control for one set-up `field` of a template. */
export default function SetupField({ name, field: { label, type, suggestions, remembered } }) {
  const hint = remembered ? "Remembered for next time." : undefined;
  if (type === "date") return <DateField name={name} label={label} hint={hint} />;
  return (
    <View>
      <TextField name={name} label={label} hint={hint} autoCorrect={false} />
      {suggestions?.length > 0 && <Suggestions name={name} suggestions={suggestions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -spacing.edge, marginBottom: -spacing.sm },
});
