import { useNavigation } from "@react-navigation/native";
import {
  describeReportIssue,
  getIssueGate,
  isIssuing,
  listMissingSigners,
  needsSignatureFrom,
} from "@stringline/domain/reportRules";
import { useMembership } from "../../hooks/useMembership";
import Footer from "../Screen/Footer";
import Button from "../ui/Button";
import IssuedFooter from "./IssuedFooter";

const BLOCKED_HINT = "Resolve what is listed above first.";

function describeIssueGate(report) {
  const gate = getIssueGate(report);
  if (gate !== "signature_missing") return gate && describeReportIssue({ reason: gate });
  const [first, ...others] = listMissingSigners(report);
  return `${first.name}${others.length > 0 ? ` and ${others.length} more` : ""} must sign, then a manager approves.`;
}

/** Returns the next step as `{ action, label, icon?, hint?, disabledReason? }`. */
function getNextStep(report, readiness, membership) {
  const blockedReason =
    readiness.blockers.length > 0 || readiness.unsentCount > 0 ? BLOCKED_HINT : null;
  if (report.state === "rejected")
    return { action: "revise", label: "Revise as a draft", hint: "This clears its signatures." };
  if (report.state === "draft") {
    const isSigner = readiness.requiredSigners.some(({ userId }) => userId === membership.userId);
    return {
      action: "submit",
      label: isSigner ? "Lock and sign" : "Send for signing",
      hint: "This locks the content as it is now.",
      disabledReason: blockedReason,
    };
  }
  if (needsSignatureFrom(report, membership))
    return { action: "sign", label: "Sign this report", icon: "create-outline" };
  const disabledReason = describeIssueGate(report) ?? blockedReason;
  return {
    action: "issue",
    label: "Issue",
    icon: disabledReason ? "lock-closed" : "ribbon-outline",
    hint: "An issued report can’t be changed.",
    disabledReason,
  };
}

/** `readiness` comes from useReportReadiness, and `actions` from useReportActions. */
export default function ReportFooter({ report, readiness, actions }) {
  const navigation = useNavigation();
  const membership = useMembership();
  if (report.state === "issued") return <IssuedFooter report={report} />;
  if (isIssuing(report)) {
    return (
      <Footer hint="Making the PDF. You can leave this page.">
        <Button fill isLoading label="Issuing…" />
      </Footer>
    );
  }
  if (!actions.canManage) return null;
  const step = getNextStep(report, readiness, membership);
  const disabledReason = step.disabledReason ?? actions.unavailableReason;
  const handlePress = () =>
    step.action === "sign"
      ? navigation.navigate("ReportSign", { reportId: report.id })
      : actions.runAction(step.action);
  return (
    <Footer hint={disabledReason ?? step.hint}>
      <Button
        fill
        label={step.label}
        icon={step.icon}
        isLoading={actions.runningAction === step.action}
        disabled={Boolean(disabledReason)}
        onPress={handlePress}
      />
    </Footer>
  );
}
