import type { PermissionRow } from '../permissionRow.js';

export const rows: PermissionRow[] = [
  { name: 'getStreetMap', scope: 'account' },
  { name: 'downloadStreetImage', scope: 'account' },
  { name: 'getStreetLabels', scope: 'account' },
];
