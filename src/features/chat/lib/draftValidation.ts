import { getErrorMessage } from '../../../api/errorMessages';
import type { RequestErrorCode } from '../../../api/errors';
import type { InputLimits } from '../../../api/generated';
import type { LocalFile } from '../../../platform/files';
import { formatCount } from '../../../utils/format';
import { countCharacters } from '../../../utils/text';

export function describeFileError(fileName: string, code: RequestErrorCode): string {
  return `${fileName}: ${getErrorMessage({ code })}`;
}

// Each validator returns the user's words for the problem, or null.

export function validateFile({ name, sizeBytes }: LocalFile, limits: InputLimits): string | null {
  if (sizeBytes === 0) {
    return describeFileError(name, 'empty_file');
  }
  return sizeBytes > limits.uploadMaxBytes ? describeFileError(name, 'file_too_large') : null;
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
