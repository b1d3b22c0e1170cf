import DefectRegister from "../../components/Defect/DefectRegister";
import TabHeader from "../../components/Screen/TabHeader";
import { useDisciplineFilter } from "../../hooks/useDisciplineFilter";

export default function Defects() {
  return <DefectRegister Header={TabHeader} disciplineFilter={useDisciplineFilter("defects")} />;
}
