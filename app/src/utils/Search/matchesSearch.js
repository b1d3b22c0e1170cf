import { createSearchText, listSearchWords } from "@stringline/domain/search";

/** Returns a predicate over a result of createSearchText: true when it holds every word of `query`. */
export function createWordMatcher(query) {
  const words = listSearchWords(query);
  return (searchText) => words.every((word) => searchText.includes(word));
}

/** Returns a predicate: true when every word of `query` occurs in the texts that it is given. */
export function createSearchMatcher(query) {
  const hasWords = createWordMatcher(query);
  return (...texts) => !query || hasWords(createSearchText(...texts));
}
