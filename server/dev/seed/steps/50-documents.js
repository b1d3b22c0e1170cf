import { randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS } from "@stringline/domain/limits";
import { FRAME_TEMPLATE_ID } from "../../apiClient.js";
import { drawLetterPdf, drawPlanPdf } from "../../siteDrawings.js";
import { createAttendee, createDocument, uploadVersion } from "../../siteRecords.js";

const TIE_DOWN_SHEET = {
  title: "Tie-down plan",
  number: "S201",
  hasTieDowns: true,
  notes: [
    "Wind classification N2.",
    "TD1: 30 x 0.8 mm strap, top plate to stud.",
    "Fix each end with four 2.8 mm nails.",
  ],
};
/** Keyed as `demo.defects`; fractions of the page. */
const PINS = {
  overdueTruss: { x: 0.19, y: 0.3 },
  reviewStraps: { x: 0.465, y: 0.155 },
  openTrussBinder: { x: 0.21, y: 0.7 },
  closedMembrane: { x: 0.7, y: 0.74 },
};
const TOPICS = [
  "Site rules, hours and sign-in",
  "Site hazards and their controls",
  "Emergency procedures and assembly point",
  "Personal protective equipment",
  "Working at heights and scaffolds",
];
/** An attendee is `[name, company, whiteCardNumber]`. */
const INDUCTIONS = [
  {
    site: "lot14",
    ageDays: 12,
    attendees: [
      ["Dan Ruiz", "Apex Carpentry", "CGI0000101"],
      ["Kiri Walker", "Apex Carpentry", "CGI0000102"],
      ["Marco Bellini", "Hills Concreting", "CGI0000103"],
    ],
  },
  {
    site: "lot14",
    ageDays: 5,
    attendees: [
      ["Nikos Pappas", "Coastal Air", "CGI0000104"],
      ["Tony Haddad", "Northgate Homes", null],
    ],
  },
  { site: "lot9", ageDays: 4, attendees: [["Holly Tran", "Flowrite Plumbing", "CGI0000105"]] },
];

function getPastInstant(demo, ageDays, offsetMinutes = 0) {
  return new Date(
    demo.server.clock.now().getTime() - ageDays * DAY_MS + offsetMinutes * MINUTE_MS,
  ).toISOString();
}

async function seedTieDownPlan(demo) {
  const { staff, manager } = demo.members;
  const documentId = randomUUID();
  const uploadRevision = async (client, revision) =>
    uploadVersion(
      client,
      await drawPlanPdf({ sheets: [{ ...TIE_DOWN_SHEET, revision }] }),
      `S201 Tie-down plan rev ${revision}.pdf`,
    );
  const values = { projectId: demo.sites.lot14.projectId, title: "Tie-down plan", kind: "plan" };
  const latestVersion = await uploadRevision(manager, "B");
  await staff.applyOps([
    staff.createOp(
      "document",
      documentId,
      { ...values, versions: [await uploadRevision(staff, "A")] },
      { updatedAt: getPastInstant(demo, 24) },
    ),
    ...["top-plates", "truss-tie-down"].map((itemId) =>
      staff.createOp("documentLink", randomUUID(), {
        documentId,
        templateId: FRAME_TEMPLATE_ID,
        itemId,
      }),
    ),
  ]);
  await manager.applyOps([
    manager.createOp(
      "document",
      documentId,
      { versions: [latestVersion] },
      { updatedAt: getPastInstant(demo, 13) },
    ),
    ...Object.entries(PINS).map(([key, point]) =>
      manager.createOp("defect", demo.defects[key], {
        planPosition: { documentId, versionId: latestVersion.id, page: 1, ...point },
      }),
    ),
  ]);
  return documentId;
}

async function seedInduction(demo, { site, ageDays, attendees }) {
  const { manager } = demo.members;
  await manager.createRecord("induction", {
    siteId: demo.sites[site].siteId,
    heldAt: getPastInstant(demo, ageDays),
    topics: TOPICS,
    attendees: await Promise.all(
      attendees.map(([name, company, whiteCardNumber], index) =>
        createAttendee(manager, name, {
          company,
          whiteCardNumber,
          at: getPastInstant(demo, ageDays, 15 + index),
        }),
      ),
    ),
  });
}

/** Adds `demo.documents`: `tieDownPlan`, a document id. */
export default async function seedDocuments(demo) {
  demo.documents = { tieDownPlan: await seedTieDownPlan(demo) };
  await createDocument(demo.members.staff, {
    projectId: demo.sites.lot14.projectId,
    title: "Truss design certificate",
    kind: "certificate",
    fileName: "Truss certificate Lot 14.pdf",
    bytes: await drawLetterPdf("Truss design certificate", [
      "Lot 14, 8 Wattle St, Box Hill NSW 2765",
      "The roof trusses are designed for wind classification N2 and a concrete tile roof. Install and brace them to AS 4440.",
    ]),
  });
  for (const induction of INDUCTIONS) await seedInduction(demo, induction);
}
