import { formatDefectNumber } from "@stringline/domain/labels";
import { createSearchText, listSearchWords } from "@stringline/domain/search";
import { RecordSet } from "../records/RecordSet.js";

// A search matches substrings, as the app's does. A trigram index of searchText serves a word with
// three letters or digits in a row, and an index of searchFragments serves any other.

const TRIGRAM_PATTERN = /[a-z\d]{3}/;
const SAMPLE_SIZE = 200;
const MIN_COMMON_MATCH_COUNT = 15;

/** Returns the distinct substrings of one and two characters in the words of `searchText`. */
function listFragments(searchText) {
  const fragments = new Set();
  for (const word of searchText.split(/\s+/)) {
    let previousCharacter = "";
    for (const character of word) {
      fragments.add(character).add(previousCharacter + character);
      previousCharacter = character;
    }
  }
  return [...fragments];
}

/** Returns the `{ searchText, searchFragments }` to store with `defect`. */
export function createSearchProperties(defect) {
  const searchText = createSearchText(
    formatDefectNumber(defect.sequenceNumber),
    defect.title,
    defect.description,
    defect.locationDescription,
    defect.trade,
    defect.codeRef,
  );
  return { searchText, searchFragments: listFragments(searchText).join(" ") };
}

/** Returns a function from a word to the ids of the `entity` records whose `properties` hold it. */
async function loadIdFinder(recordSet, entity, properties) {
  const text = `concat_ws(' ', ${properties.map((name) => `record.${name} `)})`;
  const rows = await recordSet
    .createQuery(entity)
    .select("record.id", "id")
    .addSelect(text, "text")
    .getRawMany();
  const entries = rows.map((row) => ({ id: row.id, searchText: createSearchText(row.text) }));
  return (word) =>
    entries.filter(({ searchText }) => searchText.includes(word)).map(({ id }) => id);
}

function createTermCondition({ word, siteIds, contractorIds }, index) {
  const textConditions = [
    !TRIGRAM_PATTERN.test(word) &&
      `string_to_array(record.searchFragments, ' ') @> :fragments${index}`,
    [...word].length > 2 && `record.searchText LIKE :pattern${index}`,
  ];
  const conditions = [
    siteIds.length > 0 && `record.siteId = ANY(:siteIds${index})`,
    contractorIds.length > 0 && `record.contractorMembershipId = ANY(:contractorIds${index})`,
    textConditions.filter(Boolean).join(" AND "),
  ];
  return {
    sql: `(${conditions.filter(Boolean).join(" OR ")})`,
    parameters: {
      [`siteIds${index}`]: siteIds,
      [`contractorIds${index}`]: contractorIds,
      [`fragments${index}`]: listFragments(word),
      [`pattern${index}`]: `%${word.replace(/[\\%_]/g, "\\$&")}%`,
    },
  };
}

async function createSearchCondition(recordSet, words) {
  const [findSiteIds, findContractorIds] = await Promise.all([
    loadIdFinder(recordSet, "site", ["name", "address"]),
    loadIdFinder(recordSet, "membership", ["name", "company"]),
  ]);
  const conditions = words.map((word, index) =>
    createTermCondition(
      { word, siteIds: findSiteIds(word), contractorIds: findContractorIds(word) },
      index,
    ),
  );
  return {
    sql: conditions.map(({ sql }) => sql).join(" AND "),
    parameters: Object.assign({}, ...conditions.map(({ parameters }) => parameters)),
  };
}

/** Tries `condition` on a sample of the defects: those with the lowest ids, which are random. */
async function isCommon(recordSet, { sql, parameters }) {
  const rows = await recordSet
    .createQuery("defect")
    .select(`(${sql})`, "isMatch")
    .setParameters(parameters)
    .orderBy("record.id")
    .limit(SAMPLE_SIZE)
    .getRawMany();
  return rows.filter(({ isMatch }) => isMatch).length >= MIN_COMMON_MATCH_COUNT;
}

/** Replaces the text `search` of `filterValues` with `searchCondition`, `{ sql, parameters }`. */
export async function resolveSearchFilter(context, { search = "", ...filterValues }) {
  // The longest word is likely to rule out the most rows.
  const words = listSearchWords(search).sort((left, right) => right.length - left.length);
  if (words.length === 0) return filterValues;
  const recordSet = new RecordSet(context);
  const searchCondition = await createSearchCondition(recordSet, words);
  // PostgreSQL takes the words of a stock phrase to be independent, so it expects few matches and
  // fetches them all through the index. CASE makes it read in list order until the page is full.
  if (await isCommon(recordSet, searchCondition))
    searchCondition.sql = `CASE WHEN ${searchCondition.sql} THEN true ELSE false END`;
  return { ...filterValues, searchCondition };
}
