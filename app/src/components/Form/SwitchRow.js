import { Switch } from "react-native";
import { colours } from "../../styles/tokens";
import ListRow from "../ui/ListRow";

export default function SwitchRow({ title, subtitle, value, disabled, onValueChange }) {
  const toggle = (
    <Switch
      // Switch does not translate aria-label for the native view.
      accessibilityLabel={title}
      value={value}
      disabled={disabled}
      trackColor={{ false: colours.inputBorder, true: colours.primary }}
      thumbColor={colours.surface}
      onValueChange={onValueChange}
    />
  );
  return <ListRow title={title} subtitle={subtitle} trailing={toggle} />;
}
