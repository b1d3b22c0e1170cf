import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import { setImmediate, setTimeout } from "node:timers/promises";
import { randomBytes } from "node:crypto";
import { parse } from "csv-parse/sync";
import { strFromU8, unzipSync } from "fflate";
import { readSheet } from "read-excel-file/node";
import { describe, expect, test } from "vitest";
import { createSpreadsheetStream } from "../../src/services/spreadsheets/createSpreadsheetStream.js";

const COLUMNS = [
  { header: "Title", width: 20 },
  { header: "Note", width: 20 },
];
const READERS = { csv: (content) => parse(content, { bom: true }), xlsx: readSheet };

function createStream(format, rowPages, columns = COLUMNS) {
  return createSpreadsheetStream(format, { sheetName: "Rows", columns, rowPages });
}

/** Returns `{ rowPages, pageCount, ended }`, whose pages never run out. */
function createEndlessSource() {
  const { promise: ended, resolve } = Promise.withResolvers();
  const source = { pageCount: 0, ended };
  async function* generatePages() {
    try {
      for (;;) {
        await setImmediate();
        source.pageCount += 1;
        yield [[randomBytes(100_000).toString("hex"), null]];
      }
    } finally {
      resolve();
    }
  }
  return Object.assign(source, { rowPages: generatePages() });
}

async function waitUntilPaused(source) {
  for (let previousCount; source.pageCount === 0 || previousCount !== source.pageCount;) {
    previousCount = source.pageCount;
    await setTimeout(100);
  }
}

describe.each(["csv", "xlsx"])("a stream of %s", (format) => {
  test("holds the rows of every page, with markup as text", async () => {
    const rows = [
      ['<b> & "c"', "Nguyễn 🚧"],
      ["Two\nlines", "]]>"],
      ["Third", "m²"],
    ];
    const content = await buffer(createStream(format, [rows.slice(0, 2), rows.slice(2)]));
    expect(await READERS[format](content)).toEqual([["Title", "Note"], ...rows]);
  });

  test("stops reading pages while nobody consumes it, and ends them when destroyed", async () => {
    const source = createEndlessSource();
    const stream = createStream(format, source.rowPages);
    await once(stream, "readable");
    stream.read();
    await waitUntilPaused(source);
    expect(source.pageCount).toBeLessThan(100);
    stream.destroy();
    await source.ended;
  });

  test("fails when a page fails", async () => {
    async function* generatePages() {
      yield [["First", null]];
      throw new Error("simulated database failure");
    }
    await expect(buffer(createStream(format, generatePages()))).rejects.toThrow("simulated");
  });
});

test("XLSX drops the characters that XML forbids, and escapes text that looks like an escape", async () => {
  const files = unzipSync(await buffer(createStream("xlsx", [[["a\u0007b\uFFFF", "_x0041_"]]])));
  expect(strFromU8(files["xl/worksheets/sheet1.xml"])).toMatch(/>ab<.*>_x005F_x0041_</);
});

test("XLSX addresses the columns after Z", async () => {
  const columns = Array.from({ length: 28 }, (value, index) => ({ header: `H${index}`, width: 9 }));
  const [headers] = await readSheet(await buffer(createStream("xlsx", [], columns)));
  expect(headers).toEqual(columns.map(({ header }) => header));
});
