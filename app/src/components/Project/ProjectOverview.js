import { useNavigation } from "@react-navigation/native";
import { useGateways } from "../../context/GatewayContext";
import {
  useCanMaintainProjects,
  useCanScheduleInspection,
  useOpenDefects,
  useProjectInspections,
} from "../../hooks/useProjects";
import { listOverdueFlags } from "../../utils/Defects/selectDefects";
import { summariseDisciplines, summariseRecords } from "../../utils/Sites/summariseProject";
import ScrollBody from "../Screen/ScrollBody";
import Card from "../ui/Card";
import DetailGrid from "../ui/DetailGrid";
import Notice from "../ui/Notice";
import SectionHeader from "../ui/SectionHeader";
import DisciplineCard from "./DisciplineCard";
import OlderInspectionsNotice from "./OlderInspectionsNotice";

export default function ProjectOverview({ project, sites }) {
  const navigation = useNavigation();
  const { clock } = useGateways();
  const canMaintain = useCanMaintainProjects();
  const canSchedule = useCanScheduleInspection(project);
  const hasCurrentSite = sites.some(({ archived }) => !archived);
  const query = useProjectInspections(project.id);
  const openDefects = useOpenDefects().filter((defect) => defect.projectId === project.id);
  const overdueFlags = listOverdueFlags(openDefects, sites, clock.now());
  const overdueDefects = openDefects.filter((defect, index) => overdueFlags[index]);
  const records = { inspections: query.inspections, openDefects, overdueDefects };
  const summaries = summariseDisciplines(records);
  const details = [
    { label: "Client", value: project.client, isWide: true },
    { label: "Reference", value: project.reference },
    { label: "NCC edition", value: project.nccEdition },
    { label: "Approval numbers", value: project.approvalNumbers.join(", "), isWide: true },
  ];

  return (
    <ScrollBody>
      {project.archived && (
        <Notice tone="grey" icon="archive" message="This project is archived." />
      )}
      {sites.length === 0 && !project.archived && (
        <Notice
          title="No sites yet"
          message="Inspections, defects and inductions each belong to a site."
          action={
            canMaintain && {
              icon: "add",
              label: "Add a site",
              onPress: () => navigation.navigate("SiteForm", { projectId: project.id }),
            }
          }
        />
      )}
      {hasCurrentSite && canSchedule && query.isComplete && query.inspections.length === 0 && (
        <Notice
          title="No inspections yet"
          message="Visits and their outcomes are counted here."
          action={{
            icon: "add",
            label: "Schedule an inspection",
            onPress: () => navigation.navigate("InspectionForm", { projectId: project.id }),
          }}
        />
      )}
      <OlderInspectionsNotice query={query} />
      <SectionHeader
        title="By discipline"
        detail={!query.isComplete && !query.error && "Updating…"}
      />
      {summaries.length !== 1 && (
        <DisciplineCard projectId={project.id} summary={summariseRecords(records)} />
      )}
      {summaries.map((summary) => (
        <DisciplineCard key={summary.discipline} projectId={project.id} summary={summary} />
      ))}
      {details.some(({ value }) => value) && (
        <>
          <SectionHeader title="Details" />
          <Card>
            <DetailGrid details={details} />
          </Card>
        </>
      )}
    </ScrollBody>
  );
}
