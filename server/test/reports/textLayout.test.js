import { describe, expect, test } from "vitest";
import { createDetailGrid } from "../../src/pdf/blocks.js";
import { wrapComplexRuns } from "../../src/pdf/complexWrapping.js";
import { wrapLatinRuns } from "../../src/pdf/latinWrapping.js";
import { splitLongText } from "../../src/pdf/tables.js";
import { measureText, splitIntoRuns } from "../../src/pdf/textRuns.js";
import { BASE_TEXT_STYLE } from "../../src/pdf/theme.js";

const createRuns = (text) => splitIntoRuns(text, BASE_TEXT_STYLE);
const joinRuns = (runs) => runs.map(({ text }) => text).join("");

describe("splitIntoRuns", () => {
  test.each([
    ["Stud", "Roboto"],
    ["Nguyễn", "RobotoFull"],
    ["สมชาย", "NotoSansThai"],
    ["שָׁלוֹם", "NotoSansHebrew"],
    ["محمد", "NotoSansArabic"],
    ["प्रिया", "NotoSans"],
    ["王たなか", "NotoSansSC"],
    ["김민준", "NotoSansKR"],
    ["👷‍♀️", "NotoEmoji"],
  ])("sets %s in %s", (text, font) => {
    expect(createRuns(text)).toMatchObject([{ text, font }]);
  });

  test("replaces a character that no font has with U+FFFD", () => {
    expect(joinRuns(createRuns("a ᚠ b"))).toBe("a \uFFFD b");
  });
});

describe("wrapLatinRuns", () => {
  const wrapText = (text, maxWidth) => joinRuns(wrapLatinRuns(createRuns(text), maxWidth));

  test("keeps every character, and each line within maxWidth", () => {
    const text = "Top plates are tied to studs at 1200 mm centres, as AS 1684.2 requires. ".repeat(
      9,
    );

    const lines = wrapText(text, 120).split("\n");

    expect(lines.join("")).toBe(text);
    expect(Math.max(...lines.map((line) => measureText(line.trim())))).toBeLessThanOrEqual(120);
  });

  test("keeps the line feeds of the text", () => {
    expect(wrapText("North wall\n\nSouth wall", 60)).toBe("North wall\n\nSouth wall");
  });

  test("breaks after a hyphen between letters", () => {
    expect(wrapText("non-loadbearing", 60)).toBe("non-\nloadbearing");
  });

  test("does not break a defect number", () => {
    expect(wrapText("See D-0142", 35)).toBe("See \nD-0142");
  });

  test("returns null for a word wider than maxWidth", () => {
    expect(wrapLatinRuns(createRuns("W".repeat(30)), 100)).toBeNull();
  });
});

describe("wrapComplexRuns", () => {
  const wrapText = (text, maxWidth) => joinRuns(wrapComplexRuns(createRuns(text), maxWidth).text);

  test("places right-to-left words in visual order and mirrors brackets", () => {
    expect(wrapText("Note: واحد (3) اثنان end", 500)).toBe("Note: اثنان (3) واحد end");
  });

  test("keeps a measurement that follows Arabic text in left-to-right order", () => {
    expect(wrapText("Gap واحد ≥ 1200 mm", 500)).toBe("Gap واحد ≥ 1200 mm");
  });

  test("wraps before it reorders, so that the first word stays on the first line", () => {
    expect(wrapText("واحد اثنان ثلاثة", 45)).toBe("اثنان واحد\nثلاثة");
  });

  test("aligns a right-to-left passage of several lines to the right", () => {
    expect(wrapComplexRuns(createRuns("חסר עיגון בקיר הצפוני"), 50).alignment).toBe("right");
  });

  test("breaks Thai between words", () => {
    expect(wrapText("ผนังห้องกระเบื้อง", 45)).toBe("ผนังห้อง\nกระเบื้อง");
  });
});

test("splitLongText keeps every word", () => {
  const text = "The plate is damp. ".repeat(500).trim();

  expect(
    splitLongText(text)
      .map((part) => part.text)
      .join(" "),
  ).toBe(text);
});

test("createDetailGrid gives a long value a row of its own", () => {
  const rows = createDetailGrid([
    ["Approval", "CDC 0412/2026, ".repeat(20)],
    ["Client", "Northgate Homes"],
  ]);

  expect(rows.map(({ columns }) => columns.length)).toEqual([3, 1]);
});
