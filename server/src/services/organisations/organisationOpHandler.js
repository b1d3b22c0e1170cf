import { canEditOrganisation } from "@stringline/domain/permissions";
import { createOrganisationSchema } from "@stringline/domain/schemas/organisation";
import { z } from "zod";
import { assertAllowed } from "../../errors.js";
import { loadMedia, referenceMedia } from "../media/mediaReferences.js";
import { mergeFields } from "../sync/mergeFields.js";

export default {
  entity: "organisation",
  payloadSchema: createOrganisationSchema(z).partial(),
  async load(batch, ops) {
    await batch.load("organisation", [batch.orgId]);
    await loadMedia(
      batch,
      ops.map((op) => op.payload.logoUrl),
    );
  },
  applyUpsert(batch, op) {
    assertAllowed(canEditOrganisation(batch.membership), "change the organisation");
    batch.require("organisation", op.recordId);
    referenceMedia(batch, op.payload.logoUrl, { entity: "organisation", id: op.recordId });
    mergeFields(batch, op, { entity: "organisation", values: op.payload });
  },
};
