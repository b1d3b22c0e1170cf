/** The catalogue of error codes, by HTTP status. */
const ERROR_CODES = {
  400: [
    "invalid_input",
    "common_password",
    "checksum_mismatch",
    "invalid_token",
    "unreadable_file",
    "wrong_password",
  ],
  401: ["unauthenticated", "invalid_credentials"],
  402: ["plan_lapsed"],
  403: ["forbidden"],
  404: ["not_found", "membership_not_found"],
  409: [
    "already_member",
    "calendar_unavailable",
    "certificate_blocked",
    "comment_required",
    "completion_blocked",
    "defect_in_report",
    "dependency_pending",
    "email_taken",
    "evidence_required",
    "immutable_field",
    "inspection_not_started",
    "invalid_transition",
    "invite_expired",
    "invite_email_mismatch",
    "media_conflict",
    "outcome_blocked",
    "owner_required",
    "purchase_refused",
    "record_in_use",
    "report_blocked",
    "unknown_item",
  ],
  412: ["precondition_failed"],
  413: ["too_large"],
  415: ["unsupported_media_type"],
  416: ["range_not_satisfiable"],
  429: ["rate_limited"],
  500: ["internal_error"],
  503: ["unavailable"],
};

const STATUS_BY_CODE = new Map(
  Object.entries(ERROR_CODES).flatMap(([status, codes]) =>
    codes.map((code) => [code, Number(status)]),
  ),
);

export class ApiError extends Error {
  constructor(code, message, details = null) {
    super(message);
    if (!STATUS_BY_CODE.has(code)) throw new TypeError(`error code ${code} is not in ERROR_CODES`);
    this.code = code;
    this.status = STATUS_BY_CODE.get(code);
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export function assertAllowed(isAllowed, action) {
  if (!isAllowed) throw new ApiError("forbidden", `membership is not permitted to ${action}`);
}

export function createNotFoundError(entity, id) {
  return new ApiError("not_found", `${entity} ${id} does not exist`, { entity, id });
}
