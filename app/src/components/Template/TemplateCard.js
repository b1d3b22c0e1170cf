import { DISCIPLINE_LABELS, formatCount } from "@stringline/domain/labels";
import { countTemplateItems } from "@stringline/domain/templates";
import { DISCIPLINE_ICONS } from "../../styles/icons";
import Chip from "../ui/Chip";
import RowCard from "../ui/RowCard";

const preventWrapping = (text) => text.replaceAll(" ", "\u00A0");

/** `template` may be a draft, which has no version. */
export default function TemplateCard({ template, hasDraft = false, ...props }) {
  const details = [
    DISCIPLINE_LABELS[template.discipline],
    formatCount(countTemplateItems(template), "item"),
    template.version && !template.builtIn ? `Version ${template.version}` : template.nccEdition,
  ];
  return (
    <RowCard
      icon={DISCIPLINE_ICONS[template.discipline]}
      tone={template.archived ? "grey" : "blue"}
      title={template.name}
      subtitle={details.filter(Boolean).map(preventWrapping).join(" · ")}
      {...props}
    >
      {template.selfCheck && <Chip icon="checkbox" tone="green" label="Self-check" />}
      {hasDraft && <Chip icon="create" tone="amber" label="Unsaved changes" />}
    </RowCard>
  );
}
