import { canCreateReport } from "@stringline/domain/reportRules";
import { StyleSheet } from "react-native";
import { useRun } from "../../context/RunContext";
import { useMembership } from "../../hooks/useMembership";
import { useCachedRecord } from "../../hooks/useRecords";
import { colours } from "../../styles/tokens";
import { formatDate, formatTime } from "../../utils/Date/dates";
import CompletedActions from "../Inspection/CompletedActions";
import OutcomeLabel from "../Inspection/OutcomeLabel";
import MediaImage from "../Media/MediaImage";
import InspectionReportButtons from "../Report/InspectionReportButtons";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Divider from "../ui/Divider";
import Row from "../ui/Row";
import StatusChip from "../ui/StatusChip";

function Declaration({ declaration }) {
  return (
    <>
      <Divider />
      <Row>
        <Column fill>
          <AppText weight="medium">{`Signed by ${declaration.name}`}</AppText>
          {declaration.licenceNumber ? (
            <AppText
              variant="label"
              colour="secondaryText"
            >{`Licence ${declaration.licenceNumber}`}</AppText>
          ) : null}
        </Column>
        <MediaImage
          url={declaration.signatureUrl}
          label="Signature"
          contentFit="contain"
          style={styles.signature}
        />
      </Row>
    </>
  );
}

export default function CompletedOverview({ inspectorName }) {
  const inspection = useCachedRecord("inspection", useRun().inspectionId);
  const membership = useMembership();
  const timeZone = useCachedRecord("site", inspection.siteId)?.timeZone;
  const { outcome, completedAt, declaration } = inspection;
  return (
    <>
      <Card gap="md">
        <Column gap="xs">
          <Row wrap justify="space-between">
            {outcome ? (
              <OutcomeLabel outcome={outcome} variant="title" />
            ) : (
              <AppText variant="title">Condition recorded</AppText>
            )}
            <StatusChip status="completed" />
          </Row>
          <AppText variant="label" colour="secondaryText">
            {`${inspectorName} · ${formatDate(completedAt, timeZone)}, ${formatTime(completedAt, timeZone)}`}
          </AppText>
        </Column>
        {declaration && <Declaration declaration={declaration} />}
        {canCreateReport(membership, inspection) && (
          <Row align="stretch">
            <InspectionReportButtons inspection={inspection} />
          </Row>
        )}
      </Card>
      <CompletedActions inspection={inspection} />
    </>
  );
}

const styles = StyleSheet.create({
  signature: { width: 120, height: 52, backgroundColor: colours.surface },
});
