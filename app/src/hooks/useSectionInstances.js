import { useNavigation } from "@react-navigation/native";
import { showError, showToast } from "../components/ui/toasts";
import { useDialogs } from "../context/DialogContext";
import { useRun } from "../context/RunContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { getInstanceLabel } from "../utils/Run/runRows";
import { useRunValue } from "./useRunValue";

/** The actions on the instances of a repeatable `section`. A re-inspection keeps its parent's. */
export function useSectionInstances(section) {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const { inspectionId, isEditable } = useRun();
  const hasFixedEntries = useRunValue(({ inspection }) => Boolean(inspection.includedEntryKeys));
  const noun = getInstanceLabel(section).toLowerCase();
  const openForm = (params) =>
    navigation.navigate("RunSetupForm", { inspectionId, sectionId: section.id, ...params });

  function saveRemoved({ id, sectionId, name }, removed) {
    const payload = { sectionInstances: [{ id, sectionId, name, removed }] };
    return workspace.saveEdits([{ entity: "inspection", recordId: inspectionId, payload }]);
  }

  async function removeInstance(instance) {
    await saveRemoved(instance, true);
    showToast(`${instance.name} removed`, {
      label: "Undo",
      onPress: () => saveRemoved(instance, false).catch(showError),
    });
  }

  async function openInstanceActions(instance) {
    const choice = await chooseOption({
      title: instance.name,
      options: [
        { value: "edit", label: "Edit name and details", icon: "create-outline" },
        {
          value: "duplicate",
          label: "Duplicate",
          description: "Copies its details, not its results.",
          icon: "copy-outline",
        },
        {
          value: "remove",
          label: `Remove ${noun}`,
          description: "Its results leave this check.",
          icon: "trash-outline",
          isDestructive: true,
        },
      ],
    });
    if (choice?.value === "edit") openForm({ instanceId: instance.id });
    if (choice?.value === "duplicate") openForm({ copiedInstanceId: instance.id });
    if (choice?.value === "remove") await removeInstance(instance).catch(showError);
  }

  return {
    noun,
    canEditInstances: isEditable && !hasFixedEntries,
    addInstance: () => openForm(),
    openInstanceActions,
  };
}
