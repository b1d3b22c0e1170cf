import { randomUUID } from "node:crypto";
import { TZDate } from "@date-fns/tz";
import { MINUTE_MS } from "@stringline/domain/limits";
import { createItemOwnerRef } from "@stringline/domain/ownerRef";
import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";
import { listBuiltInTemplates } from "../../../src/services/templates/builtInTemplates.js";
import { drawSitePhoto } from "../../sitePhotos.js";

const PHOTO_SIZE = { width: 1200, height: 900 };

// `dayOffset` counts from today and `time` is Sydney time. A visit with `run` has been started:
// its items pass unless `results` says otherwise, and with `answeredCount` it is left in progress.
const VISITS = {
  earlierSlab: {
    template: "Slab pre-pour",
    site: "lot14",
    dayOffset: -12,
    time: "07:00",
    durationMin: 45,
    run: {},
  },
  passedFrame: {
    template: "Frame",
    site: "unit3",
    dayOffset: -7,
    time: "10:30",
    run: { photos: { bracing: "frame" } },
  },
  failedFrame: {
    template: "Frame",
    site: "lot15",
    dayOffset: -4,
    time: "09:00",
    run: {
      results: {
        "subfloor-vents": { result: "na", note: "Slab on ground." },
        "subfloor-clearance": { result: "na", note: "Slab on ground." },
        noggings: { result: "fail", note: "Noggings missing in the hallway wall." },
        "holes-notches": { result: "fail", note: "Laundry stud notched 35 mm for the waste pipe." },
        "top-plates": { result: "fail", note: "Straps missing at three studs, north wall." },
        condition: {
          result: "monitor",
          note: "Bottom plates wet after rain. Check again before lining.",
        },
      },
      photos: { noggings: "frame", "top-plates": "frame", "truss-position": "roof" },
    },
  },
  overdue: {
    template: "Electrical rough-in",
    site: "unit3",
    inspector: "electrician",
    dayOffset: -2,
    time: "14:00",
  },
  completedSlab: {
    template: "Slab pre-pour",
    site: "lot9",
    dayOffset: 0,
    time: "07:30",
    durationMin: 45,
    run: { photos: { chairs: "slab" } },
  },
  inProgressFrame: {
    template: "Frame",
    site: "lot14",
    dayOffset: 0,
    time: "09:15",
    run: {
      answeredCount: 14,
      results: {
        "holes-notches": { result: "fail", note: "Two studs over-notched behind the ensuite." },
      },
      photos: { "holes-notches": "frame" },
    },
  },
  plumbingToday: {
    template: "Plumbing rough-in",
    site: "unit3",
    inspector: "plumber",
    dayOffset: 0,
    time: "13:00",
    durationMin: 30,
  },
  scheduledToday: { template: "Frame", site: "lot9", dayOffset: 0, time: "15:00" },
  drainageTomorrow: {
    template: "Sanitary drainage",
    site: "lot9",
    inspector: "plumber",
    dayOffset: 1,
    time: "08:00",
    durationMin: 45,
  },
  cancelled: {
    template: "Gas installation",
    site: "lot15",
    inspector: "plumber",
    dayOffset: 2,
    time: "11:00",
    cancellationReason: "The owner has chosen an all-electric kitchen.",
  },
  verification: {
    template: "Electrical verification",
    site: "unit3",
    inspector: "electrician",
    dayOffset: 3,
    time: "13:30",
    durationMin: 90,
  },
  prePlaster: { template: "Pre-plaster", site: "unit3", dayOffset: 1, time: "10:00" },
  poolBarrier: {
    template: "Pool barrier",
    site: "seaview",
    dayOffset: 3,
    time: "09:30",
    recurrenceIntervalMonths: 36,
  },
  siteSafety: {
    template: "Site safety",
    site: "lot14",
    inspector: "manager",
    dayOffset: 4,
    time: "07:00",
    durationMin: 30,
    recurrenceIntervalMonths: 1,
  },
  fireSafety: {
    template: "Fire safety",
    site: "seaview",
    inspector: "electrician",
    dayOffset: 7,
    time: "09:00",
    durationMin: 120,
    recurrenceIntervalMonths: 12,
  },
  waterproofing: {
    template: "Waterproofing",
    site: "unit3",
    dayOffset: 9,
    time: "11:00",
    durationMin: 45,
  },
};

function findTemplate(name) {
  const template = listBuiltInTemplates().find((candidate) => candidate.name === name);
  if (!template) throw new Error(`no built-in template is named ${name}`);
  return template;
}

function getScheduledStart(now, { dayOffset, time }) {
  const [hours, minutes] = time.split(":").map(Number);
  const day = addDays(new TZDate(now, "Australia/Sydney"), dayOffset);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 }).getTime();
}

const addMinutes = (timeMs, minuteCount) =>
  new Date(timeMs + minuteCount * MINUTE_MS).toISOString();

async function runInspection(inspector, { inspectionId, template, startMs, run, drawPhoto }) {
  const { answeredCount, results = {}, photos = {} } = run;
  const items = template.sections.flatMap((section) => section.items).slice(0, answeredCount);
  const ops = [
    inspector.createOp("inspection", inspectionId, {
      status: "in_progress",
      templateVersion: template.version,
      startedAt: addMinutes(startMs, 4),
    }),
    ...items.map(({ id }) =>
      inspector.createOp("itemResult", inspectionId, {
        itemId: id,
        result: "pass",
        note: "",
        ...results[id],
      }),
    ),
  ];
  for (const [itemId, scene] of Object.entries(photos)) {
    ops.push(
      inspector.createOp("photo", randomUUID(), {
        ownerRef: createItemOwnerRef(inspectionId, { itemId }),
        originalUrl: await inspector.upload(await drawPhoto(scene)),
        takenAt: addMinutes(startMs, 18),
        ...PHOTO_SIZE,
      }),
    );
  }
  if (!answeredCount)
    ops.push(
      inspector.createOp("inspection", inspectionId, {
        status: "completed",
        completedAt: addMinutes(startMs, 41),
      }),
    );
  await inspector.applyOps(ops);
}

/** Adds `demo.inspections`: `{ inspectionId, projectId, siteId, templateId }` by key of VISITS. */
export default async function seedInspections(demo) {
  const { manager } = demo.members;
  const photosByScene = {};
  const drawPhoto = (scene) => (photosByScene[scene] ??= drawSitePhoto(scene, PHOTO_SIZE));
  demo.inspections = {};

  for (const [key, visit] of Object.entries(VISITS)) {
    const { site, run, cancellationReason, durationMin = 60, recurrenceIntervalMonths } = visit;
    const inspector = demo.members[visit.inspector ?? "inspector"];
    const template = findTemplate(visit.template);
    const startMs = getScheduledStart(demo.server.clock.now(), visit);
    const subject = { ...demo.sites[site], templateId: template.id };
    const inspectionId = await manager.createRecord("inspection", {
      ...subject,
      inspectorId: inspector.user.id,
      scheduledStart: addMinutes(startMs, 0),
      durationMin,
      recurrenceIntervalMonths,
    });
    demo.inspections[key] = { inspectionId, ...subject };
    if (run) await runInspection(inspector, { inspectionId, template, startMs, run, drawPhoto });
    if (cancellationReason)
      await manager.applyOps([
        manager.createOp("inspection", inspectionId, { status: "cancelled", cancellationReason }),
      ]);
  }
}
