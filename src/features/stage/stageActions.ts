import { createAction } from '@reduxjs/toolkit';

/** The audible room became the podium with this id, or is no longer a podium. */
export const stageRoomChanged = createAction<string | null>('stage/roomChanged');
