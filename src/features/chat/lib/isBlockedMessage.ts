import type { Quote } from '../../../api/generated';

/** An answer of the assistant counts as a message of the user who asked. */
export function isBlockedMessage(
  { askerId, authorId }: Quote,
  blockedUserIds: ReadonlySet<string>,
): boolean {
  return blockedUserIds.has(askerId ?? authorId ?? '');
}
