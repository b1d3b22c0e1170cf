import { getMediaId } from "@stringline/domain/ownerRef";
import { useWorkspaceValue } from "../../context/WorkspaceContext";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import Column from "../ui/Column";
import ProgressBar from "../ui/ProgressBar";

/** What still has to happen to a version's file. Renders nothing once it is stored and rendered. */
export default function UploadStatus({ version }) {
  const mediaId = getMediaId(version.fileUrl);
  const upload = useWorkspaceValue(({ uploadQueue }) => uploadQueue.get(mediaId));
  const fraction = useWorkspaceValue(({ media }) => media.uploadProgress[mediaId]);
  if (fraction !== undefined) {
    const percent = Math.round(100 * fraction);
    return (
      <Column fill gap="xs">
        <AppText variant="caption" weight="medium" colour="blue">
          Uploading · {percent}%
        </AppText>
        <ProgressBar
          label="Upload progress"
          segments={[{ tone: "blue", value: percent }]}
          total={100}
        />
      </Column>
    );
  }
  if (upload?.flag)
    return <Chip tone="red" icon="alert-circle" label="Not sent: see Sync status" />;
  if (!version.uploaded)
    return (
      <Chip tone="amber" icon="time" label={upload ? "Waiting to upload" : "Still uploading"} />
    );
  if (version.rendering?.status === "pending")
    return <Chip tone="blue" icon="hourglass" label="Preparing pages" />;
  if (version.rendering?.status === "failed")
    return <Chip tone="amber" icon="warning" label="No preview" />;
  return null;
}

export function hasUploadStatus({ uploaded, rendering }) {
  return !uploaded || (Boolean(rendering) && rendering.status !== "ready");
}
