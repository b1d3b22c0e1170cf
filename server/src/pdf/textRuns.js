import { findFamily, LATIN_TEXT_PATTERN, measureRun } from "./fonts.js";
import { BASE_TEXT_STYLE } from "./theme.js";

// pdfmake has no font fallback. A run is `{ text, ...style }` in one font.

const CONTROL_PATTERN = /[^\P{Cc}\n]/gu;
const REPLACEMENT_CHARACTER = "\uFFFD";

const graphemeSegmenter = new Intl.Segmenter("en", { granularity: "grapheme" });

export function listGraphemes(text) {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

/** Splits `text` wherever its font must change. `style.font` is the preferred family. */
export function splitIntoRuns(text, style) {
  const cleanText = String(text)
    .normalize("NFC")
    .replace(/\r\n?/g, "\n")
    .replace(CONTROL_PATTERN, " ");
  if (LATIN_TEXT_PATTERN.test(cleanText)) return [{ ...style, text: cleanText }];
  const runs = [];
  for (const grapheme of listGraphemes(cleanText)) {
    // pdfkit gives a missing glyph the wrong width, which would push the line off the page.
    const drawnText = findFamily(grapheme, style.font) ? grapheme : REPLACEMENT_CHARACTER;
    const font = findFamily(drawnText, style.font);
    if (runs.at(-1)?.font === font) runs.at(-1).text += drawnText;
    else runs.push({ ...style, font, text: drawnText });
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
