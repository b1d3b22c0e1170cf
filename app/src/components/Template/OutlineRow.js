import { StyleSheet, View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { useGateways } from "../../context/GatewayContext";
import { MIN_TOUCH_SIZE, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import TextButton from "../ui/TextButton";
import Touchable from "../ui/Touchable";
import ItemDetails from "./ItemDetails";
import RepeatNote from "./RepeatNote";

const DRAG_DELAY_MS = 120;

function SectionRow({ row: { section }, actions }) {
  return (
    <Row style={styles.section}>
      <Column fill>
        <AppText role="heading" variant="heading">
          {section.title}
        </AppText>
        <RepeatNote section={section} />
      </Column>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for section ${section.title}`}
        onPress={() => actions.openSectionMenu(section)}
      />
    </Row>
  );
}

function ItemRow({ row: { item, number }, actions }) {
  const { haptics } = useGateways();
  const startDrag = useReorderableDrag();

  function handleLongPress() {
    haptics.playSelection();
    startDrag();
  }

  const openMenu = () => actions.openItemMenu(item);
  return (
    <View style={styles.item}>
      <Card style={styles.card}>
        <Touchable
          aria-label={`Reorder item ${number}`}
          delayLongPress={DRAG_DELAY_MS}
          style={styles.handle}
          onLongPress={handleLongPress}
          onPress={openMenu}
        >
          <AppText variant="caption" weight="bold" colour="secondaryText">
            {number}
          </AppText>
          <Icon name="reorder-two" size={24} colour="inputBorder" />
        </Touchable>
        <Touchable
          style={styles.content}
          onLongPress={handleLongPress}
          onPress={() => actions.editItem(item)}
        >
          <AppText weight="medium">{item.text}</AppText>
          <ItemDetails item={item} />
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for item ${number}`}
          size={20}
          colour="secondaryText"
          onPress={openMenu}
        />
      </Card>
    </View>
  );
}

function EndRow({ row: { section }, actions }) {
  return (
    <TextButton
      icon="add-circle-outline"
      label="Add an item"
      aria-label={`Add an item to ${section.title}`}
      style={styles.addItem}
      onPress={() => actions.addItem(section)}
    />
  );
}

const COMPONENTS_BY_TYPE = { section: SectionRow, item: ItemRow, end: EndRow };

/** One row of the editor: `row` is from listOutlineRows, and `actions` from useOutlineActions. */
export default function OutlineRow({ row, actions }) {
  const Component = COMPONENTS_BY_TYPE[row.type];
  return <Component row={row} actions={actions} />;
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  // Padding, not a list separator, so that the gap is part of the dragged cell.
  item: { paddingBottom: spacing.sm },
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0 },
  handle: {
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    minWidth: MIN_TOUCH_SIZE,
  },
  content: { flex: 1, gap: spacing.xs, paddingVertical: spacing.lg },
  addItem: { alignSelf: "flex-start", paddingHorizontal: spacing.card },
});
