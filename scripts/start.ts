import { runExpo } from './runExpo';

// HOST and PORT are those of the development server, which reads the same variables.
const {
  HOST = '127.0.0.1',
  PORT = '3000',
  METRO_PORT = '8081',
} = process.env as Record<string, string>;
process.env.EXPO_PUBLIC_SERVER_URL ??= `http://${HOST}:${PORT}`;

console.log(`Browser preview: http://localhost:${METRO_PORT}`);
runExpo(['start', '--port', METRO_PORT, ...process.argv.slice(2)]);
