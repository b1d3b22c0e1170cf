const MESSAGES_BY_CODE = {
  offline: "No connection. Check your signal and try again.",
  timeout: "The server is taking too long. Try again in a moment.",
  storage_failed: "This could not be saved on your phone. Free up some space and try again.",
  camera_denied:
    "Stringline can't use the camera. Allow it in your phone's settings, or choose a photo from your library.",
  microphone_denied: "Stringline can't use the microphone. Allow it in your phone's settings.",
  unauthenticated: "Sign in again to continue.",
  invalid_credentials: "That email and password don't match. Check them and try again.",
  email_taken: "There is already an account with this email. Sign in instead.",
  common_password: "That password is too easy to guess. Choose another.",
  rate_limited: "Too many attempts. Wait a few minutes and try again.",
  plan_lapsed: "Your plan has ended, so Stringline is read-only until it is renewed.",
  forbidden: "You don't have permission to do that. Ask an admin for access.",
  not_found: "This is no longer available.",
  membership_not_found: "You are no longer a member of this organisation.",
  too_large: "This is too large to send.",
  unsupported_media_type: "This type of file can't be used here.",
  invalid_input: "Something in this entry isn't valid. Check it and try again.",
  immutable_field: "That detail can no longer be changed.",
  invalid_transition: "Its status has changed, so that step no longer applies.",
  inspection_not_started: "The inspection hasn't been started.",
  unknown_item: "That item isn't in this version of the checklist.",
  completion_blocked: "Some items still need an answer, a note or a photo.",
  outcome_blocked: "The outcome can't be satisfactory with these results.",
  evidence_required: "Add a photo of the finished work first.",
  comment_required: "Say what still needs to be done.",
  defect_in_report: "This defect is in a signed or issued report, so it can't be deleted.",
};

/** Returns a sentence for the user. `messagesByCode` adds or replaces messages for one screen. */
export function describeError(error, messagesByCode = {}) {
  return (
    messagesByCode[error.code] ??
    MESSAGES_BY_CODE[error.code] ??
    "Something went wrong. Try again in a moment."
  );
}
