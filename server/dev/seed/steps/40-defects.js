import { randomUUID } from "node:crypto";
import { addCalendarDays, getSeverityDefaults, getSiteTime } from "@stringline/domain/defectDates";
import { DAY_MS, HOUR_MS } from "@stringline/domain/limits";
import { createDefectOwnerRef, createEvidenceOwnerRef } from "@stringline/domain/ownerRef";
import sharp from "sharp";
import { sendDeadlineAlerts } from "../../../src/services/defects/deadlineAlerts.js";
import { createSystemContext, runWriteBatch } from "../../../src/services/records/runWriteBatch.js";
import { createMembership } from "../../../src/services/team/memberships.js";
import { drawSitePhoto } from "../../sitePhotos.js";
import { DEFECTS, INVITED_CONTRACTORS } from "../demoDefects.js";

const TIME_ZONE = "Australia/Sydney";
const PHOTO_SIZE = { width: 1000, height: 750 };
const MARKUP_COLOUR = "#EF2B2B";
/** The centre of the fault in each scene, in pixels of PHOTO_SIZE. */
const FAULT_CENTRES = {
  frame: [490, 120],
  roof: [590, 400],
  slab: [500, 480],
  pipes: [370, 330],
  switchboard: [740, 360],
  pool: [525, 430],
};

async function drawMarkup(original, scene) {
  const [x, y] = FAULT_CENTRES[scene];
  const markup = [
    {
      type: "circle",
      colour: MARKUP_COLOUR,
      points: [
        [x - 120, y - 100],
        [x + 120, y + 100],
      ],
    },
    {
      type: "arrow",
      colour: MARKUP_COLOUR,
      points: [
        [x + 250, y + 250],
        [x + 110, y + 110],
      ],
    },
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_SIZE.width}" height="${PHOTO_SIZE.height}" fill="none" stroke="${MARKUP_COLOUR}" stroke-width="14" stroke-linecap="round" stroke-linejoin="round">
    <ellipse cx="${x}" cy="${y}" rx="120" ry="100"/><path d="M${x + 250} ${y + 250}l-140-140m12 70-12-70 70 12"/></svg>`;
  return {
    markup,
    bytes: await sharp(original)
      .composite([{ input: Buffer.from(svg) }])
      .jpeg()
      .toBuffer(),
  };
}

async function createPhotoOp(client, ownerRef, { scene, isFixed, updatedAt }) {
  const original = await drawSitePhoto(scene, { ...PHOTO_SIZE, isFixed });
  const payload = {
    ownerRef,
    ...PHOTO_SIZE,
    takenAt: updatedAt,
    originalUrl: await client.upload(original),
  };
  if (!isFixed) {
    const { markup, bytes } = await drawMarkup(original, scene);
    Object.assign(payload, { markup, annotatedUrl: await client.upload(bytes) });
  }
  return client.createOp("photo", randomUUID(), payload, { updatedAt });
}

async function seedDefect(
  demo,
  contractorIds,
  { site, itemId, by, contractor, scene, ageDays, dueInDays, values, steps = [] },
) {
  const now = demo.server.clock.now();
  const getInstant = (stepNumber) =>
    new Date(now.getTime() - ageDays * DAY_MS + stepNumber * (DAY_MS - 2 * HOUR_MS)).toISOString();
  const author = demo.members[by];
  const defectId = randomUUID();
  const payload = {
    discipline: "building",
    ...values,
    siteId: demo.sites[site].siteId,
    ...(itemId && { itemId, inspectionId: demo.inspections.failedFrame.inspectionId }),
    priority: getSeverityDefaults(values.severity, now, TIME_ZONE).priority,
    dueDate: addCalendarDays(getSiteTime(now, TIME_ZONE).date, dueInDays),
    contractorMembershipId: contractorIds[contractor],
  };
  await author.applyOps([
    author.createOp("defect", defectId, payload, { updatedAt: getInstant(0) }),
    await createPhotoOp(author, createDefectOwnerRef(defectId), {
      scene,
      updatedAt: getInstant(0),
    }),
  ]);

  let from = "open";
  for (const [index, { by: actor, to, comment }] of steps.entries()) {
    const client = demo.members[actor];
    const updatedAt = getInstant(index + 1);
    const evidenceOps =
      to === "pending_review"
        ? [
            await createPhotoOp(client, createEvidenceOwnerRef(defectId), {
              scene,
              isFixed: true,
              updatedAt,
            }),
          ]
        : [];
    const op = to
      ? client.createOp("defectTransition", defectId, { from, to, comment }, { updatedAt })
      : client.createOp("defectComment", defectId, { comment }, { updatedAt });
    await client.applyOps([...evidenceOps, op]);
    from = to ?? from;
  }
  return defectId;
}

/** Adds `demo.defects`: a defect id under each key of DEFECTS. */
export default async function seedDefects(demo) {
  const { owner, contractor } = demo.members;
  const context = await createSystemContext(demo.server.dependencies, owner.orgId);
  const contractorIds = { apex: contractor.membership.id };
  await runWriteBatch(context, (batch) => {
    for (const [key, properties] of Object.entries(INVITED_CONTRACTORS))
      contractorIds[key] = createMembership(batch, { ...properties, role: "contractor" }).id;
  });
  demo.defects = {};
  for (const [key, defect] of Object.entries(DEFECTS))
    demo.defects[key] = await seedDefect(demo, contractorIds, defect);
  await sendDeadlineAlerts(demo.server.dependencies);
}
