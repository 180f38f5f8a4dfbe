import type { PermissionRow } from '../permissionRow.js';

export const rows: PermissionRow[] = [
  { name: 'getHealth', scope: 'public' },
  { name: 'requestCode', scope: 'public' },
  { name: 'verifyCode', scope: 'public' },
  { name: 'deleteSession', scope: 'account' },
  { name: 'getAiProvider', scope: 'account' },
  { name: 'getMe', scope: 'account' },
  { name: 'synchronize', scope: 'account' },
  { name: 'sync.request', scope: 'account' },
  { name: 'updateMe', scope: 'account' },
  { name: 'deleteMe', scope: 'account' },
  { name: 'connection.ping', scope: 'account' },
  { name: 'radioCheck.join', scope: 'account' },
  { name: 'radioCheck.play', scope: 'account' },
  { name: 'radioCheck.leave', scope: 'account' },
];
