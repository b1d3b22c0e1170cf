import { CROP_PLAN_JOB, cropPlanForDefect } from "../services/plans/planCrops.js";

export default { name: CROP_PLAN_JOB, handle: cropPlanForDefect };
