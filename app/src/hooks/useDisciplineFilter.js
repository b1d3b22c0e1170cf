import { DISCIPLINE_LABELS } from "@stringline/domain/labels";
import { useMemo } from "react";
import { createOptions } from "../utils/Options/createOptions";
import { useMembership } from "./useMembership";
import { usePreference } from "./usePreference";

const OWN_DISCIPLINES = "own";
const DISCIPLINE_OPTIONS = createOptions(DISCIPLINE_LABELS);

/** Returns the props of a FilterPill over every discipline. */
export function createDisciplinePillProps(value, onChange) {
  return {
    label: "Discipline",
    allLabel: "All disciplines",
    options: DISCIPLINE_OPTIONS,
    value,
    onChange,
  };
}

/**
 * The discipline filter of the list `listName`. It starts on the member's own disciplines and
 * remembers the choice. Returns `{ disciplines, pillProps }`: the disciplines to show, or null for
 * all, and the props of its FilterPill.
 */
export function useDisciplineFilter(listName) {
  const { disciplines: ownDisciplines } = useMembership();
  const hasSeveral = ownDisciplines.length > 1;
  const ownValue = hasSeveral ? OWN_DISCIPLINES : (ownDisciplines[0] ?? null);
  // Wrapped in an object, because saving null would restore the default.
  const [choice, saveChoice] = usePreference(`${listName}.discipline`, { value: OWN_DISCIPLINES });
  const value = choice.value === OWN_DISCIPLINES ? ownValue : choice.value;
  const disciplines = useMemo(
    () => (value === OWN_DISCIPLINES ? ownDisciplines : value && [value]),
    [value, ownDisciplines],
  );
  return {
    disciplines,
    pillProps: {
      ...createDisciplinePillProps(value, (newValue) => saveChoice({ value: newValue })),
      ...(hasSeveral && {
        options: [{ value: OWN_DISCIPLINES, label: "My disciplines" }, ...DISCIPLINE_OPTIONS],
      }),
    },
  };
}
