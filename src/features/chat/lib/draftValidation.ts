import { getErrorMessage } from '../../../api/errorMessages';
import type { RequestErrorCode } from '../../../api/errors';
import type { InputLimits, Room } from '../../../api/generated';
import type { LocalFile } from '../../../platform/files';
import { formatCount, formatFileSize } from '../../../utils/format';
import { countCharacters } from '../../../utils/text';
import { findMentionRanges } from '../../../utils/textMatching.generated';

export function describeFileError(fileName: string, code: RequestErrorCode): string {
  return `${fileName}: ${getErrorMessage({ code })}`;
}

// Each validator returns the error message for the user, or null.

export function validateFile(
  { name, mime, sizeBytes }: LocalFile,
  limits: InputLimits,
): string | null {
  if (sizeBytes === 0) {
    return describeFileError(name, 'empty_file');
  }
  if (sizeBytes <= limits.uploadMaxBytes) {
    return null;
  }
  return mime.startsWith('video/')
    ? `That video is ${formatFileSize(sizeBytes)}, and the limit is ${formatFileSize(limits.uploadMaxBytes)}. Trim it, or film a shorter one.`
    : describeFileError(name, 'file_too_large');
}

export function validateFileCount(fileCount: number, limits: InputLimits): string | null {
  const maxCount = limits.messageMaxAttachmentCount;
  return fileCount > maxCount ? `A message can have up to ${maxCount} photos or files.` : null;
}

export function validateText(text: string, limits: InputLimits): string | null {
  const excessCount = countCharacters(text) - limits.messageMaxLength;
  const rule = getErrorMessage({ code: 'message_too_long' });
  return excessCount > 0 ? `${rule} Remove ${formatCount(excessCount, 'character')}.` : null;
}

export function validateAssistantUse(text: string, room: Room): string | null {
  return room.encrypted && findMentionRanges(text, ['assistant']).length > 0
    ? 'The assistant can’t read this room, because it’s end-to-end encrypted. Remove @assistant to send.'
    : null;
}
