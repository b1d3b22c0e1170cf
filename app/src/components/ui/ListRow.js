import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, spacing } from "../../styles/tokens";
import AppText from "./AppText";
import Column from "./Column";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Touchable from "./Touchable";

/** `leading` replaces the icon tile. `trailing` replaces the chevron of a pressable row. */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  titleColour,
  subtitle,
  trailing,
  onPress,
  children,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...(onPress && { onPress })} {...props}>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column fill>
        <AppText weight="medium" colour={titleColour}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" colour="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </Column>
      {trailing === undefined
        ? onPress && <Icon name="chevron-forward" size={18} colour="inputBorder" />
        : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE + 4,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
});
