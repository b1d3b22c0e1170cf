import { useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useDefects } from "../../hooks/useDefects";
import { useIsReadOnly } from "../../hooks/useMembership";
import { usePreference } from "../../hooks/usePreference";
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
const DEFAULT_FILTERS = { status: NOT_CLOSED, overdue: false, search: "" };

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
  const [sortKey, saveSortKey] = usePreference("defects.sort", "dueDate");
  /** Null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState(null);
  const { disciplines, pillProps } = disciplineFilter;
  const filters = { ...chosenFilters, ...scope, disciplines };
  const { matches, counts, totalCount, isLoading, error, loadMore } = useDefects(filters, sortKey);

  const isSelectable = (defect) => !isReadOnly && defect.status !== "closed";
  const selectableDefects = matches.filter(isSelectable);
  const selectedDefects = selectedIds && selectableDefects.filter(({ id }) => selectedIds.has(id));
  const isEverythingSelected = selectedDefects?.length === selectableDefects.length;

  function handleFilterChange(changes) {
    setChosenFilters({ ...chosenFilters, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function handleClearFilters() {
    setChosenFilters(DEFAULT_FILTERS);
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

  function handleRaise(draftPhotos) {
    const defaults = {
      projectId: filters.projectId,
      siteId: filters.siteId,
      discipline: disciplines?.[0],
    };
    navigation.navigate("DefectForm", { defaults, draftPhotos });
  }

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
          onChange={handleFilterChange}
        />
      }
      footer={footer}
    >
      <DefectFilterBar
        filters={filters}
        onChange={handleFilterChange}
        disciplinePillProps={pillProps}
        showsProject={!scope}
        sortKey={sortKey}
        onSortChange={saveSortKey}
        onSelect={
          selectableDefects.length > 0 && !selectedIds ? () => setSelectedIds(new Set()) : undefined
        }
      />
      <RecordList
        ref={listRef}
        data={matches}
        drawDistance={DRAW_DISTANCE}
        extraData={selectedIds}
        isLoading={isLoading}
        error={error}
        contentContainerStyle={styles.list}
        emptyState={
          <RegisterEmptyState
            filters={{ ...chosenFilters, disciplines }}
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
