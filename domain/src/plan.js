import { DAY_MS } from "./limits.js";

export const PLAN_LABELS = {
  trial: "Free trial",
  starter: "Starter",
  professional: "Professional",
  enterprise: "Enterprise",
  lapsed: "Plan ended",
};

/** The allowlist of store products, and the plan that each buys. */
export const PLAN_BY_PRODUCT_ID = new Map([
  ["stringline.starter.monthly", "starter"],
  ["stringline.professional.monthly", "professional"],
  ["stringline.enterprise.monthly", "enterprise"],
]);

/** Returns "lapsed" once the trial or the paid period has ended at `now`. */
export function getEffectivePlan(organisation, now) {
  const endsAt =
    organisation.plan === "trial" ? organisation.trialEndsAt : organisation.planExpiresAt;
  return endsAt && Date.parse(endsAt) <= now.getTime() ? "lapsed" : organisation.plan;
}

export function isLapsed(organisation, now) {
  return getEffectivePlan(organisation, now) === "lapsed";
}

/** Rounds up, ignoring an excess under 1% of a day that a slow device clock can cause. */
export function getTrialDaysLeft(organisation, now) {
  const remainingDays = (Date.parse(organisation.trialEndsAt) - now.getTime()) / DAY_MS;
  return remainingDays > 0 ? Math.max(1, Math.ceil(remainingDays - 0.01)) : 0;
}
