import pdfmake from "pdfmake";
import sharp from "sharp";

const PAGE_SIZES = { A1: [2383.94, 1683.78], A3: [1190.55, 841.89] };
const INK = "#1F2D3B";

/** `[name, x, y, width, height]` on a sheet of 1190 by 842. */
const ROOMS = [
  ["GARAGE", 110, 400, 230, 260],
  ["LAUNDRY", 110, 300, 120, 100],
  ["BATH", 230, 300, 110, 100],
  ["BED 2", 110, 130, 230, 170],
  ["HALL", 340, 300, 90, 360],
  ["BED 3", 340, 130, 190, 170],
  ["KITCHEN", 530, 130, 200, 170],
  ["DINING", 730, 130, 150, 170],
  ["LIVING", 430, 300, 450, 170],
  ["BED 1", 430, 470, 250, 190],
  ["ROBE", 680, 470, 80, 190],
  ["ENSUITE", 760, 470, 120, 190],
];
/** `[x, y, width]` of each opening in a horizontal wall. */
const WINDOWS = [
  [170, 130, 100],
  [390, 130, 90],
  [580, 130, 100],
  [760, 130, 90],
  [490, 660, 130],
  [795, 660, 50],
  [135, 660, 180],
];
const DOORS = [
  [368, 660],
  [355, 300],
  [445, 470],
  [150, 400],
  [265, 400],
  [285, 300],
];

function drawText(x, y, size, text, anchor = "middle") {
  return `<text x="${x}" y="${y}" font-size="${size}" text-anchor="${anchor}" fill="${INK}" stroke="none">${text}</text>`;
}

function drawRoom([name, x, y, width, height]) {
  const [centreX, centreY] = [x + width / 2, y + height / 2];
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" stroke-width="3"/>
    ${drawText(centreX, centreY, 13, name)}${drawText(centreX, centreY + 14, 8, `${width * 20} x ${height * 20}`)}`;
}

function drawDimensions() {
  const stops = [110, 340, 530, 730, 880];
  const ticks = stops.map((x) => `M${x} 78v30M${x - 4} 94l8-8`).join("");
  const labels = stops
    .slice(1)
    .map((x, index) => drawText((x + stops[index]) / 2, 85, 9, (x - stops[index]) * 20));
  return `<path d="M110 90H880${ticks}M70 130V660M58 130h30M58 660h30" stroke-width="0.6"/>${labels.join("")}`;
}

function drawTieDowns() {
  const marks = Array.from({ length: 13 }, (value, index) => 135 + index * 60).map(
    (x) => `<path d="M${x} 118V672" stroke="#2563EB" stroke-width="0.5" stroke-dasharray="8 4"/>
      <circle cx="${x}" cy="130" r="7" stroke="#2563EB"/><circle cx="${x}" cy="660" r="7" stroke="#2563EB"/>${drawText(x, 686, 7, "TD1")}`,
  );
  return marks.join("");
}

function drawTitleBlock({ title, number, revision, project, notes }) {
  return `<path d="M950 24V818M950 560h216M950 640h216M950 730h216M1058 730v88" stroke-width="1"/>
    ${drawText(964, 56, 12, "NOTES", "start")}
    ${notes.map((note, index) => drawText(964, 80 + 16 * index, 7, `${index + 1}. ${note}`, "start")).join("")}
    ${drawText(1058, 604, 13, project)}${drawText(1058, 690, 15, title.toUpperCase())}
    ${drawText(1004, 782, 22, number)}${drawText(1112, 782, 16, `REV ${revision}`)}`;
}

function drawSheet(sheet) {
  const openings = WINDOWS.map(
    ([x, y, width]) =>
      `<rect x="${x}" y="${y - 4}" width="${width}" height="8" fill="white"/><path d="M${x} ${y}h${width}"/>`,
  );
  const doors = DOORS.map(
    ([x, y]) =>
      `<path d="M${x} ${y}h38" stroke="white" stroke-width="9"/><path d="M${x} ${y}v-38a38 38 0 0 1 38 38"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1190 842" font-family="Helvetica"><g fill="none" stroke="${INK}" stroke-width="0.8">
    <rect x="24" y="24" width="1142" height="794" stroke-width="1.5"/>
    ${ROOMS.map(drawRoom).join("")}<rect x="110" y="130" width="770" height="530" stroke-width="7"/>
    ${openings.join("")}${doors.join("")}${drawDimensions()}${sheet.hasTieDowns ? drawTieDowns() : ""}
    ${drawText(495, 750, 16, `${sheet.title.toUpperCase()}   1:100`)}${drawTitleBlock(sheet)}</g></svg>`;
}

function createPdf(definition) {
  pdfmake.setFonts({ Helvetica: { normal: "Helvetica", bold: "Helvetica-Bold" } });
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy((path) => path.startsWith("Helvetica"));
  return pdfmake.createPdf({ defaultStyle: { font: "Helvetica" }, ...definition }).getBuffer();
}

const DEFAULT_SHEET = {
  title: "Ground floor plan",
  number: "A101",
  revision: "A",
  project: "Wattle Rise, Lots 14 and 15",
  notes: [
    "Dimensions are in millimetres. Do not scale.",
    "Timber framing to AS 1684.2.",
    "Wet areas to AS 3740.",
  ],
};

/** Returns a vector PDF with a house plan on each of `sheets`, which override DEFAULT_SHEET. */
export function drawPlanPdf({ sheets = [{}], pageSize = "A3", userPassword } = {}) {
  const [width, height] = PAGE_SIZES[pageSize];
  return createPdf({
    pageSize: { width, height },
    pageMargins: 0,
    userPassword,
    content: sheets.map((sheet, index) => ({
      svg: drawSheet({ ...DEFAULT_SHEET, ...sheet }),
      width: width - 2,
      pageBreak: index > 0 ? "before" : undefined,
    })),
  });
}

export function drawLetterPdf(title, paragraphs) {
  return createPdf({
    pageMargins: 72,
    content: [
      { text: title, fontSize: 20, bold: true },
      ...paragraphs.map((text) => ({ text, margin: [0, 14, 0, 0] })),
    ],
  });
}

/** Returns a PNG of a scrawl that differs by `name`. */
export function drawAttendeeSignature(name) {
  const curves = [...name.slice(0, 10)].map((letter, index) => {
    const code = letter.codePointAt(0);
    const rise = (index === 0 || letter < "a" ? 70 : 20) + (code % 17) * 3;
    return `c${40 + (code % 5) * 6} ${-rise} ${-20 + (code % 7) * 3} ${-rise} ${14 + (code % 3) * 4} 0s${18 + (code % 4) * 3} ${(code % 9) * 3} 26 0`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="540" height="180"><rect width="540" height="180" fill="white"/>
    <path d="M30 125${curves.join("")}" fill="none" stroke="${INK}" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
