import { formatCount } from "@stringline/domain/labels";
import { useState } from "react";
import Footer from "../../components/Screen/Footer";
import Screen from "../../components/Screen/Screen";
import StackHeader from "../../components/Screen/StackHeader";
import Button from "../../components/ui/Button";
import CheckRow from "../../components/ui/CheckRow";
import Divider from "../../components/ui/Divider";
import EmptyState from "../../components/ui/EmptyState";
import RecordList from "../../components/ui/RecordList";
import SearchField from "../../components/ui/SearchField";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import { useCachedRecord, useRecords } from "../../hooks/useRecords";
import { createSearchMatcher } from "../../utils/Search/matchesSearch";

/** Each tap links or unlinks an item at once. */
export default function DocumentLinkPicker({ navigation, route }) {
  const { documentId, templateId } = route.params;
  const workspace = useWorkspace();
  const document = useCachedRecord("document", documentId);
  const template = useCachedRecord("template", templateId);
  const links = useRecords("documentLink").records.filter(
    (link) => link.documentId === documentId && link.templateId === templateId,
  );
  const [searchText, setSearchText] = useState("");
  const matchesSearch = createSearchMatcher(searchText);
  const listItemLinks = (itemId) => links.filter((link) => link.itemId === itemId);
  const items = (template?.sections ?? [])
    .flatMap((section) => section.items.map((item) => ({ ...item, sectionTitle: section.title })))
    .map((item, index) => ({
      ...item,
      number: index + 1,
      isLinked: listItemLinks(item.id).length > 0,
    }));
  const [toggleLink] = useAction(({ id: itemId, isLinked }) =>
    isLinked
      ? workspace.saveEdits(
          listItemLinks(itemId).map(({ id }) => ({
            entity: "documentLink",
            recordId: id,
            op: "delete",
          })),
        )
      : workspace.createRecord("documentLink", { documentId, templateId, itemId }),
  );

  return (
    <Screen
      header={
        <StackHeader
          title={template?.name}
          subtitle={`Link to ${document?.title ?? "the document"}`}
        >
          <SearchField label="Search items" value={searchText} onChangeText={setSearchText} />
        </StackHeader>
      }
      footer={
        <Footer
          hint={`${formatCount(items.filter(({ isLinked }) => isLinked).length, "item")} linked`}
        >
          <Button fill label="Done" onPress={navigation.goBack} />
        </Footer>
      }
    >
      <RecordList
        data={items.filter(({ text, sectionTitle, codeRef }) =>
          matchesSearch(text, sectionTitle, codeRef),
        )}
        emptyState={
          <EmptyState
            icon="search-outline"
            title="No matches"
            message="Try another word or code reference."
          />
        }
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <CheckRow
            title={item.text}
            subtitle={`Item ${item.number} · ${item.sectionTitle}`}
            isChecked={item.isLinked}
            onPress={() => toggleLink(item)}
          />
        )}
      />
    </Screen>
  );
}
