import { ROLE_LABELS } from "@stringline/domain/labels";
import { needsApprovalFrom } from "@stringline/domain/reportRules";
import { StyleSheet } from "react-native";
import { useMembership } from "../../hooks/useMembership";
import { spacing } from "../../styles/tokens";
import { formatDateTime } from "../../utils/Date/dates";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Row from "../ui/Row";
import SectionHeader from "../ui/SectionHeader";

function ApprovalStatus({ report }) {
  const { approval, state, summary } = report;
  if (approval)
    return (
      <ListRow
        title={approval.name}
        subtitle={`${ROLE_LABELS[approval.role]} · ${formatDateTime(approval.at, summary.timeZone)}`}
        trailing={<Chip label="Approved" icon="checkmark" tone="green" />}
      />
    );
  if (state === "awaiting_approval")
    return (
      <ListRow
        title="Waiting for a manager"
        subtitle="Everyone who can approve it has been told."
      />
    );
  return (
    <ListRow title="After signing" subtitle="A manager approves the report before it is issued." />
  );
}

/** `actions` comes from useReportActions. */
export default function ApprovalCard({ report, actions }) {
  const membership = useMembership();
  const { runAction, runningAction, unavailableReason } = actions;
  return (
    <>
      <SectionHeader title="Approval" />
      {needsApprovalFrom(report, membership) ? (
        <Card gap="xs">
          <AppText weight="medium">Ready for your approval</AppText>
          <AppText variant="label" colour="secondaryText">
            {unavailableReason ?? "The content was locked when it went for signing."}
          </AppText>
          <Row align="stretch" style={styles.buttons}>
            <Button
              fill
              variant="secondary"
              label="Reject"
              disabled={Boolean(unavailableReason)}
              onPress={() => runAction("reject")}
            />
            <Button
              fill
              label="Approve"
              isLoading={runningAction === "approve"}
              disabled={Boolean(unavailableReason)}
              onPress={() => runAction("approve")}
            />
          </Row>
        </Card>
      ) : (
        <ListCard>
          <ApprovalStatus report={report} />
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: spacing.sm },
});
