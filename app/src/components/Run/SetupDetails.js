import { formatCalendarDate } from "../../utils/Date/dates";
import DetailGrid from "../ui/DetailGrid";

const CALENDAR_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

function formatValue({ type }, value = "") {
  return type === "date" && CALENDAR_DATE_PATTERN.test(value) ? formatCalendarDate(value) : value;
}

/** The filled set-up `fields` of an inspection or a section instance. */
export default function SetupDetails({ fields, values }) {
  const details = (fields ?? []).map((field) => ({
    label: field.label,
    value: formatValue(field, values?.[field.id]),
  }));
  return details.some(({ value }) => value) && <DetailGrid details={details} />;
}
