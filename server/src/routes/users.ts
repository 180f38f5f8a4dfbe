import { accountDeletionOptionsSchema, userSchema, userUpdateSchema } from '../schemas/users.js';
import { deleteAccount } from '../services/accounts/accountDeletion.js';
import { getUser, updateUser } from '../services/accounts/users.js';
import { defineOperation } from './operation.js';

export const userOperations = [
  defineOperation({
    operationId: 'getMe',
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    tags: ['Me'],
    response: userSchema,
    handle: (context, { userId }) => getUser(context, userId),
  }),
  defineOperation({
    operationId: 'updateMe',
    method: 'patch',
    path: '/me',
    summary: 'Update the profile, time zone, AI consent or device tokens',
    tags: ['Me'],
    body: userUpdateSchema,
    response: userSchema,
    handle: (context, { userId, body }) => updateUser(context, userId, body),
  }),
  defineOperation({
    operationId: 'deleteMe',
    method: 'delete',
    path: '/me',
    summary: "Delete the account, and pass on or delete the user's rooms",
    tags: ['Me'],
    query: accountDeletionOptionsSchema,
    handle: (context, { userId, query }) => deleteAccount(context, userId, query),
  }),
];
