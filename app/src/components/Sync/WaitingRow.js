import { useWorkspace, useWorkspaceValue } from "../../context/WorkspaceContext";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import { describeItems } from "./describeUnsentWork";
import ItemThumbnail from "./ItemThumbnail";

/** `group` is one of groupItems. */
export default function WaitingRow({ group: { items } }) {
  const { view } = useWorkspace();
  const { title, subject, icon, photoUrl } = describeItems(view, items);
  const fraction = useWorkspaceValue(({ media }) =>
    items[0].uploads.map(({ id }) => media.uploadProgress[id]).find((value) => value !== undefined),
  );
  const isUploading = fraction !== undefined;
  return (
    <ListRow
      leading={<ItemThumbnail photoUrl={photoUrl} icon={icon} />}
      title={title}
      subtitle={isUploading ? `Uploading · ${Math.round(fraction * 100)}%` : subject}
      trailing={isUploading ? null : <Icon name="time-outline" colour="secondaryText" />}
    />
  );
}
