import { findReworkRequest } from "@stringline/domain/defectRules";
import { formatDefectNumber } from "@stringline/domain/labels";
import DefectFooter from "../../components/Defect/DefectFooter";
import DefectHistory from "../../components/Defect/DefectHistory";
import DefectMenu from "../../components/Defect/DefectMenu";
import DefectSummary from "../../components/Defect/DefectSummary";
import SiteAccessCard from "../../components/Defect/SiteAccessCard";
import PlanCrop from "../../components/Plan/PlanCrop";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import Screen from "../../components/Screen/Screen";
import ScrollBody from "../../components/Screen/ScrollBody";
import StackHeader from "../../components/Screen/StackHeader";
import Notice from "../../components/ui/Notice";
import SectionHeader from "../../components/ui/SectionHeader";
import { useDefectActions } from "../../hooks/useDefectActions";
import { useDefectPermissions } from "../../hooks/useDefectPermissions";
import { useDefectSite } from "../../hooks/useDefectSite";
import { useRecord } from "../../hooks/useRecords";
import { formatSiteLine } from "../../utils/Sites/formatSiteLine";

function DefectPage({ defect }) {
  const site = useDefectSite(defect);
  const permissions = useDefectPermissions(defect);
  const actions = useDefectActions(defect);
  const reworkRequest = findReworkRequest(defect);

  const header = (
    <StackHeader
      title={
        defect.sequenceNumber ? `Defect ${formatDefectNumber(defect.sequenceNumber)}` : "New defect"
      }
      subtitle={formatSiteLine(site)}
      actions={<DefectMenu defect={defect} permissions={permissions} actions={actions} />}
    />
  );
  return (
    <Screen
      header={header}
      footer={<DefectFooter defect={defect} permissions={permissions} actions={actions} />}
    >
      <ScrollBody>
        {reworkRequest && (
          <Notice
            tone="amber"
            icon="arrow-undo"
            title={`${reworkRequest.to === "open" ? "Reopened" : "Sent back"} by ${reworkRequest.byName}`}
            message={reworkRequest.comment}
          />
        )}
        <DefectSummary defect={defect} site={site} permissions={permissions} />
        <PlanCrop defect={defect} />
        {defect.site && <SiteAccessCard site={defect.site} />}
        <SectionHeader
          title="History"
          action={
            permissions.canComment && {
              label: "Comment",
              icon: "chatbubble-outline",
              onPress: actions.addComment,
            }
          }
        />
        <DefectHistory defect={defect} timeZone={site?.timeZone} />
      </ScrollBody>
    </Screen>
  );
}

export default function DefectDetail({ route }) {
  const query = useRecord("defect", route.params.defectId);
  return query.record ? (
    <DefectPage defect={query.record} />
  ) : (
    <RecordPlaceholder title="Defect" query={query} />
  );
}
