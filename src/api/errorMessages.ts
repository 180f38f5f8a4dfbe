import { getErrorCode, type RequestErrorCode } from './errors';

const MESSAGES: Record<RequestErrorCode, string> = {
  banned: 'A host has banned you from this room.',
  billing_not_configured: 'Purchases aren’t set up on this server yet.',
  cancelled: 'Cancelled.',
  channel_busy: 'Someone is talking. Try again when they finish.',
  code_expired: 'That code has expired. Ask for a new one.',
  empty_file: 'That file is empty.',
  file_too_large: 'That file is larger than 25 MB.',
  file_unavailable: 'That upload is no longer available. Add the file again.',
  forbidden: 'You don’t have permission to do that in this room.',
  image_too_large: 'That photo is larger than 100 megapixels.',
  internal: 'Something went wrong. Please try again.',
  invalid_code: 'That code isn’t right. Check the newest email from us.',
  invalid_image: 'That photo is damaged and can’t be opened.',
  invalid_range: 'That file couldn’t be downloaded.',
  invalid_receipt: 'The store couldn’t confirm that purchase.',
  invalid_request: 'Something you entered wasn’t accepted. Check it and try again.',
  invite_expired: 'This invite has expired. Ask for a new one.',
  invite_not_found: 'We can’t find that invite. Check the code and try again.',
  locked: 'Too many wrong tries. Try again in 10 minutes.',
  mail_unavailable: 'We couldn’t send the email. Check the address and try again.',
  member_not_found: 'That person has left, or another host got there first.',
  message_too_long: 'A message can have up to 4,000 characters.',
  no_connection: 'No connection',
  not_found: 'That’s no longer available.',
  password_required: 'Enter the room’s password.',
  payload_too_large: 'That’s too long to send.',
  plan_required: 'That needs a paid plan.',
  purchase_in_use: 'That subscription belongs to another Squelch account. Sign in with its email.',
  rate_limited: 'That’s too many in a short time. Wait a few minutes.',
  room_full: 'This room is full.',
  room_in_use: 'The mode can’t change while others are listening.',
  room_not_found: 'You’re no longer in this room.',
  session_replaced: 'You were signed out because your account signed in on another phone.',
  store_unavailable: 'The store isn’t responding. Please try again.',
  too_many_pins: 'This room has 50 pinned messages. Unpin one first.',
  unauthenticated: 'You were signed out. Sign in again to continue.',
  wrong_password: 'That password isn’t right. Check it with a host.',
};

/** Returns the user's words for any thrown or stored error. */
export function getErrorMessage(error: unknown): string {
  return MESSAGES[getErrorCode(error) ?? 'internal'] ?? MESSAGES.internal;
}
