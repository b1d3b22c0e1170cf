import { formatAbn } from "@stringline/domain/abn";
import { createRule } from "./blocks.js";
import { fitImage } from "./pictures.js";
import { prepareNode } from "./prepareNode.js";
import { measureText, truncateText } from "./textRuns.js";
import {
  BASE_TEXT_STYLE,
  COLOURS,
  CONTENT_WIDTH,
  LINE_HEIGHT,
  PAGE_MARGIN,
  PAGE_WIDTH,
  TEXT,
} from "./theme.js";

const BAND_HEIGHT = 7;
const TOP_MARGIN = 68;
/** Past these lengths, text is set smaller, so that it does not take over the first page. */
const LONG_NAME_LENGTH = 60;
const LONG_TITLE_LENGTH = 90;
const FOOTER_TEXT_WIDTH = CONTENT_WIDTH - 130;
const FOOTER_TEXT = { fontSize: 7.5, color: COLOURS.secondaryText };
const RUNNING_TITLE = { fontSize: 9.5, bold: true };

/** Returns the columns that hold the logo, centred in a row of `rowHeight`: none without a logo. */
function createLogoColumns(logo, maxWidth, rowHeight) {
  if (!logo) return [];
  const { width, height } = fitImage(logo, maxWidth, rowHeight);
  return [
    {
      width,
      stack: [{ image: logo.path, width, height }],
      margin: [0, (rowHeight - height) / 2, 0, 0],
    },
  ];
}

function createMasthead({ branding, reference, dateLine }, logo) {
  const nameStyle =
    branding.name.length > LONG_NAME_LENGTH
      ? { fontSize: 8.5, margin: [0, 5, 0, 0] }
      : { fontSize: 12.5, margin: [0, 9, 0, 9] };
  return {
    columns: [
      ...createLogoColumns(logo, 170, 36),
      { text: branding.name, bold: true, ...nameStyle },
      {
        width: 120,
        alignment: "right",
        margin: [0, 5, 0, 0],
        stack: [
          { text: reference, fontSize: 9, bold: true },
          { text: dateLine, ...TEXT.caption },
        ],
      },
    ],
    columnGap: 9,
    margin: [0, 42 - TOP_MARGIN, 0, 0],
  };
}

function createRunningHeader({ title, runningTitle = title, subtitle }, logo) {
  return {
    columns: [
      ...createLogoColumns(logo, 80, 18),
      {
        text: truncateText(runningTitle, RUNNING_TITLE, 200),
        ...RUNNING_TITLE,
        margin: [0, 2, 0, 0],
      },
      {
        width: 210,
        text: truncateText(subtitle, TEXT.caption, 205),
        ...TEXT.caption,
        alignment: "right",
        margin: [0, 3, 0, 0],
      },
    ],
    columnGap: 6,
    margin: [PAGE_MARGIN, 38, PAGE_MARGIN, 0],
  };
}

function getFooterText({ name, abn, footer }) {
  return [footer || name, abn && `ABN ${formatAbn(abn)}`]
    .filter(Boolean)
    .join(" · ")
    .replace(/\s+/g, " ");
}

export function createTitle(title, subtitle) {
  return {
    stack: [
      { text: title, ...TEXT.title, ...(title.length > LONG_TITLE_LENGTH && { fontSize: 15 }) },
      {
        text: subtitle,
        ...TEXT.subtitle,
        ...(subtitle.length > LONG_TITLE_LENGTH && { fontSize: 9.5 }),
        margin: [0, 3, 0, 0],
      },
    ],
    margin: [0, 24, 0, 12],
  };
}

/**
 * Returns the pdfmake definition of an A4 document in an organisation's branding. `reference` and
 * `dateLine` head the first page, and `pageLabel` precedes each page number. Equal input, `createdAt`
 * included, gives equal bytes.
 */
export function createBrandedDocument(document) {
  const {
    branding,
    images,
    title,
    subtitle,
    pageLabel,
    content,
    isDraft,
    createdAt,
    hasTitle = true,
  } = document;
  const logo = images.get(branding.logoUrl);
  const runningHeader = createRunningHeader(document, logo);
  const footerText = getFooterText(branding);
  // The factor allows for the ragged edge of wrapped lines.
  const footerLineCount = Math.ceil(
    (measureText(footerText, FOOTER_TEXT) * 1.25) / FOOTER_TEXT_WIDTH,
  );
  const createFooter = (pageNumber, pageCount) => ({
    stack: [
      createRule(CONTENT_WIDTH),
      {
        columns: [
          { width: FOOTER_TEXT_WIDTH, text: footerText },
          {
            text: [pageLabel, `Page ${pageNumber} of ${pageCount}`].filter(Boolean).join(" · "),
            alignment: "right",
          },
        ],
        ...FOOTER_TEXT,
        margin: [0, 8, 0, 0],
      },
    ],
    margin: [PAGE_MARGIN, 10, PAGE_MARGIN, 0],
  });
  return {
    pageSize: "A4",
    pageMargins: [
      PAGE_MARGIN,
      TOP_MARGIN,
      PAGE_MARGIN,
      46 + footerLineCount * FOOTER_TEXT.fontSize * LINE_HEIGHT,
    ],
    language: "en-AU",
    info: {
      title: [pageLabel, title].filter(Boolean).join(" "),
      author: branding.name,
      creator: "Stringline",
      creationDate: createdAt && new Date(createdAt),
    },
    defaultStyle: {
      ...BASE_TEXT_STYLE,
      color: COLOURS.text,
      lineHeight: LINE_HEIGHT,
      lineHeightMode: "css",
    },
    watermark: isDraft
      ? { text: "DRAFT", bold: true, fontSize: 130, color: COLOURS.secondaryText, opacity: 0.07 }
      : undefined,
    background: () => ({
      canvas: [{ type: "rect", x: 0, y: 0, w: PAGE_WIDTH, h: BAND_HEIGHT, color: branding.colour }],
    }),
    header: (pageNumber) => (pageNumber > 1 ? prepareNode(runningHeader, PAGE_WIDTH) : null),
    footer: (pageNumber, pageCount) => prepareNode(createFooter(pageNumber, pageCount), PAGE_WIDTH),
    content: prepareNode(
      [createMasthead(document, logo), hasTitle && createTitle(title, subtitle), content],
      CONTENT_WIDTH,
    ),
  };
}
