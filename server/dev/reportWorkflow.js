import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { issueReport } from "../src/services/reports/reportIssue.js";

const SIGNATURE_PATH =
  "M20 120C40 40 60 20 62 60S58 130 80 70 110 50 108 100 130 110 150 84M240 40C200 20 180 120 225 112S270 50 262 110C280 70 300 70 298 104S340 100 345 84 318 84 330 104 390 92 430 72";

export function drawSignature() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="460" height="150"><path d="${SIGNATURE_PATH}" fill="none" stroke="#1F2D3B" stroke-width="5" stroke-linecap="round"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Returns a PNG of a house mark on a tile; a wider `width` repeats the mark. */
export function drawLogo({ width = 400, colour = "#0F5E66" } = {}) {
  const marks = Array.from(
    { length: Math.floor(width / 400) },
    (value, index) =>
      `<path transform="translate(${index * 400})" d="M80 235 200 110 320 235M115 300H285"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="400"><rect width="${width}" height="400" rx="90" fill="${colour}"/><g fill="none" stroke="#FFF" stroke-width="36" stroke-linecap="round" stroke-linejoin="round">${marks.join("")}</g></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Returns the new draft's id. */
export async function createReport(client, type, scope, overrides) {
  return (
    await client.post("/reports", { id: randomUUID(), type, scope, ...overrides }).expect(201)
  ).body.id;
}

export async function requestSignature(client, reportId, overrides) {
  const imageUrl = await client.upload(await drawSignature(), { kind: "signature" });
  return client.post(`/reports/${reportId}/signatures`, {
    name: client.user.name,
    imageUrl,
    ...overrides,
  });
}

/** Submits a draft as the first of `signers`, then signs it as each of them. */
export async function submitAndSign(reportId, ...signers) {
  await signers[0].post(`/reports/${reportId}/submit`).expect(200);
  for (const signer of signers) {
    const { status, body } = await requestSignature(signer, reportId);
    if (status !== 200) throw new Error(`signature status is ${status}: ${body.error.message}`);
  }
}

/** Approves and issues a signed report without waiting for a job worker. Returns the issued report. */
export async function approveAndIssue(approver, reportId) {
  await approver.post(`/reports/${reportId}/approve`).expect(200);
  await approver.post(`/reports/${reportId}/issue`).expect(200);
  await issueReport(
    approver.server.dependencies,
    { orgId: approver.orgId, reportId, membershipId: approver.membership.id },
    { isLastAttempt: true },
  );
  return approver.read(`/reports/${reportId}`);
}

export async function downloadFile(client, path) {
  return (await client.get(path).responseType("blob").expect(200)).body;
}
