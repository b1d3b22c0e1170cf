import InspectionCard from "../Inspection/InspectionCard";
import SectionHeader from "../ui/SectionHeader";

/** `row` comes from createProjectInspectionRows. */
export default function InspectionRow({ row }) {
  return row.type === "heading" ? (
    <SectionHeader title={row.title} />
  ) : (
    <InspectionCard inspection={row.inspection} showsDate />
  );
}
