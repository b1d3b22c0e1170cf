import { RENDER_PLAN_JOB, renderPlanVersion } from "../services/plans/planPages.js";

export default { name: RENDER_PLAN_JOB, handle: renderPlanVersion };
