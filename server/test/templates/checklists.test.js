import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { TRADES } from "@stringline/domain/enums";
import { createTemplateSchema } from "@stringline/domain/schemas/template";
import { describe, expect, test } from "vitest";
import { z } from "zod";
import allowedCodeReferences from "./allowedCodeReferences.json" with { type: "json" };
import releasedHashes from "./releasedChecklistHashes.json" with { type: "json" };

const DIRECTORY = join(import.meta.dirname, "../../checklists");
const templateSchema = createTemplateSchema(z);
const checklistsByFileName = Object.fromEntries(
  readdirSync(DIRECTORY).map((fileName) => [
    fileName,
    JSON.parse(readFileSync(join(DIRECTORY, fileName), "utf8")),
  ]),
);
const checklists = Object.values(checklistsByFileName);

test("matches the hash of every released version; a change needs a new version file", () => {
  const hashes = Object.entries(checklistsByFileName).map(([fileName, checklist]) => [
    fileName,
    createHash("sha256").update(JSON.stringify(checklist)).digest("hex"),
  ]);

  expect(Object.fromEntries(hashes)).toEqual(releasedHashes);
});

test("has one file per id and version", () => {
  expect(new Set(checklists.map(({ id, version }) => `${id}.${version}`)).size).toBe(
    checklists.length,
  );
});

test("lists the six mandatory electrical tests in order, per circuit", () => {
  const section = checklistsByFileName["electrical-verification.v1.json"].sections.find(
    ({ repeatable }) => repeatable,
  );

  expect(section.items.map(({ codeRef }) => /8\.3\.(\d+)/.exec(codeRef)[1])).toEqual([
    "5",
    "6",
    "7",
    "8",
    "9",
    "10",
  ]);
});

describe.each(Object.entries(checklistsByFileName))("%s", (fileName, checklist) => {
  const items = checklist.sections.flatMap((section) => section.items);

  test("satisfies the template schema, with the version of its file name", () => {
    const version = Number(/\.v(\d+)\.json$/.exec(fileName)[1]);

    expect(checklist).toEqual({
      ...templateSchema.parse(checklist),
      id: z.uuid().parse(checklist.id),
      version,
    });
  });

  test("has at least 15 items, each with guidance and a suggested defect", () => {
    const incompleteItems = items.filter(
      ({ guidance, suggestedDefect }) =>
        !guidance || !suggestedDefect?.title || !TRADES.includes(suggestedDefect.trade),
    );

    expect(items.length).toBeGreaterThanOrEqual(15);
    expect(incompleteItems).toEqual([]);
  });

  test("cites only allowed code references", () => {
    expect(
      items.filter(({ codeRef }) => codeRef && !allowedCodeReferences.includes(codeRef)),
    ).toEqual([]);
  });

  test("names an NCC edition exactly when it cites the NCC", () => {
    expect(Boolean(checklist.nccEdition)).toBe(
      items.some(({ codeRef }) => /^(NCC|HP) /.test(codeRef)),
    );
  });
});
