import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Column from "../ui/Column";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import HeaderSurface from "./HeaderSurface";

/** `actions` are IconButtons on the right; `children` sit under the title. */
export default function StackHeader({ title, subtitle, actions, children }) {
  const navigation = useNavigation();
  const canGoBack = navigation.canGoBack();
  const bar = (
    <Row style={[styles.bar, !canGoBack && styles.rootBar]}>
      {canGoBack && (
        <IconButton icon="chevron-back" label="Back" size={26} onPress={navigation.goBack} />
      )}
      <Column fill style={!actions && styles.lastColumn}>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" colour="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
  return <HeaderSurface bar={bar}>{children}</HeaderSurface>;
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TOUCH_SIZE + spacing.xs, gap: 0, paddingHorizontal: spacing.xs },
  lastColumn: { paddingRight: spacing.lg },
  rootBar: { paddingLeft: spacing.edge },
});
