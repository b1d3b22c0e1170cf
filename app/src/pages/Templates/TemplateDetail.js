import { ActivityIndicator, StyleSheet } from "react-native";
import ItemDocumentsButton from "../../components/Document/ItemDocumentsButton";
import Footer from "../../components/Screen/Footer";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import Screen from "../../components/Screen/Screen";
import StackHeader from "../../components/Screen/StackHeader";
import ChecklistPreview from "../../components/Template/ChecklistPreview";
import TemplateSummary from "../../components/Template/TemplateSummary";
import Button from "../../components/ui/Button";
import Notice from "../../components/ui/Notice";
import OptionsButton from "../../components/ui/OptionsButton";
import { useRecord } from "../../hooks/useRecords";
import { useTemplateActions } from "../../hooks/useTemplateActions";
import { useStoredDraft } from "../../hooks/useTemplateDraft";
import { useCanEditTemplates } from "../../hooks/useTemplates";
import { useTemplateVersion } from "../../hooks/useTemplateVersion";
import { colours, MIN_TOUCH_SIZE, spacing } from "../../styles/tokens";

function VersionPage({ navigation, current, template }) {
  const canEdit = useCanEditTemplates();
  const actions = useTemplateActions(current, template);
  const [storedDraft] = useStoredDraft(current.id);
  const isSuperseded = template.version !== current.version;

  function getMainAction() {
    if (current.builtIn)
      return {
        label: "Duplicate to edit",
        icon: "copy-outline",
        onPress: actions.duplicateTemplate,
      };
    if (current.archived)
      return {
        label: "Return to the library",
        icon: "arrow-undo-outline",
        onPress: () => actions.setArchived(false),
      };
    if (isSuperseded)
      return {
        label: "Restore this version",
        icon: "time-outline",
        onPress: actions.restoreVersion,
      };
    return {
      label: storedDraft ? "Continue editing" : "Edit template",
      icon: "create-outline",
      onPress: () => navigation.navigate("TemplateEditor", { templateId: current.id }),
    };
  }

  const header = (
    <StackHeader
      title={template.name}
      subtitle={`${current.builtIn ? "Ready-made · " : ""}Version ${template.version}`}
      actions={
        actions.isExporting ? (
          <ActivityIndicator
            aria-label="Exporting"
            color={colours.primary}
            style={styles.spinner}
          />
        ) : (
          <OptionsButton
            title={template.name}
            label="Template options"
            options={actions.menuOptions}
          />
        )
      }
    />
  );
  const footer = canEdit && (
    <Footer>
      <Button fill {...getMainAction()} />
    </Footer>
  );
  const summary = (
    <>
      {isSuperseded && (
        <Notice
          icon="time"
          title="This is an earlier version"
          message={`New inspections use version ${current.version}.`}
        />
      )}
      {current.archived && (
        <Notice
          tone="grey"
          icon="archive"
          title="Archived"
          message="Existing inspections keep it. New ones can't choose it."
        />
      )}
      {canEdit && storedDraft && !isSuperseded && (
        <Notice
          tone="amber"
          icon="create"
          title="You have unsaved changes"
          message="They are kept on this phone until you save or discard them."
        />
      )}
      <TemplateSummary template={template} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ChecklistPreview
        sections={template.sections}
        header={summary}
        renderItemActions={(item) =>
          !isSuperseded && (
            <ItemDocumentsButton
              templateId={current.id}
              itemId={item.id}
              style={styles.documentsButton}
            />
          )
        }
      />
    </Screen>
  );
}

/** Shows the latest version, unless the route names `templateVersion`. */
export default function TemplateDetail({ navigation, route }) {
  const currentQuery = useRecord("template", route.params.templateId);
  const versionQuery = useTemplateVersion(route.params);
  if (!currentQuery.record) return <RecordPlaceholder title="Template" query={currentQuery} />;
  if (!versionQuery.template)
    return <RecordPlaceholder title={currentQuery.record.name} query={versionQuery} />;
  return (
    <VersionPage
      navigation={navigation}
      current={currentQuery.record}
      template={versionQuery.template}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE },
  documentsButton: { alignSelf: "flex-start", marginVertical: -spacing.md },
});
