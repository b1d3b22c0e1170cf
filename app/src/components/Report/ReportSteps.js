import { listMissingSigners } from "@stringline/domain/reportRules";
import { StyleSheet, View } from "react-native";
import { colours, radii, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

const MARKER_SIZE = 24;
const STEPS = [
  { label: "Draft", doneLabel: "Draft" },
  { label: "Signing", doneLabel: "Signed" },
  { label: "Approval", doneLabel: "Approved" },
  { label: "Issued", doneLabel: "Issued" },
];

function getCurrentIndex(report) {
  const { state, approverId } = report;
  if (state === "rejected") return listMissingSigners(report).length > 0 ? 1 : 2;
  if (state === "awaiting_approval") return approverId ? 3 : 2;
  return { draft: 0, awaiting_signature: 1, issued: STEPS.length }[state];
}

function Marker({ status }) {
  return (
    <View style={[styles.marker, styles[status]]}>
      {status === "current" && <View style={styles.dot} />}
      {status === "done" && <Icon name="checkmark" size={15} colour="inverseText" />}
      {status === "rejected" && <Icon name="close" size={15} colour="inverseText" />}
    </View>
  );
}

export default function ReportSteps({ report }) {
  const currentIndex = getCurrentIndex(report);
  const currentStatus = report.state === "rejected" ? "rejected" : "current";
  return (
    <View role="list" aria-label="Progress" style={styles.steps}>
      {STEPS.map((step, index) => {
        const status =
          index === currentIndex ? currentStatus : index < currentIndex ? "done" : "pending";
        const label = { done: step.doneLabel, rejected: "Rejected" }[status] ?? step.label;
        const colour = { current: "blue", rejected: "red" }[status];
        return (
          <View
            key={step.label}
            accessible
            role="listitem"
            aria-label={`${label}, ${{ done: "done", pending: "to come" }[status] ?? "current step"}`}
            style={styles.step}
          >
            <View style={styles.track}>
              <View
                style={[
                  styles.line,
                  index <= currentIndex && styles.doneLine,
                  index === 0 && styles.hidden,
                ]}
              />
              <Marker status={status} />
              <View
                style={[
                  styles.line,
                  index < currentIndex && styles.doneLine,
                  index === STEPS.length - 1 && styles.hidden,
                ]}
              />
            </View>
            <AppText
              variant="caption"
              weight={colour ? "bold" : "regular"}
              colour={colour ?? "secondaryText"}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row" },
  step: { flex: 1, alignItems: "center", gap: spacing.xs },
  track: { flexDirection: "row", alignItems: "center", alignSelf: "stretch" },
  line: { flex: 1, height: 2, backgroundColor: colours.buttonBorder },
  doneLine: { backgroundColor: colours.pass },
  hidden: { opacity: 0 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  done: { backgroundColor: colours.pass },
  current: { backgroundColor: colours.primary },
  rejected: { backgroundColor: colours.fail },
  pending: { borderWidth: 2, borderColor: colours.buttonBorder },
  dot: { width: 9, height: 9, borderRadius: radii.round, backgroundColor: colours.surface },
});
