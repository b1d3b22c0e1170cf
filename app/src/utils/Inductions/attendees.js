import { compareValues } from "@stringline/domain/collections";
import { createSearchMatcher } from "../Search/matchesSearch";

const MIN_SUGGESTION_TEXT_LENGTH = 2;
const MAX_SUGGESTIONS = 3;

function getPersonKey({ name, company }) {
  return `${name}\n${company}`.toLowerCase();
}

/** Every signed entry of `inductions`, latest first, each with its `induction`. */
export function listEntries(inductions) {
  return inductions
    .flatMap((induction) => induction.attendees.map((attendee) => ({ ...attendee, induction })))
    .sort((left, right) => compareValues(right.at, left.at));
}

export function hasSigned(induction, person) {
  return induction.attendees.some((attendee) => getPersonKey(attendee) === getPersonKey(person));
}

/**
 * The latest entry of each earlier attendee whose name matches `nameText`, except those who have
 * signed `induction`. Nobody is listed before typing starts, because strangers hold the phone.
 */
export function suggestAttendees(entries, nameText, induction) {
  if (nameText.trim().length < MIN_SUGGESTION_TEXT_LENGTH) return [];
  const matchesSearch = createSearchMatcher(nameText);
  const entriesByPerson = new Map();
  for (const entry of entries) {
    if (entriesByPerson.size === MAX_SUGGESTIONS) break;
    const key = getPersonKey(entry);
    if (!entriesByPerson.has(key) && matchesSearch(entry.name) && !hasSigned(induction, entry))
      entriesByPerson.set(key, entry);
  }
  return [...entriesByPerson.values()];
}
