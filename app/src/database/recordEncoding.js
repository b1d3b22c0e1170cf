// An inspection's results are most of the cache by size, and a launch shows few of them. So they are
// stored as a second line of JSON, which is parsed when first read.

/** JSON.stringify never emits it. */
const SEPARATOR = "\n";

export function encodeRecord(record) {
  if (!record.results?.length) return JSON.stringify(record);
  const { results, ...otherProperties } = record;
  return JSON.stringify(otherProperties) + SEPARATOR + JSON.stringify(results);
}

export function decodeRecord(text) {
  const [recordJson, resultsJson] = text.split(SEPARATOR);
  const record = JSON.parse(recordJson);
  if (!resultsJson) return record;
  let results;
  return Object.defineProperty(record, "results", {
    enumerable: true,
    get: () => (results ??= JSON.parse(resultsJson)),
  });
}
