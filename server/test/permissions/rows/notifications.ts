import { ALL_ROLES, type PermissionRow } from '../permissionRow.js';

export const rows: PermissionRow[] = [
  { name: 'listNotifications', scope: 'account' },
  { name: 'listNotificationLevels', scope: 'account' },
  { name: 'setNotificationLevel', allowed: ALL_ROLES, input: { level: 'off' } },
];
