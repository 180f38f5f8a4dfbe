import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { ApiError } from '../../errors.js';
import { createItemVersion } from '../../repositories/itemVersions.js';
import type { RoomAccess } from '../../repositories/rooms.js';
import * as siteRepository from '../../repositories/sites.js';
import type { EncryptedContent } from '../../schemas/encryption.js';
import { getFileId } from '../../schemas/files.js';
import type { NewSitePoint, Site, SitePlanUpdate } from '../../schemas/site.js';
import { requirePermission } from '../access/permissions.js';
import { requireRoomEncryption } from '../encryption/currentKey.js';
import { attachFile, deleteFiles, toMediaFile } from '../files/files.js';
import { runRoomTransaction } from '../rooms/roomTransactions.js';
import { listMapViewerIds } from './mapViewers.js';

/** In an encrypted room, each point needs a key grant whenever the members change. */
export const MAX_SITE_POINT_COUNT = 40;

async function loadSite(db: Database, roomId: string): Promise<Site> {
  const plan = await siteRepository.findSitePlan(db, roomId);
  const points = await siteRepository.listSitePoints(db, roomId);
  return {
    plan: plan ? { id: plan.id, image: toMediaFile(plan.file), ...plan.content } : null,
    points: points.map(({ id, content }) => ({ id, ...content })),
  };
}

export async function getSite(
  { db }: ServerContext,
  viewerId: string,
  roomId: string,
): Promise<Site> {
  await requirePermission(db, viewerId, roomId, 'useMap');
  return loadSite(db, roomId);
}

/** Runs `applyChange` under the room's lock, and publishes the resulting site. */
async function changeSite(
  context: ServerContext,
  userId: string,
  roomId: string,
  applyChange: (transaction: Database, access: RoomAccess) => Promise<void>,
): Promise<Site> {
  const { site, version, viewerIds } = await runRoomTransaction(
    context,
    roomId,
    async transaction => {
      const access = await requirePermission(transaction, userId, roomId, 'editRoom');
      await applyChange(transaction, access);
      return {
        site: await loadSite(transaction, roomId),
        version: await createItemVersion(transaction),
        viewerIds: await listMapViewerIds(transaction, access),
      };
    },
  );
  context.hub.sendToUsers(viewerIds, { type: 'site.changed', roomId, site, version });
  return site;
}

export function setSitePlan(
  context: ServerContext,
  userId: string,
  roomId: string,
  update: SitePlanUpdate,
): Promise<Site> {
  return changeSite(context, userId, roomId, async (transaction, { room }) => {
    await requireRoomEncryption(transaction, room, update);
    const fileId = getFileId(update.imageUrl);
    const previousFileId = (await siteRepository.findSitePlan(transaction, roomId))?.file.id;
    if (fileId !== previousFileId) {
      const image = await attachFile(transaction, userId, update.imageUrl, { roomId });
      if (!room.encrypted && image.width === null) {
        throw new ApiError('invalid_image', `imageUrl has type ${image.mime}, expected an image`);
      }
      await deleteFiles(transaction, previousFileId ? [previousFileId] : []);
    }
    await siteRepository.upsertSitePlan(transaction, {
      // A key grant belongs to one envelope, so each version of the plan has its own id.
      id: randomUUID(),
      roomId,
      fileId,
      content:
        'envelope' in update ? { envelope: update.envelope } : { placement: update.placement },
    });
  });
}

export function deleteSitePlan(
  context: ServerContext,
  userId: string,
  roomId: string,
): Promise<Site> {
  return changeSite(context, userId, roomId, async transaction => {
    const plan = await siteRepository.findSitePlan(transaction, roomId);
    // The foreign key deletes the plan with its file.
    await deleteFiles(transaction, plan ? [plan.file.id] : []);
  });
}

async function deleteExistingPoint(db: Database, roomId: string, pointId: string): Promise<void> {
  if (!(await siteRepository.deleteSitePoint(db, roomId, pointId))) {
    throw new ApiError('not_found', `Room ${roomId} has no site point ${pointId}`);
  }
}

/** An edit creates a point too, because a key grant belongs to one envelope and its id. */
export function createSitePoint(
  context: ServerContext,
  userId: string,
  roomId: string,
  newPoint: NewSitePoint | EncryptedContent,
  replacedPointId?: string,
): Promise<Site> {
  return changeSite(context, userId, roomId, async (transaction, { room }) => {
    await requireRoomEncryption(transaction, room, newPoint);
    if (replacedPointId) {
      await deleteExistingPoint(transaction, roomId, replacedPointId);
    }
    if ((await siteRepository.countSitePoints(transaction, roomId)) >= MAX_SITE_POINT_COUNT) {
      throw new ApiError(
        'too_many_site_points',
        `Room ${roomId} has ${MAX_SITE_POINT_COUNT} site points`,
      );
    }
    await siteRepository.insertSitePoint(transaction, {
      roomId,
      content: 'envelope' in newPoint ? { envelope: newPoint.envelope } : newPoint,
      createdAt: context.clock.now(),
    });
  });
}

export function deleteSitePoint(
  context: ServerContext,
  userId: string,
  { roomId, pointId }: { roomId: string; pointId: string },
): Promise<Site> {
  return changeSite(context, userId, roomId, transaction =>
    deleteExistingPoint(transaction, roomId, pointId),
  );
}
