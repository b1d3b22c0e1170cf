import { randomUUID } from "node:crypto";
import { listChecklistEntries } from "@stringline/domain/checklist";
import { createEvidenceOwnerRef, createItemOwnerRef } from "@stringline/domain/ownerRef";
import { getDocument, OPS } from "pdfjs-dist/legacy/build/pdf.mjs";
import { downloadFile, drawSignature } from "../../dev/reportWorkflow.js";
import { drawSitePhoto } from "../../dev/sitePhotos.js";
import { findBuiltInTemplate } from "../../src/services/templates/builtInTemplates.js";
import {
  answerFrameItems,
  attachPhoto,
  completeInspection,
  createSite,
  scheduleInspection,
  startInspection,
} from "../support/factories.js";

const ELECTRICAL_TEMPLATE_ID = "49019e1c-b146-482d-a9c7-98df6f947b00";

/**
 * Runs a Frame inspection that `booker` schedules. `beforeCompletion(inspectionId)` may add photos.
 * Returns `{ projectId, siteId, inspectionId }`.
 */
export async function runFrameInspection(
  booker,
  inspector,
  { results, site, outcome, beforeCompletion } = {},
) {
  const { projectId, siteId } = site ?? (await createSite(booker));
  const inspectionId = await scheduleInspection(booker, {
    projectId,
    siteId,
    inspectorId: inspector.user.id,
  });
  await startInspection(inspector, inspectionId, {
    gpsLat: -33.6421,
    gpsLng: 150.8964,
    gpsAccuracyM: 6,
  });
  await answerFrameItems(inspector, inspectionId, results);
  await beforeCompletion?.(inspectionId);
  await completeInspection(inspector, inspectionId, { outcome });
  return { projectId, siteId, inspectionId };
}

/** Takes an unassigned defect to closed as `manager`, with an evidence photo. */
export async function closeDefect(manager, defectId) {
  await attachPhoto(manager, createEvidenceOwnerRef(defectId), {
    bytes: await drawSitePhoto("frame", { isFixed: true, width: 800, height: 600 }),
  });
  const transitions = [
    ["open", "in_progress"],
    ["in_progress", "pending_review"],
    ["pending_review", "closed"],
  ];
  await manager.applyOps(
    transitions.map(([from, to]) => manager.createOp("defectTransition", defectId, { from, to })),
  );
}

/** Completes and signs an electrical self-check of 3 circuits. The second fails its insulation test, then retests. */
export async function runElectricalSelfCheck(electrician) {
  const template = findBuiltInTemplate(ELECTRICAL_TEMPLATE_ID);
  const sectionInstances = ["Lights", "Kitchen power", "Oven"].map((name) => ({
    id: randomUUID(),
    sectionId: "circuit-tests",
    name,
    setupValues: { "cable-size": "2.5 mm²", "protective-device": "C16 RCBO" },
  }));
  const inspectionId = await scheduleInspection(electrician, {
    templateId: template.id,
    selfCheck: true,
  });
  await startInspection(electrician, inspectionId, {
    sectionInstances,
    setupValues: { "instrument-serial": "MFT-20417", "calibration-date": "2026-08-03" },
  });
  const entries = listChecklistEntries(template, { sectionInstances });
  const ops = entries.map(({ itemId, instanceId, item, instance }) => {
    const measuredValue = item.measurement && (item.measurement.min ? ">200" : "0.31");
    const isFailure = itemId === "insulation-resistance" && instance.name === "Kitchen power";
    const answer = isFailure
      ? {
          result: "fail",
          note: "Screw through the cable",
          measuredValue: "0.2",
          retestValue: "480",
        }
      : { result: "pass", measuredValue };
    return electrician.createOp("itemResult", inspectionId, { itemId, instanceId, ...answer });
  });
  await electrician.applyOps(ops);
  for (const entry of entries.filter(({ item }) => item.photoRequired))
    await attachPhoto(electrician, createItemOwnerRef(inspectionId, entry));
  const signatureUrl = await electrician.upload(await drawSignature(), { kind: "signature" });
  const declaration = {
    text: "I tested this installation and recorded the results truthfully.",
    name: electrician.user.name,
    licenceNumber: "444444C",
    signatureUrl,
    signedAt: electrician.server.clock.now().toISOString(),
  };
  await completeInspection(electrician, inspectionId, { declaration });
  return inspectionId;
}

/** Returns `{ text, pages }`; a page is `{ text, items, imageSizes }`, with sizes as `[width, height]` in pixels. */
export async function parsePdf(bytes) {
  const loadingTask = getDocument({ data: new Uint8Array(bytes), verbosity: 0 });
  const pdf = await loadingTask.promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const { fnArray, argsArray } = await page.getOperatorList();
    const text = items
      .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
      .join("")
      .replace(/\s+/g, " ");
    pages.push({
      text,
      items,
      imageSizes: argsArray
        .filter((args, index) => fnArray[index] === OPS.paintImageXObject)
        .map(([, width, height]) => [width, height]),
    });
  }
  await loadingTask.destroy();
  return { text: pages.map(({ text }) => text).join(" "), pages };
}

export async function readPreview(client, reportId) {
  return parsePdf(await downloadFile(client, `/reports/${reportId}/preview`));
}
