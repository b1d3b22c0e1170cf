import {
  PREPARE_ASSIGNMENT_EMAIL_JOB,
  prepareAssignmentEmail,
} from "../services/defects/assignmentEmails.js";

export default { name: PREPARE_ASSIGNMENT_EMAIL_JOB, handle: prepareAssignmentEmail };
