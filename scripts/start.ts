import { readDevelopmentEnvironment } from '../server/dev/environment';
import { runExpo } from './runExpo';

const { METRO_PORT = '8081' } = process.env as Record<string, string>;
process.env.EXPO_PUBLIC_SERVER_URL ??= readDevelopmentEnvironment().PUBLIC_URL;

console.log(`Browser preview: http://localhost:${METRO_PORT}`);
// Without `extra.router.root` in app.json, Expo CLI announces src/app as the root of its router.
runExpo(['start', '--port', METRO_PORT, ...process.argv.slice(2)]);
