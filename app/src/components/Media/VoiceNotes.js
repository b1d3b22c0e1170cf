import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useGateways } from "../../context/GatewayContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import { useAttachmentDeletion } from "../../hooks/useAttachmentDeletion";
import { colours, radii } from "../../styles/tokens";
import { formatSeconds } from "../../utils/Date/formatSeconds";
import AppText from "../ui/AppText";
import Column from "../ui/Column";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";

const PLAYBACK_MESSAGES = {
  offline: "This voice note isn't downloaded. Try again when you have signal.",
  not_found: "This voice note hasn't finished sending from the other phone.",
};

function VoiceNoteRow({ voiceNote, isEditable }) {
  const { audio } = useGateways();
  const { media } = useWorkspace();
  const deleteAttachment = useAttachmentDeletion();
  const [playback, setPlayback] = useState(null);
  const [play, isStarting] = useAction(
    async () =>
      setPlayback({
        stop: await audio.playFile(await media.getUri(voiceNote.audioUrl), () => setPlayback(null)),
      }),
    PLAYBACK_MESSAGES,
  );

  useEffect(() => () => playback?.stop(), [playback]);

  return (
    <Row style={styles.row}>
      <IconButton
        icon={playback ? "stop-circle" : "play-circle"}
        label={playback ? "Stop voice note" : "Play voice note"}
        size={30}
        disabled={isStarting}
        onPress={playback ? () => setPlayback(null) : play}
      />
      <AppText variant="label" weight="medium" style={styles.label}>
        Voice note · {formatSeconds(voiceNote.durationSeconds)}
      </AppText>
      {isEditable && (
        <IconButton
          icon="trash-outline"
          label="Delete voice note"
          size={20}
          colour="secondaryText"
          onPress={() => deleteAttachment("voiceNote", voiceNote)}
        />
      )}
    </Row>
  );
}

/** Lists those of `voiceNotes` that belong to `ownerRef`. Renders nothing if there are none. */
export default function VoiceNotes({ ownerRef, voiceNotes, isEditable = false }) {
  const ownNotes = voiceNotes.filter((voiceNote) => voiceNote.ownerRef === ownerRef);
  if (ownNotes.length === 0) return null;
  return (
    <Column gap="xs">
      {ownNotes.map((voiceNote) => (
        <VoiceNoteRow key={voiceNote.id} voiceNote={voiceNote} isEditable={isEditable} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, borderRadius: radii.control, backgroundColor: colours.screen },
  label: { flex: 1 },
});
