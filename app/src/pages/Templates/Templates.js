import { DISCIPLINE_LABELS } from "@stringline/domain/labels";
import { useState } from "react";
import Screen from "../../components/Screen/Screen";
import StackHeader from "../../components/Screen/StackHeader";
import TemplateCard from "../../components/Template/TemplateCard";
import Button from "../../components/ui/Button";
import EmptyState from "../../components/ui/EmptyState";
import Fab from "../../components/ui/Fab";
import FilterPill from "../../components/ui/FilterPill";
import PillBar from "../../components/ui/PillBar";
import PillButton from "../../components/ui/PillButton";
import RecordList from "../../components/ui/RecordList";
import SearchField from "../../components/ui/SearchField";
import SectionHeader from "../../components/ui/SectionHeader";
import TextButton from "../../components/ui/TextButton";
import { useDialogs } from "../../context/DialogContext";
import { useDisciplineFilter } from "../../hooks/useDisciplineFilter";
import { useRecords } from "../../hooks/useRecords";
import { useStoredDraft } from "../../hooks/useTemplateDraft";
import { useCanEditTemplates } from "../../hooks/useTemplates";
import { createSectionRows } from "../../utils/Lists/createSectionRows";
import { createSearchMatcher } from "../../utils/Search/matchesSearch";

function LibraryCard({ template, canEdit, navigation }) {
  const [storedDraft] = useStoredDraft(template.id);
  const handlePress = () =>
    navigation.navigate(template.id ? "TemplateDetail" : "TemplateEditor", {
      templateId: template.id,
    });
  return (
    <TemplateCard
      template={template}
      hasDraft={canEdit && Boolean(storedDraft)}
      onPress={handlePress}
    />
  );
}

export default function Templates({ navigation }) {
  const canEdit = useCanEditTemplates();
  const { chooseOption } = useDialogs();
  const { records, isLoading, error } = useRecords("template");
  const [newDraft] = useStoredDraft();
  const { disciplines, pillProps } = useDisciplineFilter("templates");
  const [searchText, setSearchText] = useState("");
  const [showsSelfChecks, setShowsSelfChecks] = useState(false);
  const [showsArchived, setShowsArchived] = useState(false);

  const matchesSearch = createSearchMatcher(searchText);
  // A search covers every discipline, because the filter is on by default.
  const isSearching = searchText.trim() !== "";
  const hasShownDiscipline = ({ id, discipline }) =>
    !id || isSearching || !disciplines || disciplines.includes(discipline);
  const candidates = (canEdit && newDraft ? [newDraft, ...records] : records)
    .filter(
      (template) =>
        Boolean(template.archived) === showsArchived && (template.selfCheck || !showsSelfChecks),
    )

    .filter(({ name, inspectionType, discipline, sections }) =>
      matchesSearch(
        name,
        inspectionType,
        DISCIPLINE_LABELS[discipline],
        sections.map(({ title }) => title).join(" "),
      ),
    )
    .sort((left, right) => left.name.localeCompare(right.name));
  const matches = candidates.filter(hasShownDiscipline);
  const hiddenOwnCount = candidates.filter(
    (template) => !template.builtIn && !hasShownDiscipline(template),
  ).length;
  const rows = [
    ...createSectionRows(
      showsArchived ? "Archived" : "Your templates",
      "template",
      matches.filter(({ builtIn }) => !builtIn),
    ),
    ...createSectionRows(
      "Ready-made",
      "template",
      matches.filter(({ builtIn }) => builtIn),
    ),
  ];

  function handleClearFilters() {
    setSearchText("");
    setShowsSelfChecks(false);
    setShowsArchived(false);
    pillProps.onChange(null);
  }

  async function handleAdd() {
    const createOption = newDraft
      ? {
          value: "TemplateEditor",
          label: `Continue “${newDraft.name}”`,
          description: "Save or discard it to start another.",
        }
      : {
          value: "TemplateDetailsForm",
          label: "Start from scratch",
          description: "Write your own sections and items.",
        };
    const options = [
      { ...createOption, icon: "create-outline" },
      {
        value: "TemplateImport",
        icon: "grid-outline",
        label: "Import a spreadsheet",
        description: "From an Excel or CSV file.",
      },
    ];
    const choice = await chooseOption({ title: "New template", options });
    if (choice) navigation.navigate(choice.value, {});
  }

  const header = (
    <StackHeader title="Templates">
      <SearchField label="Search templates" value={searchText} onChangeText={setSearchText} />
    </StackHeader>
  );
  const emptyState = (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="Try another word, or clear the filters."
    >
      <Button label="Show all templates" variant="secondary" onPress={handleClearFilters} />
    </EmptyState>
  );
  return (
    <Screen header={header}>
      <PillBar>
        {!isSearching && <FilterPill {...pillProps} />}
        <PillButton
          label="Self-checks"
          isSelected={showsSelfChecks}
          onPress={() => setShowsSelfChecks(!showsSelfChecks)}
        />
        {(showsArchived || records.some(({ archived }) => archived)) && (
          <PillButton
            label="Archived"
            isSelected={showsArchived}
            onPress={() => setShowsArchived(!showsArchived)}
          />
        )}
      </PillBar>
      <RecordList
        data={rows}
        isLoading={isLoading}
        error={error}
        emptyState={emptyState}
        ListHeaderComponent={
          hiddenOwnCount > 0 ? (
            <TextButton
              label={`Show ${hiddenOwnCount} of yours in other disciplines`}
              onPress={() => pillProps.onChange(null)}
            />
          ) : null
        }
        getItemType={(row) => row.type}
        renderItem={({ item: row }) =>
          row.type === "heading" ? (
            <SectionHeader title={row.title} detail={String(row.count)} />
          ) : (
            <LibraryCard template={row.record} canEdit={canEdit} navigation={navigation} />
          )
        }
      />
      {canEdit && <Fab label="New template" onPress={handleAdd} />}
    </Screen>
  );
}
