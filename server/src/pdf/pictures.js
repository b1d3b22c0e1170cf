import { COLOURS, CORNER_RADIUS, TEXT } from "./theme.js";

const PHOTO_GAP = 12;
const MAX_PHOTO_ASPECT = 1;

/** Returns the size at which `image` fills a box without changing its proportions. */
export function fitImage(image, maxWidth, maxHeight) {
  const scale = Math.min(maxWidth / image.width, maxHeight / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

/** `image` comes from a layout's `images`; without one, the node is empty. */
export function createFittedImage(image, maxWidth, maxHeight) {
  return image ? { image: image.path, fit: [maxWidth, maxHeight] } : { text: "" };
}

/** pdfmake cannot clip an image, so page-coloured shapes cover its corners. */
function createCornerMask(width, height) {
  const bleed = 0.3;
  const corners = [
    [0, 0, 1, 1],
    [width, 0, -1, 1],
    [0, height, 1, -1],
    [width, height, -1, -1],
  ];
  const outlines = corners.map(([x, y, signX, signY]) => {
    const [outerX, outerY] = [x - signX * bleed, y - signY * bleed];
    return `M${outerX} ${outerY} H${x + signX * CORNER_RADIUS} V${y} Q${x} ${y} ${x} ${y + signY * CORNER_RADIUS} H${outerX} Z`;
  });
  return {
    canvas: [{ type: "path", d: outlines.join(" "), color: COLOURS.page }],
    margin: [0, -height, 0, 0],
  };
}

function createPhoto(image, maxWidth, hasBorder) {
  if (!image) {
    const height = maxWidth * 0.75;
    return [
      {
        canvas: [
          {
            type: "rect",
            x: 0,
            y: 0,
            w: maxWidth,
            h: height,
            r: CORNER_RADIUS,
            color: COLOURS.tableHeader,
          },
        ],
      },
      {
        text: "Photo not available",
        ...TEXT.caption,
        alignment: "center",
        margin: [0, -height / 2 - 6, 0, height / 2 - 6],
      },
    ];
  }
  const { width, height } = fitImage(image, maxWidth, maxWidth * MAX_PHOTO_ASPECT);
  const border = {
    type: "rect",
    x: 0,
    y: 0,
    w: width,
    h: height,
    r: CORNER_RADIUS,
    lineColor: COLOURS.rule,
    lineWidth: 0.6,
  };
  return [
    { image: image.path, width, height },
    createCornerMask(width, height),
    hasBorder && { canvas: [border], margin: [0, -height, 0, 0] },
  ];
}

/** One row of `columnCount` equal columns. A picture is `{ image, label?, detail?, caption?, hasBorder? }`, or null for a gap. */
export function createPhotoRow(pictures, rowWidth, columnCount) {
  const width = (rowWidth - PHOTO_GAP * (columnCount - 1)) / columnCount;
  const createCell = ({ image, label, detail, caption, hasBorder }) => [
    ...createPhoto(image, width, hasBorder),
    {
      text: [
        label && { text: label, bold: true, color: COLOURS.text },
        label && detail ? ` · ${detail}` : detail,
      ].filter(Boolean),
      ...TEXT.caption,
      margin: [0, 3, 0, 0],
    },
    caption && { text: caption, fontSize: TEXT.caption.fontSize },
  ];
  return {
    columns: pictures.map((picture) => ({ width, stack: picture ? createCell(picture) : [""] })),
    columnGap: PHOTO_GAP,
  };
}
