import { useState } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../styles/tokens";
import IconButton from "../ui/IconButton";
import TextField from "./TextField";

export default function PasswordField({ isNew = false, ...props }) {
  const [isRevealed, setIsRevealed] = useState(false);
  const toggle = (
    <IconButton
      icon={isRevealed ? "eye-off-outline" : "eye-outline"}
      label={isRevealed ? "Hide what you typed" : "Show what you typed"}
      size={20}
      colour="secondaryText"
      style={styles.toggle}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      trailing={toggle}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -spacing.lg },
});
