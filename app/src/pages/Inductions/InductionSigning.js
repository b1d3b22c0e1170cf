import { formatCount } from "@stringline/domain/labels";
import { MAX_INDUCTION_ATTENDEES } from "@stringline/domain/schemas/induction";
import { useState } from "react";
import AttendeeForm from "../../components/Induction/AttendeeForm";
import Footer from "../../components/Screen/Footer";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import Screen from "../../components/Screen/Screen";
import StackHeader from "../../components/Screen/StackHeader";
import Button from "../../components/ui/Button";
import EmptyState from "../../components/ui/EmptyState";
import { useCachedRecord, useRecord } from "../../hooks/useRecords";
import { formatSiteLine } from "../../utils/Sites/formatSiteLine";

/** Alternates between an empty form and a confirmation, as the phone is handed round. */
export default function InductionSigning({ navigation, route }) {
  const query = useRecord("induction", route.params.inductionId);
  const induction = query.record;
  const subtitle = formatSiteLine(useCachedRecord("site", induction?.siteId));
  const [signerName, setSignerName] = useState(null);
  if (!induction) return <RecordPlaceholder title="Induction" query={query} />;
  if (!signerName)
    return <AttendeeForm induction={induction} subtitle={subtitle} onSigned={setSignerName} />;

  const attendeeCount = induction.attendees.length;
  return (
    <Screen
      header={<StackHeader title="Sign the induction" subtitle={subtitle} />}
      footer={
        <Footer hint={`${formatCount(attendeeCount, "person has", "people have")} signed`}>
          <Button fill variant="secondary" label="Finish" onPress={navigation.goBack} />
          {attendeeCount < MAX_INDUCTION_ATTENDEES && (
            <Button fill label="Next person" onPress={() => setSignerName(null)} />
          )}
        </Footer>
      }
    >
      <EmptyState
        icon="checkmark-done"
        title={`Thanks, ${signerName}`}
        message="Your entry is signed and can't be changed. Pass the phone to the next person."
      />
    </Screen>
  );
}
