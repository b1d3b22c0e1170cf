import { useNavigation } from "@react-navigation/native";
import { groupBy } from "@stringline/domain/collections";
import { formatCount } from "@stringline/domain/labels";
import { useState } from "react";
import { StyleSheet } from "react-native";
import CountTiles from "../../components/Defect/CountTiles";
import DefectCard from "../../components/Defect/DefectCard";
import Screen from "../../components/Screen/Screen";
import TabHeader from "../../components/Screen/TabHeader";
import EmptyState from "../../components/ui/EmptyState";
import IconButton from "../../components/ui/IconButton";
import RecordList from "../../components/ui/RecordList";
import SectionHeader from "../../components/ui/SectionHeader";
import { useOlderRecords, useRecords } from "../../hooks/useRecords";
import { useIsOnline } from "../../hooks/useSyncStatus";
import { spacing } from "../../styles/tokens";
import { DEFECT_COMPARATORS } from "../../utils/Defects/selectDefects";
import { formatSiteLine } from "../../utils/Sites/formatSiteLine";

const VIEWS = [
  {
    label: "To do",
    colour: "text",
    statuses: ["open", "in_progress"],
    empty: {
      icon: "checkmark-done-outline",
      title: "Nothing to fix",
      message: "When a defect is assigned to you, it appears here and you get an email.",
    },
  },
  {
    label: "In review",
    colour: "purple",
    statuses: ["pending_review"],
    empty: {
      icon: "camera-outline",
      title: "Nothing in review",
      message: "Work that you send for review waits here until it is checked.",
    },
  },
  {
    label: "Closed",
    colour: "green",
    statuses: ["closed"],
    empty: {
      icon: "archive-outline",
      title: "Nothing closed yet",
      message: "Work that has been checked and accepted is kept here.",
    },
  },
];

/** Returns a heading row for each site, then its defects. The site with the earliest due date leads. */
function createRows(defects) {
  const defectsBySiteId = groupBy(
    [...defects].sort(DEFECT_COMPARATORS.dueDate),
    ({ siteId }) => siteId,
  );
  return [...defectsBySiteId].flatMap(([id, siteDefects]) => [
    { id, heading: formatSiteLine(siteDefects[0].site), defectCount: siteDefects.length },
    ...siteDefects,
  ]);
}

/** A contractor's home page, in place of the tabs. */
export default function Portal() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [view, setView] = useState(VIEWS[0]);
  const { records, isLoading, error } = useRecords("defect");
  const showsClosed = view.statuses.includes("closed");
  const { loadMore } = useOlderRecords(
    "defect",
    { status: "closed" },
    { enabled: showsClosed && isOnline },
  );
  const listDefects = ({ statuses }) => records.filter(({ status }) => statuses.includes(status));

  const tiles = VIEWS.map((tileView) => ({
    ...tileView,
    count: isLoading || error ? undefined : listDefects(tileView).length,
    isSelected: tileView === view,
    onPress: () => setView(tileView),
  }));
  const header = (
    <TabHeader
      title="My defects"
      actions={
        <IconButton
          icon="ellipsis-horizontal-circle-outline"
          label="More"
          size={26}
          style={styles.more}
          onPress={() => navigation.navigate("More")}
        />
      }
    >
      <CountTiles tiles={tiles} />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <RecordList
        key={view.label}
        data={createRows(listDefects(view))}
        isLoading={isLoading}
        error={error}
        emptyState={<EmptyState {...view.empty} />}
        getItemType={(row) => (row.heading ? "heading" : "defect")}
        renderItem={({ item }) =>
          item.heading ? (
            <SectionHeader title={item.heading} detail={formatCount(item.defectCount, "defect")} />
          ) : (
            <DefectCard defect={item} />
          )
        }
        onEndReached={showsClosed ? loadMore : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  more: { marginRight: -spacing.lg },
});
