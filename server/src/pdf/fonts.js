import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { create, openSync } from "fontkit";
import subsetFont from "subset-font";

const { resolve } = createRequire(import.meta.url);

function createFamily(packageName, prefix, normalWeight = "400Regular", boldWeight = "700Bold") {
  const getPath = (weight) =>
    resolve(`@expo-google-fonts/${packageName}/${weight}/${prefix}_${weight}.ttf`);
  return { normal: getPath(normalWeight), bold: getPath(boldWeight) };
}

const LATIN_PUNCTUATION = "–—‘’“”…−";
const LATIN_CHARACTERS =
  String.fromCharCode(...Array.from({ length: 0x100 }, (value, index) => index)) +
  LATIN_PUNCTUATION;
/** Matches text that the families Roboto and RobotoMedium can draw. */
export const LATIN_TEXT_PATTERN = new RegExp(`^[\\n\\x20-\\x7E\\xA0-\\xFF${LATIN_PUNCTUATION}]*$`);

/** pdfmake parses each font anew for each PDF, and the whole of Roboto's kerning takes a quarter of a typical render. */
async function subsetToLatin(family) {
  const subsetFile = (path) =>
    subsetFont(readFileSync(path), LATIN_CHARACTERS, {
      keepFeatures: ["kern", "liga"],
      noHinting: true,
    });
  return { normal: await subsetFile(family.normal), bold: await subsetFile(family.bold) };
}

/** In order of preference, with the largest files last, since a search opens each that it tries. */
const FALLBACK_FAMILIES = {
  NotoSans: createFamily("noto-sans", "NotoSans"),
  NotoSansThai: createFamily("noto-sans-thai", "NotoSansThai"),
  NotoSansHebrew: createFamily("noto-sans-hebrew", "NotoSansHebrew"),
  NotoSansArabic: createFamily("noto-sans-arabic", "NotoSansArabic"),
  NotoSansMath: createFamily("noto-sans-math", "NotoSansMath", "400Regular", "400Regular"),
  NotoEmoji: createFamily("noto-emoji", "NotoEmoji"),
  NotoSansSC: createFamily("noto-sans-sc", "NotoSansSC"),
  NotoSansKR: createFamily("noto-sans-kr", "NotoSansKR"),
};

const FILE_FAMILIES = {
  RobotoFull: createFamily("roboto", "Roboto"),
  RobotoMediumFull: createFamily("roboto", "Roboto", "500Medium"),
  ...FALLBACK_FAMILIES,
};

export const FONT_FAMILIES = {
  Roboto: await subsetToLatin(FILE_FAMILIES.RobotoFull),
  RobotoMedium: await subsetToLatin(FILE_FAMILIES.RobotoMediumFull),
  ...FILE_FAMILIES,
};

const openFonts = new Map();

export function listFontPaths() {
  return Object.values(FILE_FAMILIES).flatMap(Object.values);
}

/** Opens a font on first use: the Chinese and Korean files are several megabytes each. */
function getFont(family, bold) {
  const source = FONT_FAMILIES[family][bold ? "bold" : "normal"];
  if (!openFonts.has(source)) {
    const face = typeof source === "string" ? openSync(source) : create(source);
    openFonts.set(source, { face, unitWidthsByText: new Map() });
  }
  return openFonts.get(source);
}

/** Returns the full version of `preferredFamily` if it has every character of `grapheme`, else the first fallback that has, if any. */
export function findFamily(grapheme, preferredFamily) {
  const codePoints = [...grapheme.replace(/[\p{Default_Ignorable_Code_Point}\n]/gu, "")].map(
    (character) => character.codePointAt(0),
  );
  const hasGlyphs = (family) =>
    codePoints.every((codePoint) => getFont(family).face.hasGlyphForCodePoint(codePoint));
  return [`${preferredFamily}Full`, ...Object.keys(FALLBACK_FAMILIES)].find(hasGlyphs);
}

function getUnitWidth({ face, unitWidthsByText }, text) {
  if (!unitWidthsByText.has(text))
    unitWidthsByText.set(text, face.layout(text).advanceWidth / face.unitsPerEm);
  return unitWidthsByText.get(text);
}

/** The width in points of `text`, all of which is in `font`. */
export function measureRun(text, { font, bold, fontSize }) {
  return getUnitWidth(getFont(font, bold), text) * fontSize;
}

/** As measureRun, without the kerning and ligatures that narrow Latin text slightly and need shaping. */
export function estimateRunWidth(text, { font, bold, fontSize }) {
  const openFont = getFont(font, bold);
  let unitWidth = 0;
  for (const character of text) unitWidth += getUnitWidth(openFont, character);
  return unitWidth * fontSize;
}
