import { ActivityIndicator, StyleSheet } from "react-native";
import { getDefectExportRoute } from "../../api/defects";
import { useGateways } from "../../context/GatewayContext";
import { useSpreadsheetExport } from "../../hooks/useSpreadsheetExport";
import { colours, MIN_TOUCH_SIZE, spacing } from "../../styles/tokens";
import { getCalendarDate } from "../../utils/Date/dates";
import { createDefectQuery, NOT_CLOSED } from "../../utils/Defects/selectDefects";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import SearchField from "../ui/SearchField";
import CountTiles from "./CountTiles";

const MAX_SEARCH_LENGTH = 100;
const TILES = [
  {
    label: "Not closed",
    countName: "notClosed",
    colour: "text",
    status: NOT_CLOSED,
    overdue: false,
  },
  { label: "Overdue", countName: "overdue", colour: "red", status: NOT_CLOSED, overdue: true },
  {
    label: "To review",
    countName: "toReview",
    colour: "purple",
    status: "pending_review",
    overdue: false,
  },
];

/** Fills `Header`, a TabHeader or StackHeader, with the counts, search and export of a defect list. */
export default function RegisterHeader({
  Header,
  subtitle,
  filters,
  counts,
  isSearchOpen,
  onSearchOpenChange,
  onSearchChange,
  onChange,
}) {
  const { clock } = useGateways();
  const [exportRegister, isExporting] = useSpreadsheetExport({
    title: "Export these defects",
    fileName: `Defect register ${getCalendarDate(clock.now())}`,
    getRoute: (format) => getDefectExportRoute({ ...createDefectQuery(filters), format }),
  });

  function handleToggleSearch() {
    if (isSearchOpen) onSearchChange("");
    onSearchOpenChange(!isSearchOpen);
  }

  const actions = (
    <Row style={[styles.actions, !subtitle && styles.tabActions]}>
      <IconButton
        icon={isSearchOpen ? "close" : "search"}
        label={isSearchOpen ? "Close search" : "Search"}
        onPress={handleToggleSearch}
      />
      {isExporting ? (
        <ActivityIndicator aria-label="Exporting" color={colours.primary} style={styles.spinner} />
      ) : (
        <IconButton icon="share-outline" label="Export" onPress={exportRegister} />
      )}
    </Row>
  );
  const tiles = TILES.map(({ countName, status, overdue, ...tile }) => ({
    ...tile,
    count: counts[countName],
    isSelected: filters.status === status && filters.overdue === overdue,
    onPress: () => onChange({ status, overdue }),
  }));
  return (
    <Header title="Defects" subtitle={subtitle} actions={actions}>
      {isSearchOpen && (
        <SearchField
          label="Search defects"
          autoFocus
          maxLength={MAX_SEARCH_LENGTH}
          value={filters.search}
          onChangeText={onSearchChange}
        />
      )}
      <CountTiles tiles={tiles} />
    </Header>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 0 },
  tabActions: { marginRight: -spacing.lg },
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
