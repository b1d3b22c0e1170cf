import { deliverEmail, SEND_EMAIL_JOB } from "../services/email/emails.js";

export default {
  name: SEND_EMAIL_JOB,
  // The data can hold a single-use token, so a finished job is not kept.
  queueOptions: { deleteAfterSeconds: 1 },
  workOptions: { localConcurrency: 3 },
  handle: (dependencies, email, job) => deliverEmail(dependencies, email, job.id),
};
