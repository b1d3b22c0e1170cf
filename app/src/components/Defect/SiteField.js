import { useNavigation, useRoute } from "@react-navigation/native";
import { canMaintainProjects } from "@stringline/domain/permissions";
import { useEffect } from "react";
import { useFormContext } from "react-hook-form";
import { useDialogs } from "../../context/DialogContext";
import { useMembership } from "../../hooks/useMembership";
import { useProjects } from "../../hooks/useProjects";
import { formatSiteLine } from "../../utils/Sites/formatSiteLine";
import SelectField from "../Form/SelectField";

/** Offers the current sites, of one project if `projectId` is given, and a way to add one. */
export default function SiteField({ projectId }) {
  const navigation = useNavigation();
  const { name: returnTo, params: { createdProjectId, createdSiteId } = {} } = useRoute();
  const { setValue } = useFormContext();
  const { chooseOption } = useDialogs();
  const canAddSite = canMaintainProjects(useMembership());
  const { projects: allProjects, sitesByProjectId } = useProjects();
  const projects = allProjects.filter((project) =>
    projectId ? project.id === projectId : !project.archived,
  );

  useEffect(() => {
    if (createdProjectId)
      navigation.navigate("SiteForm", { projectId: createdProjectId, returnTo });
  }, [createdProjectId, navigation, returnTo]);

  useEffect(() => {
    if (createdSiteId)
      setValue("siteId", createdSiteId, { shouldDirty: true, shouldValidate: true });
  }, [createdSiteId, setValue]);

  async function handleAddSite() {
    const newProjectOption = { value: null, label: "New project", icon: "add", isAction: true };
    const options = [
      newProjectOption,
      ...projects.map(({ id, name }) => ({ value: id, label: name })),
    ];
    const choice =
      projectId || projects.length === 0
        ? { value: projectId }
        : await chooseOption({ title: "Which project is the site in?", options });
    if (choice)
      navigation.navigate(choice.value ? "SiteForm" : "ProjectForm", {
        projectId: choice.value ?? undefined,
        returnTo,
      });
  }

  const siteOptions = projects.flatMap((project) =>
    (sitesByProjectId.get(project.id) ?? [])
      .filter((site) => !site.archived)
      .map((site) => ({ value: site.id, label: formatSiteLine(site), description: project.name })),
  );
  const addOption = {
    value: "add",
    label: "Add a site",
    icon: "add",
    isAction: true,
    onPress: handleAddSite,
  };
  return (
    <SelectField
      name="siteId"
      label="Site"
      options={canAddSite ? [addOption, ...siteOptions] : siteOptions}
      hint={
        siteOptions.length === 0 && !canAddSite
          ? "There are no sites yet. Ask the office to add one."
          : undefined
      }
    />
  );
}
