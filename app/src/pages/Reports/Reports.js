import { REPORT_STATES } from "@stringline/domain/enums";
import { REPORT_TYPE_LABELS, STATUS_LABELS } from "@stringline/domain/labels";
import { hasPermission } from "@stringline/domain/permissions";
import {
  canApproveReports,
  needsApprovalFrom,
  needsSignatureFrom,
} from "@stringline/domain/reportRules";
import { useState } from "react";
import { ActivityIndicator } from "react-native";
import ReportCard from "../../components/Report/ReportCard";
import Screen from "../../components/Screen/Screen";
import TabHeader from "../../components/Screen/TabHeader";
import Button from "../../components/ui/Button";
import EmptyState from "../../components/ui/EmptyState";
import Fab from "../../components/ui/Fab";
import FilterPill from "../../components/ui/FilterPill";
import PillBar from "../../components/ui/PillBar";
import PillButton from "../../components/ui/PillButton";
import RecordList from "../../components/ui/RecordList";
import SearchField from "../../components/ui/SearchField";
import { useIsReadOnly, useMembership } from "../../hooks/useMembership";
import { useOlderRecords, useRecords } from "../../hooks/useRecords";
import { useIsOnline } from "../../hooks/useSyncStatus";
import { createOptions } from "../../utils/Options/createOptions";
import { formatReportScope, formatReportTitle } from "../../utils/Reports/reportText";
import { createSearchMatcher } from "../../utils/Search/matchesSearch";

const TYPE_OPTIONS = createOptions(REPORT_TYPE_LABELS);
const STATE_OPTIONS = REPORT_STATES.map((state) => ({ value: state, label: STATUS_LABELS[state] }));
const TASKS = [
  { label: "Needs my signature", isNeeded: needsSignatureFrom, isAvailable: () => true },
  { label: "Needs my approval", isNeeded: needsApprovalFrom, isAvailable: canApproveReports },
];
const NO_FILTERS = { searchText: "", type: null, state: null, task: null };

function selectReports(reports, { searchText, type, state, task }, membership) {
  const matchesSearch = createSearchMatcher(searchText);
  const needsAction = (report) => TASKS.some(({ isNeeded }) => isNeeded(report, membership));
  return reports
    .filter(
      (report) =>
        (!type || report.type === type) &&
        (!state || report.state === state) &&
        (!task || task.isNeeded(report, membership)),
    )
    .filter((report) =>
      matchesSearch(
        formatReportTitle(report),
        formatReportScope(report.summary),
        report.summary.projectName,
      ),
    )
    .sort(
      (left, right) =>
        needsAction(right) - needsAction(left) || right.sequenceNumber - left.sequenceNumber,
    );
}

export default function Reports({ navigation }) {
  const membership = useMembership();
  const canCreate = !useIsReadOnly();
  const { records, isLoading, error } = useRecords("report");
  const [filters, setFilters] = useState(NO_FILTERS);
  const changeFilters = (changes) => setFilters({ ...filters, ...changes });
  const older = useOlderRecords(
    "report",
    { state: "issued", type: filters.type ?? undefined },
    { enabled: useIsOnline() },
  );
  const matches = selectReports(records, filters, membership);
  const handleCreate = () => navigation.navigate("ReportForm", { type: filters.type });

  const emptyState =
    records.length > 0 ? (
      <EmptyState
        icon="search-outline"
        title="No matches"
        message="No report on this phone fits these filters."
      >
        {older.hasNextPage && (
          <Button
            label="Look in older reports"
            isLoading={older.isFetching}
            onPress={older.loadMore}
          />
        )}
        <Button variant="secondary" label="Clear filters" onPress={() => setFilters(NO_FILTERS)} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="document-text-outline"
        title="No reports yet"
        message={
          hasPermission(membership, "viewReports")
            ? "Turn an inspection or a list of defects into a signed PDF in your own branding."
            : "Reports on your own inspections, and any you need to sign, appear here."
        }
      >
        {canCreate && <Button label="Create a report" onPress={handleCreate} />}
      </EmptyState>
    );

  return (
    <Screen
      header={
        <TabHeader title="Reports">
          {records.length > 0 && (
            <SearchField
              label="Search reports"
              value={filters.searchText}
              onChangeText={(searchText) => changeFilters({ searchText })}
            />
          )}
        </TabHeader>
      }
    >
      {records.length > 0 && (
        <PillBar>
          <FilterPill
            label="Type"
            options={TYPE_OPTIONS}
            value={filters.type}
            onChange={(type) => changeFilters({ type })}
          />
          <FilterPill
            label="Status"
            options={STATE_OPTIONS}
            value={filters.state}
            onChange={(state) => changeFilters({ state })}
          />
          {TASKS.filter(({ isAvailable }) => isAvailable(membership)).map((task) => {
            const count = records.filter((report) => task.isNeeded(report, membership)).length;
            const isSelected = filters.task === task;
            return (
              <PillButton
                key={task.label}
                label={count > 0 ? `${task.label} (${count})` : task.label}
                isSelected={isSelected}
                onPress={() => changeFilters({ task: isSelected ? null : task })}
              />
            );
          })}
        </PillBar>
      )}
      <RecordList
        data={matches}
        isLoading={isLoading}
        error={error}
        emptyState={emptyState}
        renderItem={({ item }) => <ReportCard report={item} />}
        ListFooterComponent={older.isFetchingNextPage ? <ActivityIndicator /> : null}
        onEndReached={older.loadMore}
      />
      {canCreate && matches.length > 0 && <Fab label="Create a report" onPress={handleCreate} />}
    </Screen>
  );
}
