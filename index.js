import { registerApp } from './src/app/registerApp';
import { readReleaseConfig } from './src/config/appConfig';
import { createNativeServices } from './src/platform/native/createNativeServices';

const config = readReleaseConfig();
registerApp(config, createNativeServices(config));
