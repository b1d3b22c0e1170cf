import { estimateRunWidth, LATIN_TEXT_PATTERN } from "./fonts.js";

// pdfmake measures and draws text that it wraps a word at a time, at several times the cost of a line.

/** A word with the spaces, or the hyphen or slash between letters, at which a line may break after it. */
const WORD_PATTERN = /\n|[^\n]+?(?: +|(?<=[a-z])[-/](?=[a-z])|$)/gim;

/**
 * Returns `runs` with a line feed wherever they wrap at `maxWidth` points, or null if they are not
 * all Latin or hold a word wider than that.
 */
export function wrapLatinRuns(runs, maxWidth) {
  if (!runs.every(({ text }) => LATIN_TEXT_PATTERN.test(text))) return null;
  const wrappedRuns = [];
  let lineWidth = 0;
  for (const run of runs) {
    let text = "";
    for (const word of run.text.match(WORD_PATTERN) ?? []) {
      if (word === "\n") {
        lineWidth = 0;
      } else {
        const visibleWidth = estimateRunWidth(word.trimEnd(), run);
        if (visibleWidth > maxWidth) return null;
        if (lineWidth + visibleWidth > maxWidth) {
          text += "\n";
          lineWidth = 0;
        }
        lineWidth += estimateRunWidth(word, run);
      }
      text += word;
    }
    wrappedRuns.push({ ...run, text });
  }
  return wrappedRuns;
}
