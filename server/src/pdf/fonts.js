import { createRequire } from "node:module";
import { openSync } from "fontkit";

const { resolve } = createRequire(import.meta.url);

function createFamily(packageName, prefix, normalWeight = "400Regular", boldWeight = "700Bold") {
  const getPath = (weight) =>
    resolve(`@expo-google-fonts/${packageName}/${weight}/${prefix}_${weight}.ttf`);
  return { normal: getPath(normalWeight), bold: getPath(boldWeight) };
}

const FALLBACK_FAMILIES = {
  NotoSans: createFamily("noto-sans", "NotoSans"),
  NotoSansArabic: createFamily("noto-sans-arabic", "NotoSansArabic"),
  NotoSansMath: createFamily("noto-sans-math", "NotoSansMath", "400Regular", "400Regular"),
  NotoSansSC: createFamily("noto-sans-sc", "NotoSansSC"),
  NotoSansKR: createFamily("noto-sans-kr", "NotoSansKR"),
  NotoEmoji: createFamily("noto-emoji", "NotoEmoji"),
};

export const FONT_FAMILIES = {
  Roboto: createFamily("roboto", "Roboto"),
  RobotoMedium: createFamily("roboto", "Roboto", "500Medium"),
  ...FALLBACK_FAMILIES,
};

const openFonts = new Map();

export function listFontPaths() {
  return Object.values(FONT_FAMILIES).flatMap(Object.values);
}

/** Opens a font on first use: the Chinese and Korean files are several megabytes each. */
function getFont(family, bold) {
  const path = FONT_FAMILIES[family][bold ? "bold" : "normal"];
  if (!openFonts.has(path)) openFonts.set(path, openSync(path));
  return openFonts.get(path);
}

/** Returns `preferredFamily` if it has every character of `grapheme`, else the first fallback that has. */
export function findFamily(grapheme, preferredFamily) {
  const codePoints = [...grapheme.replace(/[\p{Default_Ignorable_Code_Point}\n]/gu, "")].map(
    (character) => character.codePointAt(0),
  );
  const hasGlyphs = (family) =>
    codePoints.every((codePoint) => getFont(family).hasGlyphForCodePoint(codePoint));
  return [preferredFamily, ...Object.keys(FALLBACK_FAMILIES)].find(hasGlyphs) ?? preferredFamily;
}

const unitWidths = new Map();

/** The width in points of `text`, all of which is in `font`. */
export function measureRun(text, { font, bold, fontSize }) {
  const key = `${font}:${Boolean(bold)}:${text}`;
  if (!unitWidths.has(key)) {
    const face = getFont(font, bold);
    unitWidths.set(key, face.layout(text).advanceWidth / face.unitsPerEm);
  }
  return unitWidths.get(key) * fontSize;
}
