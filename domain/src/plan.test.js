import { getEffectivePlan, getTrialDaysLeft } from "./plan.js";

const END = "2027-02-10T00:00:00.000Z";

test.each([
  [{ plan: "trial", trialEndsAt: END }, "2027-02-09T23:59:59.999Z", "trial"],
  [{ plan: "trial", trialEndsAt: END }, END, "lapsed"],
  [{ plan: "starter", planExpiresAt: END }, END, "lapsed"],
  [
    { plan: "enterprise", trialEndsAt: END, planExpiresAt: null },
    "2099-01-01T00:00:00Z",
    "enterprise",
  ],
])("the plan of %j at %s is %s", (organisation, now, expected) => {
  expect(getEffectivePlan(organisation, new Date(now))).toBe(expected);
});

test.each([
  ["2027-01-11T00:00:00Z", 30],
  ["2027-01-10T23:55:00Z", 30],
  ["2027-02-09T23:59:00Z", 1],
  [END, 0],
])("the trial day count at %s is %i", (now, expected) => {
  expect(getTrialDaysLeft({ trialEndsAt: END }, new Date(now))).toBe(expected);
});
