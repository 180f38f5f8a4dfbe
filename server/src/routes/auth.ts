import { codeRequestSchema, credentialsSchema, sessionSchema } from '../schemas/auth.js';
import { signIn, signOut } from '../services/accounts/sessions.js';
import { sendCode } from '../services/accounts/signInCodes.js';
import { defineOperation, definePublicOperation } from './operation.js';

export const authOperations = [
  definePublicOperation({
    operationId: 'requestCode',
    method: 'post',
    path: '/auth/code',
    summary: 'Email a sign-in code',
    tags: ['Auth'],
    body: codeRequestSchema,
    handle: (context, { body }) => sendCode(context, body.email),
  }),
  definePublicOperation({
    operationId: 'verifyCode',
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token',
    tags: ['Auth'],
    body: credentialsSchema,
    response: sessionSchema,
    handle: (context, { body }) => signIn(context, body),
  }),
  defineOperation({
    operationId: 'deleteSession',
    method: 'delete',
    path: '/auth/session',
    summary: 'Revoke the session token and its push tokens',
    tags: ['Auth'],
    handle: (context, { userId }) => signOut(context, userId),
  }),
];
