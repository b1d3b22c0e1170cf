import { buffer } from "node:stream/consumers";
import { MAX_SPREADSHEET_BYTES, MAX_SPREADSHEET_UNZIPPED_BYTES } from "@stringline/domain/limits";
import { ZipArchive } from "archiver";
import { beforeAll, describe, expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { parseChecklist } from "../../src/services/templates/import/parseChecklist.js";
import { readCsv } from "../../src/services/templates/import/readCsv.js";
import { readXlsx } from "../../src/services/templates/import/readXlsx.js";
import { MAX_CELL_COUNT, MAX_ROW_COUNT } from "../../src/services/templates/import/sheetSize.js";
import { createMember, createOwner, FRAME_TEMPLATE } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const parseCsv = (content) => parseChecklist(readCsv(Buffer.from(content)));
const listRows = ({ sections }) =>
  sections.flatMap(({ title, items }) =>
    items.map((item) => [title, item.text, item.risk, item.codeRef, item.guidance]),
  );

function createZip(content) {
  const archive = new ZipArchive({ zlib: { level: 1 } }).append(content, {
    name: "xl/worksheets/sheet1.xml",
  });
  archive.finalize();
  return buffer(archive);
}

describe("parser", () => {
  const CSV =
    "Section,Item,Risk,Code reference,Guidance\nWalls,Studs,High,AS 1684,Per m²\nWalls,Plates,Low,,\nRoof,Trusses,,,\n";
  const EXPECTED_ROWS = [
    ["Walls", "Studs", "high", "AS 1684", "Per m²"],
    ["Walls", "Plates", "low", null, null],
    ["Roof", "Trusses", "medium", null, null],
  ];

  test.each([
    ["the standard form", CSV],
    ["semicolons", CSV.replaceAll(",", ";")],
    ["tabs", CSV.replaceAll(",", "\t")],
    ["a UTF-8 byte order mark and CRLF", `\uFEFF${CSV.replaceAll("\n", "\r\n")}`],
    ["a UTF-16 byte order mark", Buffer.from(`\uFEFF${CSV}`, "utf16le")],
    ["mixed line endings", CSV.replace("\n", "\r\n")],
    ["a title and blank rows", `Frame checks; rev 2\n\n${CSV.replaceAll("\n", "\n,,,,\n")}`],
    ["synonyms in another case", CSV.replace(/.*/, "CATEGORY,question,Risk level,Clause,Notes")],
    ["a section named only on its first row", CSV.replace("Walls,Plates", ",Plates")],
    ["a section repeated in another case", CSV.replace("Walls,Plates,Low", "WALLS:,Plates,LOW.")],
    ["a section on a row of its own", CSV.replace("Roof,", "Roof\n,")],
    [
      "another column order and extra columns",
      "Guidance,Owner,Check,Clause,Risk,Section\nPer m²,Al,Studs,AS 1684,H,Walls\n,Al,Plates,,low risk,\n,,Trusses,,,Roof",
    ],
    [
      "an Item column of numbers",
      "Item,Section,Description,Risk,Clause,Guidance\n1.1,Walls,Studs,High,AS 1684,Per m²\n1.2,,Plates,Low\n2.1,Roof,Trusses",
    ],
  ])("reads %s", (title, content) => {
    const checklist = parseCsv(content);

    expect(listRows(checklist)).toEqual(EXPECTED_ROWS);
    expect(checklist.warnings).toEqual([]);
  });

  test("keeps commas in a file with only an Item column", () => {
    expect(listRows(parseCsv("Item\nStuds, plates and 1,200 mm noggings"))).toEqual([
      ["General", "Studs, plates and 1,200 mm noggings", "medium", null, null],
    ]);
  });

  test.each([
    ["no item", ",,High,AS 1684,", /no item/],
    ["an unknown risk", ",Battens,Urgent,,", /Urgent/],
    ["a repeated header", "Section,Item,Risk,Code reference,Guidance", /Repeats/],
    ["an empty section", "Garage,,,,", /Garage/],
    ["more cells than headings", ",Battens,Low,,Look up, then down", /more cells/],
  ])("warns about a row with %s", (title, line, message) => {
    expect(parseCsv(CSV + line).warnings).toEqual([
      { row: 5, message: expect.stringMatching(message) },
    ]);
  });

  test.each([
    ["empty_file", "\n\n"],
    ["missing_item_column", "Name,Phone\nAl,0400"],
    ["no_items", "Section,Item\n"],
    ["unclosed_quote", 'Item\n"Studs\nPlates'],
    ["invalid_encoding", Buffer.from(CSV, "latin1")],
    ["cell_too_long", `Item\n${"x".repeat(301)}`],
    ["too_much_text", `Item,Guidance\n${`Studs,${"x".repeat(10_000)}\n`.repeat(200)}`],
    ["resource_limit", `Item\nStuds${"\n".repeat(MAX_ROW_COUNT)}`],
    ["resource_limit", `Item${",".repeat(MAX_CELL_COUNT + 1)}`],
    ["too_many_items", `Item\n${"Studs\n".repeat(2001)}`],
  ])("rejects with reason %s", (reason, content) => {
    expect(() => parseCsv(content)).toThrow(
      expect.objectContaining({ details: expect.objectContaining({ reason }) }),
    );
  });

  test.each([
    ["a distant row", '<row r="1048576"><c r="A1048576"><v>1</v></c></row>'],
    ["a distant column", '<row r="5000"><c r="XFD5000"><v>1</v></c></row>'],
    ["over MAX_ROW_COUNT blank rows", "<row/>".repeat(MAX_ROW_COUNT + 1)],
  ])("rejects a worksheet with %s before parsing it", async (title, rowsXml) => {
    const workbook = await createZip(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`);

    await expect(readXlsx(workbook)).rejects.toMatchObject({
      details: { reason: "resource_limit" },
    });
  });

  test("reads the first sheet with an item column and names the others", async () => {
    const workbook = await writeExcelFile([
      { sheet: "Cover", data: [["Harbourline"]] },
      {
        sheet: "Checks",
        data: [
          ["Item", "Clause"],
          ["Studs", 3.2],
        ],
      },
    ]).toBuffer();

    const checklist = parseChecklist(await readXlsx(workbook));

    expect(listRows(checklist)).toEqual([["General", "Studs", "medium", "3.2", null]]);
    expect(checklist.warnings).toEqual([
      { row: null, message: expect.stringContaining("“Cover”") },
    ]);
  });
});

describe("routes", () => {
  const server = setUpTestServer();
  let owner;
  const requestImport = (client, bytes) =>
    client.post("/templates/import").attach("file", bytes, "upload");
  const readExport = async (templateId, format) =>
    (
      await owner
        .get(`/templates/${templateId}/export?format=${format}`)
        .responseType("blob")
        .expect(200)
    ).body;

  beforeAll(async () => {
    owner = await createOwner(server);
  });

  test.each(["csv", "xlsx"])("imports its own %s export unchanged", async (format) => {
    const formulaItem = {
      id: "formula",
      text: '=SUM(A1) ≥ 2 m², "wet"',
      risk: "low",
      codeRef: null,
      guidance: "-5 °C\nor less",
    };
    const sections = [...FRAME_TEMPLATE.sections, { title: "@Extra", items: [formulaItem] }];
    const templateId = await owner.createRecord("template", {
      name: "Nguyễn / QA",
      inspectionType: "Frame",
      sections,
    });

    const { body } = await requestImport(owner, await readExport(templateId, format)).expect(200);

    expect(listRows(body)).toEqual(listRows({ sections }));
  });

  test.each([
    [
      "a PDF",
      "unsupported_format",
      async () => Buffer.from("%PDF-1.7\n%\xE2\xE3\xCF\xD3\n", "latin1"),
    ],
    ["a ZIP that is no workbook", "damaged_workbook", () => createZip("text")],
    [
      "a truncated workbook",
      "damaged_workbook",
      async () => (await readExport(FRAME_TEMPLATE.id, "xlsx")).subarray(0, 2000),
    ],
  ])("answers 400 to %s", async (title, reason, createBytes) => {
    const { body } = await requestImport(owner, await createBytes()).expect(400);

    expect(body.error).toMatchObject({ code: "unreadable_file", details: { reason } });
  });

  test("answers 413 past MAX_SPREADSHEET_BYTES", async () => {
    const { body } = await requestImport(
      owner,
      Buffer.alloc(MAX_SPREADSHEET_BYTES + 1, "a"),
    ).expect(413);

    expect(body.error.details.maxBytes).toBe(MAX_SPREADSHEET_BYTES);
  });

  test("answers 413 past MAX_SPREADSHEET_UNZIPPED_BYTES", async () => {
    const { body } = await requestImport(
      owner,
      await createZip(Buffer.alloc(MAX_SPREADSHEET_UNZIPPED_BYTES + 1)),
    ).expect(413);

    expect(body.error.details.reason).toBe("unzipped_too_large");
  });

  test("forbids an import without editTemplates", async () => {
    const response = await requestImport(
      await createMember(owner, "manager"),
      Buffer.from("Item\nStuds"),
    );

    expect(response.status).toBe(403);
  });
});
