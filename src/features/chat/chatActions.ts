import { createAction } from '@reduxjs/toolkit';

/** The user is no longer in these rooms, so their messages, drafts and queues are dropped. */
export const roomsForgotten = createAction<string[]>('chat/roomsForgotten');
