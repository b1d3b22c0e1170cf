import { countResults, listChecklistEntries } from "@stringline/domain/checklist";
import { useTemplateVersion } from "../../hooks/useTemplateVersion";
import { formatResultCounts } from "../../utils/Reports/reportText";
import ResultProgress from "../Inspection/ResultProgress";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Row from "../ui/Row";

export default function VisitResults({ inspection, onPress }) {
  const { template } = useTemplateVersion(inspection);
  const counts = template && countResults(listChecklistEntries(template, inspection), inspection);
  return (
    <Card aria-label="View results" onPress={onPress}>
      <Row justify="space-between">
        <AppText weight="medium">View results</AppText>
        <Icon name="chevron-forward" size={18} colour="inputBorder" />
      </Row>
      {counts && <ResultProgress counts={counts} />}
      {counts?.answered > 0 && (
        <AppText variant="label" colour="secondaryText">
          {formatResultCounts(counts)}
        </AppText>
      )}
    </Card>
  );
}
