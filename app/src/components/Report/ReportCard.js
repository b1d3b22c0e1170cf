import { useNavigation } from "@react-navigation/native";
import { needsApprovalFrom, needsSignatureFrom } from "@stringline/domain/reportRules";
import { StyleSheet } from "react-native";
import { useMembership } from "../../hooks/useMembership";
import { formatDate } from "../../utils/Date/dates";
import {
  formatReportScope,
  formatReportTitle,
  getStageChip,
  REPORT_TYPE_ICONS,
} from "../../utils/Reports/reportText";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import Column from "../ui/Column";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import StatusChip from "../ui/StatusChip";

const TONES_BY_TYPE = {
  inspection: "blue",
  open_defects: "red",
  resolved_defects: "green",
  certificate: "amber",
  compliance: "purple",
};

function getChip(report, membership) {
  if (needsSignatureFrom(report, membership))
    return { label: "Needs your signature", icon: "create", tone: "purple", appearance: "solid" };
  if (needsApprovalFrom(report, membership))
    return {
      label: "Needs your approval",
      icon: "checkmark-circle",
      tone: "purple",
      appearance: "solid",
    };
  return getStageChip(report);
}

export default function ReportCard({ report }) {
  const navigation = useNavigation();
  const chip = getChip(report, useMembership());
  return (
    <Card gap="md" onPress={() => navigation.navigate("ReportDetail", { reportId: report.id })}>
      <Row gap="lg" align="flex-start">
        <IconTile
          icon={REPORT_TYPE_ICONS[report.type]}
          tone={TONES_BY_TYPE[report.type]}
          size={44}
        />
        <Column fill>
          <AppText weight="medium">{formatReportTitle(report)}</AppText>
          <AppText variant="label" colour="secondaryText" numberOfLines={2}>
            {formatReportScope(report.summary)}
          </AppText>
        </Column>
      </Row>
      <Row wrap>
        {chip ? <Chip {...chip} /> : <StatusChip status={report.state} />}
        <AppText variant="label" colour="secondaryText" style={styles.date}>
          {formatDate(
            report.issuedAt ?? report.submittedAt ?? report.createdAt,
            report.summary.timeZone,
          )}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  date: { marginLeft: "auto" },
});
