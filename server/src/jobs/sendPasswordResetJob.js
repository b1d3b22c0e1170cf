import { SEND_PASSWORD_RESET_JOB, sendPasswordReset } from "../services/auth/passwordResets.js";

export default { name: SEND_PASSWORD_RESET_JOB, handle: sendPasswordReset };
