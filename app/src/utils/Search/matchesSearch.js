function normaliseText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Returns a predicate: true when every word of `searchText` occurs in the texts that it is given. */
export function createSearchMatcher(searchText) {
  const words = normaliseText(searchText).split(/\s+/).filter(Boolean);
  return (...texts) => {
    if (words.length === 0) return true;
    const normalisedText = normaliseText(texts.join(" "));
    return words.every((word) => normalisedText.includes(word));
  };
}
