import { refreshPlans } from "../services/billing/plans.js";

export default { name: "refresh-plans", cron: "7 * * * *", handle: refreshPlans };
