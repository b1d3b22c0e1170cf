import { showToast } from "../components/ui/toasts";
import { useWorkspace } from "../context/WorkspaceContext";
import { useAction } from "./useAction";

/** Returns the menu option that archives or restores `record`, a project or a site, with undo. */
export function useArchiveOption(entity, record) {
  const workspace = useWorkspace();
  const noun = entity === "project" ? "Project" : "Site";
  const [setArchived] = useAction(async (archived) => {
    await workspace.updateRecord(entity, record.id, { archived });
    if (archived)
      showToast(`${noun} archived`, { label: "Undo", onPress: () => setArchived(false) });
    else showToast(`${noun} restored`);
  });
  return {
    value: "archive",
    icon: "archive-outline",
    label: `${record.archived ? "Restore" : "Archive"} ${entity}`,
    description: record.archived
      ? undefined
      : "Its records stay, and it leaves the lists for new work.",
    onPress: () => setArchived(!record.archived),
  };
}
