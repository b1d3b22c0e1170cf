import { StyleSheet } from "react-native";
import { useGateways } from "../../context/GatewayContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import { colours, radii, spacing } from "../../styles/tokens";
import MediaImage from "../Media/MediaImage";
import AppText from "../ui/AppText";
import Column from "../ui/Column";
import StatusChip from "../ui/StatusChip";
import TextButton from "../ui/TextButton";

function OpenFileButton({ url, label, icon, fileName, mimeType }) {
  const { media } = useWorkspace();
  const { sharing } = useGateways();
  const [openFile] = useAction(async () => {
    await media.getUri(url);
    await sharing.openFile(media.getPath(url), { fileName, mimeType });
  });
  return (
    <TextButton label={label} icon={icon} style={styles.fileButton} onPress={() => openFile()} />
  );
}

/** The content of one edit: a copy in a conflict, or a flagged change. */
export default function CopyPanel({ caption, status, text, lines, photoUrl, audioUrl, style }) {
  return (
    <Column gap="xs" align="flex-start" style={[styles.panel, style]}>
      {caption ? (
        <AppText variant="caption" colour="secondaryText">
          {caption}
        </AppText>
      ) : null}
      {status && <StatusChip status={status} />}
      {text ? <AppText variant="label">{text}</AppText> : null}
      {photoUrl && <MediaImage isThumbnail url={photoUrl} label="Photo" style={styles.photo} />}
      {lines.map(({ field, label, text: lineText }) => (
        <AppText
          key={field}
          variant="label"

          selectable
          style={styles.line}
        >
          <AppText variant="label" colour="secondaryText">
            {label}:
          </AppText>{" "}
          {lineText}
        </AppText>
      ))}
      {photoUrl && (
        <OpenFileButton
          url={photoUrl}
          label="Open photo"
          icon="expand-outline"
          fileName="Photo.jpg"
          mimeType="image/jpeg"
        />
      )}
      {audioUrl && (
        <OpenFileButton
          url={audioUrl}
          label="Listen"
          icon="play"
          fileName="Voice note.m4a"
          mimeType="audio/mp4"
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colours.screen },
  line: { maxWidth: "100%" },
  photo: { width: 72, height: 60 },
  fileButton: { marginVertical: -spacing.md },
});
