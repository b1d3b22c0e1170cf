import { deliverPush, SEND_PUSH_JOB } from "../services/notifications/notifyMember.js";

export default { name: SEND_PUSH_JOB, queueOptions: { retryLimit: 3 }, handle: deliverPush };
