import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import { useInductions } from "../../hooks/useInductions";
import { useIsReadOnly } from "../../hooks/useMembership";
import { useOptionSheets } from "../../hooks/useOptionSheets";
import { spacing } from "../../styles/tokens";
import { formatDate } from "../../utils/Date/dates";
import { createSiteOptions } from "../../utils/Sites/createSiteOptions";
import ProjectRecordList from "../Project/ProjectRecordList";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import RowCard from "../ui/RowCard";

export default function ProjectInductions({ project, sites }) {
  const navigation = useNavigation();
  const { resolveOption } = useOptionSheets();
  const isReadOnly = useIsReadOnly();
  const { inductions, isLoading, error } = useInductions("projectId", project.id);
  const hasCurrentSite = sites.some(({ archived }) => !archived);
  const canAdd = !isReadOnly && !project.archived && hasCurrentSite;

  async function handleOpenRegister() {
    const inductedSites = sites.filter(({ id }) => inductions.some(({ siteId }) => siteId === id));
    const choice = await resolveOption("Which site's register?", createSiteOptions(inductedSites));
    if (choice) navigation.navigate("InductionRegister", { siteId: choice.value });
  }

  function renderInduction({ item: { id, siteId, heldAt, inductorName, attendees } }) {
    const site = sites.find((candidate) => candidate.id === siteId);
    return (
      <RowCard
        icon="people-outline"
        title={`${site?.name} · ${formatDate(heldAt, site?.timeZone)}`}
        subtitle={`Held by ${inductorName}`}
        onPress={() => navigation.navigate("InductionDetail", { inductionId: id })}
      >
        {attendees.length > 0 ? (
          <Chip tone="green" icon="checkmark" label={formatCount(attendees.length, "signature")} />
        ) : (
          <Chip tone="amber" label="Nobody has signed" />
        )}
      </RowCard>
    );
  }

  return (
    <ProjectRecordList
      data={inductions}
      isLoading={isLoading}
      error={error}
      empty={{
        icon: "people-outline",
        title: "No inductions yet",
        message: hasCurrentSite
          ? "Go through the site's rules, then hand the phone round for signatures."
          : "Add a site first, then hold its induction here.",
      }}
      addLabel="Hold an induction"
      onAdd={canAdd && (() => navigation.navigate("InductionForm", { projectId: project.id }))}
      ListHeaderComponent={
        <Button
          variant="secondary"
          icon="search"
          label="Search the register"
          style={styles.register}
          onPress={handleOpenRegister}
        />
      }
      renderItem={renderInduction}
    />
  );
}

const styles = StyleSheet.create({
  register: { marginBottom: spacing.md },
});
