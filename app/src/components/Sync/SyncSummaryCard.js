import { formatCount, formatInteger } from "@stringline/domain/labels";
import { useWorkspaceValue } from "../../context/WorkspaceContext";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Column from "../ui/Column";
import IconTile from "../ui/IconTile";
import ProgressBar from "../ui/ProgressBar";
import Row from "../ui/Row";

const SAFE_MESSAGE = "Everything is safe on this phone.";

const WORDING_BY_ERROR_CODE = {
  plan_lapsed: {
    icon: "lock-closed-outline",
    title: "Waiting for an active plan",
    message: "Your work is safe on this phone, and sends once the plan is renewed.",
  },
  membership_not_found: {
    icon: "lock-closed-outline",
    title: "You are no longer a member",
    message: "Export your unsent work to pass it on.",
  },
  storage_failed: {
    icon: "alert-circle-outline",
    title: "This phone is out of space",
    message: "Free up some space so that syncing can finish.",
  },
};

function describeState({ status, summary, isUploading }) {
  const { items, flaggedCount, totalCount } = summary;
  const waitingCount = items.length - flaggedCount;
  const waitingTitle = `${formatInteger(waitingCount)} waiting to send`;
  if (!status.isReachable) {
    const message =
      items.length > 0
        ? `${SAFE_MESSAGE} It sends when you have signal.`
        : "Nothing is waiting. You can keep working.";
    return {
      icon: "cloud-offline-outline",
      tone: "grey",
      title: waitingCount > 0 ? waitingTitle : "You're offline",
      message,
    };
  }
  if (waitingCount > 0 && (isUploading || (status.isSyncing && !status.error))) {
    const sentCount = totalCount - items.length;
    const progress = { position: sentCount + 1, total: totalCount - flaggedCount };
    return {
      icon: "cloud-upload-outline",
      title: `Sending ${formatInteger(progress.position)} of ${formatInteger(progress.total)}`,
      message: SAFE_MESSAGE,
      progress,
    };
  }
  if (status.error) {
    const fallback = {
      icon: "cloud-outline",
      title: "The server isn't answering",
      message: `${SAFE_MESSAGE} Stringline keeps trying.`,
    };
    return { tone: "amber", ...(WORDING_BY_ERROR_CODE[status.error.code] ?? fallback) };
  }
  if (flaggedCount > 0)
    return {
      icon: "alert-circle-outline",
      tone: "red",
      title: `${formatCount(flaggedCount, "change")} couldn't be sent`,
      message: SAFE_MESSAGE,
    };
  if (waitingCount > 0)
    return { icon: "cloud-upload-outline", title: waitingTitle, message: SAFE_MESSAGE };
  return {
    icon: "cloud-done-outline",
    tone: "green",
    title: "Everything is sent",
    message: "Your work is on the server.",
  };
}

export default function SyncSummaryCard() {
  const status = useWorkspaceValue(({ engine }) => engine.status);
  const summary = useWorkspaceValue(({ unsentWork }) => unsentWork.getSummary());
  const isUploading = useWorkspaceValue(
    ({ media }) => Object.keys(media.uploadProgress).length > 0,
  );
  const { icon, tone, title, message, progress } = describeState({ status, summary, isUploading });
  return (
    <Card gap="lg">
      <Row gap="lg">
        <IconTile icon={icon} tone={tone} />
        <Column fill aria-live="polite">
          <AppText variant="heading">{title}</AppText>
          <AppText variant="label" colour="secondaryText">
            {message}
          </AppText>
        </Column>
      </Row>
      {progress && (
        <ProgressBar
          label="Sending"
          segments={[{ tone: "blue", value: progress.position - 0.5 }]}
          total={progress.total}
        />
      )}
    </Card>
  );
}
