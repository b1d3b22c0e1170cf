import { DISCIPLINE_LABELS, formatDuration, ROLE_LABELS } from "@stringline/domain/labels";
import { formatRecurrence } from "@stringline/domain/scheduling";
import { DISCIPLINE_ICONS } from "../../styles/icons";

const DURATIONS_MIN = [15, 30, 45, 60, 90, 120, 240, 480];
const RECURRENCE_INTERVALS_MONTHS = [1, 3, 6, 12, 24, 36, 60];

/** A booking made through the API may hold a value that is not in `values`. */
function includeValue(values, currentValue) {
  return [...new Set([...values, currentValue])]
    .filter(Boolean)
    .sort((left, right) => left - right);
}

export function createDurationOptions(currentValue) {
  return includeValue(DURATIONS_MIN, currentValue).map((value) => ({
    value,
    label: formatDuration(value),
  }));
}

export function createRecurrenceOptions(currentValue) {
  return [
    { value: null, label: "Does not repeat" },
    ...includeValue(RECURRENCE_INTERVALS_MONTHS, currentValue).map((value) => ({
      value,
      label: formatRecurrence(value),
    })),
  ];
}

/** The organisation's own checklists come first. */
export function createTemplateOptions(templates) {
  return [...templates]
    .sort(
      (left, right) =>
        Number(Boolean(left.builtIn)) - Number(Boolean(right.builtIn)) ||
        left.name.localeCompare(right.name),
    )
    .map((template) => ({
      value: template.id,
      label: template.name,
      icon: DISCIPLINE_ICONS[template.discipline],
      description: [
        DISCIPLINE_LABELS[template.discipline],
        template.selfCheck && "Self-check",
        !template.builtIn && "Your template",
      ]
        .filter(Boolean)
        .join(" · "),
    }));
}

/** Members of `discipline` come first. */
export function createInspectorOptions(members, discipline) {
  const getRank = (member) => (member.disciplines.includes(discipline) ? 0 : 1);
  return members
    .filter((member) => member.userId)
    .sort((left, right) => getRank(left) - getRank(right))
    .map((member) => ({
      value: member.userId,
      label: member.name,
      description: [
        ROLE_LABELS[member.role],
        member.disciplines.map((name) => DISCIPLINE_LABELS[name]).join(", "),
      ]
        .filter(Boolean)
        .join(" · "),
    }));
}
