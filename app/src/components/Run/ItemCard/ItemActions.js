import { useNavigation } from "@react-navigation/native";
import { pickProperties } from "@stringline/domain/collections";
import { StyleSheet, View } from "react-native";
import { useRun } from "../../../context/RunContext";
import { useMembership } from "../../../hooks/useMembership";
import { usePhotos } from "../../../hooks/usePhotos";
import { useRunActions, useRunValue } from "../../../hooks/useRunValue";
import { useVoiceNotes } from "../../../hooks/useVoiceNotes";
import { spacing } from "../../../styles/tokens";
import { findFixableDefect } from "../../../utils/Run/fixOnSite";
import { createDefectDefaults } from "../../../utils/Run/runEdits";
import LinkedDocumentButtons from "../../Document/LinkedDocumentButtons";
import Button from "../../ui/Button";
import TextButton from "../../ui/TextButton";

/** The row at the foot of a card. A read-only run keeps only the linked documents. */
export default function ItemActions({ entry, entryState, ownerRef, onEditNote }) {
  const navigation = useNavigation();
  const { inspectionId, isEditable } = useRun();
  const membership = useMembership();
  const inspection = useRunValue((runState) =>
    pickProperties(runState.inspection, ["projectId", "templateId", "inspectorId", "selfCheck"]),
  );
  const { readRunState, flushDrafts } = useRunActions();
  const { addPhotos } = usePhotos();
  const { recordVoiceNote } = useVoiceNotes();
  const { result, photos, defects } = entryState;
  const documentButtons = (
    <LinkedDocumentButtons
      projectId={inspection.projectId}
      templateId={inspection.templateId}
      itemId={entry.itemId}
    />
  );
  if (!isEditable) return documentButtons;
  const canFix =
    inspection.selfCheck &&
    (defects.length === 0 || Boolean(findFixableDefect(defects, membership, inspection)));

  async function handleAddDefect() {
    if (await flushDrafts())
      navigation.navigate("DefectForm", {
        defaults: createDefectDefaults(readRunState(), entry),
        copiedPhotos: photos,
      });
  }

  async function handleFix() {
    if (await flushDrafts())
      navigation.navigate("FixedOnSite", { inspectionId, entryKey: entry.key });
  }

  /** The system may end the app while the camera is open. */
  async function handleAddPhotos() {
    await flushDrafts();
    addPhotos(ownerRef);
  }

  return (
    <>
      <View style={styles.row}>
        <TextButton icon="create-outline" label="Note" onPress={onEditNote} />
        {photos.length === 0 && (
          <TextButton icon="camera-outline" label="Photo" onPress={handleAddPhotos} />
        )}
        <TextButton
          icon="mic-outline"
          label="Voice"
          aria-label="Voice note"
          onPress={() => recordVoiceNote(ownerRef)}
        />
        {documentButtons}
        {result === "fail" && (
          <TextButton
            icon="warning"
            label="Add defect"
            colour="red"
            style={styles.trailing}
            onPress={handleAddDefect}
          />
        )}
      </View>
      {result === "fail" && canFix && (
        <Button
          variant="secondary"
          icon="build-outline"
          label="Fixed on site"
          onPress={handleFix}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xl,
    marginTop: -spacing.sm,
    marginBottom: -spacing.lg,
  },
  trailing: { marginLeft: "auto" },
});
