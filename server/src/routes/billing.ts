import {
  appStoreNotificationSchema,
  billingOverviewSchema,
  playStoreNotificationSchema,
  purchaseReceiptSchema,
} from '../schemas/billing.js';
import { userSchema } from '../schemas/users.js';
import {
  getBillingOverview,
  handleStoreNotification,
  verifyPurchase,
} from '../services/billing/billing.js';
import { defineOperation, definePublicOperation, getBearerToken } from './operation.js';

export const billingOperations = [
  defineOperation({
    operationId: 'getBillingOverview',
    method: 'get',
    path: '/billing',
    summary: "Get the limits of each tier and the user's subscription",
    tags: ['Billing'],
    response: billingOverviewSchema,
    handle: (context, { userId }) => getBillingOverview(context, userId),
  }),
  defineOperation({
    operationId: 'verifyPurchase',
    method: 'post',
    path: '/billing/verify',
    summary: 'Verify a receipt with its store, bind it to the account and set the tier',
    tags: ['Billing'],
    body: purchaseReceiptSchema,
    response: userSchema,
    handle: (context, { userId, body }) => verifyPurchase(context, userId, body),
  }),
  definePublicOperation({
    operationId: 'receiveAppStoreNotification',
    method: 'post',
    path: '/billing/notifications/app-store',
    summary: 'Receive an App Store Server Notification, version 2',
    tags: ['Billing'],
    body: appStoreNotificationSchema,
    handle: (context, { body }) =>
      handleStoreNotification(context, 'app_store', { payload: body.signedPayload }),
  }),
  definePublicOperation({
    operationId: 'receivePlayStoreNotification',
    method: 'post',
    path: '/billing/notifications/play-store',
    summary: 'Receive a Google Play developer notification from an authenticated Pub/Sub push',
    tags: ['Billing'],
    body: playStoreNotificationSchema,
    handle: (context, { body, request }) =>
      handleStoreNotification(context, 'play_store', {
        payload: body.message.data,
        bearerToken: getBearerToken(request),
      }),
  }),
];
