import { listOverlappingVisits } from "@stringline/domain/scheduling";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useGateways } from "../../context/GatewayContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useMembershipOfUser } from "../../hooks/useMembership";
import { useCachedRecord, useRecords } from "../../hooks/useRecords";
import { formatTime } from "../../utils/Date/dates";
import { createDurationOptions } from "../../utils/Schedule/bookingOptions";
import { createBookingPayload } from "../../utils/Schedule/bookingValues";
import { describeOverlaps } from "../../utils/Schedule/describeOverlaps";
import DateField from "../Form/DateField";
import SelectField from "../Form/SelectField";
import Notice from "../ui/Notice";
import Row from "../ui/Row";

/** The fields `date`, `time` and `durationMin`, with warnings that do not block saving. */
export default function TimeFields({ inspectionId }) {
  const { clock } = useGateways();
  const { view } = useWorkspace();
  const values = useWatch();
  const site = useCachedRecord("site", values.siteId);
  const inspector = useMembershipOfUser(values.inspectorId);
  const { records: inspections } = useRecords("inspection");

  const booking = {
    id: inspectionId,
    ...createBookingPayload(values, site?.timeZone ?? clock.getTimeZone()),
  };
  const overlappingVisits = listOverlappingVisits(booking, inspections);
  const siteTime = formatTime(booking.scheduledStart, site?.timeZone);
  const deviceTime = formatTime(booking.scheduledStart);

  return (
    <>
      <DateField name="date" label="Date" />
      <Row gap="lg" align="flex-start">
        <DateField name="time" mode="time" label="Start time" style={styles.half} />
        <SelectField
          name="durationMin"
          label="Duration"
          options={createDurationOptions(values.durationMin)}
          style={styles.half}
        />
      </Row>
      {siteTime !== deviceTime && (
        <Notice
          icon="globe-outline"
          message={`Times follow the site. ${siteTime} there is ${deviceTime} on this phone.`}
        />
      )}
      {booking.scheduledStart < clock.now().toISOString() && (
        <Notice tone="amber" message="This time has passed, so no reminders will be sent." />
      )}
      {inspector && overlappingVisits.length > 0 && (
        <Notice
          tone="amber"
          title={`${inspector.name} is already booked`}
          message={describeOverlaps(view, overlappingVisits)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
