import { DISCIPLINE_LABELS, formatInteger } from "@stringline/domain/labels";
import { countTemplateItems } from "@stringline/domain/templates";
import { DISCIPLINE_ICONS } from "../../styles/icons";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import DetailGrid from "../ui/DetailGrid";
import Divider from "../ui/Divider";
import Row from "../ui/Row";

export default function TemplateSummary({ template }) {
  const details = [
    { label: "Items", value: formatInteger(countTemplateItems(template)) },
    { label: "Sections", value: formatInteger(template.sections.length) },
    { label: "Cites", value: template.nccEdition },
    {
      label: "Inspection type",
      value: template.inspectionType !== template.name && template.inspectionType,
    },
    {
      label: "Also records",
      value: template.setupFields?.map(({ label }) => label).join(", "),
      isWide: true,
    },
  ];
  return (
    <Card gap="md">
      <Row wrap gap="xs">
        <Chip
          icon={DISCIPLINE_ICONS[template.discipline]}
          tone="blue"
          label={DISCIPLINE_LABELS[template.discipline]}
        />
        {template.selfCheck && <Chip icon="checkbox" tone="green" label="Self-check" />}
        {!template.hasOutcome && <Chip label="Condition report" />}
      </Row>
      <AppText variant="title">{template.name}</AppText>
      <DetailGrid details={details} />
      {template.builtIn && (
        <>
          <Divider />
          <AppText variant="caption" colour="secondaryText">
            Not reviewed by a licensed practitioner. The approved drawings, the current standards
            and your state’s rules come first.
          </AppText>
        </>
      )}
    </Card>
  );
}
