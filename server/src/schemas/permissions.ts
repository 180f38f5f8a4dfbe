import { z } from 'zod';

export const permissionSchema = z
  .enum([
    'view',
    'editRoom',
    'deleteRoom',
    'transferOwnership',
    'invite',
    'manageInvites',
    'moderate',
    'speak',
    'replay',
    'chat',
    'pinMessage',
    'present',
    'controlBroadcast',
    'createEngagement',
    'useMap',
    'record',
    'alert',
    'takeOver',
    'raiseEmergency',
  ])
  .meta({ id: 'Permission' });

export type Permission = z.infer<typeof permissionSchema>;
