import NativeLocationIOS from '../specs/NativeLocationIOS';
import { androidGeolocation } from './android/androidGeolocation';
import { createIosGeolocation } from './ios/createIosGeolocation';

export const nativeGeolocation = NativeLocationIOS
  ? createIosGeolocation(NativeLocationIOS)
  : androidGeolocation;
