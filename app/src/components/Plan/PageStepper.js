import { StyleSheet } from "react-native";
import { useDialogs } from "../../context/DialogContext";
import { colours } from "../../styles/tokens";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import TextButton from "../ui/TextButton";

/**
 * `pageNumber` is 1-based. `filePageCount` exceeds `pageCount` when the file's later pages were not
 * rendered. `describePage(pageNumber)` adds a line to the list of pages.
 */
export default function PageStepper({
  pageNumber,
  pageCount,
  filePageCount,
  describePage,
  onChange,
}) {
  const { chooseOption } = useDialogs();
  if (pageCount < 2) return null;

  async function handleChoose() {
    const options = Array.from({ length: pageCount }, (value, index) => ({
      value: index + 1,
      label: `Page ${index + 1}`,
      description: describePage?.(index + 1),
    }));
    const title =
      filePageCount > pageCount ? `First ${pageCount} of ${filePageCount} pages` : "Go to page";
    const choice = await chooseOption({ title, options, selectedValue: pageNumber });
    if (choice) onChange(choice.value);
  }

  return (
    <Row justify="space-between" style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label="Previous page"
        disabled={pageNumber === 1}
        onPress={() => onChange(pageNumber - 1)}
      />
      <TextButton label={`Page ${pageNumber} of ${pageCount}`} onPress={handleChoose} />
      <IconButton
        icon="chevron-forward"
        label="Next page"
        disabled={pageNumber === pageCount}
        onPress={() => onChange(pageNumber + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colours.divider, backgroundColor: colours.surface },
});
