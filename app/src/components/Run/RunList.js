import { FlashList } from "@shopify/flash-list";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../styles/tokens";
import { KEYBOARD_CLEARANCE } from "../Screen/ScrollBody";
import CollapsedItem from "./CollapsedItem";
import ItemCard from "./ItemCard/ItemCard";
import NextInstanceButton from "./NextInstanceButton";
import RunSectionHeader from "./RunSectionHeader";
import SectionInstances from "./SectionInstances";

const ROW_COMPONENTS = {
  section: RunSectionHeader,
  entry: ItemCard,
  collapsedEntry: CollapsedItem,
  instances: SectionInstances,
  nextInstance: NextInstanceButton,
};
/** Scrolls just past a row's top edge, so that it, not the row above, counts as the first visible. */
const SCROLL_OVERSHOOT = 2;
/** Keeps the result buttons of a focused input in view too. */
const RESULT_BUTTONS_CLEARANCE = 40;
const NO_POSITION_MAINTENANCE = { disabled: true };

const getRowId = (row) => row.id;
const getRowType = (row) => row.type;

function RunScrollView(props) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE + RESULT_BUTTONS_CLEARANCE}
      {...props}
    />
  );
}

/** `rows` come from listRunRows, and `overview` is the element of the first. */
export default function RunList({ listRef, rows, overview, scrollTarget, onScroll }) {
  const insets = useSafeAreaInsets();
  const findRowIndex = ({ rowId }) =>
    Math.max(
      rows.findIndex(({ id }) => id === rowId),
      0,
    );
  const [initial] = useState(() => ({ scrollTarget, rowIndex: findRowIndex(scrollTarget) }));

  function scrollToTarget(animated) {
    const index = findRowIndex(scrollTarget);
    if (index === 0) listRef.current.scrollToTop();
    else listRef.current.scrollToIndex({ index, viewOffset: SCROLL_OVERSHOOT, animated });
  }
  const handleTargetChange = useEffectEvent(() => scrollToTarget(true));
  useEffect(() => {
    if (scrollTarget !== initial.scrollTarget) handleTargetChange();
  }, [scrollTarget, initial]);

  const renderRow = useCallback(
    ({ item: { id, type, ...props } }) => {
      const RowComponent = ROW_COMPONENTS[type];
      return (
        <View style={styles.row}>
          {type === "overview" ? overview : <RowComponent {...props} />}
        </View>
      );
    },
    [overview],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowId}
      getItemType={getRowType}
      initialScrollIndex={initial.rowIndex || undefined}
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      renderScrollComponent={RunScrollView}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingTop: spacing.xs, paddingBottom: insets.bottom + spacing.xl }}
      // initialScrollIndex works from estimated heights, so the offset is corrected once rows are measured.
      onLoad={() => initial.rowIndex > 0 && scrollToTarget(false)}
      onScroll={onScroll}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.edge, paddingTop: spacing.md },
});
