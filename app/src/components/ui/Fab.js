import { StyleSheet } from "react-native";
import { useBottomInset } from "../../hooks/useBottomInset";
import { colours, radii, shadows, spacing } from "../../styles/tokens";
import IconButton from "./IconButton";

const FAB_SIZE = 56;

/** The bottom padding that keeps a list's last row clear of the button. */
export const FAB_CLEARANCE = FAB_SIZE + 2 * spacing.edge;

export default function Fab({ icon = "add", ...props }) {
  const marginBottom = useBottomInset();
  return (
    <IconButton
      icon={icon}
      size={30}
      colour="inverseText"
      style={[styles.fab, { marginBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fab: {
    position: "absolute",
    right: spacing.edge,
    bottom: spacing.edge,
    width: FAB_SIZE,
    height: FAB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colours.primary,
    boxShadow: shadows.floating,
  },
});
