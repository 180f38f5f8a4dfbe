const ANDROID_ONLY = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    // Its pod links `requestAlwaysAuthorization`, for which App Store Connect demands a purpose string.
    '@react-native-community/geolocation': ANDROID_ONLY,
    // Its pod activates the audio session whenever it loads or plays a sound.
    'react-native-sound': ANDROID_ONLY,
  },
};
