import sharp from 'sharp';

import { getFileId, type MediaFile } from '../../../src/schemas/files.js';
import { attachFile } from '../../../src/services/files/files.js';
import { ALL_ROLES, type PermissionRow, type RoomFixture } from '../permissionRow.js';

async function postPhoto({ server, roomId, otherMember }: RoomFixture) {
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const { url } = (await otherMember.uploadFile(photo, 'stage.jpg')).body as MediaFile;
  await attachFile(server.db, otherMember.id, url, { roomId });
  return { fileId: getFileId(url) };
}

export const rows: PermissionRow[] = [
  { name: 'uploadFile', scope: 'account' },
  { name: 'checkUpload', scope: 'account' },
  { name: 'getUsage', scope: 'account' },
  { name: 'deleteLargeMessage', scope: 'account' },
  { name: 'downloadFile', allowed: ALL_ROLES, denialCode: 'not_found', prepare: postPhoto },
  { name: 'downloadThumbnail', allowed: ALL_ROLES, denialCode: 'not_found', prepare: postPhoto },
];
