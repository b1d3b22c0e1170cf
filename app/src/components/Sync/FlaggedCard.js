import { omitProperties } from "@stringline/domain/collections";
import { useDialogs } from "../../context/DialogContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import { describeError } from "../../utils/Errors/describeError";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Row from "../ui/Row";
import TextButton from "../ui/TextButton";
import CardActions from "./CardActions";
import CopyPanel from "./CopyPanel";
import { createSubjectLink } from "./describeSubject";
import { describeItems, mergeItemPayloads } from "./describeUnsentWork";
import { describeValues } from "./describeValues";
import ItemThumbnail from "./ItemThumbnail";

const MAX_CONTENT_LINES = 5;
const EXHAUSTED_MESSAGE =
  "The server didn't take this after several tries. It is sent again when you reconnect or tap Retry.";
const MESSAGES_BY_CODE = {
  dependency_pending: "This relies on a change that was discarded.",
  file_missing: "The file is no longer on this phone.",
  forbidden:
    "You no longer have permission to make this change. Ask an admin for access, then retry.",
  media_conflict: "The server already has a different file in its place.",
  not_found: "Something that this refers to is no longer available.",
};

function createDiscardMessage(items) {
  const flaggedOps = items.flatMap((item) => item.ops).filter((op) => op.flag);
  if (flaggedOps.length === 0)
    return "The file will never reach the server. Delete it where it was added, too, so that reports don't wait for it.";
  const scope = flaggedOps.some((op) => op.isCreate)
    ? "This, and everything you added to it,"
    : "This";
  return `${scope} will be removed from your phone and never sent. To keep a copy, export unsent work first.`;
}

/** Work that the server refused, or that ran out of retries. `group` is one of groupItems. */
export default function FlaggedCard({ group: { items, flag } }) {
  const { view, engine, unsentWork } = useWorkspace();
  const { confirm } = useDialogs();
  const { title, subject, icon, photoUrl, target, itemIdentity } = describeItems(view, items);
  const isRejected = flag.reason === "rejected";
  const lines =
    isRejected && items.length === 1
      ? describeValues(view, omitProperties(mergeItemPayloads(items[0]), ["status", "to"])).filter(
          ({ text }) => text && text !== subject,
        )
      : [];

  function handleRetry() {
    const entryIds = items.flatMap((item) => [...item.ops, ...item.uploads]).map(({ id }) => id);
    engine.retry(isRejected ? { includesRejected: true, entryIds } : {});
  }

  const [discard] = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Discard “${title}”?`,
      message: createDiscardMessage(items),
      confirmLabel: "Discard",
      cancelLabel: "Keep it",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await unsentWork.discardFlagged(items);
    engine.handleEdit();
  });

  return (
    <Card tone="red">
      <Row gap="lg">
        <ItemThumbnail photoUrl={photoUrl} icon={icon} tone="red" />
        <Column fill>
          <AppText weight="medium">{title}</AppText>
          {subject ? (
            <AppText variant="label" colour="secondaryText">
              {subject}
            </AppText>
          ) : null}
        </Column>
      </Row>
      <AppText variant="label" colour="red">
        {isRejected ? describeError(flag.error, MESSAGES_BY_CODE) : EXHAUSTED_MESSAGE}
      </AppText>
      {lines.length > 0 && <CopyPanel lines={lines.slice(0, MAX_CONTENT_LINES)} />}
      <CardActions link={isRejected && target && createSubjectLink(view, target, itemIdentity)}>
        <TextButton label="Retry" onPress={handleRetry} />
        <TextButton label="Discard" colour="red" onPress={() => discard()} />
      </CardActions>
    </Card>
  );
}
