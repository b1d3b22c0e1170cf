import { useMemo } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useRecords } from "../../hooks/useRecords";
import { listEntries, suggestAttendees } from "../../utils/Inductions/attendees";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

/** Earlier attendees who match the form's `name`, until a company is entered. Choosing one fills the form. */
export default function AttendeeSuggestions({ induction }) {
  const { setValue } = useFormContext();
  const [name, company, whiteCardNumber] = useWatch({
    name: ["name", "company", "whiteCardNumber"],
  });
  const { records } = useRecords("induction");
  const entries = useMemo(() => listEntries(records), [records]);
  if (company || whiteCardNumber) return null;

  function handleChoose(entry) {
    for (const field of ["name", "company", "whiteCardNumber"])
      setValue(field, entry[field] ?? "", { shouldDirty: true, shouldValidate: true });
  }

  return (
    <ListCard>
      {suggestAttendees(entries, name, induction).map((entry) => (
        <ListRow
          key={entry.id}
          leading={<Avatar name={entry.name} size={36} />}
          title={entry.name}
          subtitle={entry.company}
          trailing={
            <AppText variant="label" weight="medium" colour="blue">
              That&apos;s me
            </AppText>
          }
          onPress={() => handleChoose(entry)}
        />
      ))}
    </ListCard>
  );
}
