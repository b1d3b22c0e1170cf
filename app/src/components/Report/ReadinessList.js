import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@stringline/domain/labels";
import { describeReportIssue } from "@stringline/domain/reportRules";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../hooks/useMembership";
import { MIN_TOUCH_SIZE, spacing } from "../../styles/tokens";
import { openTarget } from "../../utils/Navigation/openTarget";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import ListCard from "../ui/ListCard";
import Row from "../ui/Row";
import SectionHeader from "../ui/SectionHeader";
import Touchable from "../ui/Touchable";

const MAX_LISTED_ISSUES = 20;

function IssueRow({ text, tone, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container {...(onPress && { onPress })}>
      <Row gap="md" style={styles.row}>
        <Icon name={tone === "red" ? "alert-circle" : "warning"} colour={tone} />
        <AppText variant="label" style={styles.text}>
          {text}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={18} colour="inputBorder" />}
      </Row>
    </Container>
  );
}

/** A report's blockers and warnings, each linked to its record. `readiness` comes from useReportReadiness. */
export default function ReadinessList({ readiness: { blockers, warnings, unsentCount } }) {
  const navigation = useNavigation();
  const { userId } = useMembership();

  function getPressHandler(target) {
    if (target?.entity === "user")
      return target.id === userId ? () => navigation.navigate("Profile") : undefined;
    return target && (() => openTarget(navigation, target));
  }

  const renderIssues = (issues, tone) =>
    issues
      .slice(0, MAX_LISTED_ISSUES)
      .map((issue) => (
        <IssueRow
          key={`${issue.reason}:${issue.target?.id}`}
          text={describeReportIssue(issue)}
          tone={tone}
          onPress={getPressHandler(issue.target)}
        />
      ));
  return (
    <>
      {(blockers.length > 0 || unsentCount > 0) && (
        <SectionHeader
          title="To resolve first"
          colour="red"
          detail={
            blockers.length > MAX_LISTED_ISSUES
              ? `${MAX_LISTED_ISSUES} of ${blockers.length}`
              : undefined
          }
        />
      )}
      <ListCard>
        {unsentCount > 0 && (
          <IssueRow
            key="unsent"
            text={`${formatCount(unsentCount, "change")} on this phone ${unsentCount === 1 ? "has" : "have"} not synced yet.`}
            tone="red"
            onPress={() => navigation.navigate("SyncStatus")}
          />
        )}
        {renderIssues(blockers, "red")}
      </ListCard>
      {warnings.length > 0 && <SectionHeader title="Worth checking" colour="amber" />}
      <ListCard>{renderIssues(warnings, "amber")}</ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.md },
  text: { flex: 1 },
});
