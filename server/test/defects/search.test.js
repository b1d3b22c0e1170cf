import { indexBy } from "@stringline/domain/collections";
import { formatDefectNumber } from "@stringline/domain/labels";
import { createSearchText, listSearchWords } from "@stringline/domain/search";
import * as fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { AddDefectSearchText1799632813265 as SearchMigration } from "../../migrations/1799632813265-AddDefectSearchText.js";
import { createDefect, createMember, createOwner, createSite } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const DEFECTS = [
  { title: "Café tap drips 100%", description: "Under the\nsink_unit", codeRef: "AS/NZS 3500.1" },
  { title: "Tường nứt", locationDescription: "Level 2, C:\\riser", trade: "Renderer" },
  { title: "防水层破损 🚧", description: "Straße side, 2 m²" },
];
const server = setUpTestServer();
let owner, contractor;

beforeAll(async () => {
  owner = await createOwner(server);
  contractor = await createMember(owner, "contractor", {
    name: "Zoë Παπαδόπουλος",
    company: "Nguyễn Roofing",
  });
  const { siteId } = await createSite(owner, { name: "Château", address: "3 Quay Rd" });
  await createDefect(owner, { ...DEFECTS[0], siteId });
  await createDefect(owner, { ...DEFECTS[1], contractorMembershipId: contractor.membership.id });
  await createDefect(owner, { ...DEFECTS[2], siteId });
});

async function searchNumbers(client, search) {
  const { body } = await client.get("/defects").query({ search }).expect(200);
  return body.items.map(({ sequenceNumber }) => sequenceNumber);
}

/** Returns `{ sequenceNumber, text }` for each defect, with the texts that the app searches. */
async function listSearchedTexts() {
  const sitesById = indexBy((await owner.read("/sites")).items);
  return (await owner.read("/defects")).items.map((defect) => {
    const { sequenceNumber, title, description, locationDescription, trade, codeRef } = defect;
    const { name, address } = sitesById.get(defect.siteId);
    const assignee = defect.contractorMembershipId && contractor.membership;
    const texts = [
      formatDefectNumber(sequenceNumber),
      title,
      description,
      locationDescription,
      trade,
      codeRef,
    ];
    return {
      sequenceNumber,
      text: [...texts, name, address, assignee?.name, assignee?.company].join(" "),
    };
  });
}

test.each([
  ["CAFE chateau", [1]],
  ["tuong NGUYEN", [2]],
  ["ΠΑΠΑΔΟΠΟΥΛΟΣ", [2]],
  ["d-0003", [3]],
  ["🚧", [3]],
  ["防水层", [3]],
  ["00%", [1]],
  ["t_p", []],
  [":\\r", [2]],
  ["qz", []],
  ["\u0301", [3, 2, 1]],
])("a search for %j finds defects %j", async (search, expectedNumbers) => {
  expect(await searchNumbers(owner, search)).toEqual(expectedNumbers);
});

test("finds the defects whose folded text includes every word, as the app does", async () => {
  const entries = await listSearchedTexts();
  const characters = [...entries.map(({ text }) => text).join(" ")];
  const excerpt = fc
    .tuple(fc.nat(characters.length - 1), fc.integer({ min: 1, max: 6 }))
    .map(([start, length]) => characters.slice(start, start + length).join(""));
  const property = fc.asyncProperty(
    fc.array(excerpt, { minLength: 1, maxLength: 3 }),
    async (excerpts) => {
      const search = excerpts.join(" ");
      const matches = entries.filter(({ text }) =>
        listSearchWords(search).every((word) => createSearchText(text).includes(word)),
      );
      expect(await searchNumbers(owner, search)).toEqual(
        matches.map(({ sequenceNumber }) => sequenceNumber),
      );
    },
  );
  await fc.assert(property);
});

test("a phrase that many defects share finds those and no other", async () => {
  const author = await createOwner(server);
  const { siteId } = await createSite(author);
  const numbers = Array.from({ length: 40 }, (value, index) => index + 1);
  for (const number of numbers)
    await createDefect(author, {
      siteId,
      description: number % 2 ? "Not as per the drawings" : "As per the quote",
    });

  const matches = await searchNumbers(author, "as per drawings");

  expect(matches.toSorted((left, right) => left - right)).toEqual(
    numbers.filter((number) => number % 2),
  );
});

test("a contractor finds only their own defects", async () => {
  expect(await searchNumbers(contractor, "d-")).toEqual([2]);
});

test("an edit replaces the words that find a defect", async () => {
  const editor = await createOwner(server);
  const defectId = await createDefect(editor, { title: "Quoin cracked" });
  await editor.patch(`/defects/${defectId}`, { title: "Jamb split" }).expect(200);
  const results = await Promise.all(
    ["quoin", "q", "jamb", "j"].map((word) => searchNumbers(editor, word)),
  );
  expect(results).toEqual([[], [], [1], [1]]);
});

test("no response holds the search columns", async () => {
  const responses = [await owner.read("/defects"), await owner.pull(), await contractor.pull()];
  expect(JSON.stringify(responses)).not.toMatch(/searchText|searchFragments/);
});

test("the migration makes existing defects searchable", async () => {
  await server.dependencies.dataSource.transaction(async ({ queryRunner }) => {
    await new SearchMigration().down(queryRunner);
    await new SearchMigration().up(queryRunner);
  });
  expect(await searchNumbers(owner, "tuong d-0002 nu 2")).toEqual([2]);
});
