/** Folds case and diacritics. A null or undefined text is empty. */
export function createSearchText(...texts) {
  return texts
    .join(" ")
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Returns the distinct folded words of `query`. A search text matches when it includes them all. */
export function listSearchWords(query) {
  return [...new Set(createSearchText(query).split(/\s+/).filter(Boolean))];
}
