import { formatInteger } from "@stringline/domain/labels";
import { Fragment, useState } from "react";
import SectionHeader from "../ui/SectionHeader";
import TextButton from "../ui/TextButton";

const PAGE_SIZE = 15;

/** A titled section that shows `items` a page at a time. Renders nothing without items. */
export default function LimitedList({ title, items, renderItem, Container = Fragment }) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <Container>{items.slice(0, limit).map(renderItem)}</Container>
      {items.length > limit && (
        <TextButton
          label={`Show more (${formatInteger(items.length - limit)} left)`}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </>
  );
}
