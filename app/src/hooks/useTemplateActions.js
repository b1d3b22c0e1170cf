import { useNavigation } from "@react-navigation/native";
import { MAX_TITLE_LENGTH } from "@stringline/domain/limits";
import { getTemplateExportRoute } from "../api/templates";
import { showToast } from "../components/ui/toasts";
import { useDialogs } from "../context/DialogContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { useAction } from "./useAction";
import { useSpreadsheetExport } from "./useSpreadsheetExport";
import { saveTemplate, useCanEditTemplates } from "./useTemplates";

/** The actions on `template`, which is one version of the template whose latest is `current`. */
export function useTemplateActions(current, template) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { confirm, promptText } = useDialogs();
  const canEdit = useCanEditTemplates();
  const templateId = current.id;

  const [duplicateTemplate] = useAction(() =>
    promptText({
      title: "Duplicate template",
      message: "The copy belongs to your organisation, so you can change anything in it.",
      label: "Name of the copy",
      initialValue: `${template.name} (copy)`.slice(0, MAX_TITLE_LENGTH),
      requiredMessage: "Enter a name for the copy.",
      submitLabel: "Make a copy",
      async onSave(name) {
        const copy = await saveTemplate(workspace, { ...template, name });
        showToast("Copy saved as version 1");
        navigation.replace("TemplateDetail", { templateId: copy.id });
      },
    }),
  );

  const [restoreVersion] = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Restore version ${template.version}?`,
      message: `It is saved again as version ${current.version + 1}. Inspections that have started keep their own version.`,
      confirmLabel: "Restore",
    });
    if (!isConfirmed) return;
    const saved = await saveTemplate(workspace, template, {
      templateId,
      baseVersion: current.version,
    });
    showToast(`Version ${saved.version} saved`);
    navigation.goBack();
  });

  const [setArchived] = useAction(async (archived) => {
    await workspace.updateRecord("template", templateId, { archived });
    showToast(archived ? "Template archived" : "Template is back in the library");
  });

  const [exportTemplate, isExporting] = useSpreadsheetExport({
    title: "Export template",
    fileName: template.name,
    getRoute: (format) => getTemplateExportRoute({ templateId, version: template.version, format }),
  });

  const menuOptions = [
    canEdit && {
      value: "duplicate",
      icon: "copy-outline",
      label: "Duplicate",
      onPress: duplicateTemplate,
    },
    {
      value: "history",
      icon: "time-outline",
      label: "Version history",
      onPress: () => navigation.navigate("TemplateHistory", { templateId }),
    },
    {
      value: "export",
      icon: "share-outline",
      label: "Export",
      description: "As an Excel or CSV file",
      onPress: exportTemplate,
    },
    canEdit &&
      !current.builtIn &&
      !current.archived && {
        value: "archive",
        icon: "archive-outline",
        label: "Archive",
        description: "Existing inspections keep it. New ones can't choose it.",
        onPress: () => setArchived(true),
      },
  ];

  return { duplicateTemplate, restoreVersion, setArchived, menuOptions, isExporting };
}
