import { DEFECT_STATUSES } from "@stringline/domain/enums";
import { SEVERITY_LABELS, STATUS_LABELS } from "@stringline/domain/labels";
import { memo } from "react";
import { useDialogs } from "../../context/DialogContext";
import { useContractorOptions } from "../../hooks/useContractorOptions";
import { useDefectSortKey } from "../../hooks/useDefects";
import { useProjects } from "../../hooks/useProjects";
import { ALL_STATUSES, NO_CONTRACTOR, NOT_CLOSED } from "../../utils/Defects/selectDefects";
import { createOptions } from "../../utils/Options/createOptions";
import FilterPill from "../ui/FilterPill";
import PillBar from "../ui/PillBar";
import PillButton from "../ui/PillButton";

const STATUS_OPTIONS = [
  ...DEFECT_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] })),
  { value: ALL_STATUSES, label: "Every status" },
];
const SEVERITY_OPTIONS = createOptions(SEVERITY_LABELS);
const SORT_LABELS = {
  dueDate: "Due first",
  severity: "Most severe",
  newest: "Newest",
  location: "Site and location",
};

/** `onChange` receives the filters that changed. Without `onSelect` there is no Select button. */
function DefectFilterBar({ filters, onChange, disciplinePillProps, showsProject, onSelect }) {
  const { chooseOption } = useDialogs();
  const [sortKey, saveSortKey] = useDefectSortKey();
  const { projects } = useProjects();
  const contractorOptions = useContractorOptions();
  const bindFilter = (name) => ({
    value: filters[name],
    onChange: (value) => onChange({ [name]: value }),
  });

  async function handleSort() {
    const option = await chooseOption({
      title: "Sort by",
      options: createOptions(SORT_LABELS),
      selectedValue: sortKey,
    });
    if (option) saveSortKey(option.value);
  }

  // The discipline filter is on without being asked for, so it leads where it cannot be missed.
  const disciplinePill = <FilterPill {...disciplinePillProps} />;
  const hasDiscipline = Boolean(disciplinePillProps.value);
  return (
    <PillBar>
      {hasDiscipline && disciplinePill}
      <FilterPill
        label="Status"
        allLabel="Not closed"
        options={STATUS_OPTIONS}
        value={filters.status === NOT_CLOSED ? null : filters.status}
        onChange={(status) => onChange({ status: status ?? NOT_CLOSED, overdue: false })}
      />
      <FilterPill
        label="Severity"
        allLabel="All severities"
        options={SEVERITY_OPTIONS}
        {...bindFilter("severity")}
      />
      {showsProject && (
        <FilterPill
          label="Project"
          allLabel="All projects"
          options={projects.map(({ id, name }) => ({ value: id, label: name }))}
          {...bindFilter("projectId")}
        />
      )}
      <FilterPill
        label="Contractor"
        allLabel="All contractors"
        options={[{ value: NO_CONTRACTOR, label: "No contractor" }, ...contractorOptions]}
        {...bindFilter("contractorMembershipId")}
      />
      {!hasDiscipline && disciplinePill}
      <PillButton
        label={SORT_LABELS[sortKey]}
        aria-label={`Sort by: ${SORT_LABELS[sortKey]}`}
        icon="swap-vertical"
        onPress={handleSort}
      />
      {onSelect && <PillButton label="Select" icon="checkmark-circle-outline" onPress={onSelect} />}
    </PillBar>
  );
}

export default memo(DefectFilterBar);
