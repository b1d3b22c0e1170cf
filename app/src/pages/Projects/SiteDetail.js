import { formatCount } from "@stringline/domain/labels";
import { isUnfinished } from "@stringline/domain/scheduling";
import { canChangeSite } from "@stringline/domain/siteRules";
import InspectionCard from "../../components/Inspection/InspectionCard";
import SiteLocationCard from "../../components/Project/SiteLocationCard";
import Footer from "../../components/Screen/Footer";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import Screen from "../../components/Screen/Screen";
import ScrollBody from "../../components/Screen/ScrollBody";
import StackHeader from "../../components/Screen/StackHeader";
import Button from "../../components/ui/Button";
import ListCard from "../../components/ui/ListCard";
import ListRow from "../../components/ui/ListRow";
import Notice from "../../components/ui/Notice";
import OptionsButton from "../../components/ui/OptionsButton";
import SectionHeader from "../../components/ui/SectionHeader";
import { useArchiveOption } from "../../hooks/useArchiveOption";
import { useInductions } from "../../hooks/useInductions";
import { useIsReadOnly, useMembership } from "../../hooks/useMembership";
import { useCanScheduleInspection, useOpenDefects } from "../../hooks/useProjects";
import { useCachedRecord, useRecord, useRecords } from "../../hooks/useRecords";
import { listEntries } from "../../utils/Inductions/attendees";
import { sortByStart } from "../../utils/Schedule/scheduleRows";
import { describeOpenDefects, getDefectsTone } from "../../utils/Sites/defectSummary";

const MAX_LISTED_INSPECTIONS = 10;

function SiteContent({ navigation, site, project }) {
  const { id: siteId, projectId } = site;
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const archiveOption = useArchiveOption("site", site);
  const openDefects = useOpenDefects().filter((defect) => defect.siteId === siteId);
  const { inductions } = useInductions("siteId", siteId);
  const dueInspections = sortByStart(
    useRecords("inspection").records.filter(
      (inspection) => inspection.siteId === siteId && isUnfinished(inspection),
    ),
  );
  const isArchived = site.archived || project.archived;
  const canEdit = !isReadOnly && canChangeSite(membership, site, project);
  const canSchedule = useCanScheduleInspection(project) && !site.archived;
  const editOption = {
    value: "edit",
    icon: "create-outline",
    label: "Edit site",
    onPress: () => navigation.navigate("SiteForm", { siteId }),
  };

  return (
    <Screen
      header={
        <StackHeader
          title={site.name}
          subtitle={project.name}
          actions={
            canEdit && (
              <OptionsButton
                title={site.name}
                label="Site options"
                options={[editOption, archiveOption]}
              />
            )
          }
        />
      }
      footer={
        canSchedule && (
          <Footer>
            <Button
              fill
              label="Schedule an inspection"
              onPress={() => navigation.navigate("InspectionForm", { projectId, siteId })}
            />
          </Footer>
        )
      }
    >
      <ScrollBody>
        {isArchived && (
          <Notice
            tone="grey"
            icon="archive"
            message={`This ${site.archived ? "site" : "project"} is archived.`}
          />
        )}
        <SiteLocationCard site={site} />
        <ListCard>
          <ListRow
            icon="warning-outline"
            tone={getDefectsTone(openDefects)}
            title="Defects"
            subtitle={describeOpenDefects(openDefects)}
            onPress={() => navigation.navigate("DefectList", { projectId, siteId })}
          />
          <ListRow
            icon="people-outline"
            title="Induction register"
            subtitle={formatCount(listEntries(inductions).length, "signature")}
            onPress={() => navigation.navigate("InductionRegister", { siteId })}
          />
          <ListRow
            icon="business-outline"
            title="Project"
            subtitle={project.name}
            onPress={() => navigation.navigate("ProjectDetail", { projectId })}
          />
        </ListCard>
        {dueInspections.length > 0 && (
          <SectionHeader
            title="Next inspections"
            action={{
              label: "Whole project",
              onPress: () => navigation.navigate("InspectionList", { projectId }),
            }}
          />
        )}
        {dueInspections.slice(0, MAX_LISTED_INSPECTIONS).map((inspection) => (
          <InspectionCard key={inspection.id} inspection={inspection} showsDate />
        ))}
      </ScrollBody>
    </Screen>
  );
}

export default function SiteDetail({ navigation, route }) {
  const query = useRecord("site", route.params.siteId);
  const project = useCachedRecord("project", query.record?.projectId);
  if (!project) return <RecordPlaceholder title="Site" query={query} />;
  return <SiteContent navigation={navigation} site={query.record} project={project} />;
}
