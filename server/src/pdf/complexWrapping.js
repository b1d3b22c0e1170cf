import createBidi from "bidi-js";
import { measureRun } from "./fonts.js";
import { listGraphemes } from "./textRuns.js";

// pdfmake neither orders right-to-left text nor finds the words of Thai, so such text is wrapped here.

const THAI_PATTERN = /\p{Script=Thai}/u;
/** A word in a script that has no spaces. */
const UNSPACED_WORD_PATTERN =
  /^[\p{Script=Thai}\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;
const RIGHT_TO_LEFT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
/** A number with a Latin unit. Beside Arabic, the default ordering would print "≥ 1200 mm" as "1200 ≤ … mm". */
const MEASUREMENT_PATTERN = /([<>≤≥±] ?)?\d[\d.,]{0,20} ?[A-Za-z°Ω]+/g;

const wordSegmenter = new Intl.Segmenter("th", { granularity: "word" });
const bidi = createBidi();

export function hasComplexScript(runs) {
  return runs.some(({ text }) => RIGHT_TO_LEFT_PATTERN.test(text) || THAI_PATTERN.test(text));
}

/** Returns the indexes in `text` at which a line may break without a space. */
function findUnspacedBreaks(text) {
  return new Set(
    [...wordSegmenter.segment(text)]
      .filter(({ segment }) => UNSPACED_WORD_PATTERN.test(segment))
      .map(({ index }) => index),
  );
}

/** Splits runs into words and spaces of one embedding level, none wider than `maxWidth`. */
function splitIntoTokens(runs, { levels, breakIndexes }, maxWidth) {
  const tokens = [];
  let index = 0;
  for (const run of runs) {
    let token = null;
    for (const grapheme of listGraphemes(run.text)) {
      const isSpace = /^\s/.test(grapheme);
      const startsWord = isSpace || tokens.at(-1)?.isSpace || breakIndexes.has(index);
      const isContinuation =
        token &&
        !startsWord &&
        token.level === levels[index] &&
        measureRun(token.text + grapheme, run) <= maxWidth;
      if (isContinuation) token.text += grapheme;
      else
        tokens.push((token = { run, text: grapheme, isSpace, startsWord, level: levels[index] }));
      index += grapheme.length;
    }
  }
  return tokens;
}

function measureTokens(tokens) {
  return tokens.reduce(
    (width, { text, run }) => width + (text === "\n" ? 0 : measureRun(text, run)),
    0,
  );
}

/** Groups the tokens of each word, unless together they are wider than `maxWidth`. */
function groupIntoWords(tokens, maxWidth) {
  const words = [];
  tokens.forEach((token, index) => {
    if (index === 0 || token.startsWord) words.push([token]);
    else words.at(-1).push(token);
  });
  return words.flatMap((word) =>
    measureTokens(word) > maxWidth ? word.map((token) => [token]) : [word],
  );
}

function wrapTokens(tokens, maxWidth) {
  const lines = [[]];
  let lineWidth = 0;
  for (const word of groupIntoWords(tokens, maxWidth)) {
    const [{ text, isSpace }] = word;
    const width = measureTokens(word);
    if (text === "\n" || (!isSpace && lineWidth + width > maxWidth)) {
      lines.push([]);
      lineWidth = 0;
    }
    if (text !== "\n") lines.at(-1).push(...word);
    lineWidth += width;
  }
  return lines.map((line) => line.slice(0, line.findLastIndex(({ isSpace }) => !isSpace) + 1));
}

/** Rule L2 of the Unicode bidirectional algorithm: from the highest level down, reverse each sequence at or above it. */
function reorderTokens(tokens) {
  const ordered = [...tokens];
  for (let level = Math.max(0, ...tokens.map((token) => token.level)); level > 0; level -= 1) {
    for (let start = 0; start < ordered.length; start += 1) {
      let end = start;
      while (ordered[end]?.level >= level) end += 1;
      ordered.splice(start, end - start, ...ordered.slice(start, end).reverse());
      start = end;
    }
  }
  return ordered;
}

/** fontkit reverses a word in a right-to-left script itself, digits included, and nothing else. */
function getDrawnText({ text, level }) {
  const isRightToLeft = level % 2 === 1;
  const graphemes = listGraphemes(text).map(
    (grapheme) => (isRightToLeft && bidi.getMirroredCharacter(grapheme)) || grapheme,
  );
  return (
    isRightToLeft === RIGHT_TO_LEFT_PATTERN.test(text) ? graphemes : graphemes.reverse()
  ).join("");
}

/** Replaces each measurement with as many left-to-right letters, so that it keeps its order. */
function maskMeasurements(text) {
  return text.replace(MEASUREMENT_PATTERN, (measurement) => "a".repeat(measurement.length));
}

/**
 * Wraps `runs` at `maxWidth` points. Returns the properties of a text node: the runs in visual order
 * with explicit line feeds, aligned right if they are a right-to-left passage of several lines.
 */
export function wrapComplexRuns(runs, maxWidth) {
  const text = runs.map((run) => run.text).join("");
  const { levels, paragraphs } = bidi.getEmbeddingLevels(maskMeasurements(text));
  const tokens = splitIntoTokens(
    runs,
    { levels, breakIndexes: findUnspacedBreaks(text) },
    maxWidth,
  );
  const lines = wrapTokens(tokens, maxWidth);
  const createRun = (token) => ({ ...token.run, text: getDrawnText(token), noWrap: true });
  return {
    text: lines.flatMap((line, lineIndex) => [
      ...(lineIndex > 0 ? [{ text: "\n" }] : []),
      ...reorderTokens(line).map(createRun),
    ]),
    ...(lines.length > 1 && paragraphs[0].level === 1 && { alignment: "right" }),
  };
}
