import type { PermissionRow } from '../permissionRow.js';

export const rows: PermissionRow[] = [
  { name: 'getBillingOverview', scope: 'account' },
  { name: 'verifyPurchase', scope: 'account' },
  { name: 'receiveAppStoreNotification', scope: 'public' },
  { name: 'receivePlayStoreNotification', scope: 'public' },
];
