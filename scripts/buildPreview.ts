import { runExpo } from './runExpo';

// The browser preview as static files, for end-to-end tests, screenshots and benchmarks.
runExpo(['export', '--platform=web', '--output-dir=dist/preview', '--no-minify']);
