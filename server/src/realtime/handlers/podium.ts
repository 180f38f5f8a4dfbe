import type { LiveContext } from '../../context.js';
import { addInk, clearInk, movePointer, undoInk } from '../../services/live/podium/annotations.js';
import {
  closeDocument,
  openDocument,
  syncDocument,
  setDocumentPage,
} from '../../services/live/podium/documents.js';
import { lowerHand, raiseHand } from '../../services/live/podium/hands.js';
import { setPodiumState, syncPodium } from '../../services/live/podium/podiumState.js';
import { skipSplash } from '../../services/live/podium/splashes.js';
import { inviteGuest, leaveStage } from '../../services/live/podium/stageRoles.js';
import type { EventHandlers } from './types.js';

export const podiumHandlers: EventHandlers<'stage' | 'hand' | 'doc', LiveContext> = {
  'stage.sync': (context, userId, { roomId }) => syncPodium(context, userId, roomId),
  'stage.start': (context, userId, { roomId }) => setPodiumState(context, userId, roomId, 'live'),
  'stage.end': (context, userId, { roomId }) => setPodiumState(context, userId, roomId, 'ended'),
  'stage.skipSplash': (context, userId, { roomId }) => skipSplash(context, userId, roomId),
  'stage.leave': leaveStage,

  'hand.raise': raiseHand,
  'hand.lower': lowerHand,
  'hand.invite': inviteGuest,

  'doc.sync': syncDocument,
  'doc.open': openDocument,
  'doc.close': closeDocument,
  'doc.page': setDocumentPage,
  'doc.ink': addInk,
  'doc.undo': undoInk,
  'doc.clear': clearInk,
  'doc.pointer': movePointer,
};
