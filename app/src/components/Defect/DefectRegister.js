import { useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useDefects, useDefectSortKey } from "../../hooks/useDefects";
import { useIsReadOnly } from "../../hooks/useMembership";
import { spacing } from "../../styles/tokens";
import { NOT_CLOSED } from "../../utils/Defects/selectDefects";
import Screen from "../Screen/Screen";
import RecordList from "../ui/RecordList";
import BulkActions from "./BulkActions";
import DefectCard from "./DefectCard";
import DefectFilterBar from "./DefectFilterBar";
import RaiseDefectButtons from "./RaiseDefectButtons";
import RegisterEmptyState from "./RegisterEmptyState";
import RegisterHeader from "./RegisterHeader";

/** Each search keystroke replaces every drawn card, so only about one is drawn beyond the screen. */
const DRAW_DISTANCE = 130;
const DEFAULT_FILTERS = { status: NOT_CLOSED, overdue: false };

function scrollToTop({ current: list }) {
  if (list?.getAbsoluteLastScrollOffset() > 0) list.scrollToOffset({ offset: 0, animated: false });
}

/**
 * The filterable list behind the Defects tab and DefectList. `scope` holds the `projectId` or `siteId`
 * that the page is fixed to; `disciplineFilter` has the shape of useDisciplineFilter's result.
 */
export default function DefectRegister({
  Header,
  subtitle,
  scope,
  initialFilters,
  disciplineFilter,
}) {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const isReadOnly = useIsReadOnly();
  const [chosenFilters, setChosenFilters] = useState({ ...DEFAULT_FILTERS, ...initialFilters });
  const [search, setSearch] = useState("");
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [sortKey] = useDefectSortKey();
  /** Null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState(null);
  const { disciplines, pillProps } = disciplineFilter;
  const filters = { ...chosenFilters, ...scope, disciplines, search };
  const { matches, counts, totalCount, isLoading, error, loadMore } = useDefects(
    filters,
    sortKey,
    isSearchOpen,
  );

  const isSelectable = (defect) => !isReadOnly && defect.status !== "closed";
  const selectableDefects = selectedIds && matches.filter(isSelectable);
  const selectedDefects = selectableDefects?.filter(({ id }) => selectedIds.has(id));
  const isEverythingSelected = selectedDefects?.length === selectableDefects?.length;

  const handleFilterChange = useCallback((changes) => {
    setChosenFilters((current) => ({ ...current, ...changes }));
    scrollToTop(listRef);
  }, []);

  function handleSearchChange(text) {
    setSearch(text);
    scrollToTop(listRef);
  }

  const handleStartSelection = useCallback(() => setSelectedIds(new Set()), []);

  function handleClearFilters() {
    setChosenFilters(DEFAULT_FILTERS);
    setSearch("");
    pillProps.onChange(null);
  }

  const handleToggle = useCallback(
    (id) =>
      setSelectedIds((currentIds) => {
        const ids = new Set(currentIds);
        if (!ids.delete(id)) ids.add(id);
        return ids;
      }),
    [],
  );

  const { projectId, siteId } = filters;
  const discipline = disciplines?.[0];
  const handleRaise = useCallback(
    (draftPhotos) =>
      navigation.navigate("DefectForm", {
        defaults: { projectId, siteId, discipline },
        draftPhotos,
      }),
    [navigation, projectId, siteId, discipline],
  );

  const footer = selectedDefects && (
    <BulkActions
      defects={selectedDefects}
      isEverythingSelected={isEverythingSelected}
      onToggleAll={() =>
        setSelectedIds(new Set(isEverythingSelected ? [] : selectableDefects.map(({ id }) => id)))
      }
      onDone={() => setSelectedIds(null)}
    />
  );
  return (
    <Screen
      header={
        <RegisterHeader
          Header={Header}
          subtitle={subtitle}
          filters={filters}
          counts={isLoading || (error && totalCount === 0) ? {} : counts}
          isSearchOpen={isSearchOpen}
          onSearchOpenChange={setIsSearchOpen}
          onSearchChange={handleSearchChange}
          onChange={handleFilterChange}
        />
      }
      footer={footer}
    >
      <DefectFilterBar
        filters={chosenFilters}
        onChange={handleFilterChange}
        disciplinePillProps={pillProps}
        showsProject={!scope}
        onSelect={!selectedIds && matches.some(isSelectable) ? handleStartSelection : undefined}
      />
      <RecordList
        ref={listRef}
        data={matches}
        retainsRows
        drawDistance={DRAW_DISTANCE}
        extraData={selectedIds}
        isLoading={isLoading}
        error={error}
        contentContainerStyle={styles.list}
        emptyState={
          <RegisterEmptyState
            filters={{ ...chosenFilters, disciplines, search }}
            hasDefects={totalCount > 0}
            onChange={handleFilterChange}
            onClear={handleClearFilters}
            onRaise={isReadOnly ? undefined : handleRaise}
          />
        }
        renderItem={({ item }) =>
          isSelectable(item) ? (
            <DefectCard
              defect={item}
              isSelected={selectedIds?.has(item.id)}
              onToggle={handleToggle}
            />
          ) : (
            <DefectCard defect={item} />
          )
        }
        onEndReached={loadMore}
      />
      {!isReadOnly && !selectedIds && matches.length > 0 && (
        <RaiseDefectButtons onRaise={handleRaise} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.xs },
});
