import type { KeyBroadcast } from '../../specs/NativeTalkKeysAndroid';

/** How one manufacturer's phones broadcast their talk key. */
export interface TalkKeyProtocol {
  /** Stored with a paired key, so it must never change. */
  id: string;
  name: string;
  actions: string[];
  /** Returns whether the key is down, or `undefined` if `broadcast` is about something else. */
  readIsPressed(broadcast: KeyBroadcast): boolean | undefined;
}

type Encoding = Pick<TalkKeyProtocol, 'actions' | 'readIsPressed'>;

const IS_PRESSED_BY_KEY_EVENT_ACTION: Record<number, boolean> = { 0: true, 1: false };
const IS_PRESSED_BY_KNOX_REPORT_TYPE: Record<number, boolean> = { 1: true, 2: false };
const KNOX_TALK_KEY_CODE = 1015;

function describeActionPair(downAction: string, upAction: string): Encoding {
  return { actions: [downAction, upAction], readIsPressed: ({ action }) => action === downAction };
}

function describeKeyEvent(action: string): Encoding {
  return {
    actions: [action],
    readIsPressed: ({ keyEventAction }) => IS_PRESSED_BY_KEY_EVENT_ACTION[keyEventAction],
  };
}

export const TALK_KEY_PROTOCOLS: TalkKeyProtocol[] = [
  {
    id: 'generic',
    name: 'Talk key',
    ...describeActionPair('android.intent.action.PTT.down', 'android.intent.action.PTT.up'),
  },
  {
    id: 'radio',
    name: 'Talk key',
    ...describeActionPair('com.zello.ptt.down', 'com.zello.ptt.up'),
  },
  {
    id: 'runbo',
    name: 'Runbo talk key',
    ...describeActionPair('com.runbo.ptt.key.down', 'com.runbo.ptt.key.up'),
  },
  {
    id: 'sonim',
    name: 'Sonim talk key',
    ...describeActionPair(
      'com.sonim.intent.action.PTT_KEY_DOWN',
      'com.sonim.intent.action.PTT_KEY_UP',
    ),
  },
  {
    id: 'kyocera',
    name: 'Kyocera talk key',
    ...describeKeyEvent('com.kyocera.intent.action.PTT_BUTTON'),
  },
  { id: 'kodiak', name: 'Talk key', ...describeKeyEvent('com.kodiak.intent.action.PTT_BUTTON') },
  { id: 'zebra', name: 'Zebra talk key', ...describeKeyEvent('com.symbol.button.L2') },
  {
    id: 'xcover',
    name: 'XCover key',
    actions: ['com.samsung.android.knox.intent.action.HARD_KEY_REPORT'],
    readIsPressed: ({ knoxKeyCode, knoxReportType }) =>
      knoxKeyCode === KNOX_TALK_KEY_CODE
        ? IS_PRESSED_BY_KNOX_REPORT_TYPE[knoxReportType]
        : undefined,
  },
];
