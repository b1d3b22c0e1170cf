import {
  createInductionSchema,
  MAX_INDUCTION_ATTENDEES,
} from "@stringline/domain/schemas/induction";
import { canChangeInduction } from "@stringline/domain/siteRules";
import { z } from "zod";
import { ApiError, assertAllowed, createNotFoundError } from "../../errors.js";
import { parseInput } from "../../validation.js";
import { loadMedia, referenceOwnMedia } from "../media/mediaReferences.js";
import { addConflict } from "../sync/conflicts.js";
import { assertFieldsUnchanged } from "../sync/immutableFields.js";
import { listChangedFields, mergeFields } from "../sync/mergeFields.js";

const inductionSchema = createInductionSchema(z).partial({ topics: true });

function createInduction(batch, op) {
  const { siteId, heldAt, topics = [] } = parseInput(inductionSchema, op.payload);
  batch.create("induction", {
    id: op.recordId,
    projectId: batch.require("site", siteId).projectId,
    siteId,
    heldAt: op.correctInstant(heldAt),
    inductorName: batch.membership.name,
    topics,
    attendees: [],
  });
}

/** Attendees sign for the topics as they stood, so nothing changes after the first signature. */
function assertChangeable(batch, induction) {
  assertAllowed(canChangeInduction(batch.membership, induction), "change this induction");
  if (induction.attendees.length > 0)
    throw new ApiError("immutable_field", `induction ${induction.id} has signed attendees`);
}

function updateInduction(batch, op, induction) {
  const { siteId, attendees, ...values } = op.payload;
  assertFieldsUnchanged(induction, op.payload, ["siteId"]);
  if (listChangedFields(induction, values).length === 0) return;
  assertChangeable(batch, induction);
  if (values.heldAt) values.heldAt = op.correctInstant(values.heldAt);
  mergeFields(batch, op, { entity: "induction", values });
}

function addAttendee(batch, op, attendee) {
  const { id, attendees } = batch.get("induction", op.recordId);
  const signedEntry = attendees.find((entry) => entry.id === attendee.id);
  if (signedEntry) {
    assertFieldsUnchanged(signedEntry, attendee, [
      "name",
      "company",
      "whiteCardNumber",
      "signatureUrl",
    ]);
    return;
  }
  if (attendees.length >= MAX_INDUCTION_ATTENDEES)
    throw new ApiError(
      "too_large",
      `attendee count exceeds MAX_INDUCTION_ATTENDEES ${MAX_INDUCTION_ATTENDEES}`,
    );
  referenceOwnMedia(batch, attendee.signatureUrl, { entity: "induction", id });
  const entry = {
    whiteCardNumber: null,
    ...attendee,
    at: op.correctInstant(attendee.at),
    collectedByUserId: batch.userId,
  };
  batch.update("induction", id, { attendees: [...attendees, entry] });
}

export default {
  entity: "induction",
  payloadSchema: inductionSchema.partial(),
  async load(batch, ops) {
    await Promise.all([
      batch.load(
        "induction",
        ops.map((op) => op.recordId),
      ),
      batch.load(
        "site",
        ops.map((op) => op.payload.siteId),
      ),
      loadMedia(
        batch,
        ops.flatMap((op) => op.payload.attendees ?? []).map(({ signatureUrl }) => signatureUrl),
      ),
    ]);
  },
  applyUpsert(batch, op) {
    const { attendees = [] } = op.payload;
    const induction = batch.get("induction", op.recordId);
    if (induction?.deleted) {
      const { id } = addConflict(batch, op, { kind: "deleted" });
      for (const { signatureUrl } of attendees)
        referenceOwnMedia(batch, signatureUrl, { entity: "conflict", id });
      return;
    }
    if (induction) updateInduction(batch, op, induction);
    else createInduction(batch, op);
    for (const attendee of attendees) addAttendee(batch, op, attendee);
  },
  applyDelete(batch, op) {
    const induction = batch.get("induction", op.recordId);
    if (!induction) throw createNotFoundError("induction", op.recordId);
    assertChangeable(batch, induction);
    batch.delete("induction", induction.id);
  },
};
