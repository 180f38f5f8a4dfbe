export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  code_expired: 400,
  empty_file: 400,
  invalid_image: 400,
  invalid_audio: 400,
  invalid_document: 400,
  invalid_option: 400,
  invalid_event_time: 400,
  file_unavailable: 400,
  invalid_receipt: 400,
  name_not_allowed: 400,
  unauthenticated: 401,
  session_replaced: 401,
  account_suspended: 401,
  plan_required: 402,
  broadcast_lapsed: 402,
  forbidden: 403,
  banned: 403,
  hidden_by_operator: 403,
  recently_denied: 403,
  no_shared_room: 403,
  assistant_unavailable: 403,
  password_required: 403,
  wrong_password: 403,
  not_found: 404,
  room_not_found: 404,
  invite_not_found: 404,
  member_not_found: 404,
  purchase_in_use: 409,
  channel_busy: 409,
  room_full: 409,
  call_full: 409,
  call_ended: 409,
  mode_changed: 409,
  not_accepted: 409,
  not_in_call: 409,
  screen_in_use: 409,
  room_in_use: 409,
  emergency_open: 409,
  not_live: 409,
  hand_unavailable: 409,
  page_full: 409,
  poll_closed: 409,
  already_answered: 409,
  event_ended: 409,
  too_many_pins: 409,
  too_many_site_points: 409,
  too_many_owned_rooms: 409,
  too_many_joined_rooms: 409,
  too_many_invites: 409,
  too_many_polls: 409,
  too_many_events: 409,
  new_owner_at_limit: 409,
  storage_full: 409,
  stale_room_key: 409,
  recording_not_ready: 409,
  invite_expired: 410,
  payload_too_large: 413,
  file_too_large: 413,
  image_too_large: 413,
  message_too_long: 413,
  invalid_range: 416,
  locked: 429,
  rate_limited: 429,
  internal: 500,
  billing_not_configured: 501,
  export_not_configured: 501,
  mail_unavailable: 503,
  service_unavailable: 503,
  store_unavailable: 503,
  disk_full: 507,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** An expected failure. `message` is technical; the app maps `code` to the user's words. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ApiError';
  }

  get httpStatus(): number {
    return HTTP_STATUS_BY_ERROR_CODE[this.code];
  }

  toJSON(): { code: ErrorCode; message: string } {
    return { code: this.code, message: this.message };
  }
}
