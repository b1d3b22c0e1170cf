import sharp from "sharp";

const WIDTH = 1600;
const HEIGHT = 1200;

function repeatShape(count, drawShape) {
  return Array.from({ length: count }, (value, index) => drawShape(index)).join("");
}

function drawRect(x, y, width, height, fill, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function drawLine(path, stroke, width) {
  return `<path d="${path}" stroke="${stroke}" stroke-width="${width}" fill="none" stroke-linecap="round" stroke-linejoin="round"/>`;
}

const SKY = drawRect(0, 0, 400, 300, "#B9D5EE");

/** Each scene is drawn on a 400 by 300 canvas; `isFixed` shows the defect rectified. */
const SCENES = {
  frame: (isFixed) =>
    SKY +
    drawRect(0, 215, 400, 85, "#A9A9A3") +
    repeatShape(4, (index) =>
      drawRect(45 + index * 80, 110 + (index % 2) * 22, 70, 14, "#D4AA6C"),
    ) +
    repeatShape(
      5,
      (index) =>
        drawRect(25 + index * 80, 30, 22, 205, "#E2BE86") +
        drawRect(43 + index * 80, 30, 6, 205, "#BE9352"),
    ) +
    drawRect(0, 12, 400, 24, "#D9B074") +
    drawRect(0, 232, 400, 24, "#CFA565") +
    (isFixed
      ? repeatShape(
          3,
          (index) =>
            drawRect(108 + index * 80, 8, 14, 80, "#8C97A3") +
            repeatShape(4, (row) => drawRect(113 + index * 80, 18 + row * 18, 4, 4, "#2C3E50", 2)),
        )
      : ""),
  roof: (isFixed) =>
    SKY +
    drawRect(0, 250, 400, 50, "#CFA565") +
    drawLine("M10 245 200 50 390 245Z M105 148 140 245 200 50", "#E2BE86", 15) +
    drawLine(
      isFixed ? "M200 50 260 245 295 148" : "M200 50 222 120 M248 205 260 245 295 148",
      "#D4AA6C",
      15,
    ) +
    drawRect(182, 44, 36, 28, "#8C97A3") +
    drawRect(isFixed ? 300 : 208, isFixed ? 195 : 135, 54, 54, "#C9D1D9", 27),
  slab: (isFixed) =>
    drawRect(0, 0, 400, 300, "#2F3640") +
    repeatShape(
      9,
      (index) =>
        drawLine(`M${index * 50} 0V300`, "#9A6B4B", 4) +
        drawLine(`M0 ${index * 40}H400`, "#A87856", 4),
    ) +
    drawRect(0, 262, 400, 38, "#D9B074") +
    drawRect(180, 70, 44, 110, "#F1F3F5", 8) +
    (isFixed
      ? drawRect(174, 130, 56, 54, "#2563EB", 8)
      : drawLine("M150 200l30-18 22 26 30-20", "#C9A66B", 12)),
  pipes: (isFixed) =>
    drawRect(0, 0, 400, 300, "#DDE3E8") +
    repeatShape(4, (index) => drawRect(20 + index * 115, 0, 26, 300, "#E2BE86")) +
    drawLine("M0 110H250V220", "#C77B3F", 11) +
    drawLine("M0 160H200V220", "#3B82C4", 11) +
    drawLine("M330 0V300", "#FAFAFA", 30) +
    drawRect(180, 215, 90, 26, "#B8A04A", 6) +
    (isFixed
      ? repeatShape(2, (index) => drawRect(138, 98 + index * 50, 20, 24, "#2C3E50", 4))
      : ""),
  switchboard: (isFixed) =>
    drawRect(0, 0, 400, 300, "#C9B8A6") +
    drawRect(45, 35, 310, 230, "#F1F3F5", 12) +
    drawRect(65, 100, 270, 90, "#CBD4DE", 4) +
    repeatShape(
      isFixed ? 8 : 6,
      (index) =>
        drawRect(72 + index * 32, 106, 28, 78, "#FFFFFF", 3) +
        drawRect(79 + index * 32, 130, 14, 26, index === 0 ? "#DC2626" : "#2C3E50", 3),
    ) +
    (isFixed ? drawRect(72, 200, 252, 18, "#FEF3C7") : drawRect(266, 106, 62, 78, "#1F2D3B")),
  pool: (isFixed) =>
    SKY +
    drawRect(0, 150, 400, 150, "#D8D2C4") +
    drawRect(0, 170, 400, 60, "#4FB3D9") +
    repeatShape(16, (index) =>
      index === 8 && !isFixed ? "" : drawRect(8 + index * 25, 70, 6, 205, "#2C3E50"),
    ) +
    drawRect(0, 80, 400, 8, "#2C3E50") +
    drawRect(0, 255, 400, 8, "#2C3E50"),
};

/** Returns a JPEG of `scene`: frame, roof, slab, pipes, switchboard or pool. */
export function drawSitePhoto(
  scene = "frame",
  { isFixed = false, width = WIDTH, height = HEIGHT } = {},
) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">${SCENES[scene](isFixed)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 82 }).toBuffer();
}
