import { randomUUID } from "node:crypto";
import { formatDefectNumber } from "@stringline/domain/labels";
import { parse } from "csv-parse/sync";
import { readSheet } from "read-excel-file/node";
import { beforeAll, expect, test } from "vitest";
import { createDefect, createMember, createOwner, createSite } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { sendTransition, submitForReview } from "./defectFixture.js";

const FORMULA_TITLE = "=2 m² of sarking torn";
const server = setUpTestServer();
let owner, contractor;

beforeAll(async () => {
  owner = await createOwner(server);
  contractor = await createMember(owner, "contractor", { company: "Nguyễn Roofing" });
  const { siteId } = await createSite(owner);
  await createDefect(owner, {
    siteId,
    title: FORMULA_TITLE,
    description: 'Line one, "quoted"\nline\u0007 two',
    dueDate: "2020-03-15",
    contractorMembershipId: contractor.membership.id,
  });
  await createDefect(owner, {
    title: "Café tap drips 100%",
    severity: "low",
    discipline: "plumbing",
    dueDate: "2999-01-01",
  });
  const closedId = await createDefect(owner, {
    siteId,
    title: "Exit sign unlit",
    discipline: "fire",
    dueDate: "2020-03-15",
  });
  await submitForReview(owner, closedId);
  await sendTransition(owner, closedId, "pending_review", "closed");
});

async function downloadRegister(query) {
  return (await owner.get(`/defects/export?${query}`).responseType("blob").expect(200)).body;
}

test.each([
  [{ status: "not_closed" }, [2, 1]],
  [{ status: "closed" }, [3]],
  [{ severity: "low" }, [2]],
  [{ discipline: "plumbing,fire" }, [3, 2]],
  [{ contractorMembershipId: "none" }, [3, 2]],
  [{ overdue: true }, [1]],
  [{ overdue: false }, [3, 2]],
  [{ search: "wattle", severity: "low" }, [2]],
  [{ search: " " }, [3, 2, 1]],
])("the list filtered by %j holds defects %j", async (query, expectedNumbers) => {
  const { body } = await owner.get("/defects").query(query).expect(200);
  expect(body.items.map(({ sequenceNumber }) => sequenceNumber)).toEqual(expectedNumbers);
});

test.each(["/defects?discipline=roofing", "/defects/export?format=pdf"])("%s is invalid", (path) =>
  owner.get(path).expect(400),
);

test("forbids a contractor to export", () =>
  contractor.get("/defects/export?format=csv").expect(403));

test("failure case 20: XLSX holds a formula-like title as text and the due date as a date", async () => {
  const [header, row] = await readSheet(await downloadRegister("format=xlsx"));
  expect(row[header.indexOf("Title")]).toBe(FORMULA_TITLE);
  expect(row[header.indexOf("Due")]).toEqual(new Date("2020-03-15"));
});

test("failure case 20: CSV has a BOM and a tab before a formula-like title", async () => {
  const content = await downloadRegister("format=csv");
  expect([...content.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parse(content, { bom: true, columns: true })[0]).toMatchObject({
    Number: "D-0001",
    Title: `\t${FORMULA_TITLE}`,
    Contractor: "Nguyễn Roofing",
    Overdue: "Yes",
    Description: 'Line one, "quoted"\nline\u0007 two',
  });
});

test("exports each defect once, in number order, across pages", async () => {
  const author = await createOwner(server);
  const { siteId } = await createSite(author);
  const payload = {
    siteId,
    title: "Chipped tile",
    severity: "low",
    priority: "P3",
    trade: "Tiler",
  };
  const expectedNumbers = Array.from({ length: 300 }, (value, index) =>
    formatDefectNumber(index + 1),
  );
  await author.applyOps(
    expectedNumbers.map(() => author.createOp("defect", randomUUID(), payload)),
  );
  const { text } = await author.get("/defects/export?format=csv&search=tile").expect(200);
  expect(parse(text, { bom: true, columns: true }).map((row) => row.Number)).toEqual(
    expectedNumbers,
  );
});

test("exports only the defects that match the filters", async () => {
  const rows = parse(await downloadRegister("format=csv&status=closed"), {
    bom: true,
    columns: true,
  });
  expect(rows).toMatchObject([
    { Title: "Exit sign unlit", Status: "Closed", "Closed by": "Grace Holloway" },
  ]);
});
