import { REPORT_TYPES } from "@stringline/domain/enums";
import { REPORT_TYPE_LABELS } from "@stringline/domain/labels";
import { useController } from "react-hook-form";
import { REPORT_TYPE_ICONS } from "../../utils/Reports/reportText";
import FieldFrame from "../Form/FieldFrame";
import Icon from "../ui/Icon";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

const DESCRIPTIONS = {
  inspection: "One visit, in full",
  open_defects: "What is still to fix",
  resolved_defects: "Found and fixed photos",
  certificate: "One page, when all clear",
  compliance: "All disciplines, by code",
};

export default function ReportTypeField({ name }) {
  const { field } = useController({ name });
  return (
    <FieldFrame label="Type">
      <ListCard>
        {REPORT_TYPES.map((type) => {
          const isSelected = field.value === type;
          return (
            <ListRow
              key={type}
              role="radio"
              aria-label={REPORT_TYPE_LABELS[type]}
              aria-checked={isSelected}
              icon={REPORT_TYPE_ICONS[type]}
              tone={isSelected ? "blue" : "grey"}
              title={REPORT_TYPE_LABELS[type]}
              subtitle={DESCRIPTIONS[type]}
              trailing={
                <Icon
                  name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                  size={24}
                  colour={isSelected ? "primary" : "inputBorder"}
                />
              }
              onPress={() => field.onChange(type)}
            />
          );
        })}
      </ListCard>
    </FieldFrame>
  );
}
