import { randomUUID } from "node:crypto";
import { listChecklistEntries } from "@stringline/domain/checklist";
import { DAY_MS, MINUTE_MS } from "@stringline/domain/limits";
import { createEvidenceOwnerRef } from "@stringline/domain/ownerRef";
import { listBuiltInTemplates } from "../../../src/services/templates/builtInTemplates.js";
import { drawSignature } from "../../reportWorkflow.js";
import { drawSitePhoto } from "../../sitePhotos.js";

const PHOTO_SIZE = { width: 1024, height: 768 };
const CALIBRATION_DATE = new Date(Date.now() - 120 * DAY_MS).toISOString().slice(0, 10);

function createCircuit(
  name,
  cableSize,
  protectiveDevice,
  [earth, insulation, faultLoop, tripTime],
) {
  return {
    name,
    setupValues: { "cable-size": cableSize, "protective-device": protectiveDevice },
    readings: {
      "earth-continuity": earth,
      "insulation-resistance": insulation,
      "fault-loop": faultLoop,
      "rcd-operation": tripTime,
    },
  };
}

const ELECTRICAL_CHECK = {
  templateName: "Electrical verification",
  site: { name: "Unit 2", address: "Unit 2, 17 Boronia Ave, Epping NSW 2121" },
  location: { gpsLat: -33.7772, gpsLng: 151.0745, gpsAccuracyM: 8 },
  ageMs: DAY_MS,
  setupValues: { "instrument-serial": "MFT-20417", "calibration-date": CALIBRATION_DATE },
  readings: { "main-earth": "0.21", "mains-insulation": ">200" },
  instances: [
    createCircuit("Lights 1", "1.5 mm²", "10 A RCBO", ["0.42", ">200", "0.94", "24"]),
    createCircuit("Kitchen power", "2.5 mm²", "20 A RCBO", ["0.31", "0.6", "0.71", "22"]),
    createCircuit("Oven", "6 mm²", "32 A RCBO", ["0.18", ">200", "0.48", "27"]),
  ],
};

const PLUMBING_CHECK = {
  templateName: "Plumbing fit-off",
  site: { name: "12 Kurrajong Cres", address: "12 Kurrajong Cres, Penrith NSW 2750" },
  location: { gpsLat: -33.7489, gpsLng: 150.7063, gpsAccuracyM: 5 },
  ageMs: 25 * MINUTE_MS,
  answeredCount: 15,
  readings: { "static-pressure": "460", "stored-temperature": "63" },
  instances: [
    {
      name: "Main shower",
      setupValues: { "fixture-type": "Shower" },
      readings: { "delivered-temperature": "47.5", flow: "8.5" },
    },
    {
      name: "Ensuite basin",
      setupValues: { "fixture-type": "Basin" },
      readings: { "delivered-temperature": "48" },
    },
  ],
};

/** Starts `check` at a site of its own, and passes its first `answeredCount` entries, or all. */
async function startSelfCheck(member, projectId, check) {
  const template = listBuiltInTemplates().find(({ name }) => name === check.templateName);
  const sectionId = template.sections.find((section) => section.repeatable).id;
  const sectionInstances = check.instances.map((instance) => ({
    id: randomUUID(),
    sectionId,
    ...instance,
  }));
  const startedAt = new Date(member.server.clock.now().getTime() - check.ageMs).toISOString();
  const siteId = await member.createRecord("site", {
    projectId,
    timeZone: "Australia/Sydney",
    ...check.site,
  });
  const inspectionId = await member.createRecord("inspection", {
    projectId,
    siteId,
    templateId: template.id,
    inspectorId: member.user.id,
    scheduledStart: startedAt,
    durationMin: 30,
    status: "in_progress",
    startedAt,
    ...check.location,
    setupValues: check.setupValues,
    sectionInstances: sectionInstances.map(({ readings, ...instance }) => instance),
  });
  const entries = listChecklistEntries(template, { sectionInstances }).slice(
    0,
    check.answeredCount,
  );
  await member.applyOps(
    entries.map(({ itemId, instanceId, instance }) =>
      member.createOp("itemResult", inspectionId, {
        itemId,
        instanceId,
        result: "pass",
        measuredValue: (instance ?? check).readings[itemId],
      }),
    ),
  );
  return { inspectionId, projectId, siteId, sectionInstances, startedAt };
}

async function fixAndSign(electrician, { inspectionId, siteId, sectionInstances, startedAt }) {
  const finishedAt = new Date(Date.parse(startedAt) + 28 * MINUTE_MS).toISOString();
  const createOp = (entity, recordId, payload) =>
    electrician.createOp(entity, recordId, payload, { updatedAt: finishedAt });
  const entry = { itemId: "insulation-resistance", instanceId: sectionInstances[1].id };
  const defectId = randomUUID();
  const originalUrl = await electrician.upload(
    await drawSitePhoto("switchboard", { isFixed: true, ...PHOTO_SIZE }),
  );
  const declaration = {
    text: "I carried out the checks and tests in this record, and the results and readings are true and correct.",
    name: electrician.user.name,
    licenceNumber: electrician.membership.licences[0].number,
    signatureUrl: await electrician.upload(await drawSignature(), { kind: "signature" }),
    signedAt: finishedAt,
  };
  await electrician.applyOps([
    createOp("itemResult", inspectionId, {
      ...entry,
      result: "fail",
      note: "Screw through the cable behind the splashback.",
      measuredValue: "0.6",
      retestValue: ">200",
    }),
    createOp("defect", defectId, {
      ...entry,
      siteId,
      inspectionId,
      title: "Low insulation resistance",
      severity: "high",
      priority: "P1",
      trade: "Electrician",
      locationDescription: "Kitchen power",
    }),
    createOp("photo", randomUUID(), {
      ownerRef: createEvidenceOwnerRef(defectId),
      originalUrl,
      takenAt: finishedAt,
      ...PHOTO_SIZE,
    }),
    createOp("defectTransition", defectId, { from: "open", to: "in_progress" }),
    createOp("defectTransition", defectId, {
      from: "in_progress",
      to: "pending_review",
      comment: "Replaced the damaged length of cable.",
    }),
    createOp("defectTransition", defectId, {
      from: "pending_review",
      to: "closed",
      comment: "Fixed on site.",
    }),
    createOp("inspection", inspectionId, {
      status: "completed",
      completedAt: finishedAt,
      outcome: "satisfactory",
      declaration,
    }),
  ]);
}

/** Adds `demo.selfChecks`: a signed `electrical` one with a fix, and a `plumbing` one under way. */
export default async function seedSelfChecks(demo) {
  const { electrician, plumber } = demo.members;
  const project = (await electrician.read("/projects")).items.find(
    ({ holdsSelfChecks }) => holdsSelfChecks,
  );
  const electrical = await startSelfCheck(electrician, project.id, ELECTRICAL_CHECK);
  await fixAndSign(electrician, electrical);
  demo.selfChecks = {
    electrical,
    plumbing: await startSelfCheck(plumber, project.id, PLUMBING_CHECK),
  };
}
