import { randomUUID } from "node:crypto";
import { drawAttendeeSignature } from "./siteDrawings.js";

/** Uploads `bytes` and returns the version of a document op that names them. */
export async function uploadVersion(
  client,
  bytes,
  fileName = "plan.pdf",
  mimeType = "application/pdf",
) {
  const fileUrl = await client.upload(bytes, { kind: "document" });
  return { id: randomUUID(), fileUrl, fileName, mimeType, sizeBytes: bytes.length };
}

/** Creates a document with one version. Returns `{ documentId, versionId, fileUrl }`. */
export async function createDocument(client, { bytes, fileName, mimeType, ...values }) {
  const version = await uploadVersion(client, bytes, fileName, mimeType);
  const documentId = await client.createRecord("document", {
    title: "Ground floor plan",
    kind: "plan",
    ...values,
    versions: [version],
  });
  return { documentId, versionId: version.id, fileUrl: version.fileUrl };
}

/** Uploads a drawn signature and returns the attendee of an induction op. */
export async function createAttendee(client, name, values) {
  return {
    id: randomUUID(),
    name,
    company: "Apex Carpentry",
    signatureUrl: await client.upload(await drawAttendeeSignature(name), { kind: "signature" }),
    at: client.server.clock.now().toISOString(),
    ...values,
  };
}
