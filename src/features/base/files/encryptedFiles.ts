import type { MediaFile } from '../../../api/generated';
import type { FileSecret } from '../../../crypto/fileCipher';
import { hasFields } from '../encryption/lib/envelopeVerification';
import { parseAttachmentRole } from './attachmentRole';

const MAX_NAME_LENGTH = 255;
/** Control characters, and the direction overrides that can disguise an extension. */
const UNPRINTABLE_PATTERN = /[^ -~\u00a0-\uffff]|[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Everything about a file that the server must not see. */
export interface FileDescriptor extends Omit<MediaFile, 'url' | 'thumbnailUrl'> {
  secret: FileSecret;
}

export type EncryptedFile = MediaFile & FileDescriptor;

export function isEncryptedFile(file: object): file is EncryptedFile {
  return 'secret' in file;
}

export function toFileDescriptor(file: EncryptedFile): FileDescriptor {
  const { name, mime, sizeBytes, width, height, role, secret } = file;
  return { name, mime, sizeBytes, width, height, role, secret };
}

function parseDimension(value: unknown): number | null {
  return typeof value === 'number' && Number.isInteger(value) && value > 0 ? value : null;
}

/** `url` comes from the server, so a member cannot make this phone request another path. */
export function parseEncryptedFile(url: string, descriptor: unknown): EncryptedFile | null {
  if (
    !hasFields<FileDescriptor>(descriptor, {
      name: 'string',
      mime: 'string',
      sizeBytes: 'number',
    }) ||
    !hasFields<FileSecret>(descriptor.secret, { key: 'string', digest: 'string' })
  ) {
    return null;
  }
  const { name, mime, sizeBytes, width, height, role, secret } = descriptor;
  return {
    url,
    thumbnailUrl: null,
    name: name.replace(UNPRINTABLE_PATTERN, '').trim().slice(-MAX_NAME_LENGTH) || 'file',
    mime,
    sizeBytes,
    width: parseDimension(width),
    height: parseDimension(height),
    role: parseAttachmentRole(role),
    secret,
  };
}
