import { useNavigation, useRoute } from "@react-navigation/native";
import { canMaintainProjects } from "@stringline/domain/permissions";
import { useEffect } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useMembership } from "../../hooks/useMembership";
import { useProjects } from "../../hooks/useProjects";
import { createSiteOptions } from "../../utils/Sites/createSiteOptions";
import SelectField from "../Form/SelectField";

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The fields `projectId` and `siteId`. Either record can be added, and the form keeps its values meanwhile. */
export default function SiteFields({ disabled }) {
  const navigation = useNavigation();
  const { name: routeName, params: { createdProjectId, createdSiteId } = {} } = useRoute();
  const { setValue } = useFormContext();
  const [projectId, siteId] = useWatch({ name: ["projectId", "siteId"] });
  const canAdd = canMaintainProjects(useMembership());
  const { projects, sitesByProjectId } = useProjects();

  useEffect(() => {
    if (!createdProjectId) return;
    setValue("projectId", createdProjectId, EDIT_OPTIONS);
    setValue("siteId", null);
    navigation.navigate("SiteForm", { projectId: createdProjectId, returnTo: routeName });
  }, [createdProjectId, navigation, routeName, setValue]);
  useEffect(() => {
    if (createdSiteId) setValue("siteId", createdSiteId, EDIT_OPTIONS);
  }, [createdSiteId, setValue]);

  const listSites = (id) =>
    (sitesByProjectId.get(id) ?? []).filter((site) => !site.archived || site.id === siteId);
  const projectOptions = projects
    .filter((project) => !project.archived || project.id === projectId)
    .map((project) => ({
      value: project.id,
      label: project.name,
      description: [project.reference, project.client].filter(Boolean).join(" · "),
    }));
  const siteOptions = createSiteOptions(listSites(projectId));

  function addCreateAction(options, label, formRouteName, params) {
    const onPress = () => navigation.navigate(formRouteName, { ...params, returnTo: routeName });
    return canAdd
      ? [{ value: "add", label, icon: "add", isAction: true, onPress }, ...options]
      : options;
  }

  function handleProjectChange(newProjectId) {
    if (newProjectId === projectId) return;
    const sites = listSites(newProjectId);
    if (sites.length === 1) setValue("siteId", sites[0].id, EDIT_OPTIONS);
    else setValue("siteId", null);
  }

  function getSitePlaceholder() {
    if (!projectId) return "Choose a project first";
    return siteOptions.length === 0 && canAdd ? "Add its first site" : "Choose";
  }

  return (
    <>
      <SelectField
        name="projectId"
        label="Project"
        placeholder={projectOptions.length === 0 && canAdd ? "Add your first project" : "Choose"}
        options={addCreateAction(projectOptions, "Add a project", "ProjectForm")}
        disabled={disabled}
        onValueChange={handleProjectChange}
      />
      <SelectField
        name="siteId"
        label="Site"
        placeholder={getSitePlaceholder()}
        hint={siteOptions.find(({ value }) => value === siteId)?.description}
        options={addCreateAction(siteOptions, "Add a site", "SiteForm", { projectId })}
        disabled={disabled || !projectId}
      />
    </>
  );
}
