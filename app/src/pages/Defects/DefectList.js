import { pickProperties } from "@stringline/domain/collections";
import { useState } from "react";
import DefectRegister from "../../components/Defect/DefectRegister";
import StackHeader from "../../components/Screen/StackHeader";
import { createDisciplinePillProps } from "../../hooks/useDisciplineFilter";
import { useCachedRecord } from "../../hooks/useRecords";
import { formatSiteLine } from "../../utils/Sites/formatSiteLine";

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
        pillProps: createDisciplinePillProps(discipline, setDiscipline),
      }}
    />
  );
}
