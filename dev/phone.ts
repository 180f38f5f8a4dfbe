import { DevSettings } from 'react-native';

import { registerApp } from '../src/app/registerApp';
import { createNativeServices } from '../src/platform/native/createNativeServices';
import { FAKE_BILLING_OUTCOMES, FakeBilling } from './FakeBilling';
import { FakePush } from './FakePush';
import { DEVELOPMENT_SERVER_URL } from './serverUrl';

const config = { serverUrl: DEVELOPMENT_SERVER_URL };

const billing = new FakeBilling();
for (const outcome of FAKE_BILLING_OUTCOMES) {
  DevSettings.addMenuItem(`FakeBilling: ${outcome}`, () => (billing.outcome = outcome));
}

const fakePush = new FakePush();
Object.assign(globalThis, { fakePush });

registerApp(config, {
  ...createNativeServices(config),
  billing,
  push: fakePush,
});
