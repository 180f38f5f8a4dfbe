import NativeScreenBroadcastIOS from '../specs/NativeScreenBroadcastIOS';
import { androidScreenCapture } from './android/androidScreenCapture';
import { createIosScreenCapture } from './ios/createIosScreenCapture';

export const nativeScreenCapture = NativeScreenBroadcastIOS
  ? createIosScreenCapture(NativeScreenBroadcastIOS)
  : androidScreenCapture;
