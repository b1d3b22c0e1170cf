import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@stringline/domain/labels";
import { useState } from "react";
import { useDocumentLinks } from "../../hooks/useDocumentLinks";
import { createSearchMatcher } from "../../utils/Search/matchesSearch";
import Footer from "../Screen/Footer";
import Screen from "../Screen/Screen";
import StackHeader from "../Screen/StackHeader";
import Button from "../ui/Button";
import CheckRow from "../ui/CheckRow";
import Divider from "../ui/Divider";
import EmptyState from "../ui/EmptyState";
import RecordList from "../ui/RecordList";
import SearchField from "../ui/SearchField";

/** A page of `rows`, each `{ id, title, subtitle, link }`. A tap creates or deletes that link at once. */
export default function LinkList({ title, subtitle, noun, rows }) {
  const navigation = useNavigation();
  const { isLinked, toggleLink } = useDocumentLinks();
  const [searchText, setSearchText] = useState("");
  const matchesSearch = createSearchMatcher(searchText);
  const checkedRows = rows.map((row) => ({ ...row, isChecked: isLinked(row.link) }));
  return (
    <Screen
      header={
        <StackHeader title={title} subtitle={subtitle}>
          <SearchField label={`Search ${noun}s`} value={searchText} onChangeText={setSearchText} />
        </StackHeader>
      }
      footer={
        <Footer
          hint={`${formatCount(checkedRows.filter(({ isChecked }) => isChecked).length, noun)} linked`}
        >
          <Button fill label="Done" onPress={navigation.goBack} />
        </Footer>
      }
    >
      <RecordList
        data={checkedRows.filter((row) => matchesSearch(row.title, row.subtitle))}
        emptyState={
          <EmptyState icon="search-outline" title="No matches" message="Try another word." />
        }
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <CheckRow
            title={item.title}
            subtitle={item.subtitle}
            isChecked={item.isChecked}
            onPress={() => toggleLink(item.link)}
          />
        )}
      />
    </Screen>
  );
}
