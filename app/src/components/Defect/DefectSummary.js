import { getContractorName } from "@stringline/domain/defectRules";
import { createDefectOwnerRef, createEvidenceOwnerRef } from "@stringline/domain/ownerRef";
import { useGateways } from "../../context/GatewayContext";
import { useCachedRecord } from "../../hooks/useRecords";
import { formatCalendarDate } from "../../utils/Date/dates";
import { describeDueDate } from "../../utils/Defects/defectText";
import VoiceNotes from "../Media/VoiceNotes";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import DetailGrid from "../ui/DetailGrid";
import Divider from "../ui/Divider";
import Row from "../ui/Row";
import SeverityChip from "../ui/SeverityChip";
import StatusChip from "../ui/StatusChip";
import PhotoComparison from "./PhotoComparison";

export default function DefectSummary({ defect, site, permissions }) {
  const { clock } = useGateways();
  const contractor = useCachedRecord("membership", defect.contractorMembershipId);
  const due = describeDueDate(defect, clock.now(), site?.timeZone);
  const details = [
    { label: "Contractor", value: contractor ? getContractorName(contractor) : "Our own work" },
    { label: "Due", value: defect.dueDate && formatCalendarDate(defect.dueDate, "EEE d MMM") },
    { label: "Trade", value: defect.trade },
    { label: "Code reference", value: defect.codeRef },
    { label: "Location", value: defect.locationDescription, isWide: true },
  ];
  return (
    <Card gap="md">
      <Row wrap gap="xs">
        <StatusChip status={defect.status} />
        <SeverityChip severity={defect.severity} />
        <Chip label={defect.priority} />
        {due?.isOverdue && <Chip label={due.label} icon="alarm" tone="red" />}
      </Row>
      <AppText role="heading" variant="title" selectable>
        {defect.title}
      </AppText>
      {defect.description ? (
        <AppText colour="secondaryText" selectable>
          {defect.description}
        </AppText>
      ) : null}
      <PhotoComparison defect={defect} permissions={permissions} timeZone={site?.timeZone} />
      <VoiceNotes
        ownerRef={createDefectOwnerRef(defect.id)}
        voiceNotes={defect.voiceNotes}
        isEditable={permissions.canEdit}
      />
      <VoiceNotes
        ownerRef={createEvidenceOwnerRef(defect.id)}
        voiceNotes={defect.voiceNotes}
        isEditable={permissions.canAddEvidence}
      />
      <Divider />
      <DetailGrid details={details} />
    </Card>
  );
}
