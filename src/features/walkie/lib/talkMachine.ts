import type { TurnEndReason, TurnPriority } from '../../../api/generated';

/**
 * - `hold`: a finger is on the button.
 * - `button`: a hardware talk button is held.
 * - `toggle`: hands-free or a screen reader; the next tap ends the turn.
 * - `system`: the Lock Screen, the notification or a headset.
 * - `captured`: a system press that iOS records. It lasts until that speech has been sent.
 * - `takeover`, `emergency`: hands-free, and takes the floor from another speaker.
 */
type PressKind = 'hold' | 'button' | 'toggle' | 'system' | 'captured' | TurnPriority;

/** Whether the turn ends when the user lets go. */
export function isHeldPress(press: PressKind | undefined): boolean {
  return press === 'hold' || press === 'button';
}

/** How the last press ended. Each outcome has its own sound. */
type TalkOutcome = 'cancelled' | 'denied' | 'ended' | 'interrupted' | 'disconnected';

export type TalkState =
  | { status: 'idle'; outcome?: TalkOutcome }
  /** Waits for the microphone, the system's audio session and the media connection. */
  | { status: 'preparing'; press: PressKind }
  /** `turn.request` has been sent. */
  | { status: 'requesting'; press: PressKind; roomId: string }
  /** The floor is granted, but no audio has been sent yet. */
  | { status: 'starting'; press: PressKind; roomId: string; turnId: string }
  | { status: 'transmitting'; press: PressKind; roomId: string; turnId: string }
  /** Waits for the server to confirm `turn.end`, so that a late grant cannot answer the next press. */
  | { status: 'releasing'; roomId: string; outcome: TalkOutcome; nextPress?: PressKind };

export type TalkInput =
  /** Without `roomId`, the press is for the talk room. */
  | { type: 'pressed'; press: PressKind; roomId?: string }
  | { type: 'released' }
  | { type: 'limitReached' }
  | { type: 'prepared'; roomId: string }
  | { type: 'granted'; turnId: string }
  | { type: 'sendingStarted' }
  /** The phone or the server denied the press, or the microphone failed. */
  | { type: 'denied' }
  | { type: 'turnEnded'; turnId: string; reason: TurnEndReason }
  | { type: 'releaseConfirmed' }
  | { type: 'disconnected' };

export const INITIAL_TALK_STATE: TalkState = { status: 'idle' };

/** Returns the state that gives the floor back, if `input` ends a press that can hold it. */
function findReleasingState(
  { status, roomId }: TalkState & { roomId: string },
  input: TalkInput,
): TalkState | undefined {
  switch (input.type) {
    case 'released':
    case 'limitReached':
      return {
        status: 'releasing',
        roomId,
        outcome: status === 'transmitting' ? 'ended' : 'cancelled',
      };
    case 'denied':
    case 'disconnected':
      return { status: 'releasing', roomId, outcome: input.type };
    default:
      return undefined;
  }
}

/** The talk button. An input that means nothing in the current state returns `state` itself. */
export function getNextTalkState(state: TalkState, input: TalkInput): TalkState {
  switch (state.status) {
    case 'idle':
      return input.type === 'pressed' ? { status: 'preparing', press: input.press } : state;

    case 'preparing':
      if (input.type === 'prepared') {
        return { ...state, status: 'requesting', roomId: input.roomId };
      }
      if (input.type === 'released') {
        return { status: 'idle', outcome: 'cancelled' };
      }
      return input.type === 'denied' ? { status: 'idle', outcome: 'denied' } : state;

    case 'requesting':
      if (input.type === 'granted') {
        return { ...state, status: 'starting', turnId: input.turnId };
      }
      return findReleasingState(state, input) ?? state;

    case 'starting':
    case 'transmitting':
      if (input.type === 'sendingStarted' && state.status === 'starting') {
        return { ...state, status: 'transmitting' };
      }
      if (input.type === 'turnEnded' && input.turnId === state.turnId) {
        return { status: 'idle', outcome: input.reason === 'takeover' ? 'interrupted' : 'ended' };
      }
      return findReleasingState(state, input) ?? state;

    case 'releasing':
      switch (input.type) {
        case 'pressed':
          return { ...state, nextPress: input.press };
        case 'released':
        case 'disconnected':
          return { ...state, nextPress: undefined };
        case 'releaseConfirmed':
          return state.nextPress
            ? { status: 'preparing', press: state.nextPress }
            : { status: 'idle' };
        default:
          return state;
      }
  }
}

/** Returns the press that is in progress, if any. */
export function getActivePress(state: TalkState): PressKind | undefined {
  switch (state.status) {
    case 'idle':
      return undefined;
    case 'releasing':
      return state.nextPress;
    default:
      return state.press;
  }
}

export function getPressPriority(state: TalkState): TurnPriority | undefined {
  const press = getActivePress(state);
  return press === 'takeover' || press === 'emergency' ? press : undefined;
}
