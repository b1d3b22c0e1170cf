import { DAY_MS, HOUR_MS } from "@stringline/domain/limits";
import { PLAN_BY_PRODUCT_ID } from "@stringline/domain/plan";
import { isOwner } from "@stringline/domain/teamRules";
import { ApiError, assertAllowed } from "../../errors.js";
import { createSystemContext, runWriteBatch } from "../records/runWriteBatch.js";

// purchaseVerifier.verifyPurchase(purchaseToken) resolves with { subscriptionId, productId, orgId,
// expiresAt }, or with null for a token that the store does not know. It rejects during an outage.

/** A store charges for a renewal in the last day of a period, and may keep retrying afterwards. */
const RENEWAL_LEAD_MS = DAY_MS;
const RENEWAL_RETRY_MS = 60 * DAY_MS;
const OUTAGE_GRACE_MS = 6 * HOUR_MS;

function changeOrganisation(context, changes, writeSubscription) {
  async function stageChanges(batch) {
    await batch.load("organisation", [batch.orgId]);
    batch.update("organisation", batch.orgId, changes);
    await writeSubscription?.(batch.manager);
  }
  return runWriteBatch(context, stageChanges, { allowLapsed: true });
}

/** Returns why `purchase` cannot pay for the organisation, or null. */
function findRefusalReason({ organisation, clock }, purchase) {
  if (!purchase) return "unknown_purchase";
  if (!PLAN_BY_PRODUCT_ID.has(purchase.productId)) return "unknown_product";
  if (purchase.orgId !== organisation.id) return "other_organisation";
  return Date.parse(purchase.expiresAt) > clock.now().getTime() ? null : "expired";
}

function createRefusal(reason) {
  return new ApiError("purchase_refused", `purchase is refused: ${reason}`, { reason });
}

function getPlanChanges({ productId, expiresAt }) {
  return { plan: PLAN_BY_PRODUCT_ID.get(productId), planExpiresAt: expiresAt };
}

/** Records the plan that the verifier reports for `purchaseToken`. */
export async function recordPurchase(context, purchaseToken) {
  const { membership, organisation, purchaseVerifier, logger } = context;
  assertAllowed(isOwner(membership), "buy a plan");
  if (!purchaseVerifier) throw createRefusal("no_verifier");
  const purchase = await purchaseVerifier.verifyPurchase(purchaseToken).catch((error) => {
    logger.error({ err: error }, "purchase verification failed");
    throw new ApiError("unavailable", "purchaseVerifier did not answer");
  });
  const refusalReason = findRefusalReason(context, purchase);
  if (refusalReason) throw createRefusal(refusalReason);
  const { subscriptionId } = purchase;
  await changeOrganisation(context, getPlanChanges(purchase), async (manager) => {
    const subscription = await manager.findOneBy("subscription", { subscriptionId });
    if (subscription && subscription.orgId !== organisation.id)
      throw createRefusal("other_organisation");
    await manager.upsert(
      "subscription",
      { orgId: organisation.id, subscriptionId, purchaseToken },
      ["orgId"],
    );
  });
}

/** For an invoiced customer. A null `planExpiresAt` never lapses. Store renewals no longer apply. */
export async function setInvoicedPlan(dependencies, { orgId, plan, planExpiresAt }) {
  const context = await createSystemContext(dependencies, orgId);
  if (!context) throw new ApiError("not_found", `organisation ${orgId} does not exist`);
  await changeOrganisation(context, { plan, planExpiresAt }, (manager) =>
    manager.delete("subscription", { orgId }),
  );
  return context.organisation;
}

async function verifyRenewal(context, purchaseToken) {
  const { organisation, purchaseVerifier, clock, logger } = context;
  let purchase;
  try {
    purchase = await purchaseVerifier.verifyPurchase(purchaseToken);
  } catch (error) {
    logger.error({ err: error, orgId: organisation.id }, "renewal verification failed");
    // An outage must not lapse an active plan, nor revive a lapsed one.
    const nowMs = clock.now().getTime();
    const remainingMs = Date.parse(organisation.planExpiresAt) - nowMs;
    if (remainingMs > 0 && remainingMs < OUTAGE_GRACE_MS)
      await changeOrganisation(context, {
        planExpiresAt: new Date(nowMs + OUTAGE_GRACE_MS).toISOString(),
      });
    return;
  }
  if (!findRefusalReason(context, purchase) && purchase.expiresAt !== organisation.planExpiresAt)
    await changeOrganisation(context, getPlanChanges(purchase));
}

async function verifyDueRenewals(dependencies) {
  const nowMs = dependencies.clock.now().getTime();
  const subscriptions = await dependencies.dataSource
    .createQueryBuilder("subscription", "subscription")
    .innerJoin("organisation", "organisation", "organisation.id = subscription.orgId")
    .where("organisation.planExpiresAt BETWEEN :earliest AND :latest", {
      earliest: new Date(nowMs - RENEWAL_RETRY_MS),
      latest: new Date(nowMs + RENEWAL_LEAD_MS),
    })
    .getMany();
  for (const { orgId, purchaseToken } of subscriptions)
    await verifyRenewal(await createSystemContext(dependencies, orgId), purchaseToken);
}

/** "lapsed" is derived at read time, so the record is sent through the feed again once it applies. */
async function publishLapsedPlans(dependencies) {
  const endsAt =
    "CASE WHEN organisation.plan = 'trial' THEN organisation.trialEndsAt ELSE organisation.planExpiresAt END";
  const organisations = await dependencies.dataSource
    .createQueryBuilder("organisation", "organisation")
    .where(`${endsAt} <= :now AND organisation.updatedAt < ${endsAt}`, {
      now: dependencies.clock.now(),
    })
    .getMany();
  for (const organisation of organisations)
    await changeOrganisation({ ...dependencies, organisation }, {});
}

export async function refreshPlans(dependencies) {
  if (dependencies.purchaseVerifier) await verifyDueRenewals(dependencies);
  await publishLapsedPlans(dependencies);
}
