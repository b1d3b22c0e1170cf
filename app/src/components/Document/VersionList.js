import { useOpenDocument } from "../../hooks/useDocumentFiles";
import { useMembershipOfUser } from "../../hooks/useMembership";
import { formatDate, formatTime } from "../../utils/Date/dates";
import Chip from "../ui/Chip";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

function VersionRow({ document, version }) {
  const uploader = useMembershipOfUser(version.uploadedBy);
  const [openDocument, isOpening] = useOpenDocument();
  const isLatest = version.n === document.versions.length;
  return (
    <ListRow
      title={`Version ${version.n}`}
      subtitle={
        isOpening
          ? "Opening…"
          : `${uploader?.name ?? "A former member"}\n${formatDate(version.at)}, ${formatTime(version.at)}`
      }
      trailing={isLatest ? <Chip tone="green" label="Current" /> : <Chip label="Superseded" />}
      disabled={isOpening}
      onPress={() => openDocument(document, version)}
    />
  );
}

export default function VersionList({ document }) {
  return (
    <ListCard>
      {[...document.versions].reverse().map((version) => (
        <VersionRow key={version.id} document={document} version={version} />
      ))}
    </ListCard>
  );
}
