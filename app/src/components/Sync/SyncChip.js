import { useNavigation } from "@react-navigation/native";
import { formatCount, formatInteger } from "@stringline/domain/labels";
import { getTrialDaysLeft } from "@stringline/domain/plan";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useGateways } from "../../context/GatewayContext";
import { useWorkspaceValue } from "../../context/WorkspaceContext";
import { useMembership, useOrganisation } from "../../hooks/useMembership";
import { useRecords } from "../../hooks/useRecords";
import {
  useFlaggedCount,
  useHasPulled,
  useIsOnline,
  useUnsentCount,
} from "../../hooks/useSyncStatus";
import { MIN_TOUCH_SIZE } from "../../styles/tokens";
import Chip from "../ui/Chip";
import Touchable from "../ui/Touchable";

/** The owner's trial countdown takes the place of "Synced", which says nothing new. */
function useChipState() {
  const { clock } = useGateways();
  const organisation = useOrganisation();
  const { role } = useMembership();
  const isOnline = useIsOnline();
  const hasPulled = useHasPulled();
  const hasSyncError = useWorkspaceValue(({ engine }) => Boolean(engine.status.error));
  const unsentCount = useUnsentCount();
  const attentionCount = useFlaggedCount() + useRecords("conflict").records.length;
  const trialDaysLeft =
    role === "owner" && organisation.plan === "trial"
      ? getTrialDaysLeft(organisation, clock.now())
      : 0;

  if (attentionCount > 0)
    return { label: `${formatInteger(attentionCount)} to check`, icon: "warning", tone: "amber" };
  if (!isOnline) return { label: "Offline", icon: "cloud-offline", tone: "grey" };
  if (unsentCount > 0)
    return { label: `${formatInteger(unsentCount)} to send`, icon: "cloud-upload", tone: "blue" };
  if (hasSyncError) return { label: "Not synced", icon: "warning", tone: "amber" };
  if (!hasPulled) return { label: "Syncing", icon: "cloud-download", tone: "blue" };
  if (trialDaysLeft > 0)
    return {
      label: `Trial: ${formatCount(trialDaysLeft, "day")} left`,
      tone: "blue",
      routeName: "Plan",
    };
  return { label: "Synced", icon: "cloud-done", tone: "green" };
}

function SyncChip() {
  const navigation = useNavigation();
  const { routeName = "SyncStatus", ...chip } = useChipState();
  return (
    <Touchable
      aria-label={chip.label}
      style={styles.target}
      onPress={() => navigation.navigate(routeName)}
    >
      <Chip {...chip} />
    </Touchable>
  );
}

export default memo(SyncChip);

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
