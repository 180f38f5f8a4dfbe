import { registerApp } from '../src/app/registerApp';
import { createNativeServices } from '../src/platform/native/createNativeServices';
import { DEVELOPMENT_SERVER_URL } from './serverUrl';

const config = { serverUrl: DEVELOPMENT_SERVER_URL };

registerApp(config, {
  ...createNativeServices(config),
});
