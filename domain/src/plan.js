import { DAY_MS } from "./limits.js";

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
