import { randomUUID } from "node:crypto";
import { pickProperties } from "@stringline/domain/collections";
import { DAY_MS } from "@stringline/domain/limits";
import { TEMPLATE_CONTENT_FIELDS } from "@stringline/domain/templates";
import { findBuiltInTemplate } from "../../../src/services/templates/builtInTemplates.js";
import { FRAME_TEMPLATE_ID } from "../../apiClient.js";

const createItem = (text, risk, properties) => ({ id: randomUUID(), text, risk, ...properties });

const BUILDER_SECTION = {
  title: "Northgate Homes standard",
  items: [
    createItem("Frame moisture is within the builder's limit", "medium", {
      guidance: "Test three bottom plates on the south side.",
      measurement: { label: "Moisture", unit: "%", max: 18 },
      suggestedDefect: { title: "Frame too wet to line", trade: "Builder" },
    }),
    createItem("Backing is fitted for the wall-hung vanity and television", "low", {
      photoRequired: true,
    }),
  ],
};

const DILAPIDATION = {
  name: "Dilapidation survey",
  inspectionType: "Dilapidation survey",
  discipline: "property",
  hasOutcome: false,
  sections: [
    {
      title: "Street",
      items: [
        createItem("Kerb, gutter and crossover are undamaged", "medium", { photoRequired: true }),
        createItem("Footpath and nature strip are undamaged", "low", { photoRequired: true }),
      ],
    },
    {
      title: "Neighbouring properties",
      repeatable: true,
      instanceLabel: "Property",
      items: [
        createItem("Walls facing the site are free of cracks", "high", {
          measurement: { label: "Widest crack", unit: "mm", optional: true },
        }),
        createItem("The boundary fence is upright and sound", "low"),
        createItem("Paving beside the boundary is even", "low"),
      ],
    },
  ],
};

export default async function seedTemplates({ server, members: { admin, owner } }) {
  const saveVersion = (member, templateId, payload, { daysAgo, baseVersion }) => {
    const updatedAt = new Date(server.clock.now().getTime() - daysAgo * DAY_MS).toISOString();
    return member.applyOps([
      member.createOp("template", templateId, payload, { baseVersion, updatedAt }),
    ]);
  };
  const frame = pickProperties(findBuiltInTemplate(FRAME_TEMPLATE_ID), TEMPLATE_CONTENT_FIELDS);
  const frameCopyId = randomUUID();
  await saveVersion(owner, frameCopyId, { ...frame, name: "Northgate frame QA" }, { daysAgo: 24 });
  await saveVersion(
    admin,
    frameCopyId,
    { sections: [...frame.sections, BUILDER_SECTION] },
    { daysAgo: 6, baseVersion: 1 },
  );
  await saveVersion(owner, randomUUID(), DILAPIDATION, { daysAgo: 15 });
  await saveVersion(
    owner,
    randomUUID(),
    { ...frame, name: "Ridgeway frame QA (old contract)", archived: true },
    { daysAgo: 27 },
  );
}
