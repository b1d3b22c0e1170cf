import ScrollBody from "../Screen/ScrollBody";
import AppText from "../ui/AppText";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Chip from "../ui/Chip";
import Notice from "../ui/Notice";
import SectionHeader from "../ui/SectionHeader";

const COLUMNS = [
  { icon: "checkbox-outline", title: "Item", subtitle: "Or Question, or Check", isRequired: true },
  { icon: "albums-outline", title: "Section", subtitle: "Or Category. Its first row is enough." },
  { icon: "flag-outline", title: "Risk", subtitle: "Low, medium or high" },
  { icon: "book-outline", title: "Code reference", subtitle: "Or Clause" },
  { icon: "information-circle-outline", title: "Guidance", subtitle: "Or Notes" },
];

/** What the import page shows until a file has been read. */
export default function ImportGuide({ errorMessage }) {
  return (
    <ScrollBody>
      {errorMessage ? (
        <Notice tone="red" title="That file couldn't be imported" message={errorMessage} />
      ) : null}
      <AppText variant="title">Bring in a checklist you already use</AppText>
      <AppText colour="secondaryText">
        Choose an Excel (.xlsx) or CSV file with one row for each item. You’ll see it before
        anything is saved.
      </AppText>
      <SectionHeader title="Column headings, in any order" />
      <ListCard>
        {COLUMNS.map(({ isRequired, ...column }) => (
          <ListRow
            key={column.title}
            {...column}
            trailing={isRequired ? <Chip tone="blue" label="Required" /> : null}
          />
        ))}
      </ListCard>
    </ScrollBody>
  );
}
