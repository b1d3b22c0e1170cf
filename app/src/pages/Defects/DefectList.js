import { pickProperties } from "@stringline/domain/collections";
import { DISCIPLINE_LABELS } from "@stringline/domain/labels";
import { useState } from "react";
import DefectRegister from "../../components/Defect/DefectRegister";
import StackHeader from "../../components/Screen/StackHeader";
import { useCachedRecord } from "../../hooks/useRecords";
import { createOptions } from "../../utils/Options/createOptions";
import { formatSiteLine } from "../../utils/Sites/formatSiteLine";

const DISCIPLINE_OPTIONS = createOptions(DISCIPLINE_LABELS);

/** The defects of `projectId` or `siteId`, starting on `discipline` and `overdue`. Nothing is remembered. */
export default function DefectList({ route }) {
  const params = route.params ?? {};
  const project = useCachedRecord("project", params.projectId);
  const site = useCachedRecord("site", params.siteId);
  const [discipline, setDiscipline] = useState(params.discipline ?? null);
  return (
    <DefectRegister
      Header={StackHeader}
      subtitle={formatSiteLine(site) || (project?.name ?? "All projects")}
      scope={project || site ? pickProperties(params, ["projectId", "siteId"]) : undefined}
      initialFilters={{ overdue: Boolean(params.overdue) }}
      disciplineFilter={{
        disciplines: discipline && [discipline],
        pillProps: {
          label: "Discipline",
          allLabel: "All disciplines",
          options: DISCIPLINE_OPTIONS,
          value: discipline,
          onChange: setDiscipline,
        },
      }}
    />
  );
}
