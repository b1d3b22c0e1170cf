import { listEntries, suggestAttendees } from "./attendees";

const createEntry = (name, whiteCardNumber, at) => ({ name, company: "Apex", whiteCardNumber, at });
const ENTRIES = listEntries([
  {
    attendees: [
      createEntry("Tuấn Lê", "old", "2027-01-01"),
      createEntry("Dan Ruiz", "1", "2027-01-01"),
    ],
  },
  { attendees: [createEntry("tuấn lê", "new", "2027-01-05")] },
]);

test("suggests the latest entry of a person once, ignoring case and accents", () => {
  expect(suggestAttendees(ENTRIES, "tuan", { attendees: [] })).toMatchObject([
    { whiteCardNumber: "new" },
  ]);
});

test("suggests nobody for 1 character", () => {
  expect(suggestAttendees(ENTRIES, "t", { attendees: [] })).toEqual([]);
});

test("omits a person who has signed the induction", () => {
  expect(
    suggestAttendees(ENTRIES, "dan", { attendees: [{ name: "Dan Ruiz", company: "apex" }] }),
  ).toEqual([]);
});
