import createBidi from "bidi-js";
import { findFamily, measureRun } from "./fonts.js";
import { BASE_TEXT_STYLE } from "./theme.js";

// pdfmake has neither font fallback nor bidirectional ordering. A run is `{ text, ...style }` in one font.

const ROBOTO_ONLY_PATTERN = /^[\n\x20-\x7E\xA0-\xFF–—‘’“”…−]*$/;
const RIGHT_TO_LEFT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
/** A number with a Latin unit. Beside Arabic, the default ordering would print "≥ 1200 mm" as "1200 ≤ … mm". */
const MEASUREMENT_PATTERN = /([<>≤≥±] ?)?\d[\d.,]{0,20} ?[A-Za-z°Ω]+/g;
const CONTROL_PATTERN = /[^\P{Cc}\n]/gu;

const graphemeSegmenter = new Intl.Segmenter("en", { granularity: "grapheme" });
const bidi = createBidi();

function listGraphemes(text) {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

/** Splits `text` wherever its font must change. `style.font` is the preferred family. */
export function splitIntoRuns(text, style) {
  const cleanText = String(text)
    .normalize("NFC")
    .replace(/\r\n?/g, "\n")
    .replace(CONTROL_PATTERN, " ");
  if (ROBOTO_ONLY_PATTERN.test(cleanText)) return [{ ...style, text: cleanText }];
  const runs = [];
  for (const grapheme of listGraphemes(cleanText)) {
    const font = findFamily(grapheme, style.font);
    if (runs.at(-1)?.font === font) runs.at(-1).text += grapheme;
    else runs.push({ ...style, font, text: grapheme });
  }
  return runs;
}

export function measureText(text, style) {
  return splitIntoRuns(text, { ...BASE_TEXT_STYLE, ...style }).reduce(
    (width, run) => width + measureRun(run.text, run),
    0,
  );
}

/** Shortens `text` to one line of `maxWidth` points, for a place that repeats it. */
export function truncateText(text, style, maxWidth) {
  const graphemes = listGraphemes(text.replace(/\s+/g, " "));
  let result = graphemes.join("");
  while (measureText(result, style) > maxWidth) {
    graphemes.length = Math.floor(graphemes.length * 0.92);
    result = `${graphemes.join("").trimEnd()}…`;
  }
  return result;
}

export function hasRightToLeftText(runs) {
  return runs.some(({ text }) => RIGHT_TO_LEFT_PATTERN.test(text));
}

/** Splits runs into words and spaces of one embedding level, none wider than `maxWidth`. */
function splitIntoTokens(runs, levels, maxWidth) {
  const tokens = [];
  let index = 0;
  for (const run of runs) {
    let token = null;
    for (const grapheme of listGraphemes(run.text)) {
      const isSpace = /^\s/.test(grapheme);
      const isContinuation =
        token &&
        !isSpace &&
        !token.isSpace &&
        token.level === levels[index] &&
        measureRun(token.text + grapheme, run) <= maxWidth;
      if (isContinuation) token.text += grapheme;
      else tokens.push((token = { run, text: grapheme, isSpace, level: levels[index] }));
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

/** Groups the tokens between spaces, unless together they are wider than `maxWidth`. */
function groupIntoWords(tokens, maxWidth) {
  const words = [];
  tokens.forEach((token, index) => {
    if (index === 0 || token.isSpace || tokens[index - 1].isSpace) words.push([token]);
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

/** Wraps mixed-direction runs at `maxWidth`, and returns them in visual order with explicit line feeds. */
export function orderBidirectionalRuns(runs, maxWidth) {
  const { levels } = bidi.getEmbeddingLevels(
    maskMeasurements(runs.map(({ text }) => text).join("")),
  );
  return wrapTokens(splitIntoTokens(runs, levels, maxWidth), maxWidth).flatMap(
    (line, lineIndex) => [
      ...(lineIndex > 0 ? [{ text: "\n" }] : []),
      ...reorderTokens(line).map((token) => ({
        ...token.run,
        text: getDrawnText(token),
        noWrap: true,
      })),
    ],
  );
}
