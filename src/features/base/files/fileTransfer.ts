import { nanoid } from '@reduxjs/toolkit';

import { RequestError } from '../../../api/errors';
import type { MediaFile } from '../../../api/generated';
import type { UploadOptions } from '../../../api/HttpClient';
import type { Dependencies } from '../../../app/dependencies';
import type { AppThunk } from '../../../app/redux';
import { decryptFile, encryptFile, type FileSecret } from '../../../crypto/fileCipher';
import { uploadWithoutLocation } from '../../../media/locationTags/uploadWithoutLocation';
import type { DownloadRequest, FileStore, LocalFile, StoredFile } from '../../../platform/files';
import type { PlatformServices } from '../../../platform/services';
import { selectIsRoomEncrypted } from '../rooms/roomsSlice';
import { type EncryptedFile, isEncryptedFile } from './encryptedFiles';

export const CIPHERTEXT_FIELDS = { name: 'encrypted', mime: 'application/vnd.squelch.encrypted' };
/** A GIF would lose its animation. */
const REENCODED_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
/** Sent as JPEG, which every phone can show. */
const CONVERTED_MIME_TYPES = ['image/heic', 'image/heif', 'image/avif'];

async function requireFile(fileStore: FileStore, storedFile: StoredFile): Promise<LocalFile> {
  const file = await fileStore.findFile(storedFile);
  if (!file) {
    throw new Error(`The file store has no key ${storedFile.key}`);
  }
  return file;
}

async function encryptAndUpload(
  { http, services }: Dependencies,
  { uri, name, mime, width, height }: LocalFile & Pick<MediaFile, 'width' | 'height'>,
  options: UploadOptions,
): Promise<EncryptedFile> {
  const output = services.binaryFiles.createTemporaryFile();
  try {
    const { secret, sizeBytes } = await encryptFile(services, uri, output);
    const ciphertextFile = { ...CIPHERTEXT_FIELDS, uri: output.getUri(), sizeBytes };
    const { url } = await http.uploadFile(ciphertextFile, options);
    return { url, thumbnailUrl: null, name, mime, sizeBytes, width, height, secret };
  } finally {
    services.binaryFiles.deleteFile(output.getUri());
  }
}

/** The server cannot turn an encrypted photo upright, so the phone does. The copy has no tags. */
async function uploadEncryptedPhoto(
  dependencies: Dependencies,
  photo: LocalFile,
  options: UploadOptions,
): Promise<EncryptedFile> {
  const { binaryFiles, photoEncoder } = dependencies.services;
  const copy = await photoEncoder.reencodePhoto(photo).catch(() => {
    throw new RequestError('invalid_image', `The photo cannot be decoded as ${photo.mime}`);
  });
  try {
    return await encryptAndUpload(dependencies, { ...photo, ...copy }, options);
  } finally {
    binaryFiles.deleteFile(copy.uri);
  }
}

/**
 * Every upload passes through here, and loses its location tags. In an encrypted room it uploads
 * ciphertext, and resolves with an `EncryptedFile`. `roomId` is null for a file that is never
 * encrypted, such as an avatar.
 */
export function uploadRoomFile(
  roomId: string | null,
  file: LocalFile,
  options: UploadOptions,
): AppThunk<Promise<MediaFile>> {
  return (_dispatch, getState, dependencies) => {
    const { http, services } = dependencies;
    if (roomId === null || !selectIsRoomEncrypted(getState(), roomId)) {
      return uploadWithoutLocation(services.binaryFiles, file, copy =>
        http.uploadFile(copy, options),
      );
    }
    if (CONVERTED_MIME_TYPES.includes(file.mime)) {
      const name = file.name.replace(/\.\w+$/, '.jpg');
      return uploadEncryptedPhoto(dependencies, { ...file, name, mime: 'image/jpeg' }, options);
    }
    return REENCODED_MIME_TYPES.includes(file.mime)
      ? uploadEncryptedPhoto(dependencies, file, options)
      : uploadWithoutLocation(services.binaryFiles, file, copy =>
          encryptAndUpload(dependencies, { ...copy, width: null, height: null }, options),
        );
  };
}

/** Android's picker can return a stream, and an upload needs a file that it can read by offset. */
export function uploadPickedFile(
  roomId: string | null,
  pickedFile: LocalFile,
  options: UploadOptions = {},
): AppThunk<Promise<MediaFile>> {
  return async (dispatch, _getState, { services: { fileStore } }) => {
    const copy = { ...pickedFile, key: nanoid() };
    try {
      await fileStore.importFile(pickedFile.uri, copy);
      return await dispatch(uploadRoomFile(roomId, await requireFile(fileStore, copy), options));
    } finally {
      await fileStore.deleteFile(copy.key);
    }
  };
}

/** The plaintext enters the store only after the whole file has been verified. */
async function downloadAndDecrypt(
  services: PlatformServices,
  request: DownloadRequest,
  secret: FileSecret,
  destination: StoredFile,
): Promise<void> {
  const { binaryFiles, fileStore } = services;
  const ciphertextFile = { ...destination, ...CIPHERTEXT_FIELDS, key: nanoid() };
  const output = binaryFiles.createTemporaryFile();
  try {
    await fileStore.downloadFile(request, ciphertextFile);
    const download = await requireFile(fileStore, ciphertextFile);
    await decryptFile(services, download.uri, output, secret);
    // The caller has already deleted `destination`, so nothing would remove this plaintext.
    if (request.signal?.aborted) {
      throw new RequestError('cancelled', 'The download was aborted during decryption');
    }
    await fileStore.importFile(output.getUri(), destination);
  } finally {
    binaryFiles.deleteFile(output.getUri());
    await fileStore.deleteFile(ciphertextFile.key);
  }
}

/** Stores the readable content of `source` as `destination`, unless the phone has it. */
export function downloadRoomFile(
  source: MediaFile,
  destination: StoredFile,
  options: Pick<DownloadRequest, 'signal' | 'onProgress'>,
): AppThunk<Promise<LocalFile | null>> {
  return (_dispatch, _getState, { http, keyring, services }) =>
    // A photo's tile and its viewer can ask for the same file at once.
    keyring.runExclusively(`download:${destination.key}`, async () => {
      const copy = await services.fileStore.findFile(destination);
      if (copy) {
        return copy;
      }
      const request = { ...http.getFileSource(source.url), ...options };
      await (isEncryptedFile(source)
        ? downloadAndDecrypt(services, request, source.secret, destination)
        : services.fileStore.downloadFile(request, destination));
      return services.fileStore.findFile(destination);
    });
}
