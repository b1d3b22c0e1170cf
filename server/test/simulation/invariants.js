import { indexBy } from "@stringline/domain/collections";
import { expect } from "vitest";
import { createPhotoBytes } from "./photoBytes.js";

const COMPARED_ENTITIES = ["project", "inspection", "defect", "conflict"];

function countOccurrences(value, token) {
  return JSON.stringify(value).split(`"${token}"`).length - 1;
}

/** Asserts that each device shows what a new phone would. Returns those records, by entity. */
async function assertConvergence(devices) {
  const entriesById = new Map();
  for (const device of devices) {
    expect(device.listUnsentEntries(), "unsent entries").toEqual([]);
    const entries = (await device.member.pull()).records;
    for (const entity of COMPARED_ENTITIES) {
      const expectedRecords = entries
        .filter((entry) => entry.entity === entity)
        .map(({ data }) => data);
      expect(indexBy(device.listRecords(entity)), `${entity} records`).toEqual(
        indexBy(expectedRecords),
      );
    }
    for (const entry of entries) entriesById.set(entry.id, entry);
  }
  const listRecords = (entity) =>
    [...entriesById.values()].filter((entry) => entry.entity === entity).map(({ data }) => data);
  return Object.fromEntries(COMPARED_ENTITIES.map((entity) => [entity, listRecords(entity)]));
}

function isSameField(edit, other) {
  return other.kind === "field" && other.recordId === edit.recordId && other.field === edit.field;
}

/** A result yields only to an edit that was made in sight of it; a field yields to a later one. */
function isSupersededBy(edit, other, toleranceMs) {
  const isOwnLaterEdit = other.device === edit.device && other.index > edit.index;
  if (edit.kind === "result")
    return other.itemId === edit.itemId && (isOwnLaterEdit || other.shownToken === edit.token);
  if (edit.kind !== "field" || !isSameField(edit, other)) return false;
  return (
    isOwnLaterEdit ||
    (other.device !== edit.device && other.madeAtMs >= edit.madeAtMs - toleranceMs)
  );
}

function assertNoEditIsLost({ conflict: conflicts, ...records }, edits, toleranceMs) {
  const deletedIds = new Set(edits.map((edit) => edit.deletedId).filter(Boolean));
  const lostEdits = edits.filter(
    (edit) =>
      edit.kind &&
      edit.isSaved &&
      countOccurrences([records, conflicts], edit.token) === 0 &&
      !deletedIds.has(edit.defectId) &&
      !edits.some((other) => isSupersededBy(edit, other, toleranceMs)),
  );
  expect(
    lostEdits.map(({ name, token }) => `${name} ${token}`),
    "lost edits",
  ).toEqual([]);
}

function assertLaterEditWins(records, edits, toleranceMs) {
  const getFinalValue = ({ entity, recordId, field }) =>
    records[entity].find(({ id }) => id === recordId)?.[field];
  const beatsWinner = (winner, other) =>
    other.isSaved &&
    isSameField(winner, other) &&
    (other.device === winner.device
      ? other.index > winner.index
      : other.madeAtMs > winner.madeAtMs + toleranceMs);
  const staleWinners = edits.filter(
    (edit) =>
      edit.kind === "field" &&
      getFinalValue(edit) === edit.token &&
      edits.some((other) => beatsWinner(edit, other)),
  );
  expect(
    staleWinners.map(({ token }) => token),
    "edits that beat a later one",
  ).toEqual([]);
}

function assertNothingHappensTwice({ conflict: conflicts, ...records }, edits) {
  const replacedCopies = conflicts.map(({ replaced }) => replaced.values);
  const repeatedEdits = edits.filter(
    ({ kind, token }) =>
      countOccurrences(kind === "append" ? [records, replacedCopies] : replacedCopies, token) > 1,
  );
  expect(
    repeatedEdits.map(({ name, token }) => `${name} ${token}`),
    "repeated edits",
  ).toEqual([]);
  const sequenceNumbers = records.defect.map(({ sequenceNumber }) => sequenceNumber);
  expect(new Set(sequenceNumbers).size, "distinct defect numbers").toBe(sequenceNumbers.length);
}

async function assertFilesArrived(records, member) {
  for (const { uploaded, originalUrl, caption } of [
    ...records.inspection,
    ...records.defect,
  ].flatMap(({ photos }) => photos)) {
    expect(uploaded, `uploaded of photo ${caption}`).toBe(true);
    expect(await member.read(originalUrl), `bytes of photo ${caption}`).toEqual(
      createPhotoBytes(caption),
    );
  }
}

/** Checks a settled schedule, and returns the final records. `toleranceMs` is the uncorrected skew. */
export async function assertInvariants({ devices, edits, toleranceMs }) {
  const records = await assertConvergence(devices);
  assertNoEditIsLost(records, edits, toleranceMs);
  assertLaterEditWins(records, edits, toleranceMs);
  assertNothingHappensTwice(records, edits);
  await assertFilesArrived(records, devices[0].member);
  return records;
}
