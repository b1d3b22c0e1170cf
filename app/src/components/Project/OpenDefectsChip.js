import { describeOpenDefects, getDefectsTone } from "../../utils/Sites/defectSummary";
import Chip from "../ui/Chip";

export default function OpenDefectsChip({ defects }) {
  return (
    <Chip
      icon={defects.length > 0 ? "warning" : "checkmark"}
      label={describeOpenDefects(defects)}
      tone={getDefectsTone(defects)}
    />
  );
}
