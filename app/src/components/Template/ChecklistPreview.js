import { formatCount } from "@stringline/domain/labels";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../styles/tokens";
import { listOutlineRows } from "../../utils/Templates/outline";
import ItemNumber from "../Run/ItemCard/ItemNumber";
import ScrollBody from "../Screen/ScrollBody";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Column from "../ui/Column";
import RecordList from "../ui/RecordList";
import Row from "../ui/Row";
import SectionHeader from "../ui/SectionHeader";
import ItemDetails from "./ItemDetails";
import RepeatNote from "./RepeatNote";

function SectionRow({ section }) {
  return (
    <Column gap="xs">
      <SectionHeader title={section.title} detail={formatCount(section.items.length, "item")} />
      <RepeatNote section={section} />
    </Column>
  );
}

function ItemRow({ item, number, children }) {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <ItemNumber number={number} />
        <Column fill gap="sm">
          <AppText weight="medium">{item.text}</AppText>
          <ItemDetails item={item} />
          {item.guidance ? (
            <AppText variant="label" colour="secondaryText">
              {item.guidance}
            </AppText>
          ) : null}
          {children}
        </Column>
      </Row>
    </Card>
  );
}

/** A read-only, virtualised list of `sections` under `header`. */
export default function ChecklistPreview({ sections, header, renderItemActions }) {
  const rows = useMemo(
    () => listOutlineRows(sections).filter(({ type }) => type !== "end"),
    [sections],
  );
  const headerColumn = (
    <Column gap="md" style={styles.header}>
      {header}
    </Column>
  );
  return (
    <RecordList
      data={rows}
      getItemType={(row) => row.type}
      emptyState={<ScrollBody>{header}</ScrollBody>}
      ListHeaderComponent={headerColumn}
      renderItem={({ item: row }) =>
        row.type === "section" ? (
          <SectionRow section={row.section} />
        ) : (
          <ItemRow item={row.item} number={row.number}>
            {renderItemActions?.(row.item)}
          </ItemRow>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
});
