import { pickProperties } from "@stringline/domain/collections";
import { isContractor } from "@stringline/domain/permissions";
import { getEffectivePlan } from "@stringline/domain/plan";

const CONTRACTOR_PROPERTIES = ["id", "name", "colour", "logoUrl", "plan"];

export function serializeOrganisation(organisation, membership, now) {
  const data = { ...organisation, plan: getEffectivePlan(organisation, now) };
  return isContractor(membership) ? pickProperties(data, CONTRACTOR_PROPERTIES) : data;
}

export default {
  entity: "organisation",
  feedOrder: 10,
  getVisibility: () => true,
  serialize: ({ context, membership }, organisations) =>
    organisations.map((organisation) =>
      serializeOrganisation(organisation, membership, context.clock.now()),
    ),
};
