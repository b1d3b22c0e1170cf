import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";
import Footer from "../../components/Screen/Footer";
import Screen from "../../components/Screen/Screen";
import StackHeader from "../../components/Screen/StackHeader";
import EditGuard from "../../components/Template/EditGuard";
import EditorHeader from "../../components/Template/EditorHeader";
import OutlineRow from "../../components/Template/OutlineRow";
import Button from "../../components/ui/Button";
import IconButton from "../../components/ui/IconButton";
import { showToast } from "../../components/ui/toasts";
import { useDialogs } from "../../context/DialogContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import { useOutlineActions } from "../../hooks/useOutlineActions";
import { useTemplateDraft } from "../../hooks/useTemplateDraft";
import { saveTemplate } from "../../hooks/useTemplates";
import { spacing } from "../../styles/tokens";
import { getSaveBlocker, listOutlineRows } from "../../utils/Templates/outline";

/** In viewport heights. Each mounted row runs several animated reactions. */
const LIST_WINDOW_SIZE = 5;
/** The drag gesture ignores horizontal movement, which would block the iOS back swipe. */
const DRAG_ACTIVATION_OFFSET_Y = [-4, 4];

function Editor({ navigation, templateId, template, draft, hasEdits, updateDraft, discardDraft }) {
  const workspace = useWorkspace();
  const { confirm } = useDialogs();
  const actions = useOutlineActions({ templateId, draft, updateDraft });
  const rows = useMemo(() => listOutlineRows(draft.sections), [draft.sections]);
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY(DRAG_ACTIVATION_OFFSET_Y), []);
  const saveBlocker = hasEdits
    ? getSaveBlocker(draft.sections)
    : "Tap an item to change it, or hold to drag it.";

  const [handleSave, isSaving] = useAction(async () => {
    const saved = await saveTemplate(workspace, draft, {
      templateId,
      baseVersion: draft.baseVersion,
    });
    showToast(`Version ${saved.version} saved`);
    if (templateId) navigation.goBack();
    else navigation.replace("TemplateDetail", { templateId: saved.id });
    await discardDraft();
  });

  const [handleDiscard] = useAction(async () => {
    const isConfirmed = await confirm({
      title: "Discard your changes?",
      message: template
        ? `The template stays at version ${template.version}.`
        : "This template has never been saved, so it will be gone.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    showToast("Changes discarded");
    navigation.goBack();
    await discardDraft();
  });

  const header = (
    <StackHeader
      title={template ? "Edit template" : "New template"}
      subtitle={hasEdits ? "Draft kept on this phone" : "No changes yet"}
      actions={
        hasEdits && (
          <IconButton
            icon="trash-outline"
            label="Discard changes"
            colour="red"
            onPress={handleDiscard}
          />
        )
      }
    />
  );
  const footer = (
    <Footer hint={saveBlocker}>
      <Button
        fill
        label={template ? `Save as version ${template.version + 1}` : "Save template"}
        disabled={Boolean(saveBlocker)}
        isLoading={isSaving}
        onPress={handleSave}
      />
    </Footer>
  );
  return (
    <Screen header={header} footer={footer}>
      <ReorderableList
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item: row }) => <OutlineRow row={row} actions={actions} />}
        panGesture={panGesture}
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<EditorHeader template={template} draft={draft} />}
        ListFooterComponent={
          <Button
            label="Add a section"
            icon="add"
            variant="secondary"
            style={styles.addSection}
            onPress={actions.addSection}
          />
        }
        onReorder={actions.reorderRows}
      />
    </Screen>
  );
}

export default function TemplateEditor({ navigation, route }) {
  const { templateId } = route.params;
  const draftState = useTemplateDraft(templateId);
  return (
    <EditGuard title="Edit template" isLoaded={draftState.isLoaded && Boolean(draftState.draft)}>
      <Editor navigation={navigation} templateId={templateId} {...draftState} />
    </EditGuard>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.edge, paddingTop: spacing.lg, paddingBottom: spacing.xl },
  addSection: { marginTop: spacing.sm },
});
