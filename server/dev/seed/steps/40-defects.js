import { randomUUID } from "node:crypto";
import { addCalendarDays, getSeverityDefaults, getSiteTime } from "@stringline/domain/defectDates";
import { DAY_MS, HOUR_MS } from "@stringline/domain/limits";
import { createDefectOwnerRef, createEvidenceOwnerRef } from "@stringline/domain/ownerRef";
import sharp from "sharp";
import { createSystemContext, runWriteBatch } from "../../../src/services/records/runWriteBatch.js";
import { createMembership } from "../../../src/services/team/memberships.js";
import { drawSitePhoto } from "../../sitePhotos.js";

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

const INVITED_CONTRACTORS = {
  air: {
    name: "Nikos Pappas",
    email: "nikos@coastalair.example",
    company: "Coastal Air",
    trade: "Air conditioning",
  },
  plumbing: {
    name: "Holly Tran",
    email: "holly@flowrite.example",
    company: "Flowrite Plumbing",
    trade: "Plumber",
  },
  fencing: {
    name: "Ben Okoro",
    email: "ben@hunterfencing.example",
    company: "Hunter Fencing",
    trade: "Fencer",
  },
};

const START = { by: "contractor", to: "in_progress" };
const createReview = (comment, by = "contractor") => ({ by, to: "pending_review", comment });

/** `ageDays` dates the defect and `dueInDays` its due date; `steps` are its transitions and comments. */
const DEFECTS = {
  closedMembrane: {
    site: "lot14",
    by: "inspector",
    scene: "slab",
    ageDays: 11,
    dueInDays: -9,
    values: {
      title: "Vapour barrier torn at floor waste",
      severity: "high",
      trade: "Concreter",
      codeRef: "AS 2870",
      locationDescription: "Ground floor, ensuite",
      discipline: "structural",
    },
    steps: [
      { by: "inspector", to: "in_progress" },
      createReview("Patched and taped before the pour.", "inspector"),
      { by: "manager", to: "closed" },
    ],
  },
  closedBracing: {
    site: "lot9",
    by: "inspector",
    contractor: "apex",
    scene: "frame",
    ageDays: 8,
    dueInDays: -3,
    values: {
      title: "Bracing not fixed to top plate",
      severity: "medium",
      trade: "Carpenter",
      codeRef: "AS 1684.2",
      locationDescription: "Ground floor, garage",
    },
    steps: [
      START,
      createReview("Strap brace wrapped and nailed off."),
      { by: "inspector", to: "closed" },
    ],
  },
  overdueTruss: {
    site: "lot14",
    by: "inspector",
    contractor: "air",
    scene: "roof",
    ageDays: 4,
    dueInDays: -2,
    values: {
      title: "Truss web cut for ductwork",
      severity: "critical",
      trade: "Air conditioning",
      codeRef: "AS 4440",
      locationDescription: "Roof space, over bedroom 2",
      discipline: "structural",
      description:
        "Reroute the duct. The truss maker must certify the repair before the roof is loaded.",
    },
  },
  reviewStraps: {
    site: "lot14",
    by: "inspector",
    contractor: "apex",
    scene: "frame",
    ageDays: 2,
    dueInDays: 3,
    values: {
      title: "Tie-down straps missing, north wall",
      severity: "high",
      trade: "Carpenter",
      codeRef: "AS 1684.2",
      discipline: "structural",
    },
    steps: [START, createReview("Straps fitted to all three studs.")],
  },
  sentBackLintel: {
    site: "lot9",
    by: "inspector",
    contractor: "apex",
    scene: "frame",
    ageDays: 5,
    dueInDays: 4,
    values: {
      title: "Lintel undersized over garage door",
      severity: "high",
      trade: "Carpenter",
      codeRef: "AS 1684.2",
      locationDescription: "Ground floor, garage",
      discipline: "structural",
      description: "Drawing S04 calls for a 300 × 63 LVL.",
    },
    steps: [
      START,
      createReview("New LVL is in."),
      {
        by: "inspector",
        to: "in_progress",
        comment: "The lintel is right, but it needs a second jamb stud at the east end.",
      },
    ],
  },
  notchedStud: {
    site: "lot9",
    by: "inspector",
    contractor: "plumbing",
    scene: "pipes",
    ageDays: 3,
    dueInDays: 8,
    values: {
      title: "Stud notched too deep at laundry",
      severity: "medium",
      trade: "Plumber",
      codeRef: "AS 1684.2",
      locationDescription: "Ground floor, laundry",
    },
    steps: [
      { by: "staff", to: "in_progress" },
      { by: "staff", comment: "Holly is back on site this week with stud shoes." },
    ],
  },
  openNogging: {
    site: "lot9",
    by: "inspector",
    contractor: "apex",
    scene: "frame",
    ageDays: 1,
    dueInDays: 11,
    values: {
      title: "Nogging missing in hallway",
      severity: "low",
      trade: "Carpenter",
      codeRef: "AS 1684.2",
      locationDescription: "Level 1, hallway",
    },
  },
  openTrussBinder: {
    site: "lot14",
    by: "inspector",
    contractor: "apex",
    scene: "roof",
    ageDays: 1,
    dueInDays: 6,
    values: {
      title: "Web brace not installed",
      severity: "medium",
      trade: "Carpenter",
      codeRef: "AS 4440",
      locationDescription: "Roof space, over garage",
      discipline: "structural",
    },
  },
  unclippedPipes: {
    site: "unit3",
    by: "plumber",
    scene: "pipes",
    ageDays: 2,
    dueInDays: 5,
    values: {
      title: "Water lines not clipped at stud",
      severity: "medium",
      trade: "Plumber",
      codeRef: "AS/NZS 3500.1",
      locationDescription: "Level 1, bathroom",
      discipline: "plumbing",
    },
    steps: [{ by: "plumber", to: "in_progress" }],
  },
  openSwitchboard: {
    site: "unit3",
    by: "electrician",
    scene: "switchboard",
    ageDays: 3,
    dueInDays: -1,
    values: {
      title: "Pole fillers missing from switchboard",
      severity: "high",
      trade: "Electrician",
      codeRef: "AS/NZS 3000",
      locationDescription: "Garage",
      discipline: "electrical",
    },
  },
  poolFenceGap: {
    site: "seaview",
    by: "manager",
    contractor: "fencing",
    scene: "pool",
    ageDays: 1,
    dueInDays: 1,
    values: {
      title: "Gap over 100 mm in pool fence",
      severity: "critical",
      trade: "Fencer",
      codeRef: "AS 1926.1",
      locationDescription: "Pool, east side",
      discipline: "pool",
    },
  },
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
  { site, by, contractor, scene, ageDays, dueInDays, values, steps = [] },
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
}
