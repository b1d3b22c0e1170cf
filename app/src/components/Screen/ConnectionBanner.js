import { useNavigation } from "@react-navigation/native";
import { formatInteger } from "@stringline/domain/labels";
import { isContractor } from "@stringline/domain/permissions";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useIsReadOnly, useMembership } from "../../hooks/useMembership";
import { useIsOnline, useUnsentCount } from "../../hooks/useSyncStatus";
import { colours, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

function Banner({ icon, message, detail, backgroundColor, onPress }) {
  return (
    <Touchable
      aria-live="polite"
      hitSlop={6}
      style={[styles.banner, { backgroundColor }]}
      onPress={onPress}
    >
      <Icon name={icon} size={18} colour="inverseText" />
      <AppText variant="label" colour="inverseText" style={styles.message}>
        {message}
      </AppText>
      <AppText variant="label" weight="bold" colour="inverseText">
        {detail}
      </AppText>
    </Touchable>
  );
}

function OfflineBanner({ onPress }) {
  const unsentCount = useUnsentCount();
  return (
    <Banner
      icon="cloud-offline"
      message="Offline. Saved on this phone."
      detail={unsentCount > 0 ? `${formatInteger(unsentCount)} to send` : null}
      backgroundColor={colours.banner}
      onPress={onPress}
    />
  );
}

/** Shown under every header while the phone is offline or the plan has lapsed. */
function ConnectionBanner() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isReadOnly = useIsReadOnly();
  const membership = useMembership();
  if (!isOnline) return <OfflineBanner onPress={() => navigation.navigate("SyncStatus")} />;
  if (!isReadOnly) return null;
  if (isContractor(membership)) {
    return (
      <Banner
        icon="lock-closed"
        message="Read-only until this organisation renews."
        backgroundColor={colours.monitor}
        onPress={() => navigation.navigate("SyncStatus")}
      />
    );
  }
  return (
    <Banner
      icon="lock-closed"
      message="Read-only. Your plan has ended."
      detail="Renew"
      backgroundColor={colours.monitor}
      onPress={() => navigation.navigate("Plan")}
    />
  );
}

export default memo(ConnectionBanner);

const styles = StyleSheet.create({
  banner: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1 },
});
