import { showToast } from "../components/ui/toasts";
import { useWorkspace } from "../context/WorkspaceContext";
import { useAction } from "./useAction";

/** Returns the menu option that archives or restores `record`, a project or a site, with undo. */
export function useArchiveOption(entity, record) {
  const workspace = useWorkspace();
  const noun = entity === "project" ? "Project" : "Site";
  const [restore] = useAction(async () => {
    await workspace.updateRecord(entity, record.id, { archived: false });
    showToast(`${noun} restored`);
  });
  const [archive] = useAction(async () => {
    await workspace.updateRecord(entity, record.id, { archived: true });
    showToast(`${noun} archived`, { label: "Undo", onPress: restore });
  });
  const option = { value: "archive", icon: "archive-outline" };
  return record.archived
    ? { ...option, label: `Restore ${entity}`, onPress: restore }
    : {
        ...option,
        label: `Archive ${entity}`,
        description: "Its records stay, and it leaves the lists for new work.",
        onPress: archive,
      };
}
