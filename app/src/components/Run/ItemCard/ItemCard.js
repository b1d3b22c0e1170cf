import { useRecyclingState } from "@shopify/flash-list";
import { formatReading } from "@stringline/domain/measurement";
import { createItemOwnerRef } from "@stringline/domain/ownerRef";
import { useRef } from "react";
import { StyleSheet } from "react-native";
import { useRun } from "../../../context/RunContext";
import { useRunValue } from "../../../hooks/useRunValue";
import { colours, TONE_BY_VALUE } from "../../../styles/tokens";
import PhotoStrip from "../../Media/PhotoStrip";
import VoiceNotes from "../../Media/VoiceNotes";
import AppText from "../../ui/AppText";
import Card from "../../ui/Card";
import Notice from "../../ui/Notice";
import EarlierResult from "./EarlierResult";
import ItemActions from "./ItemActions";
import ItemAnswer from "./ItemAnswer";
import ItemDefects from "./ItemDefects";
import ItemHeading from "./ItemHeading";
import NoteInput from "./NoteInput";
import RecordedAnswer from "./RecordedAnswer";

const BLOCKER_MESSAGES = {
  failure_unexplained: "A failed item needs a note or a defect.",
  photo_required: "This item needs a photo.",
  reading_required: "Enter the reading to pass this item.",
  override_unexplained: "Add a note to say why this reading passes.",
};
/** Shown as soon as they arise; the others wait for an attempt to complete. */
const IMMEDIATE_BLOCKERS = ["reading_required", "override_unexplained"];

/** One checklist entry. It subscribes to its own state, so a result re-renders no other card. */
export default function ItemCard({ entry }) {
  const { inspectionId, isEditable, showsBlockers, dispatch } = useRun();
  const entryState = useRunValue((runState) => runState.getEntryState(entry));
  const parentInspectionId = useRunValue(({ inspection }) => inspection.parentInspectionId);
  const [isEditingNote, setIsEditingNote] = useRecyclingState(false, [entry.key]);
  const noteInputRef = useRef(null);
  const { key, item, number } = entry;
  const { result, note, measuredValue, retestValue, photos, voiceNotes, defects, blocker } =
    entryState;
  const ownerRef = createItemOwnerRef(inspectionId, entry);
  const isHighlighted =
    isEditable && Boolean(blocker) && (showsBlockers || IMMEDIATE_BLOCKERS.includes(blocker));

  function handleEditNote() {
    setIsEditingNote(true);
    noteInputRef.current?.focus();
  }

  return (
    <Card
      role="group"
      aria-label={`Item ${number}: ${item.text}`}
      tone={TONE_BY_VALUE[result]}
      gap="md"
      style={isHighlighted && styles.highlighted}
    >
      <ItemHeading
        entry={entry}
        result={result}

        onCollapse={result && (() => dispatch({ type: "collapse", keys: [key] }))}
      />
      {parentInspectionId ? (
        <EarlierResult parentInspectionId={parentInspectionId} entry={entry} />
      ) : null}
      {isEditable ? (
        <ItemAnswer entry={entry} entryState={entryState} />
      ) : (
        <RecordedAnswer item={item} result={result} measuredValue={measuredValue} showsLimit />
      )}
      {isEditable && isEditingNote ? (
        <NoteInput key={key} ref={noteInputRef} entry={entry} note={note} />
      ) : (
        note !== "" && <AppText onPress={isEditable ? handleEditNote : undefined}>{note}</AppText>
      )}
      {photos.length > 0 && (
        <PhotoStrip ownerRef={ownerRef} photos={photos} isEditable={isEditable} />
      )}
      {voiceNotes.length > 0 && (
        <VoiceNotes
          key={ownerRef}
          ownerRef={ownerRef}
          voiceNotes={voiceNotes}
          isEditable={isEditable}
        />
      )}
      {item.measurement && retestValue ? (
        <Notice
          tone="green"
          message={`Retested at ${formatReading(item.measurement, retestValue)}`}
        />
      ) : null}
      {defects.length > 0 && <ItemDefects defects={defects} />}
      <ItemActions
        entry={entry}
        entryState={entryState}
        ownerRef={ownerRef}
        onEditNote={handleEditNote}
      />
      {isHighlighted && result && <Notice tone="amber" message={BLOCKER_MESSAGES[blocker]} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  highlighted: { borderColor: colours.monitor, boxShadow: `0 0 0 1px ${colours.monitor}` },
});
