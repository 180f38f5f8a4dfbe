import type { Attachment } from '../../base/files/toStoredFile';

const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

type AttachmentKind = 'photo' | 'video' | 'poster' | 'voice' | 'audio' | 'document';

export function getAttachmentKind({ mime, role }: Attachment): AttachmentKind {
  if (role) {
    return role.type;
  }
  if (PHOTO_MIME_TYPES.includes(mime)) {
    return 'photo';
  }
  if (mime.startsWith('video/')) {
    return 'video';
  }
  return mime.startsWith('audio/') ? 'audio' : 'document';
}

export function isPhoto(attachment: Attachment): boolean {
  return getAttachmentKind(attachment) === 'photo';
}

export function isVideo(attachment: Attachment): boolean {
  return getAttachmentKind(attachment) === 'video';
}

export function isVoiceMessage(attachment: Attachment): boolean {
  return getAttachmentKind(attachment) === 'voice';
}

/** A poster is part of its video, and does not count as an attachment for the user. */
export function omitPosters<File extends Attachment>(attachments: File[]): File[] {
  return attachments.filter(({ role }) => role?.type !== 'poster');
}

export function findPoster(attachments: Attachment[], video: Attachment): Attachment | undefined {
  const nextAttachment = attachments[attachments.indexOf(video) + 1];
  return nextAttachment?.role?.type === 'poster' ? nextAttachment : undefined;
}

/** Omits the file with `key`, and its poster. */
export function omitFile<File extends Attachment & { key: string }>(files: File[], key: string) {
  return files.filter(
    (file, index) =>
      (file.role?.type === 'poster' ? files[index - 1] : file)?.key !== key && file.key !== key,
  );
}

export function describeAttachment(attachment: Attachment): string {
  if (isVoiceMessage(attachment)) {
    return 'Voice message';
  }
  return isVideo(attachment) ? 'Video' : attachment.name;
}
