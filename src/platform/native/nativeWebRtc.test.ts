import { NativeModules } from 'react-native';

// The library logs every call.
jest.spyOn(console, 'log').mockImplementation();
NativeModules.WebRTCModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  peerConnectionInit: jest.fn(() => true),
};
const { nativeWebRtc } = require('./nativeWebRtc');

it('creates a connection from frozen ICE servers', () => {
  const iceServers = [Object.freeze({ urls: ['turn:turn.example:3478'], username: 'user-1' })];

  nativeWebRtc.createPeerConnection({ iceServers });

  expect(NativeModules.WebRTCModule.peerConnectionInit).toHaveBeenCalledWith({ iceServers }, 0);
});
