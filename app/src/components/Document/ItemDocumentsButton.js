import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@stringline/domain/labels";
import { useCanMaintainProjects } from "../../hooks/useProjects";
import { useRecords } from "../../hooks/useRecords";
import TextButton from "../ui/TextButton";

/** Opens the documents that a saved template item can be linked to. Renders nothing if none can be. */
export default function ItemDocumentsButton({ templateId, itemId, style }) {
  const navigation = useNavigation();
  const canLink = useCanMaintainProjects();
  const hasDocuments = useRecords("document").records.length > 0;
  const links = useRecords("documentLink").records.filter(
    (link) => link.itemId === itemId && link.templateId === templateId,
  );
  const documentCount = new Set(links.map(({ documentId }) => documentId)).size;
  if (!canLink || !hasDocuments) return null;
  return (
    <TextButton
      icon="link"
      label={documentCount > 0 ? formatCount(documentCount, "document") : "Link a document"}
      style={style}
      onPress={() => navigation.navigate("ItemDocuments", { templateId, itemId })}
    />
  );
}
