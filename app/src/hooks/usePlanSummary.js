import { formatCount } from "@stringline/domain/labels";
import { getTrialDaysLeft, PLAN_LABELS } from "@stringline/domain/plan";
import { useGateways } from "../context/GatewayContext";
import { formatDate } from "../utils/Date/dates";
import { useIsReadOnly, useOrganisation } from "./useMembership";

const TRIAL_WARNING_DAYS = 7;

/** Returns `{ plan, title, status, tone, message, trialDaysLeft? }` of the current organisation. */
export function usePlanSummary() {
  const { clock } = useGateways();
  const organisation = useOrganisation();
  const plan = useIsReadOnly() ? "lapsed" : organisation.plan;
  const title = PLAN_LABELS[plan];
  if (plan === "lapsed") {
    const message =
      "You can view and export everything, but not add or change anything. Unsent work is safe, and sends once a plan is active.";
    return { plan, title, status: "Read-only", tone: "amber", message };
  }
  if (plan === "trial" && organisation.trialEndsAt) {
    const trialDaysLeft = getTrialDaysLeft(organisation, clock.now());
    return {
      plan,
      title,
      trialDaysLeft,
      status: `${formatCount(trialDaysLeft, "day")} left`,
      tone: trialDaysLeft <= TRIAL_WARNING_DAYS ? "amber" : "blue",
      message: `Full access until ${formatDate(organisation.trialEndsAt)}. After that, Stringline is read-only until you choose a plan.`,
    };
  }
  const message = organisation.planExpiresAt
    ? `Paid until ${formatDate(organisation.planExpiresAt)}.`
    : "Paid by invoice.";
  return { plan, title, status: "Active", tone: "green", message };
}
