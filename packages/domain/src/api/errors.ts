/** Every error code of the API, with its HTTP status. The app has a translation for each. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  invalid_code: 400,
  invalid_invite_code: 400,
  shift_ends_before_start: 400,
  shift_in_future: 400,
  shift_too_long: 400,
  invalid_credentials: 401,
  unauthenticated: 401,
  forbidden: 403,
  no_membership: 403,
  stale_membership: 403,
  member_deactivated: 403,
  not_found: 404,
  nothing_to_export: 404,
  already_member: 409,
  last_owner: 409,
  member_state_changed: 409,
  member_joined_elsewhere: 409,
  id_conflict: 409,
  receipt_unknown: 409,
  project_closed: 409,
  project_not_closed: 409,
  project_has_signed_days: 409,
  day_signed: 409,
  day_not_signed: 409,
  visitor_entry_locked: 409,
  tool_holder_changed: 409,
  tool_status_changed: 409,
  tool_recipient_inactive: 409,
  absence_overlap: 409,
  shift_overlap: 409,
  shift_discarded: 409,
  shift_already_closed: 409,
  payload_too_large: 413,
  invalid_image: 415,
  rate_limited: 429,
  internal_error: 500,
  formatter_failed: 502,
  mail_unavailable: 503,
  weather_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface ErrorBody {
  code: ErrorCode;
  /** Technical English for developers; never shown to users. */
  message: string;
}

export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ApiError';
    this.status = ERROR_STATUSES[code];
  }
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(ERROR_STATUSES, value);
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns whether `error` means that the member who sent the request is no longer active. */
export function isMembershipError(error: unknown): boolean {
  return hasErrorCode(error, 'no_membership') || hasErrorCode(error, 'stale_membership');
}
