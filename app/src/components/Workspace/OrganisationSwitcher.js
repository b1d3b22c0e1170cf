import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useOrganisation } from "../../hooks/useMembership";
import { MIN_TOUCH_SIZE, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

function OrganisationSwitcher() {
  const navigation = useNavigation();
  const { name } = useOrganisation();
  return (
    <Touchable
      aria-label={`${name}, switch organisation`}
      style={styles.switcher}
      onPress={() => navigation.navigate("OrgPicker")}
    >
      <AppText
        variant="label"
        weight="medium"
        colour="secondaryText"
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </AppText>
      <Icon name="chevron-down" size={14} colour="secondaryText" />
    </Touchable>
  );
}

export default memo(OrganisationSwitcher);

const styles = StyleSheet.create({
  switcher: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
